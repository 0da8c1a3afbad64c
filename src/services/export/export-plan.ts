import { createTechniqueCatalog } from '@/content/technique-catalog';
import type { Database } from '@/db/database';
import {
  countExportRecords,
  type ExportedSession,
  type ExportRange,
  limitToYear,
  listNotesInRange,
  listSessionDetailsInRange,
  sumYearCounts,
  type ExportCounts,
} from '@/db/repositories/export';
import { listCustomTechniques } from '@/db/repositories/technique-tags';
import type { Note } from '@/domain/records/note';
import type { ReportProgress } from '@/domain/task-progress';
import type { PaperSize } from '@/theme/document';

import {
  createLogDocument,
  type LogDocument,
  type NoteWithPhotos,
  type Photo,
} from './log-document';

/** A document is built in memory and in one step, so a longer export is split by calendar year. */
export const MAX_ENTRIES_PER_DOCUMENT = 600;

export type ExportParts = { hasSessions: boolean; hasNotes: boolean };

export type DocumentExport = ExportParts & {
  database: Database;
  range: ExportRange;
  profileName: string;
  /** The file name without its extension. */
  baseName: string;
  paperSize: PaperSize;
  uses24HourClock: boolean;
  /** Returns null for a photo that this device lacks. */
  loadPhoto: (key: string) => Promise<Photo | null>;
  reportProgress: ReportProgress;
};

/** Returns the years that each document covers, in order. */
export function listDocumentYears(
  counts: ExportCounts,
  { hasSessions, hasNotes }: ExportParts,
): string[][] {
  const yearCounts = [...(hasSessions ? counts.sessions : []), ...(hasNotes ? counts.notes : [])];
  const years = [...new Set(yearCounts.map(({ year }) => year))].sort();
  return sumYearCounts(yearCounts) > MAX_ENTRIES_PER_DOCUMENT
    ? years.map((year) => [year])
    : [years];
}

export async function planDocuments(request: DocumentExport): Promise<string[][]> {
  const counts = await request.database.read((reader) => countExportRecords(reader, request.range));
  return listDocumentYears(counts, request);
}

async function attachPhotos(note: Note, { loadPhoto }: DocumentExport): Promise<NoteWithPhotos> {
  const photos: Photo[] = [];
  for (const key of note.photoKeys) {
    const photo = await loadPhoto(key);
    photos.push(...(photo ? [photo] : []));
  }
  return { ...note, photos };
}

/** Reads the part of the request that lies in `years`, and releases the database after each year. */
export async function loadDocument(
  request: DocumentExport,
  years: readonly string[],
): Promise<LogDocument> {
  const { database, hasSessions, hasNotes, reportProgress } = request;
  const sessionsByYear: ExportedSession[][] = [];
  const notes: NoteWithPhotos[] = [];
  for (const [yearIndex, year] of years.entries()) {
    const range = limitToYear(request.range, year);
    if (hasSessions) {
      sessionsByYear.push(
        await database.read((reader) => listSessionDetailsInRange(reader, range)),
      );
    }
    const yearNotes = hasNotes
      ? await database.read((reader) => listNotesInRange(reader, range))
      : [];
    for (const [noteIndex, note] of yearNotes.entries()) {
      notes.push(await attachPhotos(note, request));
      await reportProgress((yearIndex + noteIndex / yearNotes.length) / years.length);
    }
    await reportProgress((yearIndex + 1) / years.length);
  }
  const catalog = createTechniqueCatalog(await database.read(listCustomTechniques));
  return createLogDocument(sessionsByYear.flat(), notes, { ...request, catalog });
}
