import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '@/components/app-text';
import { DisplayText } from '@/components/panel/display-text';
import { IconButton } from '@/components/sheet/icon-button';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { DrawingView } from '@/content/drawings/drawing-view';
import type { GuideEntry } from '@/content/guide/guide-entry';
import { createRange } from '@/domain/collections';
import { colors, fontFamilies, radii, spacing } from '@/theme';
import { guideDurations, guideSizes } from '@/theme/guide';

import { DrawingCard } from './drawing-card';
import { useDrawings } from './use-drawings';
import { ZoomDialog } from './zoom-dialog';

function StepCaption({ entry, stepIndex }: { entry: GuideEntry; stepIndex: number }): ReactNode {
  return (
    <View style={styles.caption}>
      <DisplayText size="medium" aria-hidden style={styles.stepNumber}>
        {stepIndex + 1}
      </DisplayText>
      <AppText style={styles.captionText}>{entry.captions[stepIndex]}</AppText>
    </View>
  );
}

function describeStep({ title, captions }: GuideEntry, stepIndex: number): string {
  return `${title}, step ${stepIndex + 1} of ${captions.length}`;
}

type StepViewerProps = { techniqueKey: string; entry: GuideEntry };

/** The steps of a technique as pages that can be swiped, picked, played in turn and enlarged. */
export function StepViewer({ techniqueKey, entry }: StepViewerProps): ReactNode {
  const { drawings, hasFailed, retryDownload } = useDrawings({
    type: 'technique',
    key: techniqueKey,
  });
  const pager = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width - 2 * spacing.lg);
  const [stepIndex, setStepIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const lastIndex = entry.captions.length - 1;

  function showStep(index: number): void {
    setStepIndex(index);
    pager.current?.scrollTo({ x: index * pageWidth, animated: false });
  }

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const timeout = setTimeout(() => {
      const nextIndex = Math.min(stepIndex + 1, lastIndex);
      setStepIndex(nextIndex);
      setIsPlaying(nextIndex < lastIndex);
      pager.current?.scrollTo({ x: nextIndex * pageWidth, animated: false });
    }, guideDurations.playedStep);
    return () => clearTimeout(timeout);
  }, [isPlaying, stepIndex, lastIndex, pageWidth]);

  function togglePlayback(): void {
    if (!isPlaying && stepIndex === lastIndex) {
      showStep(0);
    }
    setIsPlaying(!isPlaying);
  }

  function selectStep(stepNumber: number): void {
    setIsPlaying(false);
    showStep(stepNumber - 1);
  }

  function trackScroll({ contentOffset }: NativeScrollEvent): void {
    setStepIndex(Math.min(Math.max(Math.round(contentOffset.x / pageWidth), 0), lastIndex));
  }

  const controls = (
    <View style={styles.controls}>
      <View style={styles.playButton}>
        <IconButton
          label={isPlaying ? 'Pause' : 'Play steps'}
          icon={isPlaying ? Pause : Play}
          isActive={isPlaying}
          onPress={togglePlayback}
        />
      </View>
      <SegmentedControl
        label="Step"
        options={createRange(1, lastIndex + 1)}
        value={stepIndex + 1}
        onChange={selectStep}
        style={styles.stepPicker}
      />
    </View>
  );

  return (
    <>
      <DrawingCard hasFailed={hasFailed} onRetry={retryDownload} onZoom={() => setIsZoomed(true)}>
        <AppText variant="caption" style={styles.legend}>
          You are in white
        </AppText>
        <ScrollView
          ref={pager}
          testID="step-pager"
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width || pageWidth)}
          onContentSizeChange={() => showStep(stepIndex)}
          onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
          onScrollBeginDrag={() => setIsPlaying(false)}
        >
          {entry.captions.map((caption, index) => (
            <View key={caption} style={[styles.page, { width: pageWidth }]}>
              <Pressable accessible={false} tabIndex={-1} onPress={() => setIsZoomed(true)}>
                <DrawingView
                  drawing={drawings?.[index]}
                  accessibilityLabel={describeStep(entry, index)}
                />
              </Pressable>
              <StepCaption entry={entry} stepIndex={index} />
            </View>
          ))}
        </ScrollView>
      </DrawingCard>
      {controls}
      {isZoomed && (
        <ZoomDialog
          title={entry.title}
          drawing={drawings?.[stepIndex]}
          accessibilityLabel={describeStep(entry, stepIndex)}
          onClose={() => setIsZoomed(false)}
        >
          <StepCaption entry={entry} stepIndex={stepIndex} />
          {controls}
        </ZoomDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  legend: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  page: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  caption: { flexDirection: 'row', gap: spacing.sm },
  stepNumber: { minWidth: guideSizes.stepNumberWidth },
  captionText: { flex: 1, fontFamily: fontFamilies.bold },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  playButton: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.control },
  stepPicker: { flex: 1 },
});
