import { and, count, desc, eq, sql, sum } from 'drizzle-orm';

import type { Note } from '@/domain/records/note';
import { normalizeSearchText } from '@/domain/search';
import { resolveConflict } from '@/domain/sync-conflict';

import type { Reader, Transaction } from '../database';
import { getRecordVersions } from '../record-versions';
import { saveRecords } from '../records';
import { notes } from '../schema/records';

const PAGE_SIZE = 30;
const BODY_PREVIEW_LENGTH = 200;

export type NoteCursor = Pick<Note, 'date' | 'id'> & { updatedAt: number };

export type NoteSummary = NoteCursor &
  Pick<Note, 'title' | 'tags' | 'techniqueKey' | 'isConflictedCopy'> & {
    bodyPreview: string;
    photoCount: number;
  };

export type NoteFilter = {
  profileId: string;
  /** Each word must occur in the title, a tag or the body. */
  searchQuery?: string;
  tag?: string | null;
  techniqueKey?: string | null;
};

/** Returns one page of the notes that match `filter`, newest first. */
export async function getNotePage(
  { orm }: Reader,
  { profileId, searchQuery = '', tag, techniqueKey }: NoteFilter,
  after: NoteCursor | null,
): Promise<{ items: NoteSummary[]; nextCursor: NoteCursor | null }> {
  const words = normalizeSearchText(searchQuery).split(' ').filter(Boolean);
  const items = await orm
    .select({
      id: notes.id,
      date: notes.date,
      updatedAt: notes.updatedAt,
      title: notes.title,
      tags: notes.tags,
      techniqueKey: notes.techniqueKey,
      isConflictedCopy: notes.isConflictedCopy,
      bodyPreview: sql<string>`substr(${notes.body}, 1, ${BODY_PREVIEW_LENGTH})`,
      photoCount: sql<number>`json_array_length(${notes.photoKeys})`,
    })
    .from(notes)
    .where(
      and(
        eq(notes.profileId, profileId),
        techniqueKey ? eq(notes.techniqueKey, techniqueKey) : undefined,
        tag ? sql`${tag} in (select value from json_each(${notes.tags}))` : undefined,
        ...words.map((word) => sql`instr(${notes.searchText}, ${word}) > 0`),
        after
          ? sql`(${notes.date}, ${notes.updatedAt}, ${notes.id}) < (${after.date}, ${after.updatedAt}, ${after.id})`
          : undefined,
      ),
    )
    .orderBy(desc(notes.date), desc(notes.updatedAt), desc(notes.id))
    .limit(PAGE_SIZE);
  return { items, nextCursor: items[PAGE_SIZE - 1] ?? null };
}

export async function countNotes({ orm }: Reader, profileId: string): Promise<number> {
  const [row] = await orm
    .select({ count: count() })
    .from(notes)
    .where(eq(notes.profileId, profileId));
  return row?.count ?? 0;
}

/** Returns the tags of the profile's notes, most used first. */
export async function listNoteTags({ orm }: Reader, profileId: string): Promise<string[]> {
  const tag = sql<string>`tag.value`;
  // Many notes have the same tag list, so each distinct list is parsed once.
  const tagLists = orm
    .select({ tags: notes.tags, noteCount: count().as('noteCount') })
    .from(notes)
    .where(eq(notes.profileId, profileId))
    .groupBy(notes.tags)
    .as('tagLists');
  const rows = await orm
    .select({ tag })
    .from(tagLists)
    .crossJoin(sql`json_each(${tagLists.tags}) as tag`)
    .groupBy(tag)
    .orderBy(desc(sum(tagLists.noteCount)), tag);
  return rows.map((row) => row.tag);
}

/** The fields that the user changed, and the note as it was shown before those changes. */
export type NoteEdit = { base: Note; changes: Partial<Note> };

/**
 * Applies `changes` to the stored note, or to `base` when none is stored. Text that arrived from
 * another device after `base` was shown, and that `changes` replaces, becomes a conflicted copy.
 */
export async function saveNoteEdit(
  transaction: Transaction,
  { base, changes }: NoteEdit,
): Promise<void> {
  const stored = (await getRecordVersions(transaction, 'notes', [base.id])).get(base.id);
  const note = { ...(stored?.content ?? base), ...changes };
  const conflictedCopy =
    stored &&
    resolveConflict(
      { ...stored, content: base },
      {
        id: note.id,
        updatedAt: stored.updatedAt + 1,
        updatedBy: transaction.deviceId,
        content: note,
      },
      stored,
    ).conflictedCopy?.content;
  await saveRecords(transaction, 'notes', conflictedCopy ? [note, conflictedCopy] : [note]);
}
