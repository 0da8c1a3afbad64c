import { useMutation } from '@tanstack/react-query';

import { saveStoreEntitlement } from '@/db/account';
import { type BillingPeriod, hasProAccess } from '@/domain/entitlement';
import { useDatabase, useServices } from '@/hooks/app-context';
import { playHaptic } from '@/services/haptics';

export const UNAVAILABLE_MESSAGE = 'Buying Pro is not available in this version of Matside.';

const FAILURE_MESSAGES = {
  purchase:
    'The purchase did not finish. Check your connection and try again. If you were charged, use Restore.',
  restore: 'The store did not answer. Check your connection and try again.',
};

type StoreRequest = { kind: 'purchase'; period: BillingPeriod } | { kind: 'restore' };

export type StoreRequests = {
  sendRequest: (request: StoreRequest) => void;
  pendingKind: StoreRequest['kind'] | null;
  /** The outcome of the last request. */
  notice: { message: string; tone: 'info' | 'error' } | null;
};

/** Buys or restores the subscription, one request at a time, and stores the entitlement. */
export function useStoreRequests(): StoreRequests {
  const database = useDatabase();
  const { billing, getNow } = useServices();

  async function purchaseSubscription(period: BillingPeriod): Promise<string> {
    const result = await billing.purchase(period);
    if (result.status !== 'purchased') {
      return result.status === 'cancelled'
        ? 'Purchase cancelled. You were not charged.'
        : UNAVAILABLE_MESSAGE;
    }
    await saveStoreEntitlement(database, result.entitlement);
    playHaptic('success');
    return 'Your subscription has started.';
  }

  async function restoreSubscription(): Promise<string> {
    const entitlement = await billing.restore();
    await saveStoreEntitlement(database, entitlement);
    return hasProAccess(entitlement, getNow())
      ? 'Your subscription is restored.'
      : 'The store has no active subscription to restore.';
  }

  const mutation = useMutation({
    mutationFn: (request: StoreRequest) =>
      request.kind === 'purchase' ? purchaseSubscription(request.period) : restoreSubscription(),
    networkMode: 'always',
  });

  function getNotice(): StoreRequests['notice'] {
    if (mutation.isError) {
      return { tone: 'error', message: FAILURE_MESSAGES[mutation.variables.kind] };
    }
    return mutation.isSuccess ? { tone: 'info', message: mutation.data } : null;
  }

  return {
    sendRequest: (request) => !mutation.isPending && mutation.mutate(request),
    pendingKind: mutation.isPending ? mutation.variables.kind : null,
    notice: getNotice(),
  };
}
