import Maximize from 'lucide-react-native/icons/maximize-2';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/sheet/icon-button';
import { Notice } from '@/components/sheet/notice';
import { colors, radii, spacing } from '@/theme';

type DrawingCardProps = PropsWithChildren<{
  hasFailed: boolean;
  onRetry: () => void;
  onZoom: () => void;
}>;

/** The card around a page's drawings, with the button that enlarges them. */
export function DrawingCard({ hasFailed, onRetry, onZoom, children }: DrawingCardProps): ReactNode {
  return (
    <View style={styles.card}>
      {children}
      <View style={styles.overlay}>
        {hasFailed ? (
          <Notice
            tone="error"
            message="The drawing did not download. Check your connection."
            action={{ label: 'Try again', onPress: onRetry }}
          />
        ) : (
          <View style={styles.zoomButton}>
            <IconButton label="Enlarge drawing" icon={Maximize} onPress={onZoom} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  overlay: { ...StyleSheet.absoluteFill, padding: spacing.sm, pointerEvents: 'box-none' },
  zoomButton: { alignSelf: 'flex-end' },
});
