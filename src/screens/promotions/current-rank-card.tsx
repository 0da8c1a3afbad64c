import type { ReactNode } from 'react';

import { BeltBar } from '@/components/belt-bar';
import { Card } from '@/components/sheet/card';
import { StatisticsRow } from '@/components/sheet/statistics-row';
import { formatDate, formatHours, formatNumber, formatRank } from '@/domain/format';
import { formatElapsedTime, listBeltTotals, type RankPeriod } from '@/domain/rank-history';
import { useToday } from '@/hooks/use-today';

/** The current belt with the hours at it, the hours at its stripe, and how long it has been held. */
export function CurrentRankCard({ periods }: { periods: readonly RankPeriod[] }): ReactNode {
  const today = useToday();
  const [beltTotal] = listBeltTotals(periods);
  const period = periods.at(-1);
  if (!beltTotal || !period) {
    return null;
  }
  const { belt, stripes, minutes, sessionCount, startDate } = beltTotal;
  return (
    <Card>
      <BeltBar belt={belt} stripes={stripes} />
      <StatisticsRow
        statistics={[
          { value: formatHours(minutes), label: formatRank({ belt, stripes: 0 }) },
          stripes > 0
            ? { value: formatHours(period.minutes), label: `Stripe ${stripes}` }
            : {
                value: formatNumber(sessionCount),
                label: sessionCount === 1 ? 'Session' : 'Sessions',
              },
          {
            value: formatElapsedTime(startDate, today),
            label: `Since ${formatDate(startDate, 'MMM yyyy')}`,
          },
        ]}
      />
    </Card>
  );
}
