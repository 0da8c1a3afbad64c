import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SectionLabel } from '@/components/sheet/section-label';
import { Touchable } from '@/components/touchable';
import { formatCount } from '@/domain/format';
import { MILESTONES } from '@/domain/milestone';
import { colors, maxFontScales, radii, sizes, spacing } from '@/theme';
import { shareColors, shareSizes } from '@/theme/progress';

type MilestoneBadgeProps = { milestone: number; remainingCount: number };

function MilestoneBadge({ milestone, remainingCount }: MilestoneBadgeProps): ReactNode {
  const isReached = remainingCount <= 0;
  const color = isReached ? 'onMainButton' : 'secondaryText';
  const caption = isReached ? 'Share' : `${remainingCount} to go`;
  const label = `${milestone} sessions: ${caption}`;
  const content = (
    <View style={[styles.stitch, isReached && styles.reachedStitch]}>
      <AppText variant="statistic" color={color} maxFontSizeMultiplier={maxFontScales.panel}>
        {milestone}
      </AppText>
      <AppText
        variant="caption"
        color={color}
        isCentered
        maxFontSizeMultiplier={maxFontScales.panel}
      >
        {caption}
      </AppText>
    </View>
  );
  return isReached ? (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate(`/milestones/${milestone}`)}
      style={[styles.badge, styles.reachedBadge]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.badge}>
      {content}
    </View>
  );
}

export function MilestoneSection({ sessionCount }: { sessionCount: number }): ReactNode {
  return (
    <>
      <SectionLabel title="Milestones" value={formatCount(sessionCount, 'session')} />
      <View style={styles.badges}>
        {MILESTONES.map((milestone) => (
          <MilestoneBadge
            key={milestone}
            milestone={milestone}
            remainingCount={milestone - sessionCount}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: spacing.sm },
  badge: {
    flex: 1,
    padding: spacing.xs,
    borderRadius: shareSizes.stitchRadius + spacing.xs,
    backgroundColor: colors.card,
  },
  reachedBadge: { backgroundColor: shareColors.patch },
  stitch: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: sizes.hairline,
    borderStyle: 'dashed',
    borderColor: colors.controlInactive,
  },
  reachedStitch: { borderColor: shareColors.stitch },
});
