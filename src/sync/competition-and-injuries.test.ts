import { saveRecords } from '@/db/records';
import {
  createFakeDevice,
  createProServer,
  listRecords,
  stopRunners,
  syncDevices,
} from '@test/sync-devices';
import { addProfile, grantPro } from '@test/test-database';

import { createDemoCompetition } from '../../dev/demo/competition';
import { createDemoInjuries } from '../../dev/demo/injuries';

const TODAY = '2027-01-10';

afterEach(stopRunners);

it.each(['tournaments', 'matches', 'injuries'] as const)(
  'copies %s to a second device',
  async (type) => {
    const server = createProServer();
    const phone = await createFakeDevice(server);
    const tablet = await createFakeDevice(server);
    const profileId = await addProfile(phone.database);
    const records = {
      ...createDemoCompetition(profileId, TODAY),
      injuries: createDemoInjuries(profileId, TODAY),
    }[type];
    await grantPro(phone.database);
    await phone.database.write((transaction) => saveRecords(transaction, type, records));

    await syncDevices(phone, tablet);

    expect(await listRecords(tablet.database, type)).toEqual(records);
  },
);
