export const competitionSizes = { methodBar: 10, resultBadge: 36 } as const;

export const scoreboardSizes = {
  buttonGap: 6,
  buttonRadius: 18,
  clockMaxHeight: 84,
  regular: { scoreButton: 54, primaryButton: 62 },
  compact: { scoreButton: 44, primaryButton: 46 },
} as const;

export const scoreboardColors = { divider: '#4A370F' } as const;
