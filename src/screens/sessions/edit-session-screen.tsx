import type { ReactNode } from 'react';

import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { Sheet } from '@/components/sheet/sheet';

import { SessionForm } from './session-form';
import { useRouteSession } from './use-route-session';

export function EditSessionScreen(): ReactNode {
  const detail = useRouteSession();
  if (detail === undefined) {
    return <Sheet title="Edit session" />;
  }
  if (detail === null) {
    return <MissingRecordSheet title="Session" />;
  }
  const { session, tags } = detail;
  return (
    <SessionForm
      title="Edit session"
      draftKey={`session:${session.id}`}
      storedDate={session.date}
      initialValues={{ ...session, tags, pendingRounds: [], shouldAddRounds: false }}
    />
  );
}
