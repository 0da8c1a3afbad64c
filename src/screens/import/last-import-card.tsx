import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import { ConfirmDialog } from '@/components/dialog/confirm-dialog';
import { Button } from '@/components/sheet/button';
import { Card } from '@/components/sheet/card';
import { useSnackbar } from '@/components/snackbar';
import { type LastImport, undoLastImport } from '@/db/repositories/session-import';
import { formatCount, formatRelativeDate } from '@/domain/format';
import { toLocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';

export function LastImportCard({ fileName, importedAt, sessionIds }: LastImport): ReactNode {
  const today = useToday();
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  async function undoImport(): Promise<void> {
    let removedCount = 0;
    const isSaved = await write(async (transaction) => {
      removedCount = await undoLastImport(transaction);
    });
    if (isSaved) {
      showSnackbar({ message: `${formatCount(removedCount, 'session')} removed` });
    }
  }

  return (
    <Card>
      <AppText variant="section">Last import</AppText>
      <AppText variant="question">{formatCount(sessionIds.length, 'session')}</AppText>
      <AppText variant="secondary">
        {`${formatRelativeDate(toLocalDate(importedAt), today)}, from ${fileName}`}
      </AppText>
      <Button variant="destructive" label="Undo import" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Undo import"
          message={`This removes the sessions that came from ${fileName}. Those that you have since edited, tagged or added rounds to stay.`}
          confirmLabel="Remove sessions"
          isDestructive
          onConfirm={() => void undoImport()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
