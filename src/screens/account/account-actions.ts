import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { setAccount } from '@/db/account';
import type { Database } from '@/db/database';
import { useDatabase, useDraftStore } from '@/hooks/app-context';
import { useBackendLoader } from '@/hooks/use-account';
import type { Backend } from '@/services/backend';
import { deleteMediaFile, listMediaKeys } from '@/services/media-files';
import { eraseDevice } from '@/sync/local-log';
import { eraseLocalMedia } from '@/sync/media-sync';

/** Signs in with a custom token. `AccountTasks` then starts to sync. */
export async function signInWithToken(
  database: Database,
  backend: Backend,
  customToken: string,
): Promise<void> {
  const account = await backend.accounts.signIn(customToken);
  await database.write((transaction) => setAccount(transaction, account));
}

/** How to leave the account. `sign-out-and-erase` also removes everything from this device. */
export type AccountExit = 'sign-out' | 'sign-out-and-erase' | 'delete';

export function useAccountExit(): UseMutationResult<void, Error, AccountExit> {
  const database = useDatabase();
  const drafts = useDraftStore();
  const getBackend = useBackendLoader();
  return useMutation({
    networkMode: 'always',
    async mutationFn(exit: AccountExit) {
      const { accounts } = await getBackend();
      if (exit === 'delete') {
        await accounts.deleteAccount();
      }
      await accounts.signOut();
      if (exit === 'sign-out-and-erase') {
        await drafts.discardAllDrafts();
        await database.write(eraseDevice);
        await eraseLocalMedia();
        await Promise.all((await listMediaKeys()).map(deleteMediaFile));
      } else {
        await database.write((transaction) => setAccount(transaction, null));
      }
    },
  });
}
