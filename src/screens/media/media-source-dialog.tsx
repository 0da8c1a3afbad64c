import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { ActionDialog } from '@/components/dialog/action-menu';
import type { MediaKind } from '@/domain/media';
import type { MediaSource } from '@/services/media-picker';

const CAMERA_LABELS: Record<MediaKind, string> = { photo: 'Take a photo', clip: 'Record a clip' };

type MediaSourceDialogProps = {
  kind: MediaKind;
  onChoose: (source: MediaSource) => void;
  onClose: () => void;
};

export function MediaSourceDialog({ kind, onChoose, onClose }: MediaSourceDialogProps): ReactNode {
  return (
    <ActionDialog
      title={`Add ${kind}`}
      actions={[
        { label: CAMERA_LABELS[kind], icon: Camera, onPress: () => onChoose('camera') },
        { label: 'Choose from library', icon: Images, onPress: () => onChoose('library') },
      ]}
      onClose={onClose}
    />
  );
}
