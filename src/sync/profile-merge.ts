import { eq } from 'drizzle-orm';

import type { Reader, Transaction } from '@/db/database';
import { getLocalValue, setLocalValue } from '@/db/local-values';
import { listReassignedRecords, listSetupRecords, type RecordGroup } from '@/db/profile-records';
import { getRecordTable, getRecordVersions } from '@/db/record-versions';
import { saveRecords } from '@/db/records';
import { ACTIVE_PROFILE_ID } from '@/db/repositories/profiles';
import { outbox } from '@/db/schema/changes';
import { profiles } from '@/db/schema/records';
import { matchProfiles } from '@/domain/profile-match';
import { parseRecordDocument } from '@/domain/record-document';
import type { Profile } from '@/domain/records/profile';
import type { RecordType } from '@/domain/records/record-types';
import type { RecordPage, RemoteDocument } from '@/services/backend';

import { applyRemoteDocuments } from './apply-remote';
import { buildOutboxCondition } from './outbox';
import type { SyncContext } from './sync-context';
import { getSyncState, updateSyncState } from './sync-state';

/** Removes a record without a tombstone: the account never had it. */
async function discardRecord({ orm }: Transaction, type: RecordType, id: string): Promise<void> {
  const table = getRecordTable(type);
  await orm.delete(table).where(eq(table.id, id));
  await orm.delete(outbox).where(buildOutboxCondition(type, [id]));
}

/** Discards `profile` with the promotion and goal that were created with it and never edited. */
async function discardProfile(transaction: Transaction, profile: Profile): Promise<void> {
  for (const { type, id } of await listSetupRecords(transaction, profile)) {
    await discardRecord(transaction, type, id);
  }
  await discardRecord(transaction, 'profiles', profile.id);
}

/** Returns the records of merged profiles, each with the id of the profile that replaced it. */
async function listRecordsToMove(reader: Reader): Promise<RecordGroup[]> {
  const { mergedProfileIds } = await getSyncState(reader);
  const groups: RecordGroup[] = [];
  for (const [mergedId, profileId] of Object.entries(mergedProfileIds)) {
    groups.push(...(await listReassignedRecords(reader, mergedId, profileId)));
  }
  return groups;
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
      merges.map(({ local, incoming }) => [local.id, incoming.id]),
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
