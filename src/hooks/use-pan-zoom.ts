import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  type Camera,
  centerCamera,
  constrainCamera,
  fitCamera,
  getCenter,
  type Point,
  type Rectangle,
  type ScaleLimits,
  type Size,
  zoomCamera,
} from '@/domain/viewport';
import { durations } from '@/theme';

const TIMING = { duration: durations.sheetExit };

export type PanZoomControls = {
  camera: SharedValue<Camera>;
  /** Has no area until the first layout. */
  viewport: Size;
  pinchGesture: PinchGesture;
  /** Fits `initialBounds` when the width changes, and keeps the centre when only the height does. */
  setViewport: (event: LayoutChangeEvent) => void;
  /** A worklet. `offset` is in viewport points. */
  panBy: (offset: Point) => void;
  /** A worklet for the end of a gesture. */
  constrainToContent: () => void;
  zoomBy: (factor: number) => void;
  fitBounds: (bounds?: Rectangle) => void;
  centerOn: (contentPoint: Point, scale: number) => void;
};

/** The pan and zoom state of a `PanZoomView`. Gestures change it on the UI thread. */
export function usePanZoom(
  contentBounds: Rectangle,
  limits: ScaleLimits,
  initialBounds = contentBounds,
): PanZoomControls {
  const camera = useSharedValue<Camera>({ x: 0, y: 0, scale: 1 });
  const [viewport, setViewportSize] = useState<Size>({ width: 0, height: 0 });
  // Two layouts can arrive before the next render.
  const lastLayout = useRef(viewport);

  function setViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A screen that is covered on web reports an empty layout.
    if (width === 0 || height === 0) {
      return;
    }
    const { x, y, scale } = camera.get();
    camera.set(
      width === lastLayout.current.width
        ? { x, y: y + (height - lastLayout.current.height) / 2, scale }
        : fitCamera(initialBounds, { width, height }, limits.minScale),
    );
    lastLayout.current = { width, height };
    setViewportSize({ width, height });
  }

  function panBy(offset: Point): void {
    'worklet';
    const { x, y, scale } = camera.get();
    camera.set({ x: x + offset.x, y: y + offset.y, scale });
  }

  function constrainToContent(): void {
    'worklet';
    camera.set(withTiming(constrainCamera(camera.get(), contentBounds, viewport), TIMING));
  }

  function animateTo(target: Camera): void {
    camera.set(withTiming(target, TIMING));
  }

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      camera.set(zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, limits));
    })
    .onEnd(() => constrainToContent());

  return {
    camera,
    viewport,
    pinchGesture,
    setViewport,
    panBy,
    constrainToContent,
    zoomBy: (factor) =>
      animateTo(zoomCamera(camera.get(), factor, getCenter({ x: 0, y: 0, ...viewport }), limits)),
    fitBounds: (bounds = contentBounds) => animateTo(fitCamera(bounds, viewport, limits.minScale)),
    centerOn: (contentPoint, scale) => animateTo(centerCamera(contentPoint, viewport, scale)),
  };
}
