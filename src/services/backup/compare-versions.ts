import type { Reader } from '@/db/database';
import { getRecordVersions, type RecordChange } from '@/db/record-versions';
import { isNewerVersion, type RecordType, type RecordVersion } from '@/domain/records/record-types';

export type VersionComparison = {
  /** The backup's versions that are newer than this device's, or unknown to it. */
  changes: RecordChange<RecordType>[];
  /** The backup's live versions of records that this device deleted later. */
  deletedLater: RecordVersion[];
  /** The number of records that this device edited later. */
  editedLaterCount: number;
};

/** Sorts a backup's `versions` by what restoring does with each. */
export async function compareVersions(
  reader: Reader,
  type: RecordType,
  versions: readonly RecordVersion[],
): Promise<VersionComparison> {
  const ids = versions.map(({ id }) => id);
  const localVersions = await getRecordVersions(reader, type, ids);
  const comparison: VersionComparison = { changes: [], deletedLater: [], editedLaterCount: 0 };
  for (const next of versions) {
    const previous = localVersions.get(next.id) ?? null;
    if (!previous || isNewerVersion(next, previous)) {
      comparison.changes.push({ previous, next });
    } else if (next.content && !previous.content) {
      comparison.deletedLater.push(next);
    } else if (previous.content && isNewerVersion(previous, next)) {
      comparison.editedLaterCount += 1;
    }
  }
  return comparison;
}
