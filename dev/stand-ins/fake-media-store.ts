import type { MediaStore } from '@/services/media-store';

import { copyToBucket, deleteFromBucket, getBucketUri, listBucketNames } from './media-bucket';

export type FakeMediaStore = MediaStore & {
  /** While false, `put`, `get` and `delete` reject. */
  setReachable: (isReachable: boolean) => void;
  listKeys: () => Promise<string[]>;
};

/** Neither a uid nor a media key contains this, so it can stand for the slash in a file name. */
const NAME_SEPARATOR = '@';

/** Keeps the files in this device's file system, so another device cannot read them. */
export function createFakeMediaStore(): FakeMediaStore {
  let isReachable = true;

  function getFileName(key: string): string {
    if (!isReachable) {
      throw new Error(`The fake media store is set to unreachable: ${key}`);
    }
    return key.replace('/', NAME_SEPARATOR);
  }

  return {
    put: async (key, fileUri) => copyToBucket(getFileName(key), fileUri),
    async get(key) {
      const name = getFileName(key);
      return (await listBucketNames()).includes(name) ? getBucketUri(name) : null;
    },
    async delete(key) {
      const name = getFileName(key);
      if ((await listBucketNames()).includes(name)) {
        await deleteFromBucket(name);
      }
    },
    setReachable(value) {
      isReachable = value;
    },
    listKeys: async () =>
      (await listBucketNames()).map((name) => name.replace(NAME_SEPARATOR, '/')),
  };
}
