import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import { formatHours, formatRank } from '@/domain/format';
import { listBeltTotals, type RankHistory } from '@/domain/rank-history';
import { CurrentRankCard } from '@/screens/promotions/current-rank-card';
import { UnrankedRow } from '@/screens/promotions/unranked-row';

export function BeltSection({ history }: { history: RankHistory }): ReactNode {
  const [, ...pastBelts] = listBeltTotals(history.periods);
  return (
    <>
      <SectionLabel title="Hours at belt" />
      <RowCard>
        {history.periods.length > 0 && <CurrentRankCard periods={history.periods} />}
        {pastBelts.map(({ belt, stripes, minutes }) => (
          <ListRow
            key={belt}
            title={formatRank({ belt, stripes: 0 })}
            leading={<BeltBar belt={belt} stripes={stripes} size="small" />}
            trailing={<AppText variant="row">{formatHours(minutes)}</AppText>}
          />
        ))}
        {history.unranked.sessionCount > 0 && <UnrankedRow history={history} />}
        <ListRow
          title="Stripes and promotions"
          icon={Award}
          onPress={() => router.navigate('/promotions')}
        />
      </RowCard>
    </>
  );
}
