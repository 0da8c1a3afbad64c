import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { FullScreenLayout } from '@/components/full-screen-layout';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/sheet/button';
import { IconButton } from '@/components/sheet/icon-button';
import { goBack } from '@/components/sheet/sheet';
import { formatRank } from '@/domain/format';
import { getRootCauseMessage } from '@/domain/user-error';
import { shareViewImage } from '@/services/share-image';
import { spacing } from '@/theme';
import { shareSizes } from '@/theme/progress';

import { Patch, type PatchContent } from './patch';
import { ShareImage } from './share-image';

function describePatch({ title, dateLabel, name, rank, figures }: PatchContent): string {
  const figureTexts = figures.map(({ label, value }) => `${label}: ${value}`);
  return [`${title}, ${dateLabel}`, name, formatRank(rank), ...figureTexts].join('. ');
}

/** The patch, scaled to the space that is left for it. */
function PatchPreview({ content }: { content: PatchContent }): ReactNode {
  const [scale, setScale] = useState(1);

  function fitPatch({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { patchWidth, patchHeight, maxPreviewScale } = shareSizes;
    const widthScale = layout.width / (patchWidth + spacing.xxl);
    const heightScale = layout.height / (patchHeight + spacing.xxl);
    setScale(Math.min(widthScale, heightScale, maxPreviewScale));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describePatch(content)}
      style={styles.preview}
      onLayout={fitPatch}
    >
      <View style={[styles.patch, { transform: [{ scale }] }]}>
        <Patch content={content} />
      </View>
    </View>
  );
}

type ShareLayoutProps = {
  title?: string;
  /** Undefined while it is being read. */
  content: PatchContent | undefined;
  fileName: string;
  isShareDisabled?: boolean;
  /** Shown below the preview. */
  controls?: ReactNode;
};

/** A full screen that previews an image and shares it. */
export function ShareLayout({
  title,
  content,
  fileName,
  isShareDisabled,
  controls,
}: ShareLayoutProps): ReactNode {
  const imageView = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function shareImage(): Promise<void> {
    if (!imageView.current) {
      return;
    }
    setIsSharing(true);
    setError(null);
    try {
      await shareViewImage(imageView.current, fileName);
    } catch (cause) {
      setError(`The image was not shared: ${getRootCauseMessage(cause)}. Try again.`);
    }
    setIsSharing(false);
  }

  return (
    <View style={styles.screen}>
      {/* The layout's opaque background covers this copy, which must be mounted to be captured. */}
      {content && <ShareImage ref={imageView} content={content} />}
      <FullScreenLayout
        header={
          <ScreenHeader
            title={title}
            right={<IconButton label="Close" icon={X} onPress={goBack} />}
          />
        }
        isScrollable={false}
        error={error}
        footer={
          <>
            <Button variant="secondary" label="Done" onPress={goBack} />
            <Button
              label="Share"
              icon={Share}
              isWide
              isBusy={isSharing}
              isDisabled={!content || isShareDisabled}
              onPress={() => void shareImage()}
            />
          </>
        }
      >
        <View style={styles.screen}>{content && <PatchPreview content={content} />}</View>
        {controls ? <View style={styles.controls}>{controls}</View> : null}
      </FullScreenLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  patch: { position: 'absolute' },
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
