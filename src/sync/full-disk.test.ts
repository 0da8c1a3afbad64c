import {
  createFakeDevice,
  createProServer,
  dumpLog,
  startSync,
  stopRunners,
  syncDevices,
} from '@test/sync-devices';
import { addProfile, addSession } from '@test/test-database';

let phone, tablet;

beforeEach(async () => {
  const server = createProServer();
  phone = await createFakeDevice(server);
  tablet = await createFakeDevice(server);
  const profileId = await addProfile(phone.database);
  await syncDevices(phone, tablet);
  await addSession(phone.database, profileId, { notes: 'x'.repeat(20_000) });
  await syncDevices(phone);
  await tablet.connection.query('PRAGMA max_page_count = 1', []);
});
afterEach(stopRunners);

it('reports a full disk during a download', async () => {
  expect(await startSync(tablet)).toMatchObject({
    phase: 'error',
    message: expect.stringContaining('disk is full'),
  });
});

it('downloads the missed records once there is space', async () => {
  await startSync(tablet);
  tablet.runner.stop();
  await tablet.connection.query('PRAGMA max_page_count = 100000', []);
  await syncDevices(tablet);
  expect(await dumpLog(tablet.database)).toEqual(await dumpLog(phone.database));
});
