export const chartSizes = { barHeight: 8, barValueWidth: 28 } as const;
