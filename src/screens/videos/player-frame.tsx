import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { radii, spacing } from '@/theme';
import { mediaColors, mediaSizes } from '@/theme/media';

export function PlayerFrame({ children }: PropsWithChildren): ReactNode {
  return <View style={[styles.frame, styles.video]}>{children}</View>;
}

/** Takes the player's place before a link plays, and when a video cannot be shown. */
export function PlayerPoster({
  caption,
  children,
}: PropsWithChildren<{ caption: string }>): ReactNode {
  return (
    <View style={styles.frame}>
      <DotMatrixDisplay isOnDark style={styles.poster}>
        {children}
        <DisplayText size="medium" numberOfLines={2} style={styles.caption}>
          {caption}
        </DisplayText>
      </DotMatrixDisplay>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: mediaSizes.playerMaxWidth,
    aspectRatio: mediaSizes.videoAspectRatio,
    alignSelf: 'center',
  },
  video: { borderRadius: radii.field, overflow: 'hidden', backgroundColor: mediaColors.backdrop },
  poster: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.md },
  caption: { textAlign: 'center' },
});
