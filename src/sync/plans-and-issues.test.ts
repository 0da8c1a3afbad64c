import { STARTER_GRAPH } from '@/content/game-plans';
import { saveRecord } from '@/db/records';
import type { RecordOf } from '@/domain/records/record-types';
import {
  createFakeDevice,
  createProServer,
  listRecords,
  stopRunners,
  syncDevices,
} from '@test/sync-devices';
import { grantPro } from '@test/test-database';

const GAME_PLAN: RecordOf<'gamePlans'> = {
  id: 'plan',
  profileId: 'alex',
  name: 'Guard',
  ...STARTER_GRAPH,
};
const ISSUE: RecordOf<'issues'> = {
  id: 'issue',
  profileId: 'alex',
  text: 'Armbar defence',
  status: 'resolved',
  techniqueKey: 'armbar',
  createdAt: 1,
};

afterEach(stopRunners);

it.each([
  ['gamePlans', GAME_PLAN],
  ['issues', ISSUE],
] as const)('copies a record of %s to a second device', async (type, record) => {
  const server = createProServer();
  const phone = await createFakeDevice(server);
  const tablet = await createFakeDevice(server);
  await grantPro(phone.database);
  await phone.database.write((transaction) => saveRecord(transaction, type, record));
  await syncDevices(phone, tablet);
  expect(await listRecords(tablet.database, type)).toEqual([record]);
});
