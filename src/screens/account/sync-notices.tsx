import type { ReactNode } from 'react';

import { Notice } from '@/components/sheet/notice';
import { formatCount } from '@/domain/format';
import { openPaywall, useEntitlement, useProAccess } from '@/hooks/use-pro-access';
import { useProfileState } from '@/hooks/use-profiles';
import type { SyncCounts } from '@/sync/outbox';
import type { SyncStatus } from '@/sync/sync-status';

type SyncNoticesProps = { status: SyncStatus; counts: SyncCounts; onRetry: () => void };

/** What keeps sync from finishing, each with the action that resolves it. */
export function SyncNotices({ status, counts, onRetry }: SyncNoticesProps): ReactNode {
  const isPro = useProAccess();
  const hasHadPro = useEntitlement().tier === 'pro';
  const hasProfile = useProfileState().activeProfile !== null;
  const retry = { label: 'Retry', onPress: onRetry };
  const isWithoutLog = !hasProfile && (status.phase === 'idle' || status.phase === 'paused');

  return (
    <>
      {isWithoutLog && <Notice message="This account has no log yet. Close this to start one." />}
      {status.phase === 'unreachable' && (
        <Notice message="The server did not answer. Sync resumes by itself." action={retry} />
      )}
      {status.phase === 'error' && (
        <Notice tone="error" message={`Sync stopped: ${status.message}`} action={retry} />
      )}
      {status.phase === 'paused' && isPro && (
        <Notice message="The server has not confirmed your subscription." action={retry} />
      )}
      {status.phase === 'paused' && !isPro && hasProfile && (
        <Notice
          message="Your changes upload once Pro is active."
          action={{ label: hasHadPro ? 'Renew' : 'Get Pro', onPress: () => openPaywall('sync') }}
        />
      )}
      {counts.failedCount > 0 && status.phase === 'idle' && (
        <Notice
          tone="error"
          message={`${formatCount(counts.failedCount, 'change')} did not upload.`}
          action={retry}
        />
      )}
      {counts.unreadableCount > 0 && (
        <Notice
          message={`${formatCount(counts.unreadableCount, 'record')} in your account cannot be read here. Update Matside and sync tries again.`}
        />
      )}
    </>
  );
}
