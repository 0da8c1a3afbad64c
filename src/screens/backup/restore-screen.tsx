import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/sheet/button';
import { EmptyState } from '@/components/sheet/empty-state';
import { Sheet } from '@/components/sheet/sheet';
import { useSheetControls } from '@/components/sheet/sheet-navigator';
import { TaskProgressBar } from '@/components/sheet/task-progress-bar';
import { useSnackbar } from '@/components/snackbar';
import { getLocalValue } from '@/db/local-values';
import { formatCount } from '@/domain/format';
import type { ReportProgress } from '@/domain/task-progress';
import { useDatabase } from '@/hooks/app-context';
import { useLongTask } from '@/hooks/use-long-task';
import { useProfileState } from '@/hooks/use-profiles';
import { type Backup, openBackup } from '@/services/backup/open-backup';
import { previewRestore, type RestorePreview } from '@/services/backup/preview-restore';
import { restoreBackup, type RestoreChoices } from '@/services/backup/restore-backup';
import { playHaptic } from '@/services/haptics';
import * as media from '@/services/media-files';
import { pickFile } from '@/services/pick-file';
import { SYNC_STATE } from '@/sync/sync-state';

import { hasChanges, RestoreSummary } from './restore-summary';

/** Android's storage providers report a zip archive under any of these types. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

type Selection = { backup: Backup; preview: RestorePreview; choices: RestoreChoices };

function RestoredSheet({ preview }: Selection): ReactNode {
  return (
    <Sheet
      title="Restore"
      footer={<Button label="Open my log" isWide onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState
        icon={Check}
        title="Backup restored"
        message={`It held ${formatCount(preview.recordCounts.sessions ?? 0, 'session')}.`}
      />
    </Sheet>
  );
}

export function RestoreScreen(): ReactNode {
  const database = useDatabase();
  const isOnboarding = useProfileState().activeProfile === null;
  const { closeSheet } = useSheetControls();
  const showSnackbar = useSnackbar();
  const task = useLongTask('restore');
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  async function readBackup(reportProgress: ReportProgress): Promise<void> {
    const file = await pickFile(ZIP_MIME_TYPES);
    if (!file) {
      return;
    }
    setSelection(null);
    const backup = await openBackup(file.source);
    const localMediaKeys = await media.listMediaKeys();
    const preview = await previewRestore(backup, { database, localMediaKeys, reportProgress });
    setSelection({ backup, preview, choices: { merges: preview.merges, shouldUndelete: false } });
  }

  function restoreSelection({ backup, choices }: Selection): void {
    task.start('Restoring', async (reportProgress) => {
      const syncState = await database.read((reader) => getLocalValue(reader, SYNC_STATE));
      const isLogSynced = syncState !== null;
      await restoreBackup(backup, { ...choices, database, media, isLogSynced, reportProgress });
      playHaptic('success');
      if (isOnboarding) {
        // Home has replaced onboarding beneath this sheet, and shows the restored log.
        closeSheet();
        showSnackbar({ message: 'Backup restored' });
      } else {
        setIsRestored(true);
      }
    });
  }

  if (selection && isRestored) {
    return <RestoredSheet {...selection} />;
  }
  const canRestore = selection !== null && hasChanges(selection.preview, selection.choices);
  const buttons = (
    <>
      <Button
        variant={canRestore ? 'secondary' : 'main'}
        label={selection ? 'Change file' : 'Choose a file'}
        isWide={!canRestore}
        onPress={() => task.start('Checking the backup', readBackup)}
      />
      {canRestore && <Button label="Restore" isWide onPress={() => restoreSelection(selection)} />}
    </>
  );
  return (
    <Sheet
      title="Restore"
      error={task.error}
      footer={task.progress ? <TaskProgressBar {...task.progress} /> : buttons}
    >
      {selection ? (
        <RestoreSummary
          createdAt={selection.backup.createdAt}
          preview={selection.preview}
          choices={selection.choices}
          onChange={(choices) => setSelection({ ...selection, choices })}
        />
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          title="Restore from a backup file"
          message="It is merged with what is on this device. Where both have a record, the newer one stays."
        />
      )}
    </Sheet>
  );
}
