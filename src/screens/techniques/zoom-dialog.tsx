import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';

import { Dialog } from '@/components/dialog/dialog';
import { PanZoomView } from '@/components/pan-zoom-view';
import { type Drawing, DRAWING_HEIGHT, DRAWING_WIDTH } from '@/content/drawings/drawing';
import { DrawingView } from '@/content/drawings/drawing-view';
import { toContentPoint } from '@/domain/viewport';
import { usePanZoom } from '@/hooks/use-pan-zoom';
import { colors, radii, spacing } from '@/theme';
import { guideSizes } from '@/theme/guide';

const DRAWING_BOUNDS = {
  x: 0,
  y: 0,
  width: guideSizes.zoomedDrawingWidth,
  height: (guideSizes.zoomedDrawingWidth * DRAWING_HEIGHT) / DRAWING_WIDTH,
};
/** The middle three quarters of the width, so the drawing opens larger than it was on its page. */
const INITIAL_BOUNDS = {
  ...DRAWING_BOUNDS,
  x: DRAWING_BOUNDS.width / 8,
  width: DRAWING_BOUNDS.width * 0.75,
};
const SCALE_LIMITS = { minScale: 0.3, maxScale: 2 };

type ZoomDialogProps = PropsWithChildren<{
  title: string;
  drawing: Drawing | undefined;
  accessibilityLabel: string;
  onClose: () => void;
}>;

/** A drawing that can be pinched, dragged and double-tapped, above `children`. */
export function ZoomDialog({
  title,
  drawing,
  accessibilityLabel,
  onClose,
  children,
}: ZoomDialogProps): ReactNode {
  const controls = usePanZoom(DRAWING_BOUNDS, SCALE_LIMITS, INITIAL_BOUNDS);
  const { camera, panBy, constrainToContent, centerOn, fitBounds } = controls;

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => panBy({ x: changeX, y: changeY }))
    .onEnd(() => constrainToContent());
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart((point) => {
      if (camera.get().scale < 1) {
        centerOn(toContentPoint(camera.get(), point), 1);
      } else {
        fitBounds();
      }
    });

  return (
    <Dialog title={title} isScrollable={false} onClose={onClose}>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.content}>
        <View style={styles.card}>
          <PanZoomView
            controls={controls}
            panGesture={panGesture}
            tapGesture={doubleTapGesture}
            accessibilityLabel={accessibilityLabel}
          >
            <View style={styles.drawing}>
              <DrawingView drawing={drawing} />
            </View>
          </PanZoomView>
        </View>
        {children}
      </GestureHandlerRootView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  card: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  drawing: { position: 'absolute', width: guideSizes.zoomedDrawingWidth },
});
