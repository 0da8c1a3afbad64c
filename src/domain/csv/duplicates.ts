import { v5 as createNameBasedUuid } from 'uuid';

import { groupItems } from '../collections';
import type { SessionRow } from './session-rows';
import type { Session } from '../records/session';

const IMPORTED_SESSION_NAMESPACE = '3b9f6c1e-52a7-4d08-8e34-c7a1f0d59b26';

export type IdentifiedRow = Omit<SessionRow, 'values'> & { session: Session };

/**
 * Returns a function that gives each row of one file its session id. The id derives from the row,
 * so an import is recognized after the session was edited, and two devices agree on it.
 */
export function createRowIdentifier(profileId: string): (row: SessionRow) => IdentifiedRow {
  const countByName = new Map<string, number>();
  const usedIds = new Set<string>();
  return ({ values, hasStart, hasKind }) => {
    const name = [profileId, values.date, values.startMinute, values.kind].join('/');
    const occurrence = (countByName.get(name) ?? 0) + 1;
    countByName.set(name, occurrence);
    // A row that was copied within an export repeats an id.
    const id =
      values.id !== undefined && !usedIds.has(values.id)
        ? values.id
        : createNameBasedUuid(`${name}/${occurrence}`, IMPORTED_SESSION_NAMESPACE);
    usedIds.add(id);
    return { session: { ...values, id, profileId }, hasStart, hasKind };
  };
}

export type LoggedSession = Pick<Session, 'id' | 'profileId' | 'date' | 'startMinute' | 'kind'>;

function isSameSession(
  { session, hasStart, hasKind }: IdentifiedRow,
  logged: LoggedSession,
): boolean {
  if (logged.profileId !== session.profileId) {
    return false;
  }
  return hasStart
    ? logged.startMinute === session.startMinute
    : !hasKind || logged.kind === session.kind;
}

/** Returns the sessions of `rows` that the log lacks. Each logged session accounts for one row. */
export function selectNewSessions(
  rows: readonly IdentifiedRow[],
  loggedSessions: readonly LoggedSession[],
): Session[] {
  const loggedIds = new Set(loggedSessions.map(({ id }) => id));
  const rowIds = new Set(rows.map(({ session }) => session.id));
  const unmatchedByDate = groupItems(
    loggedSessions.filter(({ id }) => !rowIds.has(id)),
    ({ date }) => date,
  );
  const newSessions: Session[] = [];
  for (const row of rows.filter(({ session }) => !loggedIds.has(session.id))) {
    const candidates = unmatchedByDate.get(row.session.date) ?? [];
    const matchIndex = candidates.findIndex((logged) => isSameSession(row, logged));
    if (matchIndex === -1) {
      newSessions.push(row.session);
    } else {
      candidates.splice(matchIndex, 1);
    }
  }
  return newSessions;
}
