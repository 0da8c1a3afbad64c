import { formatNumber } from './format';
import { UserError } from './user-error';

const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_MEDIA_BYTES = 200 * BYTES_PER_MEGABYTE;

export type MediaKind = 'photo' | 'clip';

const DEFAULT_EXTENSIONS: Record<MediaKind, string> = { photo: 'jpg', clip: 'mp4' };

/** Rounds up, so that a file above the limit never reads as "200 MB". */
export function formatMegabytes(byteCount: number): string {
  return `${formatNumber(Math.ceil(byteCount / BYTES_PER_MEGABYTE))} MB`;
}

export function assertMediaSize(kind: MediaKind, byteCount: number): void {
  if (byteCount === 0) {
    throw new UserError(`This ${kind} is empty. Choose another one.`);
  }
  if (byteCount > MAX_MEDIA_BYTES) {
    const advice = kind === 'clip' ? 'Trim it and add it again.' : 'Choose a smaller one.';
    throw new UserError(
      `This ${kind} is ${formatMegabytes(byteCount)}, and the limit is ${formatMegabytes(MAX_MEDIA_BYTES)}. ${advice}`,
    );
  }
}

/** Keeps the extension of the first of `fileNames` that has one: players infer the format from it. */
export function createMediaKey(id: string, kind: MediaKind, fileNames: readonly string[]): string {
  const extension = fileNames.map((name) => /\.([a-z0-9]{1,8})$/i.exec(name)?.[1]).find(Boolean);
  return `${id}.${extension?.toLowerCase() ?? DEFAULT_EXTENSIONS[kind]}`;
}
