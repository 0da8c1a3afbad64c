import { saveRecord } from '@/db/records';
import { getProfileState } from '@/db/repositories/profiles';
import type { Account } from '@/domain/account';
import type { FakeConnection } from '@test/fake-backend';
import {
  ALEX,
  createFakeDevice,
  createProServer,
  dumpLog,
  listRecords,
  PRO_ENTITLEMENT,
  startSync,
  stopRunners,
  type SyncDevice,
  syncDevices,
} from '@test/sync-devices';
import { addProfile, addSession, createTestDatabase } from '@test/test-database';

import {
  answerSameName,
  eraseDevice,
  mergeLogIntoAccount,
  replaceLogWithAccount,
} from './local-log';

let server: ReturnType<typeof createProServer>;
let phone: SyncDevice<FakeConnection>;
let tablet: SyncDevice<FakeConnection>;
let accountProfileId: string;

beforeEach(async () => {
  server = createProServer();
  phone = await createFakeDevice(server);
  tablet = await createFakeDevice(server);
  accountProfileId = await addProfile(phone.database, { belt: 'purple', weeklyGoal: 4 });
  await addSession(phone.database, accountProfileId, { id: 'phone-session' });
  await syncDevices(phone);
});
afterEach(stopRunners);

async function listSessionIds({ database }: SyncDevice): Promise<string[]> {
  return (await listRecords(database, 'sessions')).map(({ id }) => id);
}

describe('a second device', () => {
  it('gets the log when it signs in from onboarding', async () => {
    await syncDevices(tablet);
    expect(await dumpLog(tablet.database)).toEqual(await dumpLog(phone.database));
  });

  describe('with a profile of its own', () => {
    let ownProfileId: string;

    beforeEach(async () => {
      const setup = { name: 'A.', belt: 'white', promotionDate: '2027-01-10' } as const;
      ownProfileId = await addProfile(tablet.database, { ...setup, weeklyGoal: 1 });
      await addSession(tablet.database, ownProfileId, { id: 'tablet-session' });
      tablet.clock.now += 60_000;
    });

    it('moves its records to the profile of the account', async () => {
      await syncDevices(tablet, phone);
      expect(await listRecords(phone.database, 'sessions')).toMatchObject([
        { id: 'phone-session', profileId: accountProfileId },
        { id: 'tablet-session', profileId: accountProfileId },
      ]);
      expect(await dumpLog(tablet.database)).toEqual(await dumpLog(phone.database));
    });

    it('drops the promotion and goal of its onboarding', async () => {
      await syncDevices(tablet);
      const { profiles } = await tablet.database.read(getProfileState);
      expect(profiles).toMatchObject([{ id: accountProfileId, belt: 'purple', weeklyGoal: 4 }]);
      expect(await listRecords(tablet.database, 'promotions')).toHaveLength(1);
    });

    it('keeps a promotion that was added after onboarding', async () => {
      const promotion = { id: 'brown', belt: 'brown', stripes: 0, date: '2027-01-10' } as const;
      await tablet.database.write((transaction) =>
        saveRecord(transaction, 'promotions', { ...promotion, profileId: ownProfileId }),
      );
      await syncDevices(tablet);
      const { profiles } = await tablet.database.read(getProfileState);
      expect(profiles).toMatchObject([{ belt: 'brown' }]);
    });

    it('moves a session that a draft later saves to the replaced profile', async () => {
      await syncDevices(tablet);
      await addSession(tablet.database, ownProfileId, { id: 'late-session' });
      await syncDevices(tablet, phone);
      const [lateSession] = await listRecords(phone.database, 'sessions');
      expect(lateSession).toMatchObject({ id: 'late-session', profileId: accountProfileId });
    });
  });

  describe('with a child', () => {
    let accountChildId: string;

    beforeEach(async () => {
      accountChildId = await addProfile(phone.database, { name: 'Mia', isChild: true });
      await syncDevices(phone);
      await addProfile(tablet.database);
    });

    async function addChildSession(name: string): Promise<string> {
      const childId = await addProfile(tablet.database, { name, isChild: true });
      await addSession(tablet.database, childId, { id: 'child-session' });
      return childId;
    }

    it('asks about the same name before it uploads anything', async () => {
      const profileId = await addChildSession('mia');
      expect(await startSync(tablet)).toEqual({ phase: 'same-name', profileId, name: 'mia' });
      expect(server.getCollection(ALEX.uid, 'sessions').size).toBe(1);
    });

    it.each([true, false])('follows the answer isSamePerson = %s', async (isSamePerson) => {
      const childId = await addChildSession('Mia');
      await startSync(tablet);
      await tablet.database.write((writer) => answerSameName(writer, childId, isSamePerson));
      await syncDevices(tablet, phone);

      const [session] = await listRecords(phone.database, 'sessions');
      expect(session?.profileId).toBe(isSamePerson ? accountChildId : childId);
      expect(await listRecords(phone.database, 'profiles')).toHaveLength(isSamePerson ? 2 : 3);
    });

    it('keeps a child of another name without asking', async () => {
      await addChildSession('Leo');
      await syncDevices(tablet, phone);
      expect(await listRecords(phone.database, 'profiles')).toHaveLength(3);
    });
  });
});

it('leaves no record, account or entitlement on an erased device', async () => {
  await phone.database.write(eraseDevice);
  const emptyDevice = await createTestDatabase();
  expect(await dumpLog(phone.database)).toEqual(await dumpLog(emptyDevice.database));
  expect(await phone.connection.query('select * from localValues', [])).toEqual([]);
});

describe('signing in to another account', () => {
  const SAM: Account = { uid: 'sam@matside.test', email: 'sam@matside.test' };
  let samDevice: SyncDevice;
  let switchedPhone: SyncDevice;

  beforeEach(async () => {
    server.setEntitlement(SAM.uid, PRO_ENTITLEMENT);
    samDevice = await createFakeDevice(server, SAM);
    const samProfileId = await addProfile(samDevice.database, { name: 'Sam' });
    await addSession(samDevice.database, samProfileId, { id: 'sam-session' });
    await syncDevices(samDevice);
    switchedPhone = await createFakeDevice(server, SAM, phone);
  });

  it('syncs in neither direction until the user chooses', async () => {
    expect(await startSync(switchedPhone)).toEqual({ phase: 'other-account' });
    await syncDevices(samDevice);
    expect(await listSessionIds(switchedPhone)).toEqual(['phone-session']);
    expect(await listSessionIds(samDevice)).toEqual(['sam-session']);
  });

  it('uploads the whole local log on a merge', async () => {
    await phone.database.write((transaction) => mergeLogIntoAccount(transaction, SAM));
    await syncDevices(switchedPhone, samDevice);
    expect(await listSessionIds(samDevice)).toEqual(['phone-session', 'sam-session']);
    expect(await dumpLog(phone.database)).toEqual(await dumpLog(samDevice.database));
  });

  it('replaces the local log, and leaves the first account as it was', async () => {
    await phone.database.write((transaction) => replaceLogWithAccount(transaction, SAM));
    await syncDevices(switchedPhone, tablet);
    expect(await listSessionIds(switchedPhone)).toEqual(['sam-session']);
    expect(await listSessionIds(tablet)).toEqual(['phone-session']);
  });

  it('goes on with the first account after a cancellation', async () => {
    await startSync(switchedPhone);
    await addSession(phone.database, accountProfileId, { id: 'second-session' });
    await syncDevices(await createFakeDevice(server, ALEX, phone), tablet);
    expect(await listSessionIds(tablet)).toEqual(['phone-session', 'second-session']);
  });
});
