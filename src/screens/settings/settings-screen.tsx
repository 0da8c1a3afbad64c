import Constants from 'expo-constants';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Cloud from 'lucide-react-native/icons/cloud';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { ProBadge } from '@/components/sheet/pro-badge';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { formatCount } from '@/domain/format';
import { useLastBackupLabel } from '@/hooks/use-last-backup-label';
import { useProAccess } from '@/hooks/use-pro-access';
import { useActiveProfile, useProfileLabel, useProfileState } from '@/hooks/use-profiles';
import { ProfileFields } from '@/screens/profiles/profile-fields';

export function SettingsScreen(): ReactNode {
  const profile = useActiveProfile();
  const { profiles } = useProfileState();
  const isPro = useProAccess();
  const lastBackupLabel = useLastBackupLabel();

  return (
    <Sheet title="Settings" subtitle={useProfileLabel(profile.id)}>
      <ProfileFields key={profile.id} profile={profile} />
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
        <ListRow title="Privacy" icon={Shield} onPress={() => router.navigate('/privacy')} />
      </RowCard>
      <AppText
        variant="caption"
        isCentered
      >{`Matside ${Constants.expoConfig?.version ?? ''}`}</AppText>
    </Sheet>
  );
}
