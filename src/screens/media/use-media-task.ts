import { useSnackbar } from '@/components/snackbar';
import { formatCount } from '@/domain/format';
import { type ReportProgress, scaleProgress } from '@/domain/task-progress';
import { useDatabase, useServices } from '@/hooks/app-context';
import { useAccount } from '@/hooks/use-account';
import { downloadMedia, listAbsentMediaKeys, type RemoteMedia } from '@/sync/media-sync';

const DOWNLOAD_PROGRESS_SHARE = 0.5;

/** Returns the signed-in account's media store, or null. */
export function useRemoteMedia(): RemoteMedia | null {
  const { mediaStore } = useServices();
  const account = useAccount();
  return mediaStore && account ? { store: mediaStore, uid: account.uid } : null;
}

type RunMediaTask = (
  keys: readonly string[],
  reportProgress: ReportProgress,
  task: (reportProgress: ReportProgress) => Promise<void>,
) => Promise<void>;

/**
 * Returns a function that downloads those of `keys` that this device lacks, runs `task`, and then
 * shows the number of files that `task` ran without.
 */
export function useMediaTask(): RunMediaTask {
  const database = useDatabase();
  const remote = useRemoteMedia();
  const showSnackbar = useSnackbar();

  return async (keys, reportProgress, task) => {
    const absentKeys = await listAbsentMediaKeys(keys);
    const downloadShare = remote && absentKeys.length > 0 ? DOWNLOAD_PROGRESS_SHARE : 0;
    if (remote) {
      const reportDownloadProgress = scaleProgress(reportProgress, 0, downloadShare);
      await downloadMedia(database, remote, absentKeys, reportDownloadProgress);
    }
    const omittedCount = (await listAbsentMediaKeys(absentKeys)).length;
    await task(scaleProgress(reportProgress, downloadShare, 1));
    if (omittedCount > 0) {
      const files = formatCount(omittedCount, 'photo or clip', 'photos or clips');
      showSnackbar({ message: `Saved without ${files} that could not be downloaded` });
    }
  };
}
