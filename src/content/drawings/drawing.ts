/** The coordinate space of every drawing. */
export const DRAWING_WIDTH = 1200;
export const DRAWING_HEIGHT = 900;
/** The card colour that the palette is tuned for, in both light and dark mode. */
export const DRAWING_BACKGROUND = '#1F2126';

/** The radial gradient that fills the mat ellipse. */
export const MAT_GRADIENT = { color: '#FFFFFF', innerOffset: 0.45, innerOpacity: 0.09 } as const;

/** An even-odd SVG path. The fields are SVG attributes. */
export type DrawingPath = {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
};

export type Drawing = {
  /** Identifies the pose and renderer version that produced the drawing. */
  poseHash: string;
  mat: { cx: number; cy: number; rx: number; ry: number };
  /** In paint order. */
  paths: readonly DrawingPath[];
};

/** Loads one drawing per technique step, or the single drawing of a glossary term. */
export type DrawingLoader = () => Promise<{ default: readonly Drawing[] }>;
