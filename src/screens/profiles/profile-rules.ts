import type { z } from 'zod';

import type { RecordCounts } from '@/db/repositories/profile-deletion';
import { formatCount } from '@/domain/format';
import { nameSchema } from '@/domain/records/fields';
import type { Profile } from '@/domain/records/profile';
import { normalizeSearchText } from '@/domain/search';

/** A name is all that tells the user whose log a form writes to, so no two may be equal. */
export function createUniqueNameSchema(otherProfiles: readonly Profile[]): z.ZodString {
  const takenNames = otherProfiles.map(({ name }) => normalizeSearchText(name));
  return nameSchema.refine(
    (name) => !takenNames.includes(normalizeSearchText(name)),
    'Another profile has this name. Add an initial.',
  );
}

const RECORD_NOUNS = [
  ['sessions', 'session with its rounds', 'sessions with their rounds'],
  ['promotions', 'promotion', 'promotions'],
  ['notes', 'note', 'notes'],
  ['tournaments', 'tournament', 'tournaments'],
  ['injuries', 'injury', 'injuries'],
  ['gamePlans', 'game plan', 'game plans'],
  ['videoLinks', 'video', 'videos'],
  ['issues', 'issue', 'issues'],
] as const;

/** Names everything that is deleted with a profile. */
export function describeProfileDeletion(counts: RecordCounts): string {
  const parts = RECORD_NOUNS.flatMap(([type, singular, plural]) =>
    counts[type] ? [formatCount(counts[type], singular, plural)] : [],
  );
  const lastPart = parts.pop();
  const records = lastPart
    ? `${['the profile', ...parts].join(', ')} and ${lastPart}`
    : 'the profile';
  return `This deletes ${records}, here and on every synced device. It cannot be undone.`;
}
