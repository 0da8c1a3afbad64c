import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeltBar } from '@/components/belt-bar';
import { GradientView } from '@/components/gradient-view';
import { DisplayText } from '@/components/panel/display-text';
import type { Rank } from '@/domain/belt';
import { colors, gradients, radii, shadows, sizes, spacing } from '@/theme';

/** A stitched gi patch with the user's belt across it. */
export function ProPatch({ belt, stripes }: Rank): ReactNode {
  return (
    <GradientView aria-hidden gradient={gradients.primaryButton} style={styles.patch}>
      <View style={styles.stitches} />
      <DisplayText color="onAccent" style={styles.text}>
        Matside
      </DisplayText>
      <DisplayText size="number" color="onAccent" style={styles.text}>
        Pro
      </DisplayText>
      <View style={styles.belt}>
        <BeltBar belt={belt} stripes={stripes} size="large" />
      </View>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  patch: {
    width: '64%',
    alignSelf: 'center',
    marginTop: spacing.sm,
    paddingVertical: spacing.xl,
    borderRadius: radii.display,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-2deg' }],
  },
  stitches: {
    ...StyleSheet.absoluteFill,
    margin: spacing.sm,
    borderRadius: radii.display - spacing.sm,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.primaryButtonEdge,
  },
  text: { textAlign: 'center' },
  belt: { marginBottom: spacing.xs, boxShadow: shadows.belt },
});
