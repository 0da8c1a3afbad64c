import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { assertMediaSize, createMediaKey, type MediaKind } from '@/domain/media';

import { openFile } from './file-access';
import { copyMediaFile } from './media-files';
import { PermissionError } from './permission-error';

export type MediaSource = 'camera' | 'library';

const PICKER_OPTIONS: Record<MediaKind, ImagePickerOptions> = {
  photo: {
    mediaTypes: 'images',
    quality: 0.7,
    // Converts HEIC, which browsers and Word cannot show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  },
  clip: { mediaTypes: 'videos', shouldDownloadFromNetwork: true },
};

/**
 * Returns the chosen files, or none when the user cancels. A browser ignores a `maxCount` above 1.
 * The system library picker needs no permission.
 */
export async function pickMedia(
  kind: MediaKind,
  source: MediaSource,
  maxCount: number,
): Promise<ImagePickerAsset[]> {
  if (source === 'library') {
    const { assets } = await launchImageLibraryAsync({
      ...PICKER_OPTIONS[kind],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return assets ?? [];
  }
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new PermissionError('Camera access is off for Matside.');
  }
  return (await launchCameraAsync(PICKER_OPTIONS[kind])).assets ?? [];
}

/** Copies a picked file into the media directory and returns its key. Checks the size first. */
export async function importMedia(
  id: string,
  kind: MediaKind,
  { uri, fileName, fileSize }: ImagePickerAsset,
): Promise<string> {
  assertMediaSize(kind, fileSize || (await openFile(uri)).size);
  // On a phone `uri` names the converted file; in a browser it has no extension.
  const key = createMediaKey(id, kind, [uri, fileName ?? '']);
  await copyMediaFile(key, uri);
  return key;
}
