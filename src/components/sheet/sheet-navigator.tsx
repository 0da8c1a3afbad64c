import { router, Stack, useIsFocused, useNavigation } from 'expo-router';
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureHandlerRootView, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { addEscapeListener, moveFocusInto } from '@/services/keyboard-shortcuts';
import { colors, durations, radii, shadows, sizes, spacing } from '@/theme';
import { desktopSizes } from '@/theme/desktop';

const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 900;
const DRAG_ACTIVATION_DISTANCE = 10;

/**
 * Where a sheet appears: over the panel on a phone, and on a desktop beside Home's panel or
 * centred over any other screen.
 */
export type SheetPlacement = 'bottom' | 'pane' | 'centered';

export const SheetPlacementContext = createContext<SheetPlacement>('bottom');

type SheetControls = {
  /** True for a screen that is part of the desktop's Home, and so cannot be closed. */
  isDocked: boolean;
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

const DOCKED_CONTROLS: SheetControls = {
  isDocked: true,
  closeSheet: () => undefined,
  createDragGesture: () => Gesture.Pan().enabled(false),
};

/** Renders a sheet screen outside a sheet route. */
export function DockedSheet({ children }: PropsWithChildren): ReactNode {
  return <SheetContext value={DOCKED_CONTROLS}>{children}</SheetContext>;
}

/** The native stack animates the sheet on a phone. It has no animations on web. */
const WEB_SLIDE_ANIMATION = {
  animationName: { from: { transform: [{ translateY: '100%' }] } },
  animationDuration: durations.sheetEnter,
  animationTimingFunction: 'ease-out',
} as const;

const WEB_FADE_ANIMATION = {
  animationName: { from: { opacity: 0 } },
  animationDuration: durations.fade,
} as const;

/** The layout of a sheet route group: the rounded container, with a stack of screens inside it. */
export function SheetNavigator(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const placement = use(SheetPlacementContext);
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

  useEffect(() => (isFocused ? addEscapeListener(closeSheet) : undefined));

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .enabled(placement === 'bottom')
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

  const layout = PLACEMENT_STYLES[placement];
  const webAnimation = placement === 'bottom' ? WEB_SLIDE_ANIMATION : WEB_FADE_ANIMATION;

  // Every placement has the same tree, so that resizing the window keeps a form's state.
  return (
    <GestureHandlerRootView style={layout.container}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={closeSheet}
        style={placement === 'bottom' ? { height: insets.top + spacing.md } : styles.backdrop}
      />
      <Animated.View
        style={[layout.frame, Platform.OS === 'web' && !isMotionReduced && webAnimation]}
      >
        <Animated.View style={[styles.sheet, layout.sheet, dragStyle]}>
          <View ref={moveFocusInto} style={styles.fill} onAccessibilityEscape={closeSheet}>
            <SheetContext value={{ isDocked: false, closeSheet, createDragGesture }}>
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
  backdrop: { ...StyleSheet.absoluteFill, cursor: 'auto' },
  sheet: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  screen: { backgroundColor: colors.background },
});

const PLACEMENT_STYLES = {
  bottom: StyleSheet.create({
    container: { flex: 1 },
    frame: { flex: 1 },
    sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  }),
  pane: StyleSheet.create({
    container: { flex: 1, backgroundColor: colors.background },
    frame: { flex: 1, alignItems: 'center' },
    sheet: { width: '100%', maxWidth: desktopSizes.paneContentMaxWidth },
  }),
  centered: StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
    frame: { flex: 1, width: desktopSizes.modalWidth, maxHeight: desktopSizes.modalMaxHeight },
    sheet: {
      borderRadius: radii.sheet,
      borderWidth: sizes.hairline,
      borderColor: colors.separator,
      boxShadow: shadows.floating,
    },
  }),
};
