/** Remote storage for photos and clips. Its keys come from `getRemoteKey`. */
export type MediaStore = {
  /**
   * Creates or replaces `key` from the local file at `fileUri`, which holds at most
   * `MAX_MEDIA_BYTES`. Rejects on failure or timeout, and the caller retries.
   */
  put: (key: string, fileUri: string) => Promise<void>;
  /** Returns a URI from which the file can be read, or null when the store has no such key. */
  get: (key: string) => Promise<string | null>;
  /** Resolves also when the store has no such key. */
  delete: (key: string) => Promise<void>;
};

export function getRemoteKey(uid: string, mediaKey: string): string {
  return `${uid}/${mediaKey}`;
}
