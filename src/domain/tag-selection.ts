import type { TagRole, TagSelection } from './records/session';

export function getTagCount(
  tags: readonly TagSelection[],
  techniqueKey: string,
  role: TagRole,
): number {
  return (
    tags.find((tag) => tag.techniqueKey === techniqueKey && tag.role === role)?.occurrenceCount ?? 0
  );
}

/** Returns `tags` with `selection` in force. An `occurrenceCount` of 0 removes the tag. */
export function setTagCount(
  tags: readonly TagSelection[],
  selection: TagSelection,
): TagSelection[] {
  const otherTags = tags.filter(
    (tag) => tag.techniqueKey !== selection.techniqueKey || tag.role !== selection.role,
  );
  return selection.occurrenceCount > 0 ? [...otherTags, selection] : otherTags;
}

export function listTagKeys(tags: readonly TagSelection[], role: TagRole): string[] {
  return tags.filter((tag) => tag.role === role).map((tag) => tag.techniqueKey);
}

export function sumOccurrences(tags: readonly TagSelection[], role: TagRole): number {
  return tags
    .filter((tag) => tag.role === role)
    .reduce((total, tag) => total + tag.occurrenceCount, 0);
}
