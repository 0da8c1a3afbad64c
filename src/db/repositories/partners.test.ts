import { createRange } from '@/domain/collections';
import { addPartner, addProfile, addSession, createTestDatabase } from '@test/test-database';

import type { Database } from '../database';
import { deleteRecords, getRecord } from '../records';
import { getPartnerPage, getPartnerRoundPage, listBeltRecords, mergePartners } from './partners';

let database: Database;
let profileId: string;
let samId: string;

function addRound(partnerId: string, sessionProfileId = profileId, date = '2027-01-10') {
  return addSession(database, sessionProfileId, {
    date,
    pendingRounds: [{ partnerId, partnerBelt: 'blue', tapsGiven: 2, tapsReceived: 1 }],
  });
}

function readPage(offset = 0) {
  return database.read((reader) => getPartnerPage(reader, { profileId, query: '', offset }));
}

const ONE_ROUND = { roundCount: 1, tapsGiven: 2, tapsReceived: 1 };

beforeEach(async () => {
  ({ database } = await createTestDatabase());
  profileId = await addProfile(database);
  samId = await addPartner(database);
  await addRound(samId);
});

it('keeps the record of each profile apart', async () => {
  await addRound(samId, await addProfile(database, { name: 'Kit', isChild: true }));
  expect((await readPage()).items[0].record).toEqual(ONE_ROUND);
});

it('leaves out the rounds of a deleted session', async () => {
  const sessionId = await addRound(samId);
  await database.write((transaction) => deleteRecords(transaction, 'sessions', [sessionId]));
  expect((await readPage()).items[0].record).toEqual(ONE_ROUND);
});

it('counts the rounds of a deleted partner in the record by belt', async () => {
  await database.write((transaction) => deleteRecords(transaction, 'partners', [samId]));
  const records = await database.read((reader) => listBeltRecords(reader, profileId));
  expect(records).toEqual([{ belt: 'blue', ...ONE_ROUND }]);
});

it('lists every partner once across pages', async () => {
  for (const index of createRange(10, 34)) {
    await addPartner(database, { name: `Partner ${index}` });
  }
  const firstPage = await readPage();
  const secondPage = await readPage(firstPage.nextCursor!);
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(26);
  expect(secondPage.nextCursor).toBeNull();
});

it('lists the rounds with a partner newest first', async () => {
  await addRound(samId, profileId, '2026-03-01');
  const { items } = await database.read((reader) =>
    getPartnerRoundPage(reader, { profileId, partnerId: samId, offset: 0 }),
  );
  expect(items.map(({ date }) => date)).toEqual(['2027-01-10', '2026-03-01']);
});

it('merges a duplicate’s rounds and higher rank into one partner', async () => {
  const duplicateId = await addPartner(database, { name: 'Sammy', belt: 'purple', stripes: 0 });
  await addRound(duplicateId);
  await database.write(async (transaction) => {
    const partner = await getRecord(transaction, 'partners', samId);
    const duplicate = await getRecord(transaction, 'partners', duplicateId);
    await mergePartners(transaction, partner!, duplicate!);
  });
  expect((await readPage()).items).toMatchObject([
    { name: 'Sam', belt: 'purple', record: { roundCount: 2, tapsGiven: 4, tapsReceived: 2 } },
  ]);
});
