export const mediaColors = { backdrop: '#000000' } as const;

export const mediaSizes = {
  videoAspectRatio: 16 / 9,
  /** The widest that the player grows in a desktop pane. */
  playerMaxWidth: 640,
  playButton: 64,
  transcriptMinHeight: 92,
  levelMeterHeight: 40,
  levelBarWidth: 5,
} as const;
