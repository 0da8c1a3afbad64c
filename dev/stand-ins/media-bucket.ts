import { Directory, File, Paths } from 'expo-file-system';

// The fake media store's files: one flat directory, apart from the app's own media.

function getDirectory(): Directory {
  const directory = new Directory(Paths.document, 'fake-media-store');
  directory.create({ idempotent: true });
  return directory;
}

export async function copyToBucket(name: string, sourceUri: string): Promise<void> {
  await new File(sourceUri).copy(new File(getDirectory(), name), { overwrite: true });
}

export async function getBucketUri(name: string): Promise<string> {
  return new File(getDirectory(), name).uri;
}

export async function deleteFromBucket(name: string): Promise<void> {
  new File(getDirectory(), name).delete();
}

export async function listBucketNames(): Promise<string[]> {
  return getDirectory()
    .list()
    .map(({ name }) => name);
}
