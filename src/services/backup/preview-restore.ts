import { eq } from 'drizzle-orm';

import type { Database, Reader } from '@/db/database';
import { getRecordVersions } from '@/db/record-versions';
import type { RecordCounts } from '@/db/repositories/backup';
import { listProfiles } from '@/db/repositories/profiles';
import { sessions } from '@/db/schema/records';
import { hasSameName, matchProfiles } from '@/domain/profile-match';
import { type Profile, profileSchema } from '@/domain/records/profile';
import type { ReportProgress } from '@/domain/task-progress';

import { compareVersions } from './compare-versions';
import type { Backup } from './open-backup';

/** Makes one profile of this device's `local` and the backup's `incoming`. */
export type ProfileMerge = { local: Profile; incoming: Profile; isSelected: boolean };

export type RestorePreview = {
  profiles: Profile[];
  /** The backup's live records by type. */
  recordCounts: RecordCounts;
  addedCount: number;
  updatedCount: number;
  removedCount: number;
  editedLaterCount: number;
  deletedLaterCount: number;
  missingMediaCount: number;
  merges: ProfileMerge[];
};

async function hasSessions({ orm }: Reader, profileId: string): Promise<boolean> {
  const rows = await orm
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.profileId, profileId))
    .limit(1);
  return rows.length > 0;
}

/** A merge starts selected unless the names differ and this device's profile has sessions. */
async function listMerges(reader: Reader, backupProfiles: Profile[]): Promise<ProfileMerge[]> {
  const ids = backupProfiles.map(({ id }) => id);
  const knownProfiles = await getRecordVersions(reader, 'profiles', ids);
  const merges: ProfileMerge[] = [];
  for (const { local, incoming } of matchProfiles(await listProfiles(reader), backupProfiles)) {
    if (!knownProfiles.has(incoming.id)) {
      const isSelected = hasSameName(local, incoming) || !(await hasSessions(reader, local.id));
      merges.push({ local, incoming, isSelected });
    }
  }
  return merges;
}

type PreviewOptions = {
  database: Database;
  /** The keys of the media files that this device holds. */
  localMediaKeys: readonly string[];
  reportProgress: ReportProgress;
};

/** Verifies every record of `backup` and counts what restoring would change. It writes nothing. */
export async function previewRestore(
  backup: Backup,
  { database, localMediaKeys, reportProgress }: PreviewOptions,
): Promise<RestorePreview> {
  const localKeys = new Set(localMediaKeys);
  const preview: RestorePreview = {
    profiles: [],
    recordCounts: {},
    addedCount: 0,
    updatedCount: 0,
    removedCount: 0,
    editedLaterCount: 0,
    deletedLaterCount: 0,
    missingMediaCount: backup.mediaEntries.filter(({ key }) => !localKeys.has(key)).length,
    merges: [],
  };
  for (const [index, { type, readVersions }] of backup.recordFiles.entries()) {
    const versions = await readVersions();
    const records = versions.flatMap(({ content }) => content ?? []);
    preview.recordCounts[type] = (preview.recordCounts[type] ?? 0) + records.length;
    if (type === 'profiles') {
      preview.profiles.push(...records.map((record) => profileSchema.parse(record)));
    }

    const comparison = await database.read((reader) => compareVersions(reader, type, versions));
    for (const { previous, next } of comparison.changes) {
      if (next.content) {
        preview[previous?.content ? 'updatedCount' : 'addedCount'] += 1;
      } else if (previous?.content) {
        preview.removedCount += 1;
      }
    }
    preview.editedLaterCount += comparison.editedLaterCount;
    preview.deletedLaterCount += comparison.deletedLater.length;
    await reportProgress((index + 1) / backup.recordFiles.length);
  }
  preview.profiles.sort((left, right) => left.createdAt - right.createdAt);
  preview.merges = await database.read((reader) => listMerges(reader, preview.profiles));
  return preview;
}
