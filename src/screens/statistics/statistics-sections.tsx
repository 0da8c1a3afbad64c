import { type ReactNode, useState } from 'react';

import { BeltBar } from '@/components/belt-bar';
import { RankedBarList } from '@/components/charts/ranked-bar-list';
import { Card, RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { Notice } from '@/components/sheet/notice';
import { SectionLabel } from '@/components/sheet/section-label';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { StatisticsRow } from '@/components/sheet/statistics-row';
import { getTechniqueName } from '@/content/technique-catalog';
import type { Statistics } from '@/db/repositories/statistics';
import {
  formatCount,
  formatDate,
  formatEffort,
  formatHours,
  formatNumber,
  formatRank,
  formatRelativeDate,
} from '@/domain/format';
import { MINUTES_PER_HOUR } from '@/domain/local-date';
import { MAX_EFFORT } from '@/domain/records/session';
import { type Bucket, getTapsPerRound } from '@/domain/statistics';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { useToday } from '@/hooks/use-today';
import { openTechnique } from '@/screens/techniques/technique-rows';

import { type Column, ColumnChart } from './column-chart';

type SectionProps = { statistics: Statistics };

const VOLUME_MEASURES = ['Hours', 'Sessions'] as const;

/** date-fns patterns. */
const BUCKET_PATTERNS = {
  month: { name: 'MMM yyyy', label: 'MMM', narrowLabel: 'MMMMM' },
  year: { name: 'yyyy', label: 'yyyy', narrowLabel: '’yy' },
};

const formatTenths = (value: number): string => value.toFixed(1);

function formatTapRate(tapCount: number, roundCount: number): string {
  return getTapsPerRound(tapCount, roundCount).toFixed(2);
}

function createColumns(
  { buckets, bucketUnit }: Statistics,
  getValues: (bucket: Bucket) => Pick<Column, 'value' | 'lowerValue'>,
): Column[] {
  const patterns = BUCKET_PATTERNS[bucketUnit];
  return buckets.map((bucket) => ({
    name: formatDate(bucket.startDate, patterns.name),
    label: formatDate(bucket.startDate, patterns.label),
    narrowLabel: formatDate(bucket.startDate, patterns.narrowLabel),
    ...getValues(bucket),
  }));
}

function describeChart(
  title: string,
  columns: readonly Column[],
  describeColumn: (column: Column) => string,
): string {
  return [title, ...columns.map((column) => `${column.name}: ${describeColumn(column)}`)].join(
    '. ',
  );
}

export function VolumeSection({ statistics }: SectionProps): ReactNode {
  const { summary, bucketUnit } = statistics;
  const [measure, setMeasure] = useState<(typeof VOLUME_MEASURES)[number]>('Hours');
  const title = `${measure} per ${bucketUnit}`;
  const columns = createColumns(statistics, ({ minutes, sessionCount }) => ({
    value: measure === 'Hours' ? minutes / MINUTES_PER_HOUR : sessionCount,
  }));
  const formatValue = (value: number): string =>
    String(value < 10 ? Math.round(value * 10) / 10 : Math.floor(value));
  return (
    <>
      <Card>
        <StatisticsRow
          statistics={[
            { value: formatHours(summary.minutes), label: 'On the mat' },
            { value: formatNumber(summary.sessionCount), label: 'Sessions' },
            { value: formatNumber(summary.roundCount), label: 'Rounds' },
          ]}
        />
      </Card>
      <ColumnChart
        title={title}
        accessibilityLabel={describeChart(title, columns, ({ value }) => formatValue(value))}
        columns={columns}
        formatValue={formatValue}
      />
      <SegmentedControl
        label="Chart"
        options={VOLUME_MEASURES}
        value={measure}
        formatOption={String}
        onChange={setMeasure}
      />
    </>
  );
}

export function EffortSection({ statistics }: SectionProps): ReactNode {
  const { summary, effortCounts, bucketUnit } = statistics;
  const title = `Effort by ${bucketUnit}`;
  const columns = createColumns(statistics, ({ averageEffort }) => ({ value: averageEffort ?? 0 }));
  const average = `${formatTenths(summary.averageEffort ?? 0)} of ${MAX_EFFORT}`;
  return (
    <>
      <SectionLabel title="Effort" />
      <Card>
        <StatisticsRow statistics={[{ value: average, label: 'Average effort' }]} />
      </Card>
      <ColumnChart
        title={title}
        accessibilityLabel={describeChart(title, columns, ({ value }) =>
          value > 0 ? formatTenths(value) : 'no sessions',
        )}
        columns={columns}
        formatValue={formatTenths}
      />
      <SectionLabel title="Sessions by effort" />
      <RankedBarList
        bars={effortCounts.map(({ effort, sessionCount }) => ({
          key: String(effort),
          label: formatEffort(effort),
          value: sessionCount,
        }))}
      />
    </>
  );
}

export function TapsSection({ statistics }: SectionProps): ReactNode {
  const { summary, beltRecords, bucketUnit } = statistics;
  const label = <SectionLabel title="Taps per round" />;
  if (summary.roundCount === 0) {
    return (
      <>
        {label}
        <Notice message="No rounds in this period" />
      </>
    );
  }
  const columns = createColumns(statistics, ({ tapsGiven, tapsReceived, roundCount }) => ({
    value: getTapsPerRound(tapsGiven, roundCount),
    lowerValue: getTapsPerRound(tapsReceived, roundCount),
  }));
  return (
    <>
      {label}
      <Card>
        <StatisticsRow
          statistics={[
            { value: formatTapRate(summary.tapsGiven, summary.roundCount), label: 'Given' },
            { value: formatTapRate(summary.tapsReceived, summary.roundCount), label: 'Received' },
          ]}
        />
      </Card>
      <ColumnChart
        title="Given"
        lowerTitle="Received"
        accessibilityLabel={describeChart(
          `Taps per round by ${bucketUnit}`,
          columns,
          ({ value, lowerValue = 0 }) =>
            `${formatTenths(value)} given, ${formatTenths(lowerValue)} received`,
        )}
        columns={columns}
        formatValue={formatTenths}
      />
      <SectionLabel title="By partner’s belt" />
      <RowCard>
        {beltRecords.map(({ belt, roundCount, tapsGiven, tapsReceived }) => (
          <ListRow
            key={belt}
            title={formatRank({ belt, stripes: 0 })}
            subtitle={formatCount(roundCount, 'round')}
            leading={<BeltBar belt={belt} size="small" />}
            value={`${formatTapRate(tapsGiven, roundCount)} given\n${formatTapRate(tapsReceived, roundCount)} received`}
          />
        ))}
      </RowCard>
    </>
  );
}

export function DrillingSection({ statistics }: SectionProps): ReactNode {
  const { mostDrilled, leastRecentlyDrilled } = statistics;
  const catalog = useTechniqueCatalog();
  const today = useToday();
  return (
    <>
      <SectionLabel title="Most drilled" />
      {mostDrilled.length === 0 ? (
        <Notice message="No drilled techniques in this period" />
      ) : (
        <RankedBarList
          bars={mostDrilled.map(({ techniqueKey, periodCount }) => ({
            key: techniqueKey,
            label: getTechniqueName(catalog, techniqueKey),
            value: periodCount,
            onPress: () => openTechnique(techniqueKey),
          }))}
        />
      )}
      {leastRecentlyDrilled.length > 0 && (
        <>
          <SectionLabel title="Not drilled for longest" />
          <RowCard>
            {leastRecentlyDrilled.map(({ techniqueKey, lastDate }) => (
              <ListRow
                key={techniqueKey}
                title={getTechniqueName(catalog, techniqueKey)}
                value={formatRelativeDate(lastDate, today)}
                onPress={() => openTechnique(techniqueKey)}
              />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}
