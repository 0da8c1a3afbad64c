import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/app-context';
import { useAccount } from '@/hooks/use-account';
import { getMediaUri } from '@/services/media-files';
import { getRemoteKey } from '@/services/media-store';

const MISSING_FILE_POLL_INTERVAL_MS = 30_000;

export type MediaLocation =
  { status: 'found'; uri: string } | { status: 'loading' | 'missing' | 'unreachable' };

export const UNAVAILABLE_MEDIA_LABELS = {
  missing: 'On another device',
  unreachable: 'No connection',
} as const;

/** Finds a photo or clip on this device, or else in the account's media store. */
export function useMediaLocation(mediaKey: string): MediaLocation {
  const { mediaStore } = useServices();
  const account = useAccount();
  const uid = account?.uid;
  const { data: uri, isError } = useQuery({
    queryKey: ['mediaUri', mediaKey, uid],
    queryFn: async () =>
      (await getMediaUri(mediaKey)) ??
      (mediaStore && uid ? mediaStore.get(getRemoteKey(uid, mediaKey)) : null),
    enabled: account !== undefined,
    networkMode: 'always',
    retry: false,
    // A signed URI differs on each request, and a new one would restart a playing clip.
    staleTime: Infinity,
    gcTime: 0,
    // A record can arrive before the other device has uploaded its file.
    refetchInterval: ({ state }) => (state.data ? false : MISSING_FILE_POLL_INTERVAL_MS),
  });
  if (uri) {
    return { status: 'found', uri };
  }
  if (isError) {
    return { status: 'unreachable' };
  }
  return { status: uri === null ? 'missing' : 'loading' };
}
