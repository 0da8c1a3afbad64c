import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { PanZoomControls } from '@/hooks/use-pan-zoom';
import { spacing } from '@/theme';

import { IconButton } from './sheet/icon-button';

const ZOOM_STEP = 1.5;

type PanZoomViewProps = PropsWithChildren<{
  controls: PanZoomControls;
  panGesture: GestureType;
  tapGesture: GestureType;
  /** The one spoken summary of the content. */
  accessibilityLabel: string;
  /** Drawn beneath the content, in viewport coordinates. */
  underlay?: ReactNode;
}>;

/** A viewport that pans and zooms its children, with buttons in place of the pinch. */
export function PanZoomView({
  controls,
  panGesture,
  tapGesture,
  accessibilityLabel,
  underlay,
  children,
}: PanZoomViewProps): ReactNode {
  const { camera, viewport, pinchGesture, setViewport, zoomBy, fitBounds } = controls;
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const gesture = Gesture.Race(Gesture.Simultaneous(panGesture, pinchGesture), tapGesture);

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          collapsable={false}
          onLayout={setViewport}
          style={styles.viewport}
        >
          {viewport.width > 0 && (
            <View style={styles.layer}>
              {underlay}
              <Animated.View style={[styles.content, cameraStyle]}>{children}</Animated.View>
            </View>
          )}
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton label="Zoom in" icon={ZoomIn} onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton label="Zoom out" icon={ZoomOut} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton label="Show all" icon={Scan} onPress={() => fitBounds()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  content: { ...StyleSheet.absoluteFill, transformOrigin: 'left top' },
  buttons: { position: 'absolute', top: spacing.md, right: spacing.md, gap: spacing.sm },
});
