import { and, desc, eq } from 'drizzle-orm';

import type { VideoLink } from '@/domain/records/video-link';
import { UserError } from '@/domain/user-error';
import { getWatchUrl, parseVideoUrl } from '@/domain/video-url';

import type { Reader, Transaction } from '../database';
import { saveRecord } from '../records';
import { mediaStates } from '../schema/media';
import { videoLinks } from '../schema/records';

/** `uploadedUid` is the account to which this device uploaded the clip. */
export type VideoListItem = VideoLink & { uploadedUid: string | null };

/** Returns the profile's videos of one technique, newest first. */
export async function listVideos(
  { orm }: Reader,
  profileId: string,
  techniqueKey: string,
): Promise<VideoListItem[]> {
  const rows = await orm
    .select({ video: videoLinks, uploadedUid: mediaStates.uploadedUid })
    .from(videoLinks)
    .leftJoin(mediaStates, eq(mediaStates.key, videoLinks.mediaKey))
    .where(and(eq(videoLinks.profileId, profileId), eq(videoLinks.techniqueKey, techniqueKey)))
    .orderBy(desc(videoLinks.createdAt), desc(videoLinks.id));
  return rows.map(({ video, uploadedUid }) => ({ ...video, uploadedUid }));
}

/** Stores a link in its canonical form, and refuses one that the technique already has. */
export async function saveVideo(transaction: Transaction, video: VideoLink): Promise<void> {
  const hostedVideo = parseVideoUrl(video.url);
  const url = hostedVideo ? getWatchUrl(hostedVideo) : '';
  const siblings = await listVideos(transaction, video.profileId, video.techniqueKey);
  if (hostedVideo && siblings.some((sibling) => sibling.url === url && sibling.id !== video.id)) {
    throw new UserError('This technique already has this link.');
  }
  await saveRecord(transaction, 'videoLinks', { ...video, url, title: video.title.trim() });
}
