import { formatCount, formatNumber } from '@/domain/format';
import { describeWriteError } from '@/domain/user-error';
import { BackendError, type BackendFailure } from '@/services/backend';
import type { SyncCounts } from '@/sync/outbox';
import type { SyncStatus } from '@/sync/sync-status';

import type { StatusDisplayProps } from './status-display';

const FAILURE_MESSAGES: Record<BackendFailure, string> = {
  unreachable: 'The server did not answer. Check your connection and try again.',
  denied: 'The server refused this. Try again later.',
  'signed-out': 'Your sign-in has ended. Sign in again.',
  'send-limit': 'Too many codes were sent to this address. Try again in an hour.',
  'mail-failed': 'The email could not be sent. Check the address and try again.',
  'wrong-code': 'That code is not right. Use the one in the latest email.',
  'expired-code': 'That code has expired or was used. Send a new code.',
  'attempt-limit': 'Too many wrong codes. Send a new code.',
  'invalid-receipt': 'The store did not confirm your purchase. Use Restore and try again.',
  'account-deleted': 'This account was deleted.',
};

export function describeAccountError(error: unknown): string {
  return error instanceof BackendError
    ? FAILURE_MESSAGES[error.failure]
    : describeWriteError(error);
}

/** Returns what the display shows for `status`. */
export function describeSyncStatus(
  status: SyncStatus,
  { pendingCount, failedCount }: SyncCounts,
): Omit<StatusDisplayProps, 'label'> {
  switch (status.phase) {
    case 'downloading':
    case 'uploading':
      return {
        headline: status.phase === 'uploading' ? 'Uploading' : 'Loading',
        detail: `${formatNumber(status.completedCount)} of ${formatCount(status.totalCount, 'record')}`,
        progress: status.completedCount / status.totalCount,
      };
    case 'idle':
      return pendingCount + failedCount === 0
        ? { headline: 'Synced', detail: 'Everything is uploaded' }
        : { headline: 'Not synced', detail: 'Changes are safe on this device' };
    case 'unreachable':
      return { headline: 'Offline', detail: 'Changes are safe on this device' };
    case 'error':
      return { headline: 'Stopped', detail: 'Changes are safe on this device' };
    case 'paused':
      return { headline: 'Paused', detail: 'Sync needs Pro' };
    case 'other-account':
    case 'same-name':
      return { headline: 'Waiting', detail: 'Nothing syncs until you choose' };
    case 'connecting':
    case 'stopped':
    case 'signed-out':
      return { headline: 'Connecting', detail: 'Checking for changes' };
  }
}
