import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DockedSheet } from '@/components/sheet/sheet-navigator';
import { SnackbarProvider } from '@/components/snackbar';
import { MenuScreen } from '@/screens/home/menu-screen';
import { HistoryScreen } from '@/screens/sessions/history-screen';
import { colors, sizes } from '@/theme';
import { desktopSizes } from '@/theme/desktop';

/** Fills the pane beside the panel while no sheet is open: History and, with room, the menu. */
export function DesktopOverview(): ReactNode {
  const isFocused = useIsFocused();
  const hasMenu = useWindowDimensions().width >= desktopSizes.menuMinWindowWidth;
  return (
    // A covered overview is hidden, so that the Tab key skips it.
    <View style={[styles.overview, !isFocused && styles.hidden]}>
      <DockedSheet>
        <HistoryScreen />
        {hasMenu && (
          <View style={styles.menu}>
            {/* Its own provider keeps the app's snackbar to one column. */}
            <SnackbarProvider>
              <MenuScreen />
            </SnackbarProvider>
          </View>
        )}
      </DockedSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
  menu: {
    width: desktopSizes.menuWidth,
    borderLeftWidth: sizes.hairline,
    borderColor: colors.separator,
  },
});
