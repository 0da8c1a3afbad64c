import { Asset } from 'expo-asset';
import decoderModule from 'zxing-wasm/reader/zxing_reader.wasm';

/**
 * In a browser without `BarcodeDetector`, expo-camera decodes with the barcode-detector package,
 * which fetches its WebAssembly from a CDN by default. This points it at the bundled copy.
 */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderModule).uri } });
}
