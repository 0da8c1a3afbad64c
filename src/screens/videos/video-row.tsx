import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/sheet/icon-button';
import { ListRow } from '@/components/sheet/list-row';
import { formatRelativeDate } from '@/domain/format';
import { toLocalDate } from '@/domain/local-date';
import type { VideoLink } from '@/domain/records/video-link';
import { useToday } from '@/hooks/use-today';
import { colors, radii, spacing } from '@/theme';

import { formatVideoSource, formatVideoTitle } from './video-labels';

type VideoRowProps = {
  video: VideoLink;
  isCurrent: boolean;
  isUploadPending: boolean;
  onPlay: () => void;
  onOpenMenu: () => void;
};

export function VideoRow({
  video,
  isCurrent,
  isUploadPending,
  onPlay,
  onOpenMenu,
}: VideoRowProps): ReactNode {
  const title = formatVideoTitle(video);
  const date = formatRelativeDate(toLocalDate(video.createdAt), useToday());
  const status = isUploadPending ? 'Waiting to upload' : date;
  const subtitle = video.title ? `${status}, ${formatVideoSource(video)}` : status;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={title}
          subtitle={subtitle}
          hasChevron={false}
          leading={
            <View style={[styles.badge, isCurrent && styles.currentBadge]}>
              <Icon
                source={video.kind === 'clip' ? Clapperboard : Link}
                color={isCurrent ? 'accent' : 'secondaryText'}
              />
            </View>
          }
          accessibilityLabel={`${title}, ${subtitle}${isCurrent ? ', in the player' : ''}`}
          onPress={onPlay}
        />
      </View>
      <IconButton label={`Options for ${title}`} icon={Ellipsis} onPress={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: { flex: 1 },
  badge: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.background },
  currentBadge: { backgroundColor: colors.displayInactive },
});
