export const guideSizes = {
  thumbnailWidth: 68,
  /** The width at which a zoomed drawing is laid out, so that it stays sharp when it is scaled. */
  zoomedDrawingWidth: 800,
  stepNumberWidth: 18,
} as const;

/** Milliseconds. */
export const guideDurations = { playedStep: 4000 } as const;
