import type { Database } from '@/db/database';
import {
  countExportRecords,
  type ExportRange,
  limitToYear,
  listSessionsInRange,
} from '@/db/repositories/export';
import type { WriteBytes } from '@/domain/bytes';
import { EXPORT_COLUMNS } from '@/domain/csv/columns';
import type { ReportProgress } from '@/domain/task-progress';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

type CsvOptions = { database: Database; range: ExportRange; reportProgress: ReportProgress };

/** Streams one row per session in `range`, oldest first, a year at a time. */
export async function writeSessionsCsv(
  write: WriteBytes,
  { database, range, reportProgress }: CsvOptions,
): Promise<void> {
  const { formatCsvRows } = await import('@/domain/csv/csv-file');
  const encoder = new TextEncoder();
  await write(encoder.encode(BYTE_ORDER_MARK + formatCsvRows([EXPORT_COLUMNS])));

  const { sessions: years } = await database.read((reader) => countExportRecords(reader, range));
  for (const [index, { year }] of years.entries()) {
    const sessions = await database.read((reader) =>
      listSessionsInRange(reader, limitToYear(range, year)),
    );
    const rows = sessions.map((session) => {
      const updatedAt = new Date(session.updatedAt).toISOString();
      const fields = { ...session, updatedAt, deleted: false };
      return EXPORT_COLUMNS.map((column) => fields[column]);
    });
    await write(encoder.encode(formatCsvRows(rows)));
    await reportProgress((index + 1) / years.length);
  }
}
