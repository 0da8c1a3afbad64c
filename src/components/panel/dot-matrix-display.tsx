import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, panelSizes, radii, shadows, sizes } from '@/theme';

import { GridPattern } from '../grid-pattern';

type DotMatrixDisplayProps = ViewProps & {
  /** For a sheet or full screen: an outline replaces the panel's bevel. */
  isOnDark?: boolean;
};

export function DotMatrixDisplay({
  isOnDark,
  style,
  children,
  ...props
}: DotMatrixDisplayProps): ReactNode {
  return (
    <View {...props} style={[styles.display, isOnDark ? styles.outline : styles.bevel, style]}>
      <View style={styles.grid}>
        <GridPattern shape="dots" pitch={panelSizes.displayGridPitch} color={colors.displayGrid} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, borderRadius: radii.display, backgroundColor: colors.display },
  bevel: { flex: 1, boxShadow: shadows.display },
  outline: { borderWidth: sizes.hairline, borderColor: colors.separator },
  grid: { ...StyleSheet.absoluteFill, borderRadius: radii.display, overflow: 'hidden' },
});
