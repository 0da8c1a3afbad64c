import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode, useDeferredValue } from 'react';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { formatCount, formatDate, formatHours, formatRank } from '@/domain/format';
import { listBeltTotals, type RankHistory, type RankPeriod } from '@/domain/rank-history';
import { useProfileLabel } from '@/hooks/use-profiles';

import { CurrentRankCard } from './current-rank-card';
import { UnrankedRow } from './unranked-row';
import { useRankHistory } from './use-rank-history';

function openPromotion(profileId: string, promotionId: string): void {
  router.navigate({ pathname: `/promotions/${promotionId}`, params: { profileId } });
}

function PromotionRow({ period }: { period: RankPeriod }): ReactNode {
  const { id, profileId, belt, stripes, date } = period.promotion;
  const hours = formatHours(period.minutes);
  return (
    <ListRow
      title={stripes === 0 ? 'New belt' : `Stripe ${stripes}`}
      subtitle={formatDate(date)}
      accessibilityLabel={`${formatRank(period.promotion)}, ${formatDate(date)}, ${hours}, ${formatCount(period.sessionCount, 'session')}`}
      leading={<BeltBar belt={belt} stripes={stripes} size="small" />}
      trailing={<AppText variant="row">{hours}</AppText>}
      onPress={() => openPromotion(profileId, id)}
    />
  );
}

function PromotionList({ history }: { history: RankHistory }): ReactNode {
  // The current belt fills the first frame, and the earlier belts follow without blocking it.
  const visibleBeltCount = useDeferredValue(Infinity, 1);
  if (history.periods.length === 0) {
    return <EmptyState icon={Award} title="No promotions recorded" />;
  }
  const newestFirst = [...history.periods].reverse();
  return (
    <>
      <CurrentRankCard periods={history.periods} />
      {listBeltTotals(history.periods)
        .slice(0, visibleBeltCount)
        .map(({ belt, minutes }) => (
          <Fragment key={belt}>
            <SectionLabel title={formatRank({ belt, stripes: 0 })} value={formatHours(minutes)} />
            <RowCard>
              {newestFirst
                .filter(({ promotion }) => promotion.belt === belt)
                .map((period) => (
                  <PromotionRow key={period.promotion.id} period={period} />
                ))}
            </RowCard>
          </Fragment>
        ))}
      {history.unranked.sessionCount > 0 && (
        <RowCard>
          <UnrankedRow history={history} />
        </RowCard>
      )}
    </>
  );
}

export function PromotionsScreen(): ReactNode {
  const { profile, history } = useRankHistory();
  return (
    <Sheet
      title="Promotions"
      subtitle={useProfileLabel(profile.id)}
      footer={
        <Button
          label="Add promotion"
          icon={Plus}
          isWide
          onPress={() => openPromotion(profile.id, 'new')}
        />
      }
    >
      {history && <PromotionList history={history} />}
    </Sheet>
  );
}
