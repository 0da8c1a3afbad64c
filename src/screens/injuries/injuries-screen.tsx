import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ProGate, ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { Card, RowCard } from '@/components/sheet/card';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { CardSlice, SheetList } from '@/components/sheet/sheet-list';
import { getHealedInjuryPage, type InjuryCursor } from '@/db/repositories/injuries';
import { getCurrentSeverity } from '@/domain/injury';
import type { BodyRegion, Injury } from '@/domain/records/injury';
import { usePagedDatabaseQuery } from '@/hooks/use-database-query';
import { useProAction } from '@/hooks/use-pro-access';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { spacing } from '@/theme';
import { bodyMapSizes } from '@/theme/injuries';

import { BODY_VIEWS, VIEW_LABELS } from './body-figure';
import { BodyMap } from './body-map';
import { getInjuryColor, InjuryRow } from './injury-row';
import { RegionPickerDialog } from './region-picker-dialog';
import { ReminderSettings } from './reminder-settings';
import { useActiveInjuries } from './use-injuries';

type OverviewProps = { injuries: readonly Injury[]; onPressRegion: (region: BodyRegion) => void };

/** Both views of the figure. A region with several injuries has the colour of the most severe. */
function BodyOverview({ injuries, onPressRegion }: OverviewProps): ReactNode {
  const regionColors = Object.fromEntries(
    [...injuries]
      .sort((left, right) => getCurrentSeverity(left) - getCurrentSeverity(right))
      .map((injury) => [injury.region, getInjuryColor(injury)]),
  );
  return (
    <Card style={styles.overview}>
      {BODY_VIEWS.map((view) => (
        <View key={view} style={styles.view}>
          <BodyMap
            view={view}
            regionColors={regionColors}
            onPressRegion={onPressRegion}
            style={styles.map}
          />
          <AppText variant="control" isCentered>
            {VIEW_LABELS[view]}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

export function InjuriesScreen(): ReactNode {
  const profileId = useActiveProfile().id;
  const profileLabel = useProfileLabel(profileId);
  const runProAction = useProAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const active = useActiveInjuries()?.filter((injury) => injury.profileId === profileId);
  const { items: healed, loadNextPage } = usePagedDatabaseQuery<Injury, InjuryCursor>(
    ['healedInjuries', profileId],
    (reader, after) => getHealedInjuryPage(reader, profileId, after),
  );

  function addInjury(region: BodyRegion): void {
    setIsPickerOpen(false);
    runProAction('injuries', () => router.navigate(`/injuries/new?region=${region}`));
  }

  function openRegion(region: BodyRegion): void {
    const injury = active?.find((candidate) => candidate.region === region);
    if (injury) {
      router.navigate(`/injuries/${injury.id}`);
    } else {
      addInjury(region);
    }
  }

  function renderActiveInjuries(injuries: readonly Injury[]): ReactNode {
    if (injuries.length === 0) {
      return (
        <AppText variant="title" isCentered>
          No active injuries
        </AppText>
      );
    }
    return (
      <>
        <SectionLabel title="Active" />
        <RowCard>
          {injuries.map((injury) => (
            <InjuryRow key={injury.id} injury={injury} />
          ))}
        </RowCard>
        <ReminderSettings />
      </>
    );
  }

  return (
    <ProGate feature="injuries" hasRecords={active && healed && active.length + healed.length > 0}>
      <Sheet
        title="Injuries"
        subtitle={profileLabel}
        isScrollable={false}
        footer={
          <>
            {Boolean(active?.length) && (
              <Button
                variant="secondary"
                label="Check in"
                isWide
                onPress={() => router.navigate('/injuries/check-in')}
              />
            )}
            <Button
              label="Add injury"
              isWide
              onPress={() => runProAction('injuries', () => setIsPickerOpen(true))}
            />
          </>
        }
      >
        {active && healed && (
          <SheetList
            data={healed}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={
              <View style={styles.header}>
                <ReadOnlyNotice feature="injuries" />
                <BodyOverview injuries={active} onPressRegion={openRegion} />
                {renderActiveInjuries(active)}
                {healed.length > 0 && <SectionLabel title="Healed" />}
              </View>
            }
            renderItem={({ item, index }) => (
              <CardSlice isFirst={index === 0} isLast={index === healed.length - 1}>
                <InjuryRow injury={item} />
              </CardSlice>
            )}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
          />
        )}
        {isPickerOpen && (
          <RegionPickerDialog
            region={null}
            onPick={addInjury}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </Sheet>
    </ProGate>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  overview: { flexDirection: 'row', justifyContent: 'space-evenly', padding: spacing.md },
  view: { flex: 1, maxWidth: bodyMapSizes.overviewMaxWidth, gap: spacing.sm },
  map: { width: '100%' },
});
