import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, durations } from '@/theme';

/** Dims its screen while a sheet is open above it. */
export function Scrim(): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Animated.View
      style={[
        styles.scrim,
        {
          opacity: isFocused ? 0 : 1,
          transitionProperty: 'opacity',
          transitionDuration: durations.sheetExit,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim, pointerEvents: 'none' },
});
