import { createNote } from '@/domain/note-content';
import { RECORD_TYPES } from '@/domain/records/record-types';
import {
  addPartner,
  addProfile,
  addSession,
  createTestDatabase,
  grantPro,
} from '@test/test-database';

import type { Database } from '../database';
import { getRecordTable } from '../record-versions';
import { deleteRecords, saveRecord } from '../records';
import { deleteProfile } from './profile-deletion';
import { outbox } from '../schema/changes';

let database: Database;
let partnerId: string;

/** Returns the sorted ids of every live record. */
function listRecordIds(): Promise<string[]> {
  return database.read(async ({ orm }) => {
    const ids: string[] = [];
    for (const table of RECORD_TYPES.map(getRecordTable)) {
      ids.push(...(await orm.select({ id: table.id }).from(table)).map(({ id }) => id));
    }
    return ids.sort();
  });
}

async function addProfileWithLog(name: string): Promise<{ profileId: string; sessionId: string }> {
  const profileId = await addProfile(database, { name });
  const sessionId = await addSession(database, profileId, {
    tags: [{ techniqueKey: 'armbar', role: 'drilled', occurrenceCount: 1 }],
    pendingRounds: [{ partnerId, partnerBelt: 'blue', tapsGiven: 1, tapsReceived: 0 }],
  });
  await database.write(async (transaction) => {
    const fields = { id: `${name}-parent`, profileId, date: '2027-01-10' };
    const note = createNote({ ...fields, id: `${name}-note`, techniqueKey: null });
    await saveRecord(transaction, 'notes', note);
    await saveRecord(transaction, 'tournaments', { ...fields, name: 'Open' });
    await saveRecord(transaction, 'matches', {
      id: `${name}-match`,
      tournamentId: fields.id,
      opponent: 'Kim',
      result: 'win',
      method: 'Points',
      pointsFor: 2,
      pointsAgainst: 0,
      advantagesFor: 0,
      advantagesAgainst: 0,
      penaltiesFor: 0,
      penaltiesAgainst: 0,
      createdAt: transaction.now,
    });
  });
  return { profileId, sessionId };
}

beforeEach(async () => {
  ({ database } = await createTestDatabase());
  await grantPro(database);
  partnerId = await addPartner(database);
  await addProfileWithLog('Alex');
});

it("deletes the profile's records and no others", async () => {
  const expectedIds = await listRecordIds();
  const { profileId } = await addProfileWithLog('Mia');
  await database.write((transaction) => deleteProfile(transaction, profileId));
  expect(await listRecordIds()).toEqual(expectedIds);
});

it('deletes the hidden rounds and tags of a session that was deleted earlier', async () => {
  const expectedIds = await listRecordIds();
  const { profileId, sessionId } = await addProfileWithLog('Mia');
  await database.write((transaction) => deleteRecords(transaction, 'sessions', [sessionId]));
  await database.write((transaction) => deleteProfile(transaction, profileId));
  expect(await listRecordIds()).toEqual(expectedIds);
});

it('queues every deletion for upload, even after the subscription has expired', async () => {
  const keptIds = await listRecordIds();
  const { profileId } = await addProfileWithLog('Mia');
  const expectedIds = (await listRecordIds()).filter((id) => !keptIds.includes(id));
  await database.write(({ orm }) => orm.delete(outbox));
  await grantPro(database, 0);

  await database.write((transaction) => deleteProfile(transaction, profileId));

  const entries = await database.read(({ orm }) => orm.select().from(outbox));
  expect(entries.map(({ recordId }) => recordId).sort()).toEqual(expectedIds);
});
