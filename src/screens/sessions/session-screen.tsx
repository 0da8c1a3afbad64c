import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/sheet/button';
import { Card, RowCard } from '@/components/sheet/card';
import { IconButton } from '@/components/sheet/icon-button';
import { ListRow } from '@/components/sheet/list-row';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { SectionLabel } from '@/components/sheet/section-label';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { type Statistic, StatisticsRow } from '@/components/sheet/statistics-row';
import { getTechniqueName } from '@/content/technique-catalog';
import type { SessionDetail } from '@/db/repositories/sessions';
import {
  formatCount,
  formatEffort,
  formatRelativeDate,
  formatSessionTitle,
  formatTaps,
  formatTimeOfDay,
  TAG_ROLE_LABELS,
} from '@/domain/format';
import { sumTaps } from '@/domain/records/round';
import { MAX_EFFORT, TAG_ROLES, type TagSelection } from '@/domain/records/session';
import { use24HourClock } from '@/hooks/use-24-hour-clock';
import { useProfileLabel } from '@/hooks/use-profiles';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { useToday } from '@/hooks/use-today';
import { useDeleteWithUndo } from '@/hooks/use-write';
import { CheckInNotice } from '@/screens/check-in/check-in-notices';
import { RoundRow } from '@/screens/rounds/round-row';
import { spacing } from '@/theme';

import { useRouteSession } from './use-route-session';

function TagSections({ tags }: { tags: readonly TagSelection[] }): ReactNode {
  const catalog = useTechniqueCatalog();
  const usedRoles = TAG_ROLES.filter((role) => tags.some((tag) => tag.role === role));
  return usedRoles.map((role) => (
    <Fragment key={role}>
      <SectionLabel title={TAG_ROLE_LABELS[role]} />
      <RowCard>
        {tags
          .filter((tag) => tag.role === role)
          .map(({ techniqueKey, occurrenceCount }) => (
            <ListRow
              key={techniqueKey}
              title={getTechniqueName(catalog, techniqueKey)}
              value={occurrenceCount > 1 ? `${occurrenceCount} times` : undefined}
              onPress={() => router.push(`/techniques/${techniqueKey}`)}
            />
          ))}
      </RowCard>
    </Fragment>
  ));
}

function listStatistics({ session, rounds }: SessionDetail): Statistic[] {
  const statistics = [
    { value: `${session.durationMin} min`, label: 'On the mat' },
    { value: `${session.effort} of ${MAX_EFFORT}`, label: formatEffort(session.effort) },
  ];
  if (rounds.length > 0) {
    statistics.push({
      value: formatTaps(sumTaps(rounds)),
      label: formatCount(rounds.length, 'round'),
    });
  }
  if (session.heartRateAvg !== null) {
    statistics.push({ value: `${session.heartRateAvg} bpm`, label: 'Average heart rate' });
  }
  if (session.heartRateMax !== null) {
    statistics.push({ value: `${session.heartRateMax} bpm`, label: 'Highest heart rate' });
  }
  return statistics;
}

function SessionSheet({ detail }: { detail: SessionDetail }): ReactNode {
  const { session, tags, rounds } = detail;
  const today = useToday();
  const uses24HourClock = use24HourClock();
  const deleteWithUndo = useDeleteWithUndo();

  function deleteSession(): void {
    goBack();
    void deleteWithUndo('sessions', session.id, 'Session deleted');
  }

  return (
    <Sheet
      title="Session"
      subtitle={useProfileLabel(session.profileId)}
      action={<IconButton label="Delete session" icon={Trash} onPress={deleteSession} />}
      footer={
        <>
          <Button
            variant="secondary"
            label={rounds.length > 0 ? 'Edit rounds' : 'Add rounds'}
            isWide
            onPress={() => router.navigate(`/sessions/${session.id}/rounds`)}
          />
          <Button
            label="Edit"
            icon={Pencil}
            isWide
            onPress={() => router.navigate(`/sessions/${session.id}/edit`)}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <AppText variant="secondary">{`${formatRelativeDate(session.date, today)}, ${formatTimeOfDay(session.startMinute, uses24HourClock)}`}</AppText>
        <AppText variant="question">{formatSessionTitle(session)}</AppText>
      </View>
      <CheckInNotice sessionId={session.id} />
      <Card>
        <StatisticsRow statistics={listStatistics(detail)} />
      </Card>
      {session.notes !== '' && (
        <>
          <SectionLabel title="Notes" />
          <Card>
            <AppText selectable>{session.notes}</AppText>
          </Card>
        </>
      )}
      <TagSections tags={tags} />
      {rounds.length > 0 && (
        <>
          <SectionLabel title="Rounds" />
          <RowCard>
            {rounds.map((round, index) => (
              <RoundRow
                key={round.id}
                round={round}
                roundNumber={index + 1}
                onPress={
                  round.partner ? () => router.push(`/partners/${round.partnerId}`) : undefined
                }
              />
            ))}
          </RowCard>
        </>
      )}
    </Sheet>
  );
}

export function SessionScreen(): ReactNode {
  const detail = useRouteSession();
  if (detail === undefined) {
    return <Sheet title="Session" />;
  }
  return detail ? <SessionSheet detail={detail} /> : <MissingRecordSheet title="Session" />;
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: spacing.md } });
