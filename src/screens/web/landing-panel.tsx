import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeltBar } from '@/components/belt-bar';
import { GradientView } from '@/components/gradient-view';
import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { formatDate } from '@/domain/format';
import { getWeekNumber, listWeekDates } from '@/domain/local-date';
import { useToday } from '@/hooks/use-today';
import { colors, gradients, panelSizes, radii, shadows, spacing } from '@/theme';
import { desktopSizes } from '@/theme/desktop';

const ADULT_BELTS = ['white', 'blue', 'purple', 'brown', 'black'] as const;

/** Decoration: the panel with no log in it, showing today's date. */
export function LandingPanel(): ReactNode {
  const today = useToday();
  return (
    <GradientView aria-hidden gradient={gradients.panel} style={styles.panel}>
      <View style={styles.displayFrame}>
        <DotMatrixDisplay style={styles.display}>
          <View style={styles.row}>
            <DisplayText>{`Week ${getWeekNumber(today)}`}</DisplayText>
            <DisplayText>{formatDate(today, 'MMMM')}</DisplayText>
          </View>
          <DisplayText size="number">{formatDate(today, 'EEE d')}</DisplayText>
          <View style={styles.row}>
            {listWeekDates(today).map((date) => (
              <View key={date} style={styles.day}>
                <View style={[styles.dayBar, date === today && styles.todayBar]} />
                <DisplayText color="displaySecondary">{formatDate(date, 'EEEEE')}</DisplayText>
              </View>
            ))}
          </View>
        </DotMatrixDisplay>
      </View>
      <View style={styles.belts}>
        {ADULT_BELTS.map((belt, index) => (
          <View key={belt} style={styles.belt}>
            <BeltBar belt={belt} stripes={ADULT_BELTS.length - 1 - index} size="large" />
          </View>
        ))}
      </View>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: desktopSizes.landingPanelWidth,
    maxWidth: '100%',
    gap: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxl,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  displayFrame: { height: desktopSizes.landingDisplayHeight, paddingHorizontal: spacing.xl },
  display: { justifyContent: 'space-between', padding: spacing.xl },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  day: { flex: 1, alignItems: 'center', gap: spacing.sm },
  dayBar: {
    alignSelf: 'stretch',
    height: panelSizes.dayBarHeight,
    borderRadius: radii.mark,
    backgroundColor: colors.displayInactive,
  },
  todayBar: { backgroundColor: colors.displayActive },
  belts: { gap: spacing.sm },
  belt: { boxShadow: shadows.belt },
});
