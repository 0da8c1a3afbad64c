import { Platform, type View } from 'react-native';

import { shareFile } from './share-file';

/** Captures `view` as a PNG at the screen's pixel density, and opens the share sheet with it. */
export async function shareViewImage(view: View, fileName: string): Promise<void> {
  // On web the library includes html2canvas, which is too large for the start-up bundle.
  const { captureRef, releaseCapture } = await import('react-native-view-shot');
  const result = Platform.OS === 'web' ? 'data-uri' : 'tmpfile';
  const capture = await captureRef(view, { format: 'png', result });
  try {
    // iOS returns a path without a scheme.
    const uri = capture.startsWith('/') ? `file://${capture}` : capture;
    await shareFile(uri, { fileName, mimeType: 'image/png' });
  } finally {
    releaseCapture(capture);
  }
}
