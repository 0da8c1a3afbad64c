import { getDocumentAsync } from 'expo-document-picker';

import type { ByteSource } from '@/domain/bytes';

import { openFile } from './file-access';

export type PickedFile = { name: string; source: ByteSource };

/** Opens the system's file picker, and returns null when the user cancels. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  // On web, `base64` defaults to true and reads the whole file into memory.
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  return asset ? { name: asset.name, source: await openFile(asset.uri) } : null;
}
