import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { RecoveryScreen } from './recovery-screen';

type State = { error: unknown };

/** Shows the recovery screen for a render or query error. Retrying mounts the children anew. */
export class RecoveryBoundary extends Component<PropsWithChildren, State> {
  override state: State = { error: null };

  static getDerivedStateFromError(error: unknown): State {
    return { error };
  }

  override render(): ReactNode {
    if (this.state.error) {
      return (
        <RecoveryScreen
          title="This screen did not open"
          error={this.state.error}
          onRetry={() => this.setState({ error: null })}
        />
      );
    }
    return this.props.children;
  }
}
