import {
  collection,
  deleteDoc,
  doc,
  type DocumentData,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore';

import { RECORD_TYPES } from '@/domain/records/record-types';

import { expectAllowed, expectDenied, setUpRulesEnvironment } from './rules-environment';

const { getClient, writeAsServer } = setUpRulesEnvironment();

const RECORD_PATH = 'users/alex/sessions/one';
const MINUTE_MS = 60_000;

function createDocument(overrides: DocumentData = {}): DocumentData {
  return {
    schemaVersion: 1,
    updatedAt: 1000,
    updatedBy: 'phone',
    deleted: false,
    content: { id: 'one' },
    syncedAt: serverTimestamp(),
    ...overrides,
  };
}

function writeRecord(uid: string | null, overrides?: DocumentData): Promise<void> {
  return setDoc(doc(getClient(uid), RECORD_PATH), createDocument(overrides));
}

function grantPro(uid: string, expiresAt = Date.now() + 60 * MINUTE_MS): Promise<void> {
  return writeAsServer(`entitlements/${uid}`, { tier: 'pro', expiresAt });
}

describe('an owner with Pro', () => {
  beforeEach(() => grantPro('alex'));

  it.each(RECORD_TYPES)('creates a record in %s', (type) =>
    expectAllowed(setDoc(doc(getClient('alex'), `users/alex/${type}/one`), createDocument())),
  );

  it('cannot write another collection', () =>
    expectDenied(setDoc(doc(getClient('alex'), 'users/alex/other/one'), createDocument())));

  it('writes a tombstone', () =>
    expectAllowed(writeRecord('alex', { deleted: true, content: null })));

  it('writes updatedAt 4 minutes ahead', () =>
    expectAllowed(writeRecord('alex', { updatedAt: Date.now() + 4 * MINUTE_MS })));

  it.each([
    ['updatedAt 10 minutes ahead', { updatedAt: Date.now() + 10 * MINUTE_MS }],
    ['a tombstone with content', { deleted: true }],
    ['a live record without content', { content: null }],
    ['content with another id', { content: { id: 'two' } }],
    ['a syncedAt of its own', { syncedAt: Timestamp.fromMillis(1000) }],
    ['an unknown field', { isPro: true }],
  ])('cannot write %s', (_name, overrides) => expectDenied(writeRecord('alex', overrides)));

  describe('with a stored record', () => {
    beforeEach(() => writeAsServer(RECORD_PATH, createDocument({ schemaVersion: 2 })));

    it.each([1000, 1001])('replaces it with updatedAt %d', (updatedAt) =>
      expectAllowed(writeRecord('alex', { schemaVersion: 2, updatedAt })),
    );

    it('cannot replace it with an older updatedAt', () =>
      expectDenied(writeRecord('alex', { schemaVersion: 2, updatedAt: 999 })));

    it('cannot replace it with an older schemaVersion', () =>
      expectDenied(writeRecord('alex', { updatedAt: 1001 })));

    it('cannot hard-delete it', () => expectDenied(deleteDoc(doc(getClient('alex'), RECORD_PATH))));
  });
});

describe('an owner without Pro', () => {
  it('cannot write without an entitlement', () => expectDenied(writeRecord('alex')));

  it('cannot write after the expiry', async () => {
    await grantPro('alex', Date.now() - MINUTE_MS);
    await expectDenied(writeRecord('alex'));
  });

  it('gets a record', () => expectAllowed(getDoc(doc(getClient('alex'), RECORD_PATH))));

  it('lists records', () =>
    expectAllowed(getDocs(collection(getClient('alex'), 'users/alex/sessions'))));
});

describe.each([
  ['another Pro user', 'sam'],
  ['a signed-out user', null],
])('%s', (_name, uid) => {
  beforeEach(() => Promise.all([grantPro('alex'), grantPro('sam')]));

  it('cannot create a record', () => expectDenied(writeRecord(uid)));

  it('cannot replace a record', async () => {
    await writeAsServer(RECORD_PATH, createDocument());
    await expectDenied(writeRecord(uid, { updatedAt: 1001 }));
  });

  it('cannot get a record', () => expectDenied(getDoc(doc(getClient(uid), RECORD_PATH))));

  it('cannot list records', () =>
    expectDenied(getDocs(collection(getClient(uid), 'users/alex/sessions'))));
});

describe.each(['entitlements', 'roles'])('%s', (name) => {
  const path = `${name}/alex`;
  const grant = { tier: 'pro', expiresAt: Number.MAX_SAFE_INTEGER, isInstructor: true };

  it('is read by its owner', () => expectAllowed(getDoc(doc(getClient('alex'), path))));

  it.each(['sam', null])('is not read by the user %s', (uid) =>
    expectDenied(getDoc(doc(getClient(uid), path))),
  );

  it('is not listed', () => expectDenied(getDocs(collection(getClient('alex'), name))));

  it('is not created by its owner', () =>
    expectDenied(setDoc(doc(getClient('alex'), path), grant)));

  it('is not replaced by its owner', async () => {
    await writeAsServer(path, grant);
    await expectDenied(setDoc(doc(getClient('alex'), path), grant));
  });

  it('is not deleted by its owner', () => expectDenied(deleteDoc(doc(getClient('alex'), path))));
});

describe.each(['signInCodes/alex', 'accountDeletions/alex', 'users/alex'])('%s', (path) => {
  beforeEach(() => grantPro('alex'));

  it('is not read', () => expectDenied(getDoc(doc(getClient('alex'), path))));

  it('is not written', () => expectDenied(setDoc(doc(getClient('alex'), path), {})));
});
