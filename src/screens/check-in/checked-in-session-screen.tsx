import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { listCheckedInProfileIds } from '@/db/repositories/check-ins';
import type { Session } from '@/domain/records/session';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useProfileState } from '@/hooks/use-profiles';
import { StoredSessionForm } from '@/screens/sessions/edit-session-screen';

function CheckedInCard({ session: { clubClassId, notes } }: { session: Session }): ReactNode {
  const { profiles } = useProfileState();
  const profileIds = useDatabaseQuery(['checkedInProfileIds', clubClassId], (reader) =>
    listCheckedInProfileIds(reader, clubClassId ?? ''),
  );
  const names = profiles.filter(({ id }) => profileIds?.includes(id)).map(({ name }) => name);
  return (
    clubClassId && (
      <RowCard>
        <ListRow
          title={profiles.length > 1 ? `Checked in: ${names.join(', ')}` : 'Checked in'}
          subtitle={notes}
          leading={<Icon source={CircleCheck} color="success" />}
        />
      </RowCard>
    )
  );
}

/** Log session, for a session that a check-in has already stored. */
export function CheckedInSessionScreen(): ReactNode {
  return (
    <StoredSessionForm
      title="Log session"
      renderHeader={(session) => <CheckedInCard session={session} />}
    />
  );
}
