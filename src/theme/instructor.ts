/** The class code on a gym's screen and on paper. Lengths are shares of the QR code's size. */
export const posterProportions = { code: 0.25, title: 0.12, text: 0.052, gap: 0.1 } as const;

export const posterSizes = {
  /** The QR code's largest shares of the window's width and height. */
  landscape: { widthShare: 0.4, heightShare: 0.64 },
  portrait: { widthShare: 0.8, heightShare: 0.4 },
  printedQrSize: 420,
} as const;

export const paperColors = { paper: '#FFFFFF', ink: '#000000' } as const;

export const instructorSizes = { headerHeight: 112, notesHeight: 240 } as const;
