import { and, eq } from 'drizzle-orm';

import type { Reader, Transaction } from '@/db/database';
import { getLocalValue, setLocalValue } from '@/db/local-values';
import { getRecordTable, getRecordVersions } from '@/db/record-versions';
import { saveRecords } from '@/db/records';
import { ACTIVE_PROFILE_ID } from '@/db/repositories/profiles';
import { outbox } from '@/db/schema/changes';
import { profiles, promotions, weeklyGoalChanges } from '@/db/schema/records';
import { parseRecordDocument } from '@/domain/record-document';
import type { Profile } from '@/domain/records/profile';
import {
  parseRecord,
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '@/domain/records/record-types';
import { normalizeSearchText } from '@/domain/search';
import type { RecordPage, RemoteDocument } from '@/services/backend';

import { applyRemoteDocuments } from './apply-remote';
import { buildOutboxCondition } from './outbox';
import type { SyncContext } from './sync-context';
import { getSyncState, updateSyncState } from './sync-state';

/** A profile that only this device has, and the account's profile that may be the same person. */
type ProfileMatch = { local: Profile; account: Profile; needsAnswer: boolean };

function findOwner(candidates: readonly Profile[]): Profile | undefined {
  return candidates.filter(({ isChild }) => !isChild).sort((a, b) => a.createdAt - b.createdAt)[0];
}

function matchProfiles(localProfiles: Profile[], accountProfiles: Profile[]): ProfileMatch[] {
  const accountIds = new Set(accountProfiles.map(({ id }) => id));
  const localOwner = findOwner(localProfiles);
  const accountOwner = findOwner(accountProfiles);
  return localProfiles
    .filter(({ id }) => !accountIds.has(id))
    .flatMap((local): ProfileMatch[] => {
      if (local === localOwner && accountOwner) {
        return [{ local, account: accountOwner, needsAnswer: false }];
      }
      const account = accountProfiles.find(
        ({ name, isChild }) =>
          isChild === local.isChild &&
          normalizeSearchText(name) === normalizeSearchText(local.name),
      );
      return account ? [{ local, account, needsAnswer: true }] : [];
    });
}

/** Removes a record without a tombstone: the account never had it. */
async function discardRecord({ orm }: Transaction, type: RecordType, id: string): Promise<void> {
  const table = getRecordTable(type);
  await orm.delete(table).where(eq(table.id, id));
  await orm.delete(outbox).where(buildOutboxCondition(type, [id]));
}

/** Discards `profile` with the promotion and goal that were created with it and never edited. */
async function discardProfile(transaction: Transaction, profile: Profile): Promise<void> {
  const tables = { promotions, weeklyGoalChanges };
  for (const type of ['promotions', 'weeklyGoalChanges'] as const) {
    const table = tables[type];
    const [row, ...otherRows] = await transaction.orm
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.profileId, profile.id), eq(table.updatedAt, profile.createdAt)));
    // Several rows of that instant are an imported history, not the answers to onboarding.
    if (row && otherRows.length === 0) {
      await discardRecord(transaction, type, row.id);
    }
  }
  await discardRecord(transaction, 'profiles', profile.id);
}

type RecordsToMove = { type: RecordType; records: RecordOf<RecordType>[] };

/** Returns the records of merged profiles, each with the id of the profile that replaced it. */
async function listRecordsToMove(reader: Reader): Promise<RecordsToMove[]> {
  const { mergedProfileIds } = await getSyncState(reader);
  const groups: RecordsToMove[] = [];
  for (const [mergedId, profileId] of Object.entries(mergedProfileIds)) {
    for (const type of RECORD_TYPES) {
      const table = getRecordTable(type);
      if ('profileId' in table) {
        const rows = await reader.orm.select().from(table).where(eq(table.profileId, mergedId));
        groups.push({ type, records: rows.map((row) => parseRecord(type, { ...row, profileId })) });
      }
    }
  }
  return groups.filter(({ records }) => records.length > 0);
}

async function moveRecords(transaction: Transaction): Promise<void> {
  for (const { type, records } of await listRecordsToMove(transaction)) {
    await saveRecords(transaction, type, records);
  }
}

/** Moves records that a draft, a running timer or Undo has since saved to a merged profile. */
export async function moveLateRecords({ database }: SyncContext): Promise<void> {
  if ((await database.read(listRecordsToMove)).length > 0) {
    await database.write(moveRecords);
  }
}

async function downloadProfiles({ uid, backend }: SyncContext): Promise<RemoteDocument[]> {
  const documents: RemoteDocument[] = [];
  let page: RecordPage | undefined = await backend.records.listRecords({
    uid,
    type: 'profiles',
    since: 0,
  });
  while (page) {
    documents.push(...page.documents);
    page = await page.getNextPage?.();
  }
  return documents;
}

/** Returns the account's live profiles, less those that this device has since deleted. */
async function parseAccountProfiles(
  reader: Reader,
  documents: readonly RemoteDocument[],
): Promise<Profile[]> {
  const ids = documents.map(({ id }) => id);
  const localVersions = await getRecordVersions(reader, 'profiles', ids);
  return documents.flatMap(({ id, data }) => {
    const profile = parseRecordDocument('profiles', id, data)?.content;
    return profile && localVersions.get(id)?.content !== null ? [profile] : [];
  });
}

/**
 * Merges this device's profiles into the account's, in one transaction. Returns a profile about
 * which the user must be asked first, having changed nothing, or null when it is done.
 */
export async function mergeProfiles(context: SyncContext): Promise<Profile | null> {
  const documents = await downloadProfiles(context);
  return context.database.write(async (transaction) => {
    const { sameNameAnswers } = await getSyncState(transaction);
    const localProfiles = await transaction.orm.select().from(profiles);
    const matches = matchProfiles(
      localProfiles,
      await parseAccountProfiles(transaction, documents),
    );
    const unanswered = matches.find(
      ({ local, needsAnswer }) => needsAnswer && !(local.id in sameNameAnswers),
    );
    if (unanswered) {
      return unanswered.local;
    }

    await applyRemoteDocuments(transaction, 'profiles', documents);
    const merges = matches.filter(({ local }) => sameNameAnswers[local.id] !== false);
    const mergedProfileIds = Object.fromEntries(
      merges.map(({ local, account }) => [local.id, account.id]),
    );
    await updateSyncState(transaction, () => ({ areProfilesMatched: true, mergedProfileIds }));
    for (const { local } of merges) {
      await discardProfile(transaction, local);
    }
    await moveRecords(transaction);

    const activeProfileId = await getLocalValue(transaction, ACTIVE_PROFILE_ID);
    const replacementId = mergedProfileIds[activeProfileId ?? ''];
    if (replacementId) {
      await setLocalValue(transaction, ACTIVE_PROFILE_ID, replacementId);
    }
    return null;
  });
}
