import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { setAccount } from '@/db/account';
import { saveRecord } from '@/db/records';
import { createNote } from '@/domain/note-content';
import { openBackup } from '@/services/backup/open-backup';
import { openFile } from '@/services/file-access';
import { deleteMediaFile, getMediaUri } from '@/services/media-files';
import type { MediaStore } from '@/services/media-store';
import { createBackupBytes, createMemoryMedia } from '@test/data-files';
import { press, renderApp } from '@test/render-app';
import {
  addProfile,
  addSession,
  createTestDatabase,
  grantPro,
  type TestDatabase,
} from '@test/test-database';

// expo-file-system's own mock is an in-memory file system, so the file services run unchanged.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let testDatabase: TestDatabase;

beforeEach(async () => {
  jest.useRealTimers();
  jest.mocked(shareAsync).mockReset();
  testDatabase = await createTestDatabase();
});

function createCacheFile(name: string, content: string | Uint8Array): File {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

function setPickedFile(name: string, content: string | Uint8Array): void {
  const assets = [{ name, uri: createCacheFile(name, content).uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.calls[0][0]);
}

describe('export', () => {
  let profileId: string;

  beforeEach(async () => {
    profileId = await addProfile(testDatabase.database);
  });

  it('acceptance check 11: the CSV has one row per session with all Session fields', async () => {
    const { database, clock } = testDatabase;
    await grantPro(database);
    const firstId = await addSession(database, profileId, {
      date: '2027-01-08',
      notes: 'Knee cut',
    });
    const secondId = await addSession(database, profileId, { kind: 'nogi', heartRateAvg: 141 });
    const updatedAt = new Date(clock.now).toISOString();
    await renderApp(testDatabase, { url: '/export' });

    await press('CSV');
    await press('Export CSV');

    expect(getSharedFile().name).toBe('matside-alex-2027-01-10.csv');
    expect(
      Buffer.from(await getSharedFile().bytes())
        .toString()
        .split('\r\n'),
    ).toEqual([
      '\uFEFFid,profileId,date,startMinute,durationMin,kind,format,effort,notes,source,clubClassId,heartRateAvg,heartRateMax,healthWorkoutId,updatedAt,deleted',
      `${firstId},${profileId},2027-01-08,1110,60,gi,class,3,Knee cut,manual,,,,,${updatedAt},false`,
      `${secondId},${profileId},2027-01-10,1110,60,nogi,class,3,,manual,,141,,,${updatedAt},false`,
      '',
    ]);
  });

  it('shares the PDF that the system printed from the log', async () => {
    await grantPro(testDatabase.database);
    await addSession(testDatabase.database, profileId, { notes: 'Knee cut' });
    jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => ({
      uri: createCacheFile('printed.pdf', html).uri,
      numberOfPages: 1,
    }));
    await renderApp(testDatabase, { url: '/export' });

    await press('Export PDF');

    expect(getSharedFile().name).toBe('matside-alex-2027-01-10.pdf');
    expect(await getSharedFile().text()).toContain('Knee cut');
  });

  it('is not offered without Pro', async () => {
    await renderApp(testDatabase, { url: '/export' });
    expect(await screen.findByRole('button', { name: 'Restore' })).toBeVisible();
    expect(screen.queryByText('Export PDF')).toBeNull();
  });
});

describe('backup', () => {
  beforeEach(async () => {
    await addProfile(testDatabase.database);
    await renderApp(testDatabase, { url: '/settings' });
    await press(/^Backup/);
  });

  it('shows its date in Settings', async () => {
    await press('Save a backup');
    await press('Back');
    expect(getSharedFile().name).toBe('matside-backup-2027-01-10.zip');
    expect(await screen.findByText('Today')).toBeVisible();
  });

  it('shows a failure, and keeps the date unchanged', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('No space left on device'));
    await press('Save a backup');
    expect(await screen.findByText(/out of storage/)).toBeVisible();
    expect(screen.getByText('Never')).toBeVisible();
  });
});

describe('a photo that only the media store holds', () => {
  async function saveBackup(get: MediaStore['get']): Promise<void> {
    const mediaStore = { get, put: jest.fn(), delete: jest.fn() };
    await renderApp(testDatabase, { url: '/backup', services: { mediaStore } });
    await press('Save a backup');
  }

  beforeEach(async () => {
    const { database } = testDatabase;
    const profileId = await addProfile(database);
    const note = createNote({ id: 'note', profileId, date: '2027-01-10', techniqueKey: null });
    await database.write((transaction) =>
      setAccount(transaction, { uid: 'alex', email: 'alex@example.com' }),
    );
    await grantPro(database);
    await database.write((transaction) =>
      saveRecord(transaction, 'notes', { ...note, photoKeys: ['photo.jpg'] }),
    );
  });

  afterEach(() => deleteMediaFile('photo.jpg'));

  it('is downloaded into the backup', async () => {
    await saveBackup(async () => createCacheFile('stored.jpg', 'photo bytes').uri);
    const { mediaEntries } = await openBackup(await openFile(getSharedFile().uri));
    expect(mediaEntries).toMatchObject([{ key: 'photo.jpg', size: 11 }]);
  });

  it('is reported as left out when the store is unreachable', async () => {
    await saveBackup(() => Promise.reject(new Error('offline')));
    expect(await screen.findByText(/^Saved without 1 photo or clip/)).toBeVisible();
  });
});

describe('restore from onboarding', () => {
  beforeEach(async () => {
    const { database } = await createTestDatabase();
    await addSession(database, await addProfile(database));
    const media = createMemoryMedia({ 'clip.mp4': Buffer.from('clip bytes') });
    setPickedFile('backup.zip', await createBackupBytes(database, media));
    await renderApp(testDatabase);
    await press('Restore a backup');
    await press('Choose a file');
    await press('Restore');
  });

  it('leads to Home', async () => {
    expect(await screen.findByRole('button', { name: 'Log' })).toBeVisible();
    expect(screen.getByText('Backup restored')).toBeVisible();
  });

  it('writes the media directory', async () => {
    expect(await new File(await getMediaUri('clip.mp4')).text()).toBe('clip bytes');
  });
});

describe('import', () => {
  beforeEach(async () => {
    await addProfile(testDatabase.database);
    setPickedFile('log.csv', 'Date,Hours\n03/02/2026,1.5\n2027-02-29,1');
    await renderApp(testDatabase, { url: '/import' });
    await press('Choose a file');
  });

  it('waits for the order of day and month', async () => {
    expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
    await press('2 Mar 2026');
    expect(await screen.findByText('Mon 2 Mar 2026, 18:00')).toBeVisible();
  });

  it('lists an unreadable row with its cause', async () => {
    await press('3 Feb 2026');
    expect(await screen.findByText(/“2027-02-29” is not a real date/)).toBeVisible();
  });

  it('can be undone', async () => {
    await press('3 Feb 2026');
    await press('Import 1 session');
    await press('Undo import');
    await press('Remove sessions');
    expect(await screen.findByText('1 session removed')).toBeVisible();
  });
});
