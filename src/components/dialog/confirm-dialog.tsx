import type { ReactNode } from 'react';

import { AppText } from '../app-text';
import { Dialog } from './dialog';
import { Button } from '../sheet/button';

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  function confirmAndClose(): void {
    onClose();
    onConfirm();
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          <Button
            variant={isDestructive ? 'destructive' : 'main'}
            label={confirmLabel}
            isWide
            onPress={confirmAndClose}
          />
        </>
      }
    >
      <AppText isCentered>{message}</AppText>
    </Dialog>
  );
}
