export const lineChartSizes = {
  plotHeight: 132,
  lineWidth: 3,
  pointRadius: 3.5,
  lastPointRadius: 6,
  baselineDash: [4, 5],
} as const;
