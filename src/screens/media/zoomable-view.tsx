import { type PropsWithChildren, type ReactNode, type Ref, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera, getCenter, type Point, type Size, zoomCamera } from '@/domain/viewport';

const SCALE_LIMITS = { minScale: 1, maxScale: 5 };
const FITTED_CAMERA: Camera = { x: 0, y: 0, scale: 1 };
const TOGGLED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

export type ZoomControls = { toggleZoom: () => void };

type ZoomableViewProps = PropsWithChildren<{
  ref: Ref<ZoomControls>;
  /** A horizontal swipe while not zoomed in: 1 towards the next item, -1 towards the previous. */
  onSwipe: (step: number) => void;
}>;

/** Zooms its content with a pinch or a double tap. The content always covers the viewport. */
export function ZoomableView({ ref, onSwipe, children }: ZoomableViewProps): ReactNode {
  const viewport = useSharedValue<Size>({ width: 0, height: 0 });
  const camera = useSharedValue(FITTED_CAMERA);

  function moveCamera({ x, y, scale }: Camera): void {
    'worklet';
    const { width, height } = viewport.get();
    camera.set({
      x: clamp(x, width * (1 - scale), 0),
      y: clamp(y, height * (1 - scale), 0),
      scale,
    });
  }

  function toggleZoomAt(point: Point): void {
    'worklet';
    const zoomedCamera = zoomCamera(FITTED_CAMERA, TOGGLED_SCALE, point, SCALE_LIMITS);
    camera.set(withTiming(camera.get().scale > 1 ? FITTED_CAMERA : zoomedCamera));
  }
  useImperativeHandle(ref, () => ({
    toggleZoom: () => toggleZoomAt(getCenter({ x: 0, y: 0, ...viewport.get() })),
  }));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    moveCamera(zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, SCALE_LIMITS)),
  );
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = camera.get();
      moveCamera({ x: x + changeX, y: y + changeY, scale });
    })
    .onEnd(({ translationX }, isSuccessful) => {
      if (
        isSuccessful &&
        camera.get().scale === 1 &&
        Math.abs(translationX) >= MIN_SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => toggleZoomAt({ x, y }));

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          viewport.set({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, cameraStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { ...StyleSheet.absoluteFill, transformOrigin: 'left top' },
});
