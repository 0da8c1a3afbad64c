/** The class code on a gym's screen and on paper. Lengths are shares of the QR code's size. */
export const posterProportions = { code: 0.25, title: 0.12, text: 0.052, gap: 0.1 } as const;

export const posterSizes = {
  /** The QR code's largest share of the window's height, and of its width in two columns. */
  maxHeightShare: 0.64,
  maxWidthShare: 0.4,
  /** Its share of the window's width in one column. */
  narrowWidthShare: 0.8,
  printedQrSize: 420,
} as const;

export const paperColors = { paper: '#FFFFFF', ink: '#000000' } as const;

export const instructorSizes = { headerHeight: 112, notesHeight: 240 } as const;
