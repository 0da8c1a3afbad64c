export const scannerSizes = {
  viewfinderMaxWidth: 360,
  cornerLength: 44,
  cornerStroke: 5,
  /** The side of the QR code on My card, with its quiet zone. */
  cardCode: 280,
  cardMaxWidth: 328,
} as const;

/** Scanners read black on white most reliably. */
export const qrCodeColors = { module: '#000000', background: '#FFFFFF' } as const;
