export const bodyMapColors = {
  body: '#565B66',
  pressed: '#9A9DA5',
  /** Indexed by severity less one. */
  severities: ['#FFE7B0', '#FFCE6B', '#FFB020', '#FF9410', '#F57600'],
} as const;

export const bodyMapSizes = {
  pickerMinHeight: 410,
  /** The window height that the picker's header, controls and insets take from the figure. */
  pickerSurroundHeight: 290,
  overviewMaxWidth: 190,
  thumbnail: 52,
  largeThumbnail: 76,
  /** In the figure's own units. */
  outlineStroke: 1.8,
  detailStroke: 1,
} as const;

export const bodyMapOpacities = { detail: 0.55 } as const;

export const healingBarSizes = { height: 14 } as const;
