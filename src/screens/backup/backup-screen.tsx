import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/sheet/button';
import { Card, RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { SwitchRow } from '@/components/sheet/switch-row';
import { TaskProgressBar } from '@/components/sheet/task-progress-bar';
import { LAST_BACKUP_AT } from '@/db/last-backup';
import { setLocalValue } from '@/db/local-values';
import { countLiveRecords } from '@/db/repositories/backup';
import { listReferencedMediaKeys } from '@/db/repositories/media';
import { formatCount, formatNumber } from '@/domain/format';
import { toLocalDate } from '@/domain/local-date';
import { formatMegabytes } from '@/domain/media';
import type { ReportProgress } from '@/domain/task-progress';
import { useDatabase, useServices } from '@/hooks/app-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useLastBackupLabel } from '@/hooks/use-last-backup-label';
import { useLongTask } from '@/hooks/use-long-task';
import { useMediaTask, useRemoteMedia } from '@/screens/media/use-media-task';
import { openMediaFiles, sumFileSizes, writeBackup } from '@/services/backup/write-backup';
import * as media from '@/services/media-files';
import { shareBytes } from '@/services/share-file';

import { RecordCountsCard } from './record-counts-card';

const MEDIA_FILES_QUERY_KEY = 'backupMediaFiles';

type MediaSwitchProps = {
  label: string;
  keys: readonly string[];
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

function MediaSwitch({ keys, ...switchProps }: MediaSwitchProps): ReactNode {
  const { data: files } = useQuery({
    queryKey: [MEDIA_FILES_QUERY_KEY, keys],
    queryFn: () => openMediaFiles(media, keys),
    networkMode: 'always',
    gcTime: 0,
  });
  const absentLabel = useRemoteMedia() ? 'more to download' : 'on another device, left out';
  const absentCount = keys.length - (files?.length ?? 0);
  const subtitle =
    files &&
    `${formatCount(files.length, 'file')}, ${formatMegabytes(sumFileSizes(files))}` +
      (absentCount > 0 ? `. ${formatNumber(absentCount)} ${absentLabel}` : '');
  return <SwitchRow {...switchProps} subtitle={subtitle} />;
}

export function BackupScreen(): ReactNode {
  const database = useDatabase();
  const { getNow } = useServices();
  const task = useLongTask('backup');
  const runMediaTask = useMediaTask();
  const queryClient = useQueryClient();
  const lastBackupLabel = useLastBackupLabel();
  const recordCounts = useDatabaseQuery(['liveRecordCounts'], countLiveRecords);
  const mediaKeys = useDatabaseQuery(['referencedMediaKeys'], listReferencedMediaKeys);
  const [hasPhotos, setHasPhotos] = useState(true);
  const [hasClips, setHasClips] = useState(true);

  async function shareBackup(keys: string[], reportProgress: ReportProgress): Promise<void> {
    const now = getNow();
    const mediaFiles = await openMediaFiles(media, keys);
    await shareBytes((write) => writeBackup(write, { database, mediaFiles, now, reportProgress }), {
      fileName: `matside-backup-${toLocalDate(now)}.zip`,
      mimeType: 'application/zip',
    });
    await database.write((transaction) => setLocalValue(transaction, LAST_BACKUP_AT, now));
  }

  async function saveBackup(reportProgress: ReportProgress): Promise<void> {
    const { photoKeys, clipKeys } = await database.read(listReferencedMediaKeys);
    const keys = [...(hasPhotos ? photoKeys : []), ...(hasClips ? clipKeys : [])];
    await runMediaTask(keys, reportProgress, (report) => shareBackup(keys, report));
    await queryClient.invalidateQueries({ queryKey: [MEDIA_FILES_QUERY_KEY] });
  }

  if (!recordCounts || !mediaKeys || !lastBackupLabel) {
    return <Sheet title="Backup" />;
  }
  const { photoKeys, clipKeys } = mediaKeys;
  return (
    <Sheet
      title="Backup"
      error={task.error}
      footer={
        task.progress ? (
          <TaskProgressBar {...task.progress} />
        ) : (
          <Button
            label="Save a backup"
            isWide
            onPress={() => task.start('Backing up', saveBackup)}
          />
        )
      }
    >
      <Card>
        <AppText variant="section">Last backup</AppText>
        <AppText variant="question">{lastBackupLabel}</AppText>
        <AppText variant="secondary">
          One file holds every profile’s log. Keep it somewhere other than this device.
        </AppText>
      </Card>
      <SectionLabel title="In the backup" />
      <RecordCountsCard recordCounts={recordCounts} />
      {photoKeys.length + clipKeys.length > 0 && (
        <RowCard>
          {photoKeys.length > 0 && (
            <MediaSwitch label="Photos" keys={photoKeys} isOn={hasPhotos} onChange={setHasPhotos} />
          )}
          {clipKeys.length > 0 && (
            <MediaSwitch label="Clips" keys={clipKeys} isOn={hasClips} onChange={setHasClips} />
          )}
        </RowCard>
      )}
      <RowCard>
        <ListRow
          title="Restore a backup"
          icon={ArchiveRestore}
          onPress={() => router.navigate('/restore')}
        />
      </RowCard>
    </Sheet>
  );
}
