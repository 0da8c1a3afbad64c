import { Stack } from 'expo-router';
import { DarkTheme, ThemeProvider } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useLogAccess } from '@/hooks/use-log-access';
import { useProfileState } from '@/hooks/use-profiles';
import { colors, durations } from '@/theme';

import { BackgroundTasks } from './background-tasks';
import { WindowLayout } from './window-layout';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

export function RootNavigator(): ReactNode {
  const hasProfile = useProfileState().activeProfile !== null;
  const isOpen = useLogAccess() === 'open';

  const isMotionReduced = useReducedMotion();

  const sheetOptions = {
    presentation: 'transparentModal',
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    animationDuration: durations.sheetEnter,
    contentStyle: { backgroundColor: colors.transparent },
  } as const;
  // On iOS only a modal can appear above a sheet.
  const fullScreenOptions = { presentation: 'fullScreenModal', animation: 'fade' } as const;

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <WindowLayout routeNames={state.routes.map(({ name }) => name)}>{children}</WindowLayout>
        )}
      >
        {/* Never guarded: iOS cannot remove a screen from beneath a presented sheet. */}
        <Stack.Screen name="index" />
        <Stack.Protected guard={isOpen && hasProfile}>
          <Stack.Screen name="(sheets)" options={sheetOptions} />
          <Stack.Screen name="(screens)" options={fullScreenOptions} />
        </Stack.Protected>

        <Stack.Screen name="(public-sheets)" options={sheetOptions} />
        <Stack.Screen name="(public-screens)" options={fullScreenOptions} />
      </Stack>
      <BackgroundTasks />
    </ThemeProvider>
  );
}
