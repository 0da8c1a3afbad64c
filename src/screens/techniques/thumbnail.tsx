import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { DrawingView } from '@/content/drawings/drawing-view';
import { findCoreTechnique } from '@/content/guide/guide-queries';
import { guideSizes } from '@/theme/guide';

import { type DrawingSource, hasDrawings, useDrawings } from './use-drawings';

type ThumbnailProps = { source: DrawingSource; width?: DimensionValue };

/** The most recognisable drawing of `source`, or nothing when it has none. */
export function Thumbnail({
  source,
  width = guideSizes.thumbnailWidth,
}: ThumbnailProps): ReactNode {
  const { drawings } = useDrawings(source);
  // The last step of a technique with an end position shows that position, which many share.
  const hasEndPosition = source.type === 'technique' && findCoreTechnique(source.key)?.end;
  if (!hasDrawings(source)) {
    return null;
  }
  return (
    <View style={{ width }}>
      <DrawingView drawing={drawings?.at(hasEndPosition ? -2 : -1)} />
    </View>
  );
}
