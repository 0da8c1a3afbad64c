export type TransferProgress = {
  phase: 'downloading' | 'uploading';
  completedCount: number;
  totalCount: number;
};

export type SyncStatus =
  | TransferProgress
  | {
      phase:
        | 'stopped'
        | 'connecting'
        /** Caught up and listening. Failed changes may remain. */
        | 'idle'
        /** The server knows no active subscription. */
        | 'paused'
        /** The local data last synced with another account, and the user must choose. */
        | 'other-account'
        /** The sign-in ended elsewhere, as when the account was deleted on another device. */
        | 'signed-out'
        /** The server did not answer. A retry is scheduled. */
        | 'unreachable';
    }
  /** The user must say whether a local profile and the account's of that name are one person. */
  | { phase: 'same-name'; profileId: string; name: string }
  /** Something other than the connection failed, such as a full disk. A retry is scheduled. */
  | { phase: 'error'; message: string };
