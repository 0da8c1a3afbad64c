import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { IconButton } from '@/components/sheet/icon-button';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { updateInjury } from '@/db/repositories/injuries';
import {
  formatBodyRegion,
  formatSeverity,
  getCurrentSeverity,
  markActive,
  markHealed,
} from '@/domain/injury';
import type { Injury } from '@/domain/records/injury';
import { useProAction } from '@/hooks/use-pro-access';
import { useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { useDeleteWithUndo, useWrite } from '@/hooks/use-write';
import { spacing } from '@/theme';
import { bodyMapSizes } from '@/theme/injuries';

import { RegionThumbnail } from './body-map';
import { HealingDisplay, SeverityChart } from './healing-display';
import { getInjuryColor } from './injury-row';
import { ReminderNotice } from './reminder-settings';
import { CheckInField } from './severity-field';
import { useRouteInjury } from './use-injuries';

function InjurySheet({ injury }: { injury: Injury }): ReactNode {
  const today = useToday();
  const write = useWrite();
  const runProAction = useProAction();
  const deleteWithUndo = useDeleteWithUndo();
  const isActive = injury.status === 'active';

  function saveChange(update: (stored: Injury) => Injury): void {
    void write((transaction) => updateInjury(transaction, injury.id, update));
  }

  function deleteInjury(): void {
    goBack();
    void deleteWithUndo('injuries', injury.id, 'Injury deleted');
  }

  return (
    <Sheet
      title="Injury"
      subtitle={useProfileLabel(injury.profileId)}
      action={<IconButton label="Delete injury" icon={Trash} onPress={deleteInjury} />}
      footer={
        <>
          {/* On the other side from "Mark healed", so that a double tap does not reverse it. */}
          {!isActive && (
            <Button
              variant="secondary"
              label="Mark active"
              isWide
              onPress={() => runProAction('injuries', () => saveChange(markActive))}
            />
          )}
          <Button
            variant="secondary"
            label="Edit"
            isWide
            onPress={() =>
              runProAction('injuries', () => router.navigate(`/injuries/${injury.id}/edit`))
            }
          />
          {isActive && (
            <Button
              label="Mark healed"
              icon={Check}
              isWide
              onPress={() => saveChange((stored) => markHealed(stored, today))}
            />
          )}
        </>
      }
    >
      <ReadOnlyNotice feature="injuries" />
      <View style={styles.heading}>
        <RegionThumbnail
          region={injury.region}
          color={getInjuryColor(injury)}
          size={bodyMapSizes.largeThumbnail}
        />
        <View style={styles.title}>
          <AppText variant="question">{formatBodyRegion(injury.region)}</AppText>
          <AppText variant="secondary">
            {isActive ? formatSeverity(getCurrentSeverity(injury)) : 'Healed'}
          </AppText>
        </View>
      </View>
      <HealingDisplay injury={injury} />
      {isActive && <CheckInField injury={injury} />}
      <SeverityChart injury={injury} />
      {isActive && <ReminderNotice />}
    </Sheet>
  );
}

export function InjuryScreen(): ReactNode {
  const injury = useRouteInjury();
  if (injury === undefined) {
    return <Sheet title="Injury" />;
  }
  return injury ? <InjurySheet injury={injury} /> : <MissingRecordSheet title="Injury" />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  title: { maxWidth: '100%' },
});
