import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDesktop } from '@/hooks/use-is-desktop';
import { gradients, maxFontScales, shadows, sizes, spacing } from '@/theme';

import { AppText } from '../app-text';
import { GradientView } from '../gradient-view';
import { Scrim } from '../scrim';
import { SnackbarOutlet } from '../snackbar';
import { usePanelSizes } from './use-panel-sizes';

type PanelLayoutProps = {
  /** The row of buttons above the display. */
  topControls: ReactNode;
  caption?: string;
  /** A `DotMatrixDisplay`, which takes the remaining height. */
  children: ReactNode;
  belt?: ReactNode;
  /** The row of buttons under the thumb. */
  bottomControls: ReactNode;
};

export function PanelLayout({
  topControls,
  caption,
  children,
  belt,
  bottomControls,
}: PanelLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { gap } = usePanelSizes();
  const padding = useIsDesktop()
    ? { paddingVertical: spacing.xl }
    : {
        paddingTop: insets.top + spacing.sm,
        paddingBottom: Math.max(insets.bottom, spacing.md),
      };

  return (
    <GradientView testID="panel" gradient={gradients.panel} style={styles.panel}>
      {isFocused && <StatusBar style="dark" />}
      <View aria-hidden={!isFocused} style={[styles.column, padding]}>
        <View style={styles.controls}>{topControls}</View>
        <View style={styles.caption}>
          {caption ? (
            <AppText
              variant="badge"
              color="panelLabel"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.panel}
            >
              {caption}
            </AppText>
          ) : null}
        </View>
        <View style={styles.display}>
          {children}
          <SnackbarOutlet />
        </View>
        {belt ? <View style={[styles.belt, { marginTop: gap }]}>{belt}</View> : null}
        <View style={[styles.controls, { marginTop: gap }]}>{bottomControls}</View>
      </View>
      <Scrim />
    </GradientView>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: sizes.columnMaxWidth, alignSelf: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
  },
  caption: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  display: { flex: 1, paddingHorizontal: spacing.xl },
  belt: { boxShadow: shadows.belt },
});
