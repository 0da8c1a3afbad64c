import { router, Stack, useNavigation } from 'expo-router';
import { createContext, type ReactNode, use } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureHandlerRootView, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, spacing } from '@/theme';

const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 900;
const DRAG_ACTIVATION_DISTANCE = 10;

type SheetControls = {
  /** Closes the sheet with every screen in it. */
  closeSheet: () => void;
  createDragGesture: () => PanGesture;
};

const SheetContext = createContext<SheetControls | null>(null);

export function useSheetControls(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) {
    throw new Error('SheetContext has no value: the route is not in a sheet group');
  }
  return controls;
}

/** The native stack animates the sheet on a phone. It has no animations on web. */
const WEB_ENTER_ANIMATION = {
  animationName: { from: { transform: [{ translateY: '100%' }] } },
  animationDuration: durations.sheetEnter,
  animationTimingFunction: 'ease-out',
} as const;

/** The layout of a sheet route group: the rounded container, with a stack of screens inside it. */
export function SheetNavigator(): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  function closeSheet(): void {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      router.replace('/');
    }
  }

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
      .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
      .onEnd(({ translationY, velocityY }) => {
        if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
          closeSheet();
        } else {
          dragOffset.set(withTiming(0, { duration: durations.sheetExit }));
        }
      });
  }

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={closeSheet}
        style={{ height: insets.top + spacing.md }}
      />
      <Animated.View
        style={[styles.fill, Platform.OS === 'web' && !isMotionReduced && WEB_ENTER_ANIMATION]}
      >
        <Animated.View style={[styles.sheet, dragStyle]}>
          <View style={styles.fill} onAccessibilityEscape={closeSheet}>
            <SheetContext value={{ closeSheet, createDragGesture }}>
              <Stack
                screenOptions={{
                  headerShown: false,
                  contentStyle: styles.screen,
                  animation: isMotionReduced ? 'fade' : 'default',
                }}
              />
            </SheetContext>
          </View>
        </Animated.View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  screen: { backgroundColor: colors.background },
});
