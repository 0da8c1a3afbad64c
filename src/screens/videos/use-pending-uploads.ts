import { useQuery } from '@tanstack/react-query';

import type { VideoListItem } from '@/db/repositories/videos';
import { useServices } from '@/hooks/app-context';
import { useAccount } from '@/hooks/use-account';
import { hasMediaFile } from '@/services/media-files';

/** Returns the ids of those `videos` whose clip is on this device and not yet in the store. */
export function usePendingUploads(videos: readonly VideoListItem[]): readonly string[] {
  const { mediaStore } = useServices();
  const account = useAccount();
  const unsentVideos = videos.filter(
    ({ uploadedUid }) => mediaStore && account && uploadedUid !== account.uid,
  );
  const { data } = useQuery({
    queryKey: ['pendingUploads', unsentVideos],
    async queryFn() {
      const ids: string[] = [];
      for (const { id, mediaKey } of unsentVideos) {
        if (mediaKey && (await hasMediaFile(mediaKey))) {
          ids.push(id);
        }
      }
      return ids;
    },
    networkMode: 'always',
  });
  return data ?? [];
}
