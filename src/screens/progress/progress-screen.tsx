import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { RankedBarList } from '@/components/charts/ranked-bar-list';
import { Button } from '@/components/sheet/button';
import { Card, RowCard } from '@/components/sheet/card';
import { IconButton } from '@/components/sheet/icon-button';
import { ListRow } from '@/components/sheet/list-row';
import { ProBadge } from '@/components/sheet/pro-badge';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { StatisticsRow } from '@/components/sheet/statistics-row';
import { getTechniqueName } from '@/content/technique-catalog';
import { getProgress, getTopSubmissions, type Progress } from '@/db/repositories/progress';
import type { TechniqueCount } from '@/db/repositories/top-techniques';
import { formatHours, formatNumber } from '@/domain/format';
import type { LocalDate } from '@/domain/local-date';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { useToday } from '@/hooks/use-today';
import { openTechnique } from '@/screens/techniques/technique-rows';

import { BeltSection } from './belt-section';
import { HeatmapSection } from './heatmap-section';
import { MilestoneSection } from './milestone-section';

type SubmissionSectionProps = {
  title: string;
  emptyText: string;
  counts: readonly TechniqueCount[];
};

function SubmissionSection({ title, emptyText, counts }: SubmissionSectionProps): ReactNode {
  const catalog = useTechniqueCatalog();
  const bars = counts.map(({ techniqueKey, occurrenceCount }) => ({
    key: techniqueKey,
    label: getTechniqueName(catalog, techniqueKey),
    value: occurrenceCount,
    onPress: () => openTechnique(techniqueKey),
  }));
  return (
    <>
      <SectionLabel title={title} />
      {bars.length > 0 ? (
        <RankedBarList bars={bars} />
      ) : (
        <Card>
          <AppText variant="secondary">{emptyText}</AppText>
        </Card>
      )}
    </>
  );
}

/** It has its own query, so that the sections above it draw while that runs. */
function SubmissionSections(): ReactNode {
  const profileId = useActiveProfile().id;
  const submissions = useDatabaseQuery(['topSubmissions', profileId], (reader) =>
    getTopSubmissions(reader, profileId),
  );
  return (
    submissions && (
      <>
        {' '}
        <SubmissionSection
          title="Catches you most"
          emptyText="No suffered submissions logged"
          counts={submissions.topSuffered}
        />
        <SubmissionSection
          title="You land most"
          emptyText="No landed submissions logged"
          counts={submissions.topLanded}
        />
      </>
    )
  );
}

/** Opens the summary of the latest month that has a session in the heatmap. */
function openMonthSummary({ dailyTotals }: Progress, today: LocalDate): void {
  router.navigate({ pathname: '/month', params: { date: dailyTotals.at(-1)?.date ?? today } });
}

function ProgressSections({
  progress,
  today,
}: {
  progress: Progress;
  today: LocalDate;
}): ReactNode {
  return (
    <>
      <Card>
        <StatisticsRow
          statistics={[
            { value: formatHours(progress.minutes), label: 'On the mat' },
            { value: formatNumber(progress.streak), label: 'Week streak' },
            { value: formatNumber(progress.bestStreak), label: 'Best streak' },
          ]}
        />
      </Card>
      <HeatmapSection dailyTotals={progress.dailyTotals} today={today} />
      <BeltSection history={progress.rankHistory} />
      <SubmissionSections />
      <MilestoneSection sessionCount={progress.sessionCount} />
      <RowCard>
        {progress.sessionCount > 0 && (
          <ListRow
            title="Month summary"
            icon={Share}
            onPress={() => openMonthSummary(progress, today)}
          />
        )}
        <ListRow
          title="Statistics"
          icon={ChartLine}
          trailing={<ProBadge />}
          onPress={() => router.navigate('/statistics')}
        />
      </RowCard>
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const profileId = useActiveProfile().id;
  const today = useToday();
  const progress = useDatabaseQuery(['progress', profileId, today], (reader) =>
    getProgress(reader, profileId, today),
  );

  return (
    <Sheet
      title="Progress"
      subtitle={useProfileLabel(profileId)}
      action={
        progress?.sessionCount ? (
          <IconButton
            label="Share a month"
            icon={Share}
            onPress={() => openMonthSummary(progress, today)}
          />
        ) : undefined
      }
      footer={
        progress?.sessionCount === 0 && (
          <Button label="Log a session" isWide onPress={() => router.navigate('/log')} />
        )
      }
    >
      {progress && <ProgressSections progress={progress} today={today} />}
    </Sheet>
  );
}
