import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getMediaUri } from '../media-files';
import type { Photo } from './log-document';

/** About 270 dpi at the size that a photo has in a document. */
const MAX_EDGE_PIXELS = 900;
const JPEG_QUALITY = 0.7;

async function convertToJpeg(uri: string): Promise<Photo | null> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  const scaled = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const { base64, width, height } = await scaled.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  // A decoded camera photo holds tens of megabytes until it is released.
  [original, scaled, context].forEach((sharedObject) => sharedObject.release());
  return base64 ? { base64, width, height } : null;
}

/** Returns a photo as a small JPEG, or null when this device lacks it or cannot decode it. */
export async function loadPhoto(key: string): Promise<Photo | null> {
  const uri = await getMediaUri(key);
  return uri === null ? null : convertToJpeg(uri).catch(() => null);
}
