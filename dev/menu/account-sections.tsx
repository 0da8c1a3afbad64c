import { addDays } from 'date-fns/addDays';
import type { ReactNode } from 'react';

import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import { useSnackbar } from '@/components/snackbar';
import type { Database } from '@/db/database';
import { useDatabase } from '@/hooks/app-context';
import { signInWithToken } from '@/screens/account/account-actions';
import { describeAccountError } from '@/screens/account/account-messages';
import { loadBackend } from '@/services/load-backend';

import { createEmulatorToken, TEST_LOGINS } from '../emulators/test-logins';
import { devServices, fakeBilling } from '../services';
import { STORE_MODES } from '../stand-ins/fake-billing';

const SUBSCRIPTIONS: Record<string, (now: number) => number | null> = {
  Free: () => null,
  'Pro for a year': (now) => addDays(now, 365).getTime(),
  'Pro for a minute': (now) => now + 60_000,
  Expired: (now) => addDays(now, -1).getTime(),
};

/** Signs in to the emulators as `uid`, without a mailed code. */
export async function signInToEmulators(database: Database, uid: string): Promise<void> {
  if (!devServices.backendConfig) {
    throw new Error('devServices.backendConfig is null.');
  }
  const backend = await loadBackend(devServices.backendConfig);
  await signInWithToken(database, backend, createEmulatorToken(uid));
}

/** The dev menu's sections for the fake store and the test logins. */
export function AccountSections({ onChoose }: { onChoose: () => void }): ReactNode {
  const database = useDatabase();
  const showSnackbar = useSnackbar();

  function renderRow(title: string, run: () => Promise<void>): ReactNode {
    function runAndClose(): void {
      onChoose();
      run().catch((error: unknown) => showSnackbar({ message: describeAccountError(error) }));
    }
    return <ListRow key={title} title={title} onPress={runAndClose} />;
  }

  return (
    <>
      <SectionLabel title="Subscription in the fake store" />
      <RowCard>
        {Object.entries(SUBSCRIPTIONS).map(([title, getExpiry]) =>
          renderRow(title, () => fakeBilling.setExpiry(getExpiry(devServices.getNow()))),
        )}
      </RowCard>
      <SectionLabel title="Test logins" />
      <RowCard>
        {Object.values(TEST_LOGINS).map(({ uid, email }) =>
          renderRow(email, () => signInToEmulators(database, uid)),
        )}
      </RowCard>
      <SectionLabel title="Make the fake store" />
      <RowCard>
        {STORE_MODES.map((mode) => renderRow(mode, async () => fakeBilling.setMode(mode)))}
      </RowCard>
    </>
  );
}
