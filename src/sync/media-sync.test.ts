import { setAccount } from '@/db/account';
import { loadDraftStore } from '@/db/draft-store';
import { deleteRecords, restoreRecords, saveRecord } from '@/db/records';
import { createNote } from '@/domain/note-content';
import { ignoreProgress } from '@/domain/task-progress';
import type { MediaStore } from '@/services/media-store';
import { createTestDatabase, grantPro, type TestDatabase } from '@test/test-database';

import {
  deleteUnusedMedia,
  downloadMedia,
  eraseLocalMedia,
  MEDIA_GRACE_PERIOD_MS,
  type RemoteMedia,
  trackLocalMedia,
  uploadPendingMedia,
} from './media-sync';

const mockLocalKeys = new Set<string>();
jest.mock('@/services/media-files', () => ({
  listMediaKeys: async () => [...mockLocalKeys],
  getMediaUri: async (key: string) => (mockLocalKeys.has(key) ? `file:///media/${key}` : null),
  copyMediaFile: async (key: string) => void mockLocalKeys.add(key),
  deleteMediaFile: async (key: string) => void mockLocalKeys.delete(key),
}));

const remoteKeys = new Set<string>();
const put = jest.fn<Promise<void>, [string, string]>();
const store: MediaStore = {
  put,
  get: async (key) => (remoteKeys.has(key) ? key : null),
  delete: async (key) => void remoteKeys.delete(key),
};
const remote: RemoteMedia = { store, uid: 'alex' };

let context: TestDatabase;

function signIn(uid: string | null): Promise<void> {
  const account = uid ? { uid, email: `${uid}@example.com` } : null;
  return context.database.write((transaction) => setAccount(transaction, account));
}

function saveNote(id: string, photoKeys: string[]): Promise<void> {
  const note = createNote({ id, profileId: 'profile', date: '2027-01-10', techniqueKey: null });
  return context.database.write((transaction) =>
    saveRecord(transaction, 'notes', { ...note, photoKeys }),
  );
}

async function addNoteWithPhotos(id: string, photoKeys: string[]): Promise<void> {
  photoKeys.forEach((key) => mockLocalKeys.add(key));
  await saveNote(id, photoKeys);
}

function deleteNote(id: string): Promise<void> {
  return context.database.write((transaction) => deleteRecords(transaction, 'notes', [id]));
}

/** Runs the clean-up now and again `elapsedMs` later. */
async function cleanUpAfter(elapsedMs: number, target: RemoteMedia | null = remote): Promise<void> {
  await deleteUnusedMedia(context.database, target);
  context.clock.now += elapsedMs;
  await deleteUnusedMedia(context.database, target);
}

beforeEach(async () => {
  mockLocalKeys.clear();
  remoteKeys.clear();
  put.mockReset().mockImplementation(async (key) => void remoteKeys.add(key));
  context = await createTestDatabase();
  await signIn('alex');
  await grantPro(context.database);
});

describe('uploads', () => {
  test('a photo is uploaded once, under the uid', async () => {
    await addNoteWithPhotos('note', ['a.jpg']);
    await uploadPendingMedia(context.database, remote);
    await uploadPendingMedia(context.database, remote);
    expect(put.mock.calls).toEqual([['alex/a.jpg', 'file:///media/a.jpg']]);
  });

  test('a failed upload does not hold up the next file', async () => {
    await addNoteWithPhotos('note', ['a.jpg', 'b.jpg']);
    put.mockRejectedValueOnce(new Error('offline'));
    await expect(uploadPendingMedia(context.database, remote)).rejects.toThrow('1 of 2');
    expect([...remoteKeys]).toEqual(['alex/b.jpg']);
  });

  test('a failed upload is sent by the next run', async () => {
    await addNoteWithPhotos('note', ['a.jpg']);
    put.mockRejectedValueOnce(new Error('offline'));
    await uploadPendingMedia(context.database, remote).catch(() => undefined);
    await uploadPendingMedia(context.database, remote);
    expect([...remoteKeys]).toEqual(['alex/a.jpg']);
  });

  test('a file that only another device has is not uploaded', async () => {
    await saveNote('note', ['elsewhere.jpg']);
    await uploadPendingMedia(context.database, remote);
    expect(put).not.toHaveBeenCalled();
  });

  test('signing out stops the queue', async () => {
    await addNoteWithPhotos('note', ['a.jpg', 'b.jpg']);
    put.mockImplementationOnce(() => signIn(null));
    await uploadPendingMedia(context.database, remote);
    expect(put).toHaveBeenCalledTimes(1);
  });

  test('a log that is merged into another account is uploaded again', async () => {
    await addNoteWithPhotos('note', ['a.jpg']);
    await uploadPendingMedia(context.database, remote);
    await signIn('sam');
    await uploadPendingMedia(context.database, { store, uid: 'sam' });
    expect([...remoteKeys]).toEqual(['alex/a.jpg', 'sam/a.jpg']);
  });
});

describe('downloads', () => {
  const keys = ['a.jpg', 'b.jpg'];

  beforeEach(async () => {
    await saveNote('synced', keys);
    keys.forEach((key) => remoteKeys.add(`alex/${key}`));
  });

  test('a downloaded file is not uploaded again', async () => {
    await downloadMedia(context.database, remote, keys, ignoreProgress);
    await uploadPendingMedia(context.database, remote);
    expect([...mockLocalKeys]).toEqual(keys);
    expect(put).not.toHaveBeenCalled();
  });

  test('a failed download does not stop the next file', async () => {
    jest.spyOn(store, 'get').mockRejectedValueOnce(new Error('offline'));
    await downloadMedia(context.database, remote, keys, ignoreProgress);
    expect([...mockLocalKeys]).toEqual(['b.jpg']);
  });

  test('cancelling rejects and downloads nothing more', async () => {
    const cancel = (): Promise<void> => Promise.reject(new Error('cancelled'));
    await expect(downloadMedia(context.database, remote, keys, cancel)).rejects.toThrow(
      'cancelled',
    );
    expect([...mockLocalKeys]).toEqual([]);
  });
});

describe('clean-up', () => {
  beforeEach(async () => {
    await addNoteWithPhotos('note', ['a.jpg']);
    await uploadPendingMedia(context.database, remote);
  });

  test("a deleted record's file leaves the device and the store after the grace period", async () => {
    await deleteNote('note');
    await cleanUpAfter(MEDIA_GRACE_PERIOD_MS);
    expect([...mockLocalKeys, ...remoteKeys]).toEqual([]);
  });

  test('the file stays during the grace period', async () => {
    await deleteNote('note');
    await cleanUpAfter(MEDIA_GRACE_PERIOD_MS - 1);
    expect([...mockLocalKeys, ...remoteKeys]).toEqual(['a.jpg', 'alex/a.jpg']);
  });

  test('Undo keeps the file', async () => {
    await deleteNote('note');
    await deleteUnusedMedia(context.database, remote);
    await context.database.write((transaction) => restoreRecords(transaction, 'notes', ['note']));
    await cleanUpAfter(MEDIA_GRACE_PERIOD_MS);
    expect([...mockLocalKeys, ...remoteKeys]).toEqual(['a.jpg', 'alex/a.jpg']);
  });

  test('a file that another record uses stays', async () => {
    await saveNote('copy', ['a.jpg']);
    await deleteNote('note');
    await cleanUpAfter(MEDIA_GRACE_PERIOD_MS);
    expect([...mockLocalKeys]).toEqual(['a.jpg']);
  });

  test('a file that a draft uses stays', async () => {
    await (await loadDraftStore(context.database)).saveDraft('form', { mediaKey: 'a.jpg' });
    await deleteNote('note');
    await cleanUpAfter(MEDIA_GRACE_PERIOD_MS);
    expect([...mockLocalKeys]).toEqual(['a.jpg']);
  });

  test('a deletion made while not synced reaches the store later', async () => {
    await deleteNote('note');
    await cleanUpAfter(MEDIA_GRACE_PERIOD_MS, null);
    expect([...mockLocalKeys, ...remoteKeys]).toEqual(['alex/a.jpg']);
    await deleteUnusedMedia(context.database, remote);
    expect([...remoteKeys]).toEqual([]);
  });

  test('a file that another device uploaded is deleted from the store', async () => {
    remoteKeys.add('alex/elsewhere.jpg');
    await saveNote('synced', ['elsewhere.jpg']);
    await deleteUnusedMedia(context.database, remote);
    await deleteNote('synced');
    await cleanUpAfter(MEDIA_GRACE_PERIOD_MS);
    expect([...remoteKeys]).toEqual(['alex/a.jpg']);
  });

  test('a file that no record ever used is deleted', async () => {
    mockLocalKeys.add('orphan.mp4');
    await trackLocalMedia(context.database);
    await cleanUpAfter(MEDIA_GRACE_PERIOD_MS);
    expect([...mockLocalKeys]).toEqual(['a.jpg']);
  });

  test("erasing the device keeps the store's copy", async () => {
    await eraseLocalMedia();
    expect([...mockLocalKeys, ...remoteKeys]).toEqual(['alex/a.jpg']);
  });
});
