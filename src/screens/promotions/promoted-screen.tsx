import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { FullScreenLayout } from '@/components/full-screen-layout';
import { DisplayText } from '@/components/panel/display-text';
import { Button } from '@/components/sheet/button';
import { Card } from '@/components/sheet/card';
import { goBack } from '@/components/sheet/sheet';
import { StatisticsRow } from '@/components/sheet/statistics-row';
import { formatDate, formatHours, formatNumber, formatRank } from '@/domain/format';
import {
  type BeltTotal,
  formatElapsedTime,
  listBeltTotals,
  type RankPeriod,
} from '@/domain/rank-history';
import type { Promotion } from '@/domain/records/profile';
import { beltColors, shadows, sizes, spacing } from '@/theme';
import { celebrationDurations } from '@/theme/progress';

import { useRankHistory } from './use-rank-history';

/** The new belt fades in over the previous one, so a new stripe appears beside the others. */
const REVEAL_ANIMATION = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: celebrationDurations.enter,
  animationDelay: celebrationDurations.beltDelay,
  animationFillMode: 'backwards',
} as const;

function PromotedBelt({ rank, previous }: { rank: Promotion; previous?: Promotion }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.beltFrame}>
      <View style={styles.belt}>
        {previous && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <BeltBar belt={previous.belt} stripes={previous.stripes} size="large" />
          </View>
        )}
        <Animated.View style={!isMotionReduced && REVEAL_ANIMATION}>
          <BeltBar belt={rank.belt} stripes={rank.stripes} size="large" />
        </Animated.View>
      </View>
    </View>
  );
}

type PreviousRankCardProps = { label: string; total: BeltTotal; endDate: string };

function PreviousRankCard({ label, total, endDate }: PreviousRankCardProps): ReactNode {
  const { minutes, sessionCount, startDate } = total;
  return (
    <Card>
      <AppText variant="section">{label}</AppText>
      <StatisticsRow
        statistics={[
          { value: formatHours(minutes), label: 'On the mat' },
          { value: formatNumber(sessionCount), label: sessionCount === 1 ? 'Session' : 'Sessions' },
          { value: formatElapsedTime(startDate, endDate), label: 'Held for' },
        ]}
      />
    </Card>
  );
}

type CelebrationProps = { name: string; promotion: Promotion; earlierPeriods: RankPeriod[] };

function Celebration({ name, promotion, earlierPeriods }: CelebrationProps): ReactNode {
  const previous = earlierPeriods.at(-1)?.promotion;
  const isNewStripe = previous?.belt === promotion.belt;
  const beltName = formatRank({ belt: promotion.belt, stripes: 0 });
  // A stripe sums up the previous stripe, and a belt the whole of the previous belt.
  const [total] = listBeltTotals(isNewStripe ? earlierPeriods.slice(-1) : earlierPeriods);
  return (
    <>
      <View style={styles.titles}>
        <DisplayText size="medium">{formatDate(promotion.date)}</DisplayText>
        <AppText variant="headline" role="heading" isCentered maxFontSizeMultiplier={1}>
          {isNewStripe ? `Stripe ${promotion.stripes}` : beltName}
        </AppText>
        <AppText variant="title" color="secondaryText" isCentered>
          {isNewStripe ? `${name}, ${beltName.toLowerCase()}` : name}
        </AppText>
      </View>
      <PromotedBelt rank={promotion} previous={previous} />
      {total && total.sessionCount > 0 && (
        <PreviousRankCard
          label={
            isNewStripe && total.stripes > 0
              ? `At stripe ${total.stripes}`
              : `At ${formatRank({ belt: total.belt, stripes: 0 })}`
          }
          total={total}
          endDate={promotion.date}
        />
      )}
    </>
  );
}

/** Shows the profile's latest promotion. */
export function PromotedScreen(): ReactNode {
  const { profile, history } = useRankHistory();
  const promotion = history?.periods.at(-1)?.promotion;
  if (history && !promotion) {
    return <Redirect href="/promotions" />;
  }
  return (
    <FullScreenLayout
      contentStyle={styles.content}
      footer={<Button label="Done" isWide onPress={goBack} />}
    >
      {history && promotion && (
        <Celebration
          name={profile.name}
          promotion={promotion}
          earlierPeriods={history.periods.slice(0, -1)}
        />
      )}
    </FullScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  titles: { alignItems: 'center', gap: spacing.xs },
  beltFrame: {
    marginHorizontal: -spacing.lg,
    paddingVertical: 2 * spacing.xxl,
    overflow: 'hidden',
  },
  // The margins offset the scale, which leaves both ends of the belt just outside the frame.
  belt: {
    marginHorizontal: '18%',
    borderWidth: sizes.hairline,
    borderColor: beltColors.outline,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-6deg' }, { scale: 1.7 }],
  },
});
