import type {
  Account,
  CodeRequest,
  CodeVerification,
  RefusalReason,
  Roles,
} from '@/domain/account';
import type { ClubClass, ClubClassDetails } from '@/domain/club-class';
import type { Entitlement } from '@/domain/entitlement';
import type { RecordDocument } from '@/domain/record-document';
import type { RecordType } from '@/domain/records/record-types';

/**
 * `unreachable` covers no connection, a timeout and a server fault: retrying later may work.
 * `denied` is a refusal by the security rules. `signed-out` means that the sign-in has ended.
 */
export type BackendFailure = RefusalReason | 'unreachable' | 'denied' | 'signed-out';

/** The error with which every `Backend` method rejects. */
export class BackendError extends Error {
  override name = 'BackendError';

  constructor(
    readonly failure: BackendFailure,
    options?: ErrorOptions,
  ) {
    super(`Backend request failed: ${failure}`, options);
  }
}

export function isBackendFailure(error: unknown, failure: BackendFailure): boolean {
  return error instanceof BackendError && error.failure === failure;
}

export type Unsubscribe = () => void;

export type AccountApi = {
  requestSignInCode: (request: CodeRequest) => Promise<void>;
  /** Returns the custom token for `signIn`. */
  verifySignInCode: (verification: CodeVerification) => Promise<string>;
  signIn: (customToken: string) => Promise<Account>;
  signOut: () => Promise<void>;
  /** Returns the account of the persisted sign-in. It works offline. */
  getAccount: () => Promise<Account | null>;
  /** Gets a new ID token. Rejects with `signed-out` when the account no longer exists. */
  refreshToken: () => Promise<void>;
  getEntitlement: (uid: string) => Promise<Entitlement>;
  /** Reports the server's current entitlement and each change to it. */
  watchEntitlement: (uid: string, listener: (entitlement: Entitlement) => void) => Unsubscribe;
  verifyEntitlement: (receipt: string) => Promise<Entitlement>;
  getRoles: (uid: string) => Promise<Roles>;
  deleteAccount: () => Promise<void>;
};

export type ClubClassApi = {
  /** Needs no sign-in. Returns null for an unknown or deleted code, and rejects after 5 s. */
  getClass: (code: string) => Promise<ClubClass | null>;
  /** Returns up to `maxCount` of the instructor's classes, latest `startsAt` first. */
  listClasses: (ownerUid: string, maxCount: number) => Promise<ClubClass[]>;
  /** Publishes a class under a code that has never been used. */
  createClass: (ownerUid: string, details: ClubClassDetails) => Promise<ClubClass>;
  updateClass: (clubClass: ClubClass) => Promise<void>;
  /** Cannot be undone, because the code is never reused. */
  deleteClass: (code: string) => Promise<void>;
};

/** A stored record, not yet validated. `syncedAt` is the server's time of its last write. */
export type RemoteDocument = { id: string; syncedAt: number; data: unknown };

export type RecordPage = {
  documents: RemoteDocument[];
  /** Null on the last page. */
  getNextPage: (() => Promise<RecordPage>) | null;
};

export type RecordWrite = {
  type: RecordType;
  id: string;
  document: RecordDocument;
  /** Decides, inside the transaction, whether the write replaces an existing document. */
  canReplace: (stored: RemoteDocument) => boolean;
};

/** Selects the documents of one collection whose `syncedAt` is at or after `since`. */
export type RecordQuery = { uid: string; type: RecordType; since: number };

export type RecordApi = {
  getServerTime: () => Promise<number>;
  /** Drops the backoff of the listeners' connection, so that the next one opens at once. */
  resetConnection: () => Promise<void>;
  countRecords: (query: RecordQuery) => Promise<number>;
  /** Returns the first page, in the order of `syncedAt`. */
  listRecords: (query: RecordQuery) => Promise<RecordPage>;
  /** Reports the matching documents and each later change, as confirmed by the server. */
  watchRecords: (
    query: RecordQuery,
    onDocuments: (documents: RemoteDocument[]) => void,
    onError: (error: BackendError) => void,
  ) => Unsubscribe;
  /** Runs one transaction. Per write, returns null if it was made, or the document that stayed. */
  writeRecords: (uid: string, writes: readonly RecordWrite[]) => Promise<(RemoteDocument | null)[]>;
};

export type Backend = { accounts: AccountApi; classes: ClubClassApi; records: RecordApi };
