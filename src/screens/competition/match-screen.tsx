import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { IconButton } from '@/components/sheet/icon-button';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { goBack, Sheet } from '@/components/sheet/sheet';
import type { MatchDetail } from '@/db/repositories/competition';
import { formatMatchOutcome, getMatchScores } from '@/domain/competition';
import { formatDate } from '@/domain/format';
import { useProAction } from '@/hooks/use-pro-access';
import { useProfileLabel } from '@/hooks/use-profiles';
import { useDeleteWithUndo } from '@/hooks/use-write';
import { spacing } from '@/theme';

import { AthleteScore, DisplayDivider } from './athlete-score';
import { useAthleteNames } from './use-athlete-names';
import { useRouteMatch } from './use-route-records';

function MatchSheet({ match, tournament }: MatchDetail): ReactNode {
  const runProAction = useProAction();
  const deleteWithUndo = useDeleteWithUndo();
  const names = useAthleteNames(tournament.profileId, match.opponent);
  const scores = getMatchScores(match);

  function editMatch(): void {
    runProAction('competition', () => router.navigate(`/matches/${match.id}/edit`));
  }

  function deleteMatch(): void {
    goBack();
    void deleteWithUndo('matches', match.id, 'Match deleted');
  }

  return (
    <Sheet
      title="Match"
      subtitle={useProfileLabel(tournament.profileId)}
      action={<IconButton label="Delete match" icon={Trash} onPress={deleteMatch} />}
      footer={<Button label="Edit" icon={Pencil} isWide onPress={editMatch} />}
    >
      <ReadOnlyNotice feature="competition" />
      <View style={styles.heading}>
        <AppText variant="secondary">{`${tournament.name}, ${formatDate(tournament.date)}`}</AppText>
        <AppText variant="question">{formatMatchOutcome(match)}</AppText>
        <AppText>{`Against ${match.opponent}`}</AppText>
      </View>
      <DotMatrixDisplay isOnDark style={styles.display}>
        <AthleteScore athlete="self" name={names.self} score={scores.self} />
        <DisplayDivider />
        <AthleteScore athlete="opponent" name={names.opponent} score={scores.opponent} />
      </DotMatrixDisplay>
    </Sheet>
  );
}

export function MatchScreen(): ReactNode {
  const detail = useRouteMatch();
  if (detail === undefined) {
    return <Sheet title="Match" />;
  }
  return detail ? <MatchSheet {...detail} /> : <MissingRecordSheet title="Match" />;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md },
  display: { flexGrow: 0, gap: spacing.lg, padding: spacing.xl },
});
