import { File, FileMode } from 'expo-file-system';

import type { ByteProducer, ByteSource } from '@/domain/bytes';

/** Opens a local file, such as one that a picker returned. */
export async function openFile(uri: string): Promise<ByteSource> {
  const file = new File(uri);
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

/** Creates or replaces `file`, and removes it if `produce` or a write fails. */
export async function writeFile(file: File, produce: ByteProducer): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await produce(async (bytes) => handle.writeBytes(bytes));
  } catch (error) {
    file.delete();
    throw error;
  } finally {
    handle.close();
  }
}
