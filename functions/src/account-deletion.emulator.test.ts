import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { RECORD_TYPES } from '@/domain/records/record-types';
import { createTestFunctionServices, type TestFunctionServices } from '@test/function-services';

import { markAccountDeleted, MARKER_RETENTION_MS, purgeAccount } from './account-deletion';
import { createFunctions } from './create-functions';
import { sendSignInCode } from './sign-in';
import { grantInstructorRole, grantPro } from '../admin/commands';

let services: TestFunctionServices;

async function addUser(uid: string): Promise<void> {
  const email = `${uid}@matside.test`;
  await services.auth.createUser({ uid, email });
  await sendSignInCode(services, { email });
  await grantPro(services, uid, 2000);
  await grantInstructorRole(services, uid);
  await services.firestore.doc(`clubClasses/${uid}-class`).set({ ownerUid: uid });
  for (const type of RECORD_TYPES) {
    await services.firestore.doc(`users/${uid}/${type}/one`).set({ deleted: false });
  }
}

/** Returns the path of every document below `parent` that has a field. */
async function listStoredPaths(parent: Firestore | DocumentReference): Promise<string[]> {
  const paths: string[] = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const hasFields = Object.keys((await reference.get()).data() ?? {}).length > 0;
      paths.push(...(hasFields ? [reference.path] : []), ...(await listStoredPaths(reference)));
    }
  }
  return paths;
}

async function runDailyJob(): Promise<void> {
  await createFunctions(services).finishAccountDeletions.run({ scheduleTime: '' });
}

beforeEach(() => {
  services = createTestFunctionServices();
});

it('leaves nothing of the user, and everything of another', async () => {
  await addUser('sam');
  const expectedPaths = await listStoredPaths(services.firestore);
  await addUser('alex');

  await markAccountDeleted(services, 'alex');
  await purgeAccount(services, 'alex');
  services.clock.now += MARKER_RETENTION_MS;
  await runDailyJob();

  expect(await listStoredPaths(services.firestore)).toEqual(expectedPaths);
  expect((await services.auth.listUsers()).users.map(({ uid }) => uid)).toEqual(['sam']);
});

it('purges nothing of an account that is not marked', async () => {
  await addUser('alex');
  const expectedPaths = await listStoredPaths(services.firestore);
  await purgeAccount(services, 'alex');
  expect(await listStoredPaths(services.firestore)).toEqual(expectedPaths);
});

it('keeps the codes of the classes taken', async () => {
  await addUser('alex');
  await markAccountDeleted(services, 'alex');
  await purgeAccount(services, 'alex');
  expect((await services.firestore.doc('clubClasses/alex-class').get()).data()).toEqual({});
});

it('keeps the marker while an ID token can still be valid', async () => {
  await markAccountDeleted(services, 'alex');
  await purgeAccount(services, 'alex');
  services.clock.now += 60 * 60_000;
  await runDailyJob();
  expect(await listStoredPaths(services.firestore)).toEqual(['accountDeletions/alex']);
});

it('removes the media in the daily job after the media store failed', async () => {
  const deleteUserMedia = jest.fn().mockRejectedValueOnce(new Error('unreachable'));
  services.deleteUserMedia = deleteUserMedia;
  await addUser('alex');
  await markAccountDeleted(services, 'alex');
  await expect(purgeAccount(services, 'alex')).rejects.toThrow('unreachable');

  await runDailyJob();

  expect(deleteUserMedia.mock.calls).toEqual([['alex'], ['alex']]);
});
