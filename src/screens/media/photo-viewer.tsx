import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { type ReactNode, useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/screen-header';
import { IconButton } from '@/components/sheet/icon-button';
import { spacing } from '@/theme';
import { mediaColors } from '@/theme/media';

import { Photo } from './photo';
import { ZoomableView, type ZoomControls } from './zoomable-view';

type PhotoViewerProps = {
  photoKeys: readonly string[];
  /** One of `photoKeys`. */
  shownKey: string;
  onShow: (photoKey: string) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function PhotoViewer({
  photoKeys,
  shownKey,
  onShow,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const zoom = useRef<ZoomControls>(null);
  const index = photoKeys.indexOf(shownKey);
  const title = `Photo ${index + 1} of ${photoKeys.length}`;

  function showAdjacentPhoto(step: number): void {
    onShow(photoKeys[index + step] ?? shownKey);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photos"
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <ScreenHeader
          title={title}
          left={<IconButton label="Remove photo" icon={Trash} onPress={onRemove} />}
          right={<IconButton label="Close" icon={X} onPress={onClose} />}
        />
        <ZoomableView key={shownKey} ref={zoom} onSwipe={showAdjacentPhoto}>
          <Photo mediaKey={shownKey} label={title} contentFit="contain" />
        </ZoomableView>
        <View style={styles.controls}>
          <IconButton
            label="Previous photo"
            icon={ChevronLeft}
            isDisabled={index === 0}
            onPress={() => showAdjacentPhoto(-1)}
          />
          <IconButton label="Zoom" icon={ZoomIn} onPress={() => zoom.current?.toggleZoom()} />
          <IconButton
            label="Next photo"
            icon={ChevronRight}
            isDisabled={index === photoKeys.length - 1}
            onPress={() => showAdjacentPhoto(1)}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: mediaColors.backdrop },
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.lg,
  },
});
