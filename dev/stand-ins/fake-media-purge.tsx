import type { ReactNode } from 'react';

import { groupItems } from '@/domain/collections';
import { useServices } from '@/hooks/app-context';
import { useAccount } from '@/hooks/use-account';
import { useBackgroundTask } from '@/hooks/use-background-task';
import type { BackendConfig } from '@/services/backend-config';
import { processEach } from '@/services/process-each';

import type { FakeMediaStore } from './fake-media-store';

async function isAccountDeleted(
  { emulators, projectId }: BackendConfig,
  uid: string,
): Promise<boolean> {
  const origin = `http://${emulators?.host}:${emulators?.firestorePort}`;
  const response = await fetch(
    `${origin}/v1/projects/${projectId}/databases/(default)/documents/accountDeletions/${uid}`,
    // The Firestore emulator's token for administrative access.
    { headers: { Authorization: 'Bearer owner' } },
  );
  return response.ok;
}

/**
 * Does the work of the server's `deleteUserMedia`, which cannot reach the fake store's files: it
 * removes those of each account that has a deletion marker in the emulator.
 */
export function FakeMediaPurge({ store }: { store: FakeMediaStore }): ReactNode {
  const { backendConfig } = useServices();
  const account = useAccount();
  useBackgroundTask(async () => {
    const keysByUid = groupItems(await store.listKeys(), (key) => key.slice(0, key.indexOf('/')));
    for (const [uid, keys] of keysByUid) {
      if (backendConfig && uid !== account?.uid && (await isAccountDeleted(backendConfig, uid))) {
        await processEach(keys, store.delete);
      }
    }
  });
  return null;
}
