import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ProGate, ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { EmptyState } from '@/components/sheet/empty-state';
import { ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { CardSlice, SheetList } from '@/components/sheet/sheet-list';
import {
  getTournamentPage,
  listOutcomeCounts,
  type TournamentCursor,
  type TournamentSummary,
} from '@/db/repositories/competition';
import {
  countMatches,
  formatMatchRecord,
  formatTournamentDate,
  listMethodRecords,
  type OutcomeCount,
  sumMatchRecord,
} from '@/domain/competition';
import { hasMatchStarted } from '@/domain/scoreboard';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/use-database-query';
import { useProAction } from '@/hooks/use-pro-access';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { useStoredScoreboard } from '@/screens/scoreboard/use-scoreboard';
import { spacing } from '@/theme';

import { describeMatchRecord, MethodBreakdown, RecordDisplay } from './record-summary';

function TournamentRow({ tournament }: { tournament: TournamentSummary }): ReactNode {
  const { id, name, record } = tournament;
  const date = formatTournamentDate(tournament.date, useToday());
  return (
    <ListRow
      title={name}
      subtitle={date}
      accessibilityLabel={`${name}, ${date}, ${describeMatchRecord(record)}`}
      trailing={
        countMatches(record) > 0 && <AppText variant="row">{formatMatchRecord(record)}</AppText>
      }
      onPress={() => router.navigate(`/tournaments/${id}`)}
    />
  );
}

function CompetitionHeader({ counts }: { counts: readonly OutcomeCount[] }): ReactNode {
  const methods = listMethodRecords(counts);
  return (
    <View style={styles.header}>
      <ReadOnlyNotice feature="competition" />
      {counts.length > 0 && <RecordDisplay record={sumMatchRecord(counts)} />}
      {methods.length > 0 && <MethodBreakdown methods={methods} />}
      <SectionLabel title="Tournaments" />
    </View>
  );
}

export function CompetitionScreen(): ReactNode {
  const profileId = useActiveProfile().id;
  const profileLabel = useProfileLabel(profileId);
  const runProAction = useProAction();
  const scoreboard = useStoredScoreboard();
  const counts = useDatabaseQuery(['outcomeCounts', profileId], (reader) =>
    listOutcomeCounts(reader, profileId),
  );
  const { items, loadNextPage } = usePagedDatabaseQuery<TournamentSummary, TournamentCursor>(
    ['tournaments', profileId],
    (reader, after) => getTournamentPage(reader, profileId, after),
  );
  const isMatchInProgress = scoreboard ? hasMatchStarted(scoreboard) : false;

  return (
    <ProGate feature="competition" hasRecords={items && items.length > 0}>
      <Sheet
        title="Competition"
        subtitle={profileLabel}
        isScrollable={false}
        footer={
          <>
            <Button
              variant="secondary"
              label={isMatchInProgress ? 'Resume match' : 'Scoreboard'}
              isWide
              onPress={() => router.navigate('/scoreboard')}
            />
            <Button
              label="Add tournament"
              isWide
              onPress={() => runProAction('competition', () => router.navigate('/tournaments/new'))}
            />
          </>
        }
      >
        {items?.length === 0 && <EmptyState icon={Trophy} title="No tournaments yet" />}
        {counts && items && items.length > 0 && (
          <SheetList
            data={items}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={<CompetitionHeader counts={counts} />}
            renderItem={({ item, index }) => (
              <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
                <TournamentRow tournament={item} />
              </CardSlice>
            )}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
          />
        )}
      </Sheet>
    </ProGate>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
