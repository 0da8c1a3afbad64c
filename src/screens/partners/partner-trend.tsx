import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactNode, useState } from 'react';

import { LineChart } from '@/components/charts/line-chart';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { ProBadge } from '@/components/sheet/pro-badge';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { formatDate } from '@/domain/format';
import { countDaysBetween, type LocalDate } from '@/domain/local-date';
import {
  calculatePartnerTrend,
  type DailyTapRecord,
  TREND_RANGES,
  type TrendRange,
} from '@/domain/partner-trend';
import { openPaywall, useProAccess } from '@/hooks/use-pro-access';

const PERIOD_PATTERNS = { week: 'd MMM', month: 'MMM yyyy', year: 'yyyy' };

function formatNetTaps(netTaps: number): string {
  return netTaps > 0 ? `+${netTaps}` : String(netTaps);
}

type TrendProps = { days: DailyTapRecord[]; today: LocalDate };

function TrendChart({ days, today, range }: TrendProps & { range: TrendRange }): ReactNode {
  const { period, points } = calculatePartnerTrend(days, range, today);
  const title = `Net taps by ${period}`;
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) {
    return (
      <LineChart
        title={title}
        accessibilityLabel={`${title}: no rounds in this range`}
        points={[]}
        emptyText="No rounds"
      />
    );
  }

  const startLabel = formatDate(first.startDate, PERIOD_PATTERNS[period]);
  const endLabel = formatDate(last.startDate, PERIOD_PATTERNS[period]);
  const extent = Math.max(1, ...points.map(({ netTaps }) => Math.abs(netTaps)));
  return (
    <LineChart
      title={title}
      value={formatNetTaps(last.netTaps)}
      accessibilityLabel={`${title}: from ${formatNetTaps(first.netTaps)}, ${startLabel}, to ${formatNetTaps(last.netTaps)}, ${endLabel}`}
      points={points.map(({ startDate, netTaps }) => ({
        x: countDaysBetween(first.startDate, startDate),
        y: netTaps,
      }))}
      yRange={[-extent, extent]}
      baseline={{ y: 0, label: 'Even' }}
      xLabels={[startLabel, endLabel]}
    />
  );
}

/** The Pro chart of taps given less taps received. Without access it is a link to the paywall. */
export function PartnerTrend(props: TrendProps): ReactNode {
  const isPro = useProAccess();
  const [range, setRange] = useState<TrendRange>('1 year');
  if (!isPro) {
    return (
      <RowCard>
        <ListRow
          title="Trend"
          subtitle="Net taps by month"
          icon={ChartLine}
          trailing={<ProBadge />}
          onPress={() => openPaywall('partnerTrend')}
        />
      </RowCard>
    );
  }
  return (
    <>
      <TrendChart {...props} range={range} />
      <SegmentedControl
        label="Range"
        options={TREND_RANGES}
        value={range}
        formatOption={String}
        onChange={setRange}
      />
    </>
  );
}
