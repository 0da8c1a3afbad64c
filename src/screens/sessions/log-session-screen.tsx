import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/sheet/sheet';
import { getTemplateSession } from '@/db/repositories/sessions';
import { createSessionFormValues } from '@/domain/session-form';
import { useServices } from '@/hooks/app-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';

import { SessionForm } from './session-form';

export function LogSessionScreen(): ReactNode {
  const { createId, getNow } = useServices();
  const profileId = useActiveProfile().id;
  const today = useToday();
  const [id] = useState(createId);
  const template = useDatabaseQuery(
    ['templateSession', profileId, today],
    (reader) => getTemplateSession(reader, profileId, today),
    { shouldKeepPrevious: true },
  );

  if (template === undefined) {
    return <Sheet title="Log session" />;
  }
  return (
    <SessionForm
      draftKey={`newSession:${profileId}`}
      initialValues={createSessionFormValues({ id, profileId, now: getNow(), template })}
    />
  );
}
