import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Dialog } from '@/components/dialog/dialog';
import { Button } from '@/components/sheet/button';
import { Notice } from '@/components/sheet/notice';
import { formatCount } from '@/domain/format';

import type { AccountExit } from './account-actions';

type BrowserSignOutDialogProps = {
  unsyncedCount: number;
  onChoose: (exit: AccountExit) => void;
  onClose: () => void;
};

/** A browser may be shared, so signing out there offers to remove the local copy. */
export function BrowserSignOutDialog({
  unsyncedCount,
  onChoose,
  onClose,
}: BrowserSignOutDialogProps): ReactNode {
  function chooseExit(exit: AccountExit): void {
    onClose();
    onChoose(exit);
  }
  return (
    <Dialog title="Sign out" onClose={onClose}>
      <AppText isCentered>
        This browser holds a copy of your log, with any photos and clips added here. Remove it if
        other people use this computer.
      </AppText>
      {unsyncedCount > 0 && (
        <Notice
          tone="error"
          message={`Removing the copy loses ${formatCount(unsyncedCount, 'change')} that never synced.`}
        />
      )}
      <Button
        variant="destructive"
        label="Sign out and remove the copy"
        onPress={() => chooseExit('sign-out-and-erase')}
      />
      <Button
        variant="secondary"
        label="Sign out and keep the copy"
        onPress={() => chooseExit('sign-out')}
      />
    </Dialog>
  );
}
