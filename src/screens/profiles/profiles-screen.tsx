import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { Button } from '@/components/sheet/button';
import { ListRow } from '@/components/sheet/list-row';
import { Sheet } from '@/components/sheet/sheet';
import { Touchable } from '@/components/touchable';
import type { ProfileSummary } from '@/db/repositories/profiles';
import { formatCount, formatRank } from '@/domain/format';
import { useActiveProfile, useProfileState } from '@/hooks/use-profiles';
import { colors, radii, spacing } from '@/theme';

function ProfileRow({ profile }: { profile: ProfileSummary }): ReactNode {
  const isActive = useActiveProfile().id === profile.id;
  return (
    <Touchable onPress={() => router.navigate(`/profiles/${profile.id}`)} style={styles.card}>
      <ListRow
        title={profile.name}
        subtitle={`${formatRank(profile)}\n${formatCount(profile.weeklyGoal, 'session')} a week`}
        trailing={
          isActive && (
            <AppText variant="badge" color="accent">
              Active
            </AppText>
          )
        }
        hasChevron
      />
      <View aria-hidden style={styles.belt}>
        <BeltBar belt={profile.belt} stripes={profile.stripes} />
      </View>
    </Touchable>
  );
}

export function ProfilesScreen(): ReactNode {
  const { profiles } = useProfileState();
  return (
    <Sheet
      title="Profiles"
      footer={
        <Button
          label="Add child"
          icon={Plus}
          isWide
          onPress={() => router.navigate('/profiles/new')}
        />
      }
    >
      {profiles.map((profile) => (
        <ProfileRow key={profile.id} profile={profile} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card },
  belt: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
