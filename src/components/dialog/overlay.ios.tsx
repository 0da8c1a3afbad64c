import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { OverlayProps } from './overlay-context';

/**
 * Draws its children above every screen. React Native's `Modal` is a view controller, and iOS
 * refuses to present a screen, a picker or another `Modal` while one is being dismissed.
 */
export function Overlay({ children }: OverlayProps): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
