import '@/theme/web.css';

import { ExpoRoot } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { enableSpaceOnChoices } from '@/services/keyboard-shortcuts';
import type { Services } from '@/services/services';

import { AppProviders } from './app-providers';
import { routeContext } from './route-context';

type AppRootProps = {
  services: Services;
  /** Rendered above the router, with access to the app's providers. */
  children?: ReactNode;
};

export function AppRoot({ services, children }: AppRootProps): ReactNode {
  useEffect(enableSpaceOnChoices, []);
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
