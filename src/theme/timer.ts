export const timerSizes = {
  segmentHeight: 26,
  compactSegmentHeight: 14,
  timelineHeight: 22,
  sheetClock: { width: 106, height: 35 },
  /** The tallest that the countdown grows. */
  clockMaxHeight: 150,
} as const;
