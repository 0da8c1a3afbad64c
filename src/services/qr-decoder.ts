/** Resolves once expo-camera can decode QR codes. A phone's decoder is part of the app. */
export async function prepareQrDecoder(): Promise<void> {}
