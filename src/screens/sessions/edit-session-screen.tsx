import type { ReactNode } from 'react';

import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { Sheet } from '@/components/sheet/sheet';
import type { Session } from '@/domain/records/session';
import { getSessionDraftKey } from '@/domain/session-form';
import { CheckInFormNotice } from '@/screens/check-in/check-in-notices';

import { SessionForm } from './session-form';
import { useRouteSession } from './use-route-session';

type StoredSessionFormProps = { title: string; renderHeader?: (session: Session) => ReactNode };

/** The form of the stored session that the route names. */
export function StoredSessionForm({ title, renderHeader }: StoredSessionFormProps): ReactNode {
  const detail = useRouteSession();
  if (detail === undefined) {
    return <Sheet title={title} />;
  }
  if (detail === null) {
    return <MissingRecordSheet title="Session" />;
  }
  const { session, tags } = detail;
  return (
    <SessionForm
      title={title}
      draftKey={getSessionDraftKey(session.id)}
      storedDate={session.date}
      initialValues={{ ...session, tags, pendingRounds: [], shouldAddRounds: false }}
      header={
        <>
          {renderHeader?.(session)}
          <CheckInFormNotice sessionId={session.id} />
        </>
      }
    />
  );
}

export function EditSessionScreen(): ReactNode {
  return <StoredSessionForm title="Edit session" />;
}
