import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { ActionDialog, type MenuAction } from '@/components/dialog/action-menu';
import type { VideoLink } from '@/domain/records/video-link';
import { getWatchUrl, parseVideoUrl, VIDEO_HOST_LABELS } from '@/domain/video-url';
import { useDeleteWithUndo } from '@/hooks/use-write';

import { formatVideoTitle } from './video-labels';

type VideoMenuProps = { video: VideoLink; onEdit: () => void; onClose: () => void };

export function VideoMenu({ video, onEdit, onClose }: VideoMenuProps): ReactNode {
  const deleteWithUndo = useDeleteWithUndo();
  const hostedVideo = parseVideoUrl(video.url);

  const actions: MenuAction[] = [{ label: 'Edit', icon: Pencil, onPress: onEdit }];
  if (hostedVideo) {
    actions.push({
      label: `Open on ${VIDEO_HOST_LABELS[hostedVideo.host]}`,
      icon: ExternalLink,
      onPress: () => void Linking.openURL(getWatchUrl(hostedVideo)),
    });
  }
  actions.push({
    label: 'Delete',
    icon: Trash,
    isDestructive: true,
    onPress: () => void deleteWithUndo('videoLinks', video.id, 'Video deleted'),
  });
  return <ActionDialog title={formatVideoTitle(video)} actions={actions} onClose={onClose} />;
}
