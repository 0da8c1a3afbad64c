import type { Note } from './records/note';
import { normalizeSearchText } from './search';

export function createNote(fields: Pick<Note, 'id' | 'profileId' | 'date' | 'techniqueKey'>): Note {
  return { ...fields, title: '', body: '', tags: [], photoKeys: [], isConflictedCopy: false };
}

export function isBlankNote({ title, body, tags, photoKeys }: Note): boolean {
  return `${title}${body}`.trim() === '' && tags.length === 0 && photoKeys.length === 0;
}

/** Returns `text` as a tag, in the spelling of the matching entry of `knownTags` if one exists. */
export function resolveTag(text: string, knownTags: readonly string[]): string {
  const tag = text.replace(/^[\s#]+/, '').trim();
  return knownTags.find((known) => normalizeSearchText(known) === normalizeSearchText(tag)) ?? tag;
}

/** Returns a list row's two lines. A note without a title is named by its first line. */
export function getNotePreview(title: string, body: string): { heading: string; excerpt: string } {
  const [heading = 'Untitled note', ...lines] = [title, ...body.split('\n')]
    .map((line) => line.trim())
    .filter(Boolean);
  return { heading, excerpt: lines.join(' ') };
}

/** Appends `phrase`, after a space unless `body` is empty or ends in white space. */
export function appendPhrase(body: string, phrase: string): string {
  return /\S$/.test(body) ? `${body} ${phrase}` : `${body}${phrase}`;
}
