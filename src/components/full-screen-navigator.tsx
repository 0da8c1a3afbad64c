import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** The layout of a route group of panels and full screens. */
export function FullScreenNavigator(): ReactNode {
  return <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />;
}
