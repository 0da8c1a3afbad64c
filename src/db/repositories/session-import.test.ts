import fc from 'fast-check';

import { exportCsvBytes, importCsv, listAllVersions, previewCsv } from '@test/data-files';
import { sessionsArbitrary } from '@test/record-arbitraries';
import { addPartner, addProfile, addSession, createTestDatabase } from '@test/test-database';

import type { Database } from '../database';
import { saveRecord, saveRecords } from '../records';
import { ALL_DATES, listSessionsInRange } from './export';
import { appendRounds } from './rounds';
import { undoLastImport } from './session-import';

const SPREADSHEET = 'Date,Minutes\n2026-03-04,90\n2026-03-04,45\n2026-03-06,60';

let database: Database;
let profileId: string;

beforeEach(async () => {
  ({ database } = await createTestDatabase());
  profileId = await addProfile(database);
});

const listSessions = () =>
  database.read((reader) => listSessionsInRange(reader, { profileId, ...ALL_DATES }));

it('gives back the same sessions after export and import', async () => {
  const property = fc.asyncProperty(sessionsArbitrary, async (sessionFields) => {
    const [source, target] = [await createTestDatabase(), await createTestDatabase()];
    const sessions = sessionFields.map((fields) => ({ ...fields, profileId }));
    await source.database.write((transaction) => saveRecords(transaction, 'sessions', sessions));

    await importCsv(target.database, await exportCsvBytes(source.database, profileId), {
      profileId,
    });

    const imported = (await listAllVersions(target.database)).sessions.map(
      ({ content }) => content,
    );
    expect(imported).toEqual(sessions.sort((left, right) => (left.id < right.id ? -1 : 1)));
  });
  await fc.assert(property, { seed: 11, numRuns: 100 });
});

it('imports two sessions of one day that have no start time', async () => {
  expect(await importCsv(database, SPREADSHEET, { profileId })).toBe(3);
});

it('adds nothing on a second import', async () => {
  await importCsv(database, SPREADSHEET, { profileId });
  expect(await importCsv(database, SPREADSHEET, { profileId })).toBe(0);
});

it('adds nothing on a second import after a session was moved to another date', async () => {
  await importCsv(database, SPREADSHEET, { profileId });
  const [session] = await listSessions();
  await database.write((transaction) =>
    saveRecord(transaction, 'sessions', { ...session, date: '2026-05-01' }),
  );
  expect(await importCsv(database, SPREADSHEET, { profileId })).toBe(0);
});

it('skips a row that was already logged in the app, and no other row of that day', async () => {
  await addSession(database, profileId, { date: '2026-03-04', startMinute: 1110 });
  const text = 'Date,Start\n2026-03-04,07:00\n2026-03-04,18:30';
  const { newSessions } = await previewCsv(database, text, { profileId });
  expect(newSessions).toMatchObject([{ startMinute: 420 }]);
});

it('imports the same spreadsheet for a second profile', async () => {
  await importCsv(database, SPREADSHEET, { profileId });
  const childId = await addProfile(database, { name: 'Mia', isChild: true });
  expect(await importCsv(database, SPREADSHEET, { profileId: childId })).toBe(3);
});

describe('undo', () => {
  it('removes the imported sessions and no others', async () => {
    const id = await addSession(database, profileId);
    await importCsv(database, SPREADSHEET, { profileId });
    await database.write(undoLastImport);
    expect(await listSessions()).toMatchObject([{ id }]);
  });

  it('keeps the sessions that were edited or given rounds', async () => {
    await importCsv(database, SPREADSHEET, { profileId });
    const [edited, rolled] = await listSessions();
    const partnerId = await addPartner(database);
    await database.write(async (transaction) => {
      await saveRecord(transaction, 'sessions', { ...edited, notes: 'Typed later' });
      await appendRounds(transaction, rolled.id, [
        { partnerId, partnerBelt: 'blue', tapsGiven: 1, tapsReceived: 0 },
      ]);
    });
    await database.write(undoLastImport);
    expect((await listSessions()).map(({ id }) => id)).toEqual([edited.id, rolled.id]);
  });

  it('lets the file be imported again', async () => {
    await importCsv(database, SPREADSHEET, { profileId });
    await database.write(undoLastImport);
    expect(await importCsv(database, SPREADSHEET, { profileId })).toBe(3);
  });
});
