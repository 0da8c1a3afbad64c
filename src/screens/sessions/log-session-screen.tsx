import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/sheet/sheet';
import { getTemplateSession } from '@/db/repositories/sessions';
import { localDateSchema } from '@/domain/records/fields';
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
  const requestedDate = localDateSchema.safeParse(useLocalSearchParams().date).data;
  const date = requestedDate ?? today;
  const [id] = useState(createId);
  const template = useDatabaseQuery(
    ['templateSession', profileId, date],
    (reader) => getTemplateSession(reader, profileId, date),
    { shouldKeepPrevious: true },
  );

  if (template === undefined) {
    return <Sheet title="Log session" />;
  }
  return (
    <SessionForm
      draftKey={
        requestedDate ? `newSession:${profileId}:${requestedDate}` : `newSession:${profileId}`
      }
      initialValues={{
        ...createSessionFormValues({ id, profileId, now: getNow(), template }),
        date,
      }}
    />
  );
}
