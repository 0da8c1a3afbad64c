export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = {
  mark: 3,
  belt: 6,
  field: 16,
  card: 24,
  display: 28,
  sheet: 38,
  round: 999,
} as const;

export const sizes = {
  hairline: 1,
  border: 2,
  touchTarget: 44,
  button: 56,
  row: 56,
  icon: 22,
  smallIcon: 18,
  largeIcon: 28,
  iconStroke: 2.4,
  dot: 10,
  textArea: 96,
  dateColumn: 44,
  switchTrackWidth: 52,
  switchThumb: 26,
  dialogMaxWidth: 480,
  /** The widest that a phone-style column grows in a larger window. */
  columnMaxWidth: 520,
} as const;

export const beltSizes = {
  small: { height: 16, width: 60, rankBarWidth: 28, tailWidth: 7, stripeWidth: 3, stripeGap: 3 },
  medium: {
    height: 26,
    width: '100%',
    rankBarWidth: 70,
    tailWidth: 34,
    stripeWidth: 8,
    stripeGap: 7,
  },
  large: {
    height: 34,
    width: '100%',
    rankBarWidth: 92,
    tailWidth: 44,
    stripeWidth: 10,
    stripeGap: 10,
  },
} as const;

export const panelSizes = {
  buttonEdge: 3,
  primaryButtonEdge: 6,
  displayGridPitch: 6,
  matGridPitch: 130,
  dayBarHeight: 7,
  /** Windows lower than this use the `compact` sizes. */
  compactWindowHeight: 740,
  regular: {
    topButton: 56,
    sideButtonWidth: 76,
    sideButtonHeight: 104,
    primaryButton: 140,
    recess: 164,
    gap: 16,
  },
  compact: {
    topButton: 46,
    sideButtonWidth: 76,
    sideButtonHeight: 80,
    primaryButton: 104,
    recess: 124,
    gap: 10,
  },
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;
