import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme';

import { MatBackground } from './mat-background';
import { ScreenBody, type ScreenBodyProps } from './screen-body';
import { Scrim } from './scrim';

/** A dark full screen for onboarding, the paywall and celebrations. `header` is a `ScreenHeader`. */
export function FullScreenLayout({
  header,
  ...bodyProps
}: ScreenBodyProps & { header?: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <MatBackground>
      {isFocused && <StatusBar style="light" />}
      <View aria-hidden={!isFocused} style={[styles.column, { paddingTop: insets.top }]}>
        {header}
        <ScreenBody {...bodyProps} />
      </View>
      <Scrim />
    </MatBackground>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.columnMaxWidth, alignSelf: 'center' },
});
