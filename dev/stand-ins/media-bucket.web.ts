async function getDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('fake-media-store', { create: true });
}

export async function copyToBucket(name: string, sourceUri: string): Promise<void> {
  const response = await fetch(sourceUri);
  const handle = await (await getDirectory()).getFileHandle(name, { create: true });
  await response.body?.pipeTo(await handle.createWritable());
}

export async function getBucketUri(name: string): Promise<string> {
  const handle = await (await getDirectory()).getFileHandle(name);
  return URL.createObjectURL(await handle.getFile());
}

export async function deleteFromBucket(name: string): Promise<void> {
  await (await getDirectory()).removeEntry(name);
}

export async function listBucketNames(): Promise<string[]> {
  const names: string[] = [];
  for await (const name of (await getDirectory()).keys()) {
    names.push(name);
  }
  return names;
}
