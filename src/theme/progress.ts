import type { TextStyle } from 'react-native';

import { fontFamilies } from './typography';

export const chartSizes = { barHeight: 8, barValueWidth: 28 } as const;

/** In the heatmap's own coordinates, which scale with its width. */
export const heatmapSizes = { cellPitch: 12.6, cellSize: 10, cellRadius: 3 } as const;

export const shareColors = {
  patch: '#F3F0E4',
  ink: '#1C1D21',
  secondaryInk: '#66655C',
  stitch: '#BDB8A5',
  leader: '#DDD9C8',
} as const;

/** Indexed by heatmap band. */
export const shareHeatmapColors = ['#E0DCCB', '#F2C56B', '#E5940A', '#8A5300'] as const;

/** In points. The image is scaled to `imagePixelWidth` when it is captured. */
export const shareSizes = {
  imagePixelWidth: 1080,
  imageWidth: 360,
  imageHeight: 480,
  patchWidth: 300,
  patchHeight: 432,
  patchPadding: 28,
  stitchInset: 9,
  stitchRadius: 16,
  dayCell: 13,
  dayGap: 3,
  rotation: '-2deg',
  maxPreviewScale: 1.08,
} as const;

export const shareTypography = {
  milestone: { fontFamily: fontFamilies.display, fontSize: 128, lineHeight: 154 },
  count: { fontFamily: fontFamilies.display, fontSize: 68, lineHeight: 82 },
  month: { fontFamily: fontFamilies.display, fontSize: 42, lineHeight: 51 },
  unit: { fontFamily: fontFamilies.monospace, fontSize: 16, lineHeight: 21, letterSpacing: 4 },
  name: { fontFamily: fontFamilies.monospace, fontSize: 16, lineHeight: 21 },
  brand: { fontFamily: fontFamilies.monospace, fontSize: 12, lineHeight: 16, letterSpacing: 2 },
  detail: { fontFamily: fontFamilies.monospace, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** Milliseconds. */
export const celebrationDurations = { enter: 500, beltDelay: 350 } as const;
