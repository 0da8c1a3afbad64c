/** The printed look that the PDF and the Word export share. */
export const documentColors = {
  text: '#1B1C20',
  secondaryText: '#5E6169',
  accent: '#F7A30C',
  accentText: '#8F5900',
  rule: '#DAD8D1',
} as const;

/** In points. */
export const documentSizes = {
  pageMargin: 54,
  labelWidth: 112,
  partnerWidth: 220,
  beltWidth: 115,
  photoWidth: 236,
  photoHeight: 220,
  title: 28,
  statistic: 18,
  partHeading: 20,
  monthHeading: 13,
  entryHeading: 11,
  body: 10,
  caption: 9,
} as const;

/** In points. */
export const paperSizes = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;

export type PaperSize = { width: number; height: number };
