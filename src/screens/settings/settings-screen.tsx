import Constants from 'expo-constants';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Cloud from 'lucide-react-native/icons/cloud';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import { WeeklyGoalField } from '@/components/fields/weekly-goal-field';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { ProBadge } from '@/components/sheet/pro-badge';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { TextField } from '@/components/sheet/text-field';
import { saveRecord } from '@/db/records';
import { type ProfileSummary, setWeeklyGoal } from '@/db/repositories/profiles';
import { formatCount } from '@/domain/format';
import { nameSchema } from '@/domain/records/fields';
import { useLastBackupLabel } from '@/hooks/use-last-backup-label';
import { useProAccess } from '@/hooks/use-pro-access';
import { useActiveProfile, useProfileLabel, useProfileState } from '@/hooks/use-profiles';
import { useWrite } from '@/hooks/use-write';

/** Saves each valid name as it is typed. */
function NameField({ profile }: { profile: ProfileSummary }): ReactNode {
  const write = useWrite();
  const [typedName, setTypedName] = useState(profile.name);

  function changeName(name: string): void {
    setTypedName(name);
    if (nameSchema.safeParse(name).success) {
      void write((transaction) => saveRecord(transaction, 'profiles', { ...profile, name }));
    }
  }

  return (
    <TextField
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
      value={typedName}
      error={nameSchema.safeParse(typedName).error?.issues[0]?.message}
      onChangeText={changeName}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const profile = useActiveProfile();
  const { profiles } = useProfileState();
  const isPro = useProAccess();
  const lastBackupLabel = useLastBackupLabel();
  const write = useWrite();

  return (
    <Sheet title="Settings" subtitle={useProfileLabel(profile.id)}>
      <NameField key={profile.id} profile={profile} />
      <WeeklyGoalField
        weeklyGoal={profile.weeklyGoal}
        onChange={(weeklyGoal) =>
          void write((transaction) => setWeeklyGoal(transaction, profile.id, weeklyGoal))
        }
      />
      <RowCard>
        <ListRow
          title="Profiles"
          icon={Users}
          value={formatCount(profiles.length, 'profile')}
          onPress={() => router.navigate('/profiles')}
        />
        <ListRow
          title="Subscription"
          icon={BadgeCheck}
          value={isPro ? 'Pro' : 'Free'}
          onPress={() => router.navigate('/subscription')}
        />
        <ListRow
          title="Account and sync"
          icon={Cloud}
          onPress={() => router.navigate('/account')}
        />
        <ListRow
          title="Health and watch"
          icon={HeartPulse}
          trailing={<ProBadge />}
          onPress={() => router.navigate('/health')}
        />
      </RowCard>
      <SectionLabel title="Your data" />
      <RowCard>
        <ListRow
          title="Backup"
          icon={Archive}
          value={lastBackupLabel}
          onPress={() => router.navigate('/backup')}
        />
        <ListRow
          title="Import a spreadsheet"
          icon={FileDown}
          onPress={() => router.navigate('/import')}
        />
        <ListRow
          title="Export"
          icon={FileUp}
          trailing={<ProBadge />}
          onPress={() => router.navigate('/export')}
        />
      </RowCard>
      <AppText
        variant="caption"
        isCentered
      >{`Matside ${Constants.expoConfig?.version ?? ''}`}</AppText>
    </Sheet>
  );
}
