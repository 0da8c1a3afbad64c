export const flowchartSizes = {
  arrowWidth: 2,
  gridPitch: 24,
  labelWidth: 116,
  labelHeight: 44,
  nodeDrawingWidth: 98,
  dialogDrawingWidth: 220,
} as const;
