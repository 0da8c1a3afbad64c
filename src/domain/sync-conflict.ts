import { v5 as createNameBasedUuid } from 'uuid';

import type { Note } from './records/note';
import { isNewerVersion, type RecordVersion } from './records/record-types';

const CONFLICTED_COPY_NAMESPACE = '7c0f3a52-6d1e-4b89-9a47-2e5b8c1d0f64';

export type ConflictResolution = {
  /** `remote` ends the local edit; `local` leaves it in the outbox, now based on `remote`. */
  winner: 'local' | 'remote';
  /** A notebook entry with what the loser typed or attached and the winner never saw. */
  conflictedCopy: RecordVersion<'notes'> | null;
};

function getTypedText(version: RecordVersion | null): string {
  const content = version?.content;
  if (content && 'notes' in content) {
    return content.notes;
  }
  return content && 'body' in content ? content.body : '';
}

function getPhotoKeys(version: RecordVersion | null): string[] {
  return version?.content && 'photoKeys' in version.content ? version.content.photoKeys : [];
}

function createConflictedCopy(
  base: RecordVersion | null,
  winner: RecordVersion,
  loser: RecordVersion,
): RecordVersion<'notes'> | null {
  const { content, updatedAt, updatedBy } = loser;
  // A device has seen its own earlier versions.
  if (!content || !('notes' in content || 'body' in content) || updatedBy === winner.updatedBy) {
    return null;
  }
  const body = getTypedText(loser);
  const hasUnseenText = body !== getTypedText(base) && !getTypedText(winner).includes(body.trim());
  const seenPhotoKeys = [...getPhotoKeys(base), ...getPhotoKeys(winner)];
  const photoKeys = getPhotoKeys(loser).filter((key) => !seenPhotoKeys.includes(key));
  if (!hasUnseenText && photoKeys.length === 0) {
    return null;
  }

  // Every device that meets this conflict derives the same id and version.
  const id = createNameBasedUuid(
    `${loser.id}/${updatedAt}/${updatedBy}`,
    CONFLICTED_COPY_NAMESPACE,
  );
  const { profileId, date } = content;
  const { title, tags, techniqueKey } =
    'body' in content ? content : { title: 'Session notes', tags: [], techniqueKey: null };
  const note: Note = {
    id,
    profileId,
    date,
    title,
    body,
    tags,
    techniqueKey,
    photoKeys,
    isConflictedCopy: true,
  };
  return { id, updatedAt, updatedBy, content: note };
}

/**
 * Resolves an unsent `local` version against a `remote` version that is newer than `base`, the
 * version from which the local edit started.
 */
export function resolveConflict(
  base: RecordVersion | null,
  local: RecordVersion,
  remote: RecordVersion,
): ConflictResolution {
  if (isNewerVersion(remote, local)) {
    return { winner: 'remote', conflictedCopy: createConflictedCopy(base, remote, local) };
  }
  // Equal stamps with different content arise when a clamp moves a later edit to the same time.
  const isUploadedVersion =
    !isNewerVersion(local, remote) &&
    JSON.stringify(local.content) === JSON.stringify(remote.content);
  return isUploadedVersion
    ? { winner: 'remote', conflictedCopy: null }
    : { winner: 'local', conflictedCopy: createConflictedCopy(base, local, remote) };
}

/** Returns the `updatedAt` to upload: not after the server's time, and after that of `base`. */
export function clampUpdatedAt(
  base: RecordVersion | null,
  local: RecordVersion,
  serverNow: number,
): number {
  return Math.max(Math.min(local.updatedAt, serverNow), (base?.updatedAt ?? -1) + 1);
}
