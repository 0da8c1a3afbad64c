import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Platform } from 'react-native';

import { ConfirmDialog } from '@/components/dialog/confirm-dialog';
import { Card, RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { ListRow } from '@/components/sheet/list-row';
import { Notice } from '@/components/sheet/notice';
import { Sheet } from '@/components/sheet/sheet';
import { StatisticsRow } from '@/components/sheet/statistics-row';
import type { Account } from '@/domain/account';
import { formatNumber } from '@/domain/format';
import { useServices } from '@/hooks/app-context';
import { useAccount } from '@/hooks/use-account';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useProAccess } from '@/hooks/use-pro-access';
import { useSyncRunner, useSyncStatus } from '@/hooks/use-sync';
import { getSyncCounts } from '@/sync/outbox';
import { colors } from '@/theme';

import { type AccountExit, useAccountExit } from './account-actions';
import { describeAccountError, describeSyncStatus } from './account-messages';
import { BrowserSignOutDialog } from './browser-sign-out-dialog';
import { StatusDisplay } from './status-display';
import { SyncNotices } from './sync-notices';
import { OtherAccountQuestion, SameNameQuestion } from './sync-questions';

function SignedOutContent({ isAccountDeleted }: { isAccountDeleted: boolean }): ReactNode {
  const { backendConfig } = useServices();
  const hasSignInEnded = useSyncStatus().phase === 'signed-out';
  if (!backendConfig) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Sync is not available"
        message="This version of Matside is not connected to a server. Your log stays on this device."
      />
    );
  }
  return (
    <>
      {isAccountDeleted && (
        <Notice message="Your account is deleted, and its cloud data is being removed. Your log stays on this device." />
      )}
      {!isAccountDeleted && hasSignInEnded && (
        <Notice message="You were signed out, or the account was deleted. Your log stays on this device." />
      )}
      <EmptyState
        icon={Cloud}
        title="Not signed in"
        message="With Pro, an account keeps your log the same on every device and on the web."
        action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
      />
    </>
  );
}

type SignedInContentProps = {
  account: Account;
  isDeleting: boolean;
  onExit: (exit: AccountExit) => void;
};

function SignedInContent({ account, isDeleting, onExit }: SignedInContentProps): ReactNode {
  const runner = useSyncRunner();
  const status = useSyncStatus();
  const isPro = useProAccess();
  const counts = useDatabaseQuery(['syncCounts'], getSyncCounts);
  const [openDialog, setOpenDialog] = useState<'sign-out' | 'delete' | null>(null);
  if (!counts) {
    return null;
  }
  const unsyncedCount = counts.pendingCount + counts.failedCount;
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <>
      <StatusDisplay label="Cloud sync" {...describeSyncStatus(status, counts)} />
      {status.phase === 'other-account' && (
        <OtherAccountQuestion
          account={account}
          unsyncedCount={unsyncedCount}
          onCancel={() => onExit('sign-out')}
        />
      )}
      {status.phase === 'same-name' && <SameNameQuestion account={account} {...status} />}
      <SyncNotices status={status} counts={counts} onRetry={() => runner.start(account)} />
      <Card>
        <StatisticsRow
          statistics={[
            { label: 'Pending', value: formatNumber(counts.pendingCount) },
            { label: 'Failed', value: formatNumber(counts.failedCount) },
          ]}
        />
      </Card>
      <RowCard>
        <ListRow title="Signed in" subtitle={account.email} icon={Mail} />
        <ListRow
          title="Subscription"
          icon={BadgeCheck}
          value={isPro ? 'Pro' : 'Free'}
          onPress={() => router.navigate('/subscription')}
        />
        <ListRow
          title="Sign out"
          icon={LogOut}
          hasChevron={false}
          onPress={() => (Platform.OS === 'web' ? setOpenDialog('sign-out') : onExit('sign-out'))}
        />
      </RowCard>
      <RowCard>
        <ListRow
          title="Delete cloud data and account"
          icon={Trash}
          isDestructive
          hasChevron={false}
          trailing={isDeleting && <ActivityIndicator aria-label="Deleting" color={colors.danger} />}
          onPress={isDeleting ? undefined : () => setOpenDialog('delete')}
        />
      </RowCard>
      {openDialog === 'sign-out' && (
        <BrowserSignOutDialog
          unsyncedCount={unsyncedCount}
          onChoose={onExit}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title="Delete your account?"
          message="Your account and everything in the cloud are removed within 30 days. This cannot be undone. The log on each device stays, and a subscription runs until you cancel it in the store."
          confirmLabel="Delete account"
          isDestructive
          onConfirm={() => onExit('delete')}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

export function AccountScreen(): ReactNode {
  const account = useAccount();
  const exit = useAccountExit();
  const isDeletion = exit.variables === 'delete';
  return (
    <Sheet title="Account and sync" error={exit.error && describeAccountError(exit.error)}>
      {account && (
        <SignedInContent
          account={account}
          isDeleting={isDeletion && exit.isPending}
          onExit={exit.mutate}
        />
      )}
      {account === null && <SignedOutContent isAccountDeleted={isDeletion && !exit.isError} />}
    </Sheet>
  );
}
