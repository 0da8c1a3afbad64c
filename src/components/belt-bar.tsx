import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Belt } from '@/domain/belt';
import { createRange } from '@/domain/collections';
import { formatRank } from '@/domain/format';
import { beltColors, beltSizes, gradients, radii, sizes } from '@/theme';

import { GradientView } from './gradient-view';

type BeltBarProps = {
  belt: Belt;
  stripes?: number;
  /** `small` has a fixed width; `medium` fills its parent; `large` runs edge to edge. */
  size?: keyof typeof beltSizes;
};

type BeltColor = keyof typeof beltColors;

const STITCH_LINES = createRange(1, 5);

export function BeltBar({ belt, stripes = 0, size = 'medium' }: BeltBarProps): ReactNode {
  const { height, width, rankBarWidth, tailWidth, stripeWidth, stripeGap } = beltSizes[size];
  const [baseColor, bandColor] = belt.split('-') as [BeltColor, BeltColor?];
  const rankBarColor = belt === 'black' ? beltColors.blackBeltRankBar : beltColors.rankBar;

  return (
    <View
      accessible
      role="img"
      aria-label={formatRank({ belt, stripes })}
      style={[
        styles.belt,
        size !== 'large' && styles.rounded,
        { height, width, backgroundColor: beltColors[baseColor] },
      ]}
    >
      {bandColor && <View style={[styles.band, { backgroundColor: beltColors[bandColor] }]} />}
      {size !== 'small' && (
        <GradientView gradient={gradients.beltSheen} style={styles.stitches}>
          {STITCH_LINES.map((line) => (
            <View key={line} style={styles.stitch} />
          ))}
        </GradientView>
      )}
      <View
        style={[
          styles.rankBar,
          {
            width: rankBarWidth,
            marginRight: tailWidth,
            paddingLeft: stripeGap,
            gap: stripeGap,
            backgroundColor: rankBarColor,
          },
        ]}
      >
        {createRange(1, stripes).map((stripe) => (
          <View key={stripe} style={{ width: stripeWidth, backgroundColor: beltColors.white }} />
        ))}
      </View>
      {size !== 'large' && <View style={styles.outline} />}
    </View>
  );
}

const styles = StyleSheet.create({
  belt: { flexDirection: 'row', justifyContent: 'flex-end', overflow: 'hidden' },
  rounded: { borderRadius: radii.belt },
  band: { position: 'absolute', left: 0, right: 0, top: '33%', bottom: '33%' },
  stitches: { ...StyleSheet.absoluteFill, justifyContent: 'space-evenly' },
  stitch: { height: sizes.hairline, backgroundColor: beltColors.stitch },
  rankBar: { flexDirection: 'row' },
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.belt,
    borderWidth: sizes.hairline,
    borderColor: beltColors.outline,
  },
});
