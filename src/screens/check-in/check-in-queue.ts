import type { Database } from '@/db/database';
import type { DraftStore } from '@/db/draft-store';
import {
  checkInProfiles,
  type ClassScan,
  completeCheckIn,
  listPendingCheckIns,
  setPendingCheckIn,
} from '@/db/repositories/check-ins';
import { applyClass, getClassSchedule, type PendingCheckIn } from '@/domain/check-in';
import type { ClubClass } from '@/domain/club-class';
import { getSessionDraftKey, type SessionFormValues } from '@/domain/session-form';
import type { ClubClassApi } from '@/services/backend';

export type CheckInStores = { database: Database; drafts: DraftStore };

/** Fills in the session and its draft, whose save would otherwise remove the class again. */
export async function fillInSession(
  { database, drafts }: CheckInStores,
  checkIn: PendingCheckIn,
  clubClass: ClubClass,
): Promise<void> {
  const draftKey = getSessionDraftKey(checkIn.sessionId);
  const draft = drafts.getDraft(draftKey) as SessionFormValues | undefined;
  if (draft) {
    await drafts.saveDraft(draftKey, applyClass(draft, clubClass, checkIn.placeholder));
  }
  await database.write((transaction) => completeCheckIn(transaction, checkIn, clubClass));
}

/** Checks the profiles in, completes those that had scanned offline, and returns the session ids. */
export async function submitCheckIn(
  stores: CheckInStores,
  profileIds: readonly string[],
  scan: ClassScan,
): Promise<string[]> {
  const sessionIds = await stores.database.write((transaction) =>
    checkInProfiles(transaction, profileIds, scan),
  );
  for (const checkIn of await stores.database.read(listPendingCheckIns)) {
    if (scan.clubClass && sessionIds.includes(checkIn.sessionId)) {
      await fillInSession(stores, checkIn, scan.clubClass);
    }
  }
  return sessionIds;
}

type LookupOptions = {
  getClass: ClubClassApi['getClass'];
  /** An open form would save its older values over the class, so its session stays queued. */
  isBeingEdited: (sessionId: string) => boolean;
};

/** Looks up each queued code once. Rejects, with the rest still queued, when a lookup fails. */
export async function lookUpQueuedCheckIns(
  stores: CheckInStores,
  { getClass, isBeingEdited }: LookupOptions,
): Promise<void> {
  async function listQueued(): Promise<PendingCheckIn[]> {
    const checkIns = await stores.database.read(listPendingCheckIns);
    return checkIns.filter(({ lookup }) => lookup.status === 'queued');
  }

  for (const code of new Set((await listQueued()).map((checkIn) => checkIn.code))) {
    const clubClass = await getClass(code);
    for (const checkIn of (await listQueued()).filter((queued) => queued.code === code)) {
      if (!clubClass || getClassSchedule(clubClass).date !== checkIn.placeholder.date) {
        const lookup: PendingCheckIn['lookup'] = clubClass
          ? { status: 'other-day', clubClass }
          : { status: 'unknown' };
        await stores.database.write((transaction) =>
          setPendingCheckIn(transaction, checkIn.sessionId, { ...checkIn, lookup }),
        );
      } else if (!isBeingEdited(checkIn.sessionId)) {
        await fillInSession(stores, checkIn, clubClass);
      }
    }
  }
}
