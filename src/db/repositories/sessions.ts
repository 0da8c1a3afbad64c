import { and, eq, lte, sql } from 'drizzle-orm';

import { type LocalDate, parseLocalDate } from '@/domain/local-date';
import type { Session, TagSelection } from '@/domain/records/session';
import type { SessionFormValues } from '@/domain/session-form';

import type { Reader, Transaction } from '../database';
import { getRecord, saveRecord } from '../records';
import { NEWEST_SESSION_FIRST } from './recent-sessions';
import { appendRounds, listSessionRounds, type SessionRound } from './rounds';
import { listSessionTags, replaceSessionTags } from './technique-tags';
import { sessions } from '../schema/records';

export type SessionDetail = { session: Session; tags: TagSelection[]; rounds: SessionRound[] };

export async function getSessionDetail(
  reader: Reader,
  sessionId: string,
): Promise<SessionDetail | null> {
  const session = await getRecord(reader, 'sessions', sessionId);
  if (!session) {
    return null;
  }
  return {
    session,
    tags: await listSessionTags(reader, sessionId),
    rounds: await listSessionRounds(reader, sessionId),
  };
}

/** Returns the profile's last session on the weekday of `today`, else its last session. */
export async function getTemplateSession(
  { orm }: Reader,
  profileId: string,
  today: LocalDate,
): Promise<Session | null> {
  const isPastSession = and(eq(sessions.profileId, profileId), lte(sessions.date, today));
  const isSameWeekday = sql`strftime('%w', ${sessions.date}) = ${String(parseLocalDate(today).getDay())}`;
  for (const condition of [and(isPastSession, isSameWeekday), isPastSession]) {
    const [session] = await orm
      .select()
      .from(sessions)
      .where(condition)
      .orderBy(...NEWEST_SESSION_FIRST)
      .limit(1);
    if (session) {
      return session;
    }
  }
  return null;
}

export async function saveSessionForm(
  transaction: Transaction,
  values: SessionFormValues,
): Promise<void> {
  await saveRecord(transaction, 'sessions', values);
  await replaceSessionTags(transaction, values.id, values.tags);
  await appendRounds(transaction, values.id, values.pendingRounds);
}
