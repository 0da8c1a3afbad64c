import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useSnackbar } from '@/components/snackbar';
import { getStoreEntitlement, saveStoreEntitlement } from '@/db/account';
import type { Account } from '@/domain/account';
import type { Entitlement } from '@/domain/entitlement';
import { useDatabase, useServices } from '@/hooks/app-context';
import { useAccount } from '@/hooks/use-account';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useSyncRunner } from '@/hooks/use-sync';
import { addForegroundListener, addResumeListener } from '@/services/app-events';
import type { SyncStatus } from '@/sync/sync-status';

/** Stores what the app store reports. When that fails, the last known entitlement stays. */
function useStoreEntitlementUpdates(): void {
  const database = useDatabase();
  const { billing } = useServices();
  useEffect(() => {
    function saveEntitlement(entitlement: Entitlement | Promise<Entitlement>): void {
      Promise.resolve(entitlement)
        .then((value) => saveStoreEntitlement(database, value))
        .catch(() => undefined);
    }
    saveEntitlement(billing.getEntitlement());
    const removeListener = billing.addEntitlementListener(saveEntitlement);
    const removeForegroundListener = addForegroundListener(() =>
      saveEntitlement(billing.getEntitlement()),
    );
    return () => {
      removeListener();
      removeForegroundListener();
    };
  }, [billing, database]);
}

function SyncTask({ uid, email }: Account): ReactNode {
  const runner = useSyncRunner();
  const storeEntitlement = useDatabaseQuery(['storeEntitlement'], getStoreEntitlement);

  // A purchase or renewal starts the runner again, which has the server verify the new receipt.
  useEffect(() => {
    if (!storeEntitlement) {
      return undefined;
    }
    runner.start({ uid, email });
    const removeResumeListener = addResumeListener(runner.reconnect);
    return () => {
      removeResumeListener();
      runner.stop();
    };
  }, [runner, uid, email, storeEntitlement]);
  return null;
}

const ATTENTION_MESSAGES: Partial<Record<SyncStatus['phase'], string>> = {
  'other-account': 'Sync is waiting for your choice',
  'same-name': 'Sync is waiting for your choice',
  'signed-out': 'You were signed out, so sync is off',
};

/** Points to the account sheet when sync stops for a reason that only the user can resolve. */
function useAttentionSnackbar(): void {
  const runner = useSyncRunner();
  const pathname = usePathname();
  const showSnackbar = useSnackbar();
  useEffect(
    () =>
      runner.subscribe(() => {
        const message = ATTENTION_MESSAGES[runner.getStatus().phase];
        if (message && pathname !== '/account') {
          const action = { label: 'Open', onPress: () => router.navigate('/account') };
          showSnackbar({ message, action });
        }
      }),
    [runner, pathname, showSnackbar],
  );
}

/** Keeps the entitlement current, and syncs while an account is signed in. */
export function AccountTasks(): ReactNode {
  useStoreEntitlementUpdates();
  useAttentionSnackbar();
  const account = useAccount();
  return account && <SyncTask {...account} />;
}
