import { router } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { SectionLabel } from '@/components/sheet/section-label';
import { goBack, Sheet } from '@/components/sheet/sheet';
import type { Injury } from '@/domain/records/injury';
import { useProfileLabel } from '@/hooks/use-profiles';
import { spacing } from '@/theme';

import { InjuryRow } from './injury-row';
import { CheckInField } from './severity-field';
import { useActiveInjuries } from './use-injuries';

function InjuryCheckIn({ injury }: { injury: Injury }): ReactNode {
  const profileLabel = useProfileLabel(injury.profileId);
  return (
    <View style={styles.injury}>
      {profileLabel ? <SectionLabel title={profileLabel} /> : null}
      <RowCard>
        <InjuryRow injury={injury} />
      </RowCard>
      <CheckInField injury={injury} />
    </View>
  );
}

/** The screen that the daily reminder opens. It covers the active injuries of every profile. */
export function InjuryCheckInScreen(): ReactNode {
  const injuries = useActiveInjuries();
  if (injuries?.length === 0) {
    return (
      <Sheet title="Injury check-in">
        <EmptyState
          icon={Bandage}
          title="No active injuries"
          action={{ label: 'Open injuries', onPress: () => router.dismissTo('/injuries') }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="Injury check-in" footer={<Button label="Done" isWide onPress={goBack} />}>
      <ReadOnlyNotice feature="injuries" />
      {injuries?.map((injury) => (
        <InjuryCheckIn key={injury.id} injury={injury} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ injury: { gap: spacing.md, paddingBottom: spacing.xl } });
