import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { BeltBar } from '@/components/belt-bar';
import { ConfirmDialog } from '@/components/dialog/confirm-dialog';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { useSnackbar } from '@/components/snackbar';
import { countProfileRecords, deleteProfile } from '@/db/repositories/profile-deletion';
import { type ProfileSummary } from '@/db/repositories/profiles';
import { formatRank } from '@/domain/format';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileLabel, useProfileState } from '@/hooks/use-profiles';
import { useWrite } from '@/hooks/use-write';

import { ProfileFields } from './profile-fields';
import { describeProfileDeletion } from './profile-rules';
import { useSwitchProfile } from './use-switch-profile';

type DeleteProfileDialogProps = { profile: ProfileSummary; onClose: () => void };

function DeleteProfileDialog({ profile, onClose }: DeleteProfileDialogProps): ReactNode {
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const counts = useDatabaseQuery(['profileRecordCounts', profile.id], (reader) =>
    countProfileRecords(reader, profile.id),
  );

  async function deleteAndLeave(): Promise<void> {
    goBack();
    if (await write((transaction) => deleteProfile(transaction, profile.id))) {
      showSnackbar({ message: `${profile.name}’s profile deleted` });
    }
  }

  return (
    counts && (
      <ConfirmDialog
        title={`Delete ${profile.name}?`}
        message={describeProfileDeletion(counts)}
        confirmLabel="Delete profile"
        isDestructive
        onConfirm={() => void deleteAndLeave()}
        onClose={onClose}
      />
    )
  );
}

function ProfileSheet({ profile }: { profile: ProfileSummary }): ReactNode {
  const isActive = useActiveProfile().id === profile.id;
  // The first profile is the device owner's, and the app needs one profile.
  const isDeletable = useProfileState().profiles[0]?.id !== profile.id;
  const switchProfile = useSwitchProfile();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Sheet
      title="Profile"
      subtitle={useProfileLabel(profile.id)}
      footer={
        !isActive && (
          <Button
            label="Switch to this profile"
            icon={ArrowLeftRight}
            isWide
            onPress={() => void switchProfile(profile.id)}
          />
        )
      }
    >
      <ProfileFields profile={profile} />
      <RowCard>
        <ListRow
          title="Promotions"
          subtitle={formatRank(profile)}
          trailing={<BeltBar belt={profile.belt} stripes={profile.stripes} size="small" />}
          onPress={() =>
            router.navigate({ pathname: '/promotions', params: { profileId: profile.id } })
          }
        />
        {isDeletable && (
          <ListRow
            title="Delete profile"
            icon={Trash}
            isDestructive
            hasChevron={false}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </RowCard>
      {isDeleting && <DeleteProfileDialog profile={profile} onClose={() => setIsDeleting(false)} />}
    </Sheet>
  );
}

export function ProfileScreen(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const profile = useProfileState().profiles.find(({ id }) => id === profileId);
  return profile ? <ProfileSheet profile={profile} /> : <MissingRecordSheet title="Profile" />;
}
