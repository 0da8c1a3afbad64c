import type { ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MatBackground } from '@/components/mat-background';
import { shareSizes } from '@/theme/progress';

import { Patch, type PatchContent } from './patch';

const { imagePixelWidth, imageWidth, imageHeight } = shareSizes;

/**
 * The view that is captured. A capture has the screen's pixel density, and its `width` option only
 * resamples that bitmap, so the view itself is sized to `imagePixelWidth` physical pixels.
 */
export function ShareImage({ content, ref }: { content: PatchContent; ref: Ref<View> }): ReactNode {
  const width = Math.ceil(imagePixelWidth / useWindowDimensions().scale);
  const scale = width / imageWidth;
  return (
    <View aria-hidden style={styles.clip}>
      <View ref={ref} collapsable={false} style={{ width, height: imageHeight * scale }}>
        <MatBackground>
          <View style={styles.center}>
            <View style={{ transform: [{ scale }] }}>
              <Patch content={content} />
            </View>
          </View>
        </MatBackground>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
