export const columnChartSizes = {
  plotHeight: 120,
  maxColumnWidth: 36,
  minColumnHeight: 2,
} as const;
