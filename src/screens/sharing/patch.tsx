import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, View } from 'react-native';

import { BeltBar } from '@/components/belt-bar';
import type { Rank } from '@/domain/belt';
import { radii, sizes, spacing } from '@/theme';
import { shareColors, shareSizes, shareTypography } from '@/theme/progress';

export type PatchFigure = { label: string; value: string };

/** What a share image says. `artwork` fills the space above the belt. */
export type PatchContent = {
  /** Spoken in place of `artwork`. */
  title: string;
  dateLabel: string;
  artwork: ReactNode;
  name: string;
  rank: Rank;
  figures: PatchFigure[];
};

/** Text of an image, which the system's text size must not change. */
export function PatchText({
  variant,
  style,
  ...props
}: TextProps & { variant: keyof typeof shareTypography }): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
      style={[styles.text, shareTypography[variant], style]}
    />
  );
}

function PatchRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

/** A gi patch of a fixed size, with the belt across it. */
export function Patch({ content }: { content: PatchContent }): ReactNode {
  const { dateLabel, artwork, name, rank, figures } = content;
  return (
    <View testID="fixed-size-text" style={styles.patch}>
      <View style={styles.stitch} />
      <View style={styles.top}>
        <PatchRow>
          <PatchText variant="brand">Matside</PatchText>
          <PatchText variant="detail">{dateLabel}</PatchText>
        </PatchRow>
        <View style={styles.artwork}>{artwork}</View>
      </View>
      <View style={styles.belt}>
        <BeltBar belt={rank.belt} stripes={rank.stripes} size="large" />
      </View>
      <View style={styles.bottom}>
        <PatchText variant="name">{name}</PatchText>
        {figures.map(({ label, value }) => (
          <PatchRow key={label}>
            <PatchText variant="detail" style={styles.label}>
              {label}
            </PatchText>
            <View style={styles.leader} />
            <PatchText variant="detail" style={styles.value}>
              {value}
            </PatchText>
          </PatchRow>
        ))}
      </View>
    </View>
  );
}

const { patchWidth, patchHeight, patchPadding, stitchInset, stitchRadius, rotation } = shareSizes;

const styles = StyleSheet.create({
  patch: {
    width: patchWidth,
    height: patchHeight,
    borderRadius: radii.card,
    backgroundColor: shareColors.patch,
    transform: [{ rotate: rotation }],
  },
  stitch: {
    ...StyleSheet.absoluteFill,
    margin: stitchInset,
    borderRadius: stitchRadius,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: shareColors.stitch,
  },
  top: { flex: 1, paddingHorizontal: patchPadding, paddingTop: patchPadding },
  artwork: { flex: 1, justifyContent: 'center', paddingBottom: spacing.sm },
  // The edges set a white belt off from the patch.
  belt: { paddingVertical: sizes.hairline, backgroundColor: shareColors.stitch },
  bottom: {
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: patchPadding,
    paddingTop: spacing.lg,
    paddingBottom: patchPadding,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  text: { color: shareColors.ink, textTransform: 'uppercase', includeFontPadding: false },
  label: { flexShrink: 0, color: shareColors.secondaryInk },
  leader: {
    flex: 1,
    alignSelf: 'center',
    height: sizes.hairline,
    backgroundColor: shareColors.leader,
  },
  value: { flexShrink: 1 },
});
