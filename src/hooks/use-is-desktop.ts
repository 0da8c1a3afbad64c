import { Platform, useWindowDimensions } from 'react-native';

import { desktopSizes } from '@/theme/desktop';

/** Returns whether the window is a browser's and has room for the panel beside a sheet. */
export function useIsDesktop(): boolean {
  const { width } = useWindowDimensions();
  return Platform.OS === 'web' && width >= desktopSizes.minWindowWidth;
}
