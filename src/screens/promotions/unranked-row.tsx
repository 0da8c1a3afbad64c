import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { ListRow } from '@/components/sheet/list-row';
import { formatCount, formatDate, formatHours } from '@/domain/format';
import type { RankHistory } from '@/domain/rank-history';

/** The training before the first recorded promotion. */
export function UnrankedRow({ history }: { history: RankHistory }): ReactNode {
  const firstDate = history.periods[0]?.promotion.date;
  return (
    <ListRow
      title={firstDate ? `Before ${formatDate(firstDate)}` : 'No promotion recorded'}
      subtitle={formatCount(history.unranked.sessionCount, 'session')}
      trailing={<AppText variant="row">{formatHours(history.unranked.minutes)}</AppText>}
    />
  );
}
