import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Swords from 'lucide-react-native/icons/swords';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ActionMenu } from '@/components/dialog/action-menu';
import { ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { ListRow } from '@/components/sheet/list-row';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { SectionLabel } from '@/components/sheet/section-label';
import { goBack, Sheet } from '@/components/sheet/sheet';
import type { TournamentDetail } from '@/db/repositories/competition';
import {
  formatMatchOutcome,
  formatTournamentDate,
  RESULT_LABELS,
  sumMatchRecord,
} from '@/domain/competition';
import type { Match } from '@/domain/records/competition';
import { useLargeText } from '@/hooks/use-large-text';
import { useProAction } from '@/hooks/use-pro-access';
import { useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { useDeleteWithUndo } from '@/hooks/use-write';
import { colors, maxFontScales, radii, spacing } from '@/theme';
import { competitionSizes } from '@/theme/competition';

import { RecordDisplay } from './record-summary';
import { useRouteTournament } from './use-route-records';

function MatchRow({ match }: { match: Match }): ReactNode {
  const isWin = match.result === 'win';
  const outcome = formatMatchOutcome(match);
  const score = `${match.pointsFor}–${match.pointsAgainst}`;
  return (
    <ListRow
      title={match.opponent}
      subtitle={outcome}
      accessibilityLabel={`${match.opponent}, ${outcome}, ${score}`}
      leading={
        <View style={[styles.badge, isWin && styles.winBadge]}>
          <AppText
            variant="control"
            color={isWin ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={maxFontScales.panel}
          >
            {RESULT_LABELS[match.result].charAt(0)}
          </AppText>
        </View>
      }
      trailing={<AppText variant="row">{score}</AppText>}
      onPress={() => router.navigate(`/matches/${match.id}`)}
    />
  );
}

function TournamentSheet({ tournament, matches }: TournamentDetail): ReactNode {
  const { id } = tournament;
  const today = useToday();
  const isLargeText = useLargeText();
  const runProAction = useProAction();
  const deleteWithUndo = useDeleteWithUndo();
  const record = sumMatchRecord(matches.map(({ result }) => ({ result, matchCount: 1 })));

  function openForm(path: string): void {
    runProAction('competition', () => router.navigate(`/tournaments/${id}/${path}`));
  }

  function deleteTournament(): void {
    goBack();
    void deleteWithUndo('tournaments', id, 'Tournament deleted');
  }

  return (
    <Sheet
      title="Tournament"
      subtitle={useProfileLabel(tournament.profileId)}
      action={
        <ActionMenu
          title="Tournament"
          actions={[
            { label: 'Edit tournament', icon: Pencil, onPress: () => openForm('edit') },
            {
              label: 'Delete tournament',
              icon: Trash,
              isDestructive: true,
              onPress: deleteTournament,
            },
          ]}
        />
      }
      footer={
        <>
          <Button
            variant="secondary"
            label="Scoreboard"
            isWide
            onPress={() => router.navigate(`/scoreboard?tournamentId=${id}`)}
          />
          <Button label="Add match" isWide onPress={() => openForm('add-match')} />
        </>
      }
    >
      <ReadOnlyNotice feature="competition" />
      <View style={styles.heading}>
        <AppText variant="secondary">{formatTournamentDate(tournament.date, today)}</AppText>
        <AppText variant={isLargeText ? 'title' : 'question'}>{tournament.name}</AppText>
      </View>
      {matches.length === 0 ? (
        <EmptyState icon={Swords} title="No matches yet" />
      ) : (
        <>
          <RecordDisplay record={record} />
          <SectionLabel title="Matches" />
          <RowCard>
            {matches.map((match) => (
              <MatchRow key={match.id} match={match} />
            ))}
          </RowCard>
        </>
      )}
    </Sheet>
  );
}

export function TournamentScreen(): ReactNode {
  const detail = useRouteTournament();
  if (detail === undefined) {
    return <Sheet title="Tournament" />;
  }
  return detail ? <TournamentSheet {...detail} /> : <MissingRecordSheet title="Tournament" />;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md },
  badge: {
    minWidth: competitionSizes.resultBadge,
    minHeight: competitionSizes.resultBadge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  winBadge: { backgroundColor: colors.accent },
});
