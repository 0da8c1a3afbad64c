import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/sheet/card';
import { StatisticsRow } from '@/components/sheet/statistics-row';
import type { RecordCounts } from '@/db/repositories/backup';
import { formatCount, formatNumber } from '@/domain/format';

const MAIN_TYPES = [
  ['sessions', 'Sessions'],
  ['rounds', 'Rounds'],
  ['notes', 'Notes'],
] as const;

const OTHER_TYPES = [
  ['profiles', 'profile'],
  ['partners', 'partner'],
  ['promotions', 'promotion'],
  ['tournaments', 'tournament'],
  ['injuries', 'injury', 'injuries'],
  ['gamePlans', 'game plan'],
  ['videoLinks', 'video'],
  ['issues', 'issue'],
] as const;

export function RecordCountsCard({ recordCounts }: { recordCounts: RecordCounts }): ReactNode {
  const statistics = MAIN_TYPES.map(([type, label]) => ({
    label,
    value: formatNumber(recordCounts[type] ?? 0),
  }));
  const otherCounts = OTHER_TYPES.flatMap(([type, singular, plural]) => {
    const count = recordCounts[type] ?? 0;
    return count > 0 ? formatCount(count, singular, plural) : [];
  });
  return (
    <Card>
      <StatisticsRow statistics={statistics} />
      {otherCounts.length > 0 && <AppText variant="secondary">{otherCounts.join(', ')}</AppText>}
    </Card>
  );
}
