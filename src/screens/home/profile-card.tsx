import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { Card } from '@/components/sheet/card';
import { ChipGroup, ChoiceChip } from '@/components/sheet/choice-chip';
import { formatRank } from '@/domain/format';
import { useActiveProfile, useProfileState } from '@/hooks/use-profiles';
import { useSwitchProfile } from '@/screens/profiles/use-switch-profile';
import { spacing } from '@/theme';

/** The active profile, and a chip for each profile when there are several. */
export function ProfileCard(): ReactNode {
  const profile = useActiveProfile();
  const { profiles } = useProfileState();
  const switchProfile = useSwitchProfile();

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.name}>
          <AppText variant="title" numberOfLines={2}>
            {profile.name}
          </AppText>
          <AppText variant="secondary">{formatRank(profile)}</AppText>
        </View>
        <ChoiceChip label="My card" icon={QrCode} onPress={() => router.navigate('/my-card')} />
      </View>
      <BeltBar belt={profile.belt} stripes={profile.stripes} />
      {profiles.length > 1 && (
        <ChipGroup>
          {profiles.map(({ id, name }) => (
            <ChoiceChip
              key={id}
              label={name}
              isSelected={id === profile.id}
              onPress={() => void switchProfile(id)}
            />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
