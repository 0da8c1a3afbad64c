import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import {
  applyClass,
  createCheckInSessionId,
  type PendingCheckIn,
  pendingCheckInSchema,
} from '@/domain/check-in';
import type { ClubClass } from '@/domain/club-class';
import { toLocalDate, toStartMinute } from '@/domain/local-date';
import { createSessionFormValues, type SessionFormValues } from '@/domain/session-form';

import { buildInCondition } from '../bulk-sql';
import type { Reader, Transaction } from '../database';
import { defineLocalValue, getLocalValue, setLocalValue } from '../local-values';
import { getRecord, restoreRecords } from '../records';
import { getSessionDetail, getTemplateSession, saveSessionForm } from './sessions';
import { profiles, sessions } from '../schema/records';

const PENDING_CHECK_INS = defineLocalValue('pendingCheckIns', z.array(pendingCheckInSchema));

/** The profiles of the last check-in, which the next one preselects. */
export const CHECK_IN_PROFILE_IDS = defineLocalValue('checkInProfileIds', z.array(z.string()));

async function getStoredCheckIns(reader: Reader): Promise<PendingCheckIn[]> {
  return (await getLocalValue(reader, PENDING_CHECK_INS)) ?? [];
}

/** Leaves out the check-ins of deleted sessions. They stay stored, because Undo brings them back. */
export async function listPendingCheckIns(reader: Reader): Promise<PendingCheckIn[]> {
  const checkIns = await getStoredCheckIns(reader);
  if (checkIns.length === 0) {
    return [];
  }
  const sessionIds = checkIns.map(({ sessionId }) => sessionId);
  const liveSessions = await reader.orm
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.profileId))
    .where(buildInCondition(sessions.id, sessionIds));
  return checkIns.filter(({ sessionId }) => liveSessions.some(({ id }) => id === sessionId));
}

/** Stores the pending check-in of `sessionId`, or removes it when `checkIn` is null. */
export async function setPendingCheckIn(
  transaction: Transaction,
  sessionId: string,
  checkIn: PendingCheckIn | null,
): Promise<void> {
  const others = (await getStoredCheckIns(transaction)).filter(
    (stored) => stored.sessionId !== sessionId,
  );
  await setLocalValue(transaction, PENDING_CHECK_INS, checkIn ? [...others, checkIn] : others);
}

/** Fills in the session of `checkIn` from `clubClass`, and ends its pending state. */
export async function completeCheckIn(
  transaction: Transaction,
  { sessionId, placeholder }: PendingCheckIn,
  clubClass: ClubClass,
): Promise<void> {
  const detail = await getSessionDetail(transaction, sessionId);
  if (detail) {
    const { session, tags } = detail;
    const values = { ...session, tags, pendingRounds: [], shouldAddRounds: false };
    await saveSessionForm(transaction, applyClass(values, clubClass, placeholder));
    await setPendingCheckIn(transaction, sessionId, null);
  }
}

/** Returns the id of the profile's session for `code`, which it restores if it was deleted. */
async function recoverSession(
  transaction: Transaction,
  profileId: string,
  code: string,
): Promise<string | null> {
  // A session keeps its id when it moves to a merged profile, so the derived id can miss it.
  const [session] = await transaction.orm
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.clubClassId, code), eq(sessions.profileId, profileId)))
    .limit(1);
  if (session) {
    return session.id;
  }
  const id = createCheckInSessionId(profileId, code);
  await restoreRecords(transaction, 'sessions', [id]);
  return (await getRecord(transaction, 'sessions', id)) ? id : null;
}

export type ClassScan = {
  code: string;
  /** Null when the server could not be reached. */
  clubClass: ClubClass | null;
};

async function createSession(
  transaction: Transaction,
  profileId: string,
  { code, clubClass }: ClassScan,
): Promise<string> {
  const { now } = transaction;
  const id = createCheckInSessionId(profileId, code);
  const template = await getTemplateSession(transaction, profileId, toLocalDate(now));
  const values: SessionFormValues = {
    ...createSessionFormValues({ id, profileId, now, template }),
    startMinute: toStartMinute(now),
    source: 'checkin',
    clubClassId: code,
  };
  await saveSessionForm(transaction, clubClass ? applyClass(values, clubClass, values) : values);
  await setPendingCheckIn(
    transaction,
    id,
    clubClass ? null : { sessionId: id, code, placeholder: values, lookup: { status: 'queued' } },
  );
  return id;
}

/** Gives each profile one session for the class, and returns their ids in the same order. */
export async function checkInProfiles(
  transaction: Transaction,
  profileIds: readonly string[],
  scan: ClassScan,
): Promise<string[]> {
  const sessionIds: string[] = [];
  for (const profileId of profileIds) {
    sessionIds.push(
      (await recoverSession(transaction, profileId, scan.code)) ??
        (await createSession(transaction, profileId, scan)),
    );
  }
  await setLocalValue(transaction, CHECK_IN_PROFILE_IDS, [...profileIds]);
  return sessionIds;
}

export async function listCheckedInProfileIds({ orm }: Reader, code: string): Promise<string[]> {
  const rows = await orm
    .select({ profileId: sessions.profileId })
    .from(sessions)
    .where(eq(sessions.clubClassId, code));
  return rows.map(({ profileId }) => profileId);
}
