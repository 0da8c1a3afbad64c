import type { Account } from '@/domain/account';
import { type ClubClass, createClassCode } from '@/domain/club-class';
import { type Entitlement, FREE_ENTITLEMENT, hasProAccess } from '@/domain/entitlement';
import type { RecordType } from '@/domain/records/record-types';
import {
  type Backend,
  BackendError,
  type RecordPage,
  type RecordQuery,
  type RecordWrite,
  type RemoteDocument,
} from '@/services/backend';

import { parseFakeReceipt } from '../dev/stand-ins/fake-receipt';

// An in-memory backend for tests that need exact control of time and failures. It follows
// firestore.rules; the emulator tests show that the real client behaves alike.

export const FAKE_SIGN_IN_CODE = '424242';
const MAX_CLOCK_LEAD_MS = 5 * 60_000;

export type FakeConnection = Backend & {
  isOnline: boolean;
  /** Runs after the server has handled a request. Throwing from it loses the response. */
  beforeResponse: (method: string) => void | Promise<void>;
};

/** The server's state. The uid of an account is its email address. */
export class FakeServer {
  pageSize = 500;
  readonly classes = new Map<string, ClubClass>();
  readonly instructorUids = new Set<string>();
  readonly deletedUids = new Set<string>();
  /** Records that the rules deny whatever they hold. */
  readonly deniedIds = new Set<string>();
  private readonly entitlements = new Map<string, Entitlement>();
  private readonly collections = new Map<string, Map<string, RemoteDocument>>();
  private readonly listeners = new Set<() => void>();

  constructor(readonly getNow: () => number = Date.now) {}

  getEntitlement(uid: string): Entitlement {
    return this.entitlements.get(uid) ?? FREE_ENTITLEMENT;
  }

  setEntitlement(uid: string, entitlement: Entitlement): void {
    this.entitlements.set(uid, entitlement);
    this.notifyListeners();
  }

  getCollection(uid: string, type: RecordType): Map<string, RemoteDocument> {
    const collection = this.collections.get(`${uid}/${type}`) ?? new Map();
    this.collections.set(`${uid}/${type}`, collection);
    return collection;
  }

  putDocument(uid: string, type: RecordType, id: string, data: unknown): void {
    this.getCollection(uid, type).set(id, { id, syncedAt: this.getNow(), data });
    this.notifyListeners();
  }

  listDocuments({ uid, type, since }: RecordQuery): RemoteDocument[] {
    return [...this.getCollection(uid, type).values()]
      .filter(({ syncedAt }) => syncedAt >= since)
      .sort((first, second) => first.syncedAt - second.syncedAt);
  }

  writeRecords(uid: string, writes: readonly RecordWrite[]): (RemoteDocument | null)[] {
    const keptDocuments = writes.map(({ type, id, canReplace }) => {
      const stored = this.getCollection(uid, type).get(id);
      return stored && !canReplace(stored) ? stored : null;
    });
    const madeWrites = writes.filter((_write, index) => !keptDocuments[index]);
    if (madeWrites.some((write) => this.isDenied(uid, write))) {
      throw new BackendError('denied');
    }
    madeWrites.forEach(({ type, id, document }) => this.putDocument(uid, type, id, document));
    return keptDocuments;
  }

  /** Calls `listener` now and after each change. */
  addListener(listener: () => void): () => void {
    this.listeners.add(listener);
    listener();
    return () => this.listeners.delete(listener);
  }

  private notifyListeners(): void {
    [...this.listeners].forEach((listener) => listener());
  }

  private isDenied(uid: string, { type, id, document }: RecordWrite): boolean {
    const stored = this.getCollection(uid, type).get(id)?.data as { updatedAt: number } | undefined;
    return (
      this.deniedIds.has(id) ||
      !hasProAccess(this.getEntitlement(uid), this.getNow()) ||
      document.updatedAt > this.getNow() + MAX_CLOCK_LEAD_MS ||
      document.updatedAt < (stored?.updatedAt ?? 0)
    );
  }
}

/** Returns one device's client of `server`, signed in when `signedInAccount` is given. */
export function connectFakeBackend(server: FakeServer, signedInAccount?: Account): FakeConnection {
  let account = signedInAccount ?? null;

  async function send<Result>(method: string, handle: () => Result): Promise<Result> {
    if (!connection.isOnline) {
      throw new BackendError('unreachable');
    }
    const result = handle();
    await connection.beforeResponse(method);
    return result;
  }

  function getUid(): string {
    if (!account || server.deletedUids.has(account.uid)) {
      throw new BackendError('signed-out');
    }
    return account.uid;
  }

  function getPage(documents: RemoteDocument[]): Promise<RecordPage> {
    const remaining = documents.slice(server.pageSize);
    return send('listRecords', () => ({
      documents: documents.slice(0, server.pageSize),
      getNextPage: remaining.length > 0 ? () => getPage(remaining) : null,
    }));
  }

  const connection: FakeConnection = {
    isOnline: true,
    beforeResponse: () => undefined,
    accounts: {
      requestSignInCode: () => send('requestSignInCode', () => undefined),
      verifySignInCode: ({ email, code }) =>
        send('verifySignInCode', () => {
          if (code !== FAKE_SIGN_IN_CODE) {
            throw new BackendError('wrong-code');
          }
          return email;
        }),
      signIn: (email) => send('signIn', () => (account = { uid: email, email })),
      signOut: async () => void (account = null),
      getAccount: async () => account,
      refreshToken: () => send('refreshToken', () => void getUid()),
      getEntitlement: (uid) => send('getEntitlement', () => server.getEntitlement(uid)),
      watchEntitlement: (uid, listener) =>
        server.addListener(() => connection.isOnline && listener(server.getEntitlement(uid))),
      verifyEntitlement: (receipt) =>
        send('verifyEntitlement', () => {
          const purchase = parseFakeReceipt(receipt);
          if (!purchase) {
            throw new BackendError('invalid-receipt');
          }
          const { period, expiresAt } = purchase;
          server.setEntitlement(getUid(), { tier: 'pro', period, expiresAt });
          return server.getEntitlement(getUid());
        }),
      getRoles: (uid) => send('getRoles', () => ({ isInstructor: server.instructorUids.has(uid) })),
      deleteAccount: () =>
        send('deleteAccount', () => {
          const uid = getUid();
          server.deletedUids.add(uid);
          server.setEntitlement(uid, FREE_ENTITLEMENT);
        }),
    },
    classes: {
      getClass: (code) => send('getClass', () => server.classes.get(code) ?? null),
      listClasses: (uid, maxCount) =>
        send('listClasses', () =>
          [...server.classes.values()]
            .filter(({ ownerUid }) => ownerUid === uid)
            .sort((first, second) => second.startsAt - first.startsAt)
            .slice(0, maxCount),
        ),
      createClass: (ownerUid, details) =>
        send('createClass', () => {
          const clubClass = { ...details, ownerUid, id: createClassCode(Math.random) };
          server.classes.set(clubClass.id, clubClass);
          return clubClass;
        }),
      updateClass: (clubClass) =>
        send('updateClass', () => void server.classes.set(clubClass.id, clubClass)),
      deleteClass: (code) => send('deleteClass', () => void server.classes.delete(code)),
    },
    records: {
      getServerTime: () => send('getServerTime', server.getNow),
      resetConnection: async () => undefined,
      countRecords: (query) => send('countRecords', () => server.listDocuments(query).length),
      listRecords: (query) => getPage(server.listDocuments(query)),
      watchRecords(query, onDocuments) {
        const reported = new Set<RemoteDocument>();
        return server.addListener(() => {
          const documents = server.listDocuments(query).filter((item) => !reported.has(item));
          if (connection.isOnline && documents.length > 0) {
            documents.forEach((document) => reported.add(document));
            onDocuments(documents);
          }
        });
      },
      writeRecords: (uid, writes) => send('writeRecords', () => server.writeRecords(uid, writes)),
    },
  };
  return connection;
}
