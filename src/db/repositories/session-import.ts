import { and, eq, lte, max, notExists } from 'drizzle-orm';
import { z } from 'zod';

import { splitIntoChunks } from '@/domain/collections';
import type { CsvTable } from '@/domain/csv/csv-file';
import {
  createRowIdentifier,
  type IdentifiedRow,
  type LoggedSession,
  selectNewSessions,
} from '@/domain/csv/duplicates';
import type { CompleteSettings } from '@/domain/csv/import-settings';
import { createRowReader, type RowProblem } from '@/domain/csv/session-rows';
import type { LocalDate } from '@/domain/local-date';
import { timestampSchema } from '@/domain/records/fields';
import type { Session } from '@/domain/records/session';
import type { ReportProgress } from '@/domain/task-progress';

import { buildInCondition } from '../bulk-sql';
import type { Database, Reader, Transaction } from '../database';
import { defineLocalValue, getLocalValue, setLocalValue } from '../local-values';
import { deleteRecords, saveRecords } from '../records';
import { rounds, sessions, techniqueTags } from '../schema/records';

const ROWS_PER_BATCH = 250;

const lastImportSchema = z.object({
  fileName: z.string(),
  /** The highest `updatedAt` of the sessions as they were imported. */
  importedAt: timestampSchema,
  sessionIds: z.array(z.string()),
});
export type LastImport = z.infer<typeof lastImportSchema>;

export const LAST_IMPORT = defineLocalValue('lastImport', lastImportSchema);

function listLoggedSessions({ orm }: Reader): Promise<LoggedSession[]> {
  const { id, profileId, date, startMinute, kind } = sessions;
  return orm.select({ id, profileId, date, startMinute, kind }).from(sessions);
}

export type ImportPreview = {
  rows: IdentifiedRow[];
  newSessions: Session[];
  problems: RowProblem[];
};

type PreviewOptions = {
  table: CsvTable;
  settings: CompleteSettings;
  profileId: string;
  today: LocalDate;
  reportProgress: ReportProgress;
};

/** Reads every row of `table` and finds those that the log lacks. It writes nothing. */
export async function previewImport(
  database: Database,
  { table, settings, profileId, today, reportProgress }: PreviewOptions,
): Promise<ImportPreview> {
  const readRow = createRowReader(table.headers, settings, today);
  const identifyRow = createRowIdentifier(profileId);
  const rows: IdentifiedRow[] = [];
  const problems: RowProblem[] = [];
  for (const batch of splitIntoChunks(table.rows, ROWS_PER_BATCH)) {
    for (const result of batch.map(readRow)) {
      if ('reason' in result) {
        problems.push(result);
      } else {
        rows.push(identifyRow(result));
      }
    }
    await reportProgress((rows.length + problems.length) / table.rows.length);
  }
  const newSessions = selectNewSessions(rows, await database.read(listLoggedSessions));
  return { rows, newSessions, problems };
}

type ImportOptions = { fileName: string; reportProgress: ReportProgress };

/** Saves those of `rows` that the log lacks, and returns their number. */
export async function importSessions(
  transaction: Transaction,
  rows: readonly IdentifiedRow[],
  { fileName, reportProgress }: ImportOptions,
): Promise<number> {
  const newSessions = selectNewSessions(rows, await listLoggedSessions(transaction));
  const batches = splitIntoChunks(newSessions, ROWS_PER_BATCH);
  for (const [index, batch] of batches.entries()) {
    await saveRecords(transaction, 'sessions', batch);
    await reportProgress((index + 1) / batches.length);
  }
  const sessionIds = newSessions.map(({ id }) => id);
  const [{ importedAt } = { importedAt: null }] = await transaction.orm
    .select({ importedAt: max(sessions.updatedAt) })
    .from(sessions)
    .where(buildInCondition(sessions.id, sessionIds));
  if (importedAt !== null) {
    await setLocalValue(transaction, LAST_IMPORT, { fileName, importedAt, sessionIds });
  }
  return sessionIds.length;
}

/**
 * Deletes the last import's sessions, less those that have since been edited or given rounds or
 * tags, and returns the number deleted.
 */
export async function undoLastImport(transaction: Transaction): Promise<number> {
  const { orm } = transaction;
  const lastImport = await getLocalValue(transaction, LAST_IMPORT);
  if (!lastImport) {
    return 0;
  }
  const hasNoChildren = [rounds, techniqueTags].map((table) =>
    notExists(orm.select({ id: table.id }).from(table).where(eq(table.sessionId, sessions.id))),
  );
  const rows = await orm
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        buildInCondition(sessions.id, lastImport.sessionIds),
        lte(sessions.updatedAt, lastImport.importedAt),
        ...hasNoChildren,
      ),
    );
  await deleteRecords(
    transaction,
    'sessions',
    rows.map(({ id }) => id),
  );
  await setLocalValue(transaction, LAST_IMPORT, null);
  return rows.length;
}
