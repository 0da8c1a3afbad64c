import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SheetPlacementContext } from '@/components/sheet/sheet-navigator';
import { SnackbarProvider } from '@/components/snackbar';
import { useServices } from '@/hooks/app-context';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { useLogAccess } from '@/hooks/use-log-access';
import { useProAccess } from '@/hooks/use-pro-access';
import { useProfileState } from '@/hooks/use-profiles';
import { HomeScreen } from '@/screens/home/home-screen';
import { colors, spacing } from '@/theme';
import { desktopSizes } from '@/theme/desktop';

const SHEET_ROUTE_NAMES = ['(sheets)', '(public-sheets)'];

function ReadOnlyBar(): ReactNode {
  const isPro = useProAccess();
  if (isPro) {
    return null;
  }
  return (
    <AppText role="status" variant="control" color="onAccent" isCentered style={styles.bar}>
      Read-only: Matside Pro has ended. Renew it in the phone app to edit here.
    </AppText>
  );
}

type WindowLayoutProps = PropsWithChildren<{
  /** The routes of the root stack, bottom first. */
  routeNames: readonly string[];
}>;

/** Surrounds the root stack. On a desktop it keeps Home's panel beside Home's sheets. */
export function WindowLayout({ routeNames, children }: WindowLayoutProps): ReactNode {
  const { isSubscriptionRequired } = useServices();
  const isDesktop = useIsDesktop();
  const isOpen = useLogAccess() === 'open';
  const hasProfile = useProfileState().activeProfile !== null;

  const screenName = routeNames.filter((name) => !SHEET_ROUTE_NAMES.includes(name)).at(-1);
  const isAtHome = isOpen && hasProfile && (screenName ?? 'index') === 'index';
  const desktopPlacement = isAtHome ? 'pane' : 'centered';

  return (
    <SheetPlacementContext value={isDesktop ? desktopPlacement : 'bottom'}>
      {isSubscriptionRequired && isAtHome && <ReadOnlyBar />}
      <View style={styles.row}>
        {isDesktop && isAtHome && (
          <View style={styles.panel}>
            {/* Its own provider keeps the app's snackbar to the pane. */}
            <SnackbarProvider>
              <HomeScreen />
            </SnackbarProvider>
          </View>
        )}
        <View style={styles.stack}>{children}</View>
      </View>
    </SheetPlacementContext>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.sm, backgroundColor: colors.accent },
  row: { flex: 1, flexDirection: 'row' },
  panel: { width: desktopSizes.panelWidth },
  stack: { flex: 1 },
});
