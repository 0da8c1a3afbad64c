/** Remote storage for photos and clips. A key is `<uid>/<media key>`. */
export type MediaStore = {
  /** Uploads the local file at `fileUri`. Rejects on failure, and the caller retries. */
  put: (key: string, fileUri: string) => Promise<void>;
  /** Returns a URI from which the file can be read, or null when the store has no such key. */
  get: (key: string) => Promise<string | null>;
  delete: (key: string) => Promise<void>;
};
