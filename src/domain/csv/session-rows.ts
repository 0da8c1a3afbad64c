import { formatCount } from '../format';
import { type LocalDate, MINUTE_STEP, MINUTES_PER_HOUR } from '../local-date';
import {
  MAX_SESSION_NOTES_LENGTH,
  type Session,
  SESSION_SOURCES,
  sessionSchema,
} from '../records/session';
import { getLatestSessionDate } from '../session-form';
import {
  EXPORT_COLUMNS,
  type ExportColumn,
  findExportColumn,
  type ImportField,
  MAX_VALUE_LENGTH,
  normalizeHeader,
} from './columns';
import type { CsvRow } from './csv-file';
import { isDateCell, parseDateCell } from './date-cell';
import type { CompleteSettings } from './import-settings';
import {
  type DurationUnit,
  parseBoolean,
  parseDuration,
  parseEffort,
  parseFormat,
  parseKind,
  parseNumber,
  parseTimeOfDay,
} from './value-cells';

/** The values of fields that have no column. All but the duration also fill an empty cell. */
export const IMPORT_DEFAULTS = {
  startMinute: 18 * MINUTES_PER_HOUR,
  durationMin: 60,
  kind: 'gi',
  format: 'class',
  effort: 3,
} as const;

const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_QUOTED_LENGTH = 30;
/** What people type into a cell to leave it empty. */
const EMPTY_MARKER = /^([-–—?]+|#?n\/?a|null|none)$/i;

const sessionValuesSchema = sessionSchema.omit({ profileId: true }).partial({ id: true });

export type SessionRow = {
  /** Only the app's own export has an `id`. */
  values: Omit<Session, 'id' | 'profileId'> & { id?: string };
  hasStart: boolean;
  hasKind: boolean;
};

export type RowProblem = { rowNumber: number; reason: string };

class CellError extends Error {}

/** What the header says about the whole table. */
type Layout = CompleteSettings & {
  headers: readonly string[];
  latestDate: LocalDate;
  /** Null unless the file is the app's own export. */
  exportColumns: Record<ExportColumn, number> | null;
  isStartInMinutes: boolean;
  isKindYesOrNo: boolean;
  durationUnit: DurationUnit | null;
  otherColumns: number[];
};

type Row = { cells: readonly string[]; layout: Layout };

function quoteCell(cell: string): string {
  return `“${cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell}”`;
}

function getCell({ cells, layout }: Row, field: ImportField): string {
  const cell = cells[layout.mapping[field] ?? -1]?.trim() ?? '';
  return EMPTY_MARKER.test(cell) ? '' : cell;
}

/** Returns null for an empty cell, and throws when `parse` cannot read one that is not empty. */
function readCell<Value>(
  cell: string,
  parse: (cell: string) => Value | null,
  expected: string,
): Value | null {
  const value = cell === '' || cell.length > MAX_VALUE_LENGTH ? null : parse(cell);
  if (cell !== '' && value === null) {
    throw new CellError(`${quoteCell(cell)} is not ${expected}.`);
  }
  return value;
}

function readDate(row: Row): { date: LocalDate; timeText: string } {
  const cell = getCell(row, 'date');
  if (cell === '') {
    throw new CellError('The date is empty.');
  }
  const { dateByOrder, timeText } = parseDateCell(cell);
  const date = dateByOrder[row.layout.dateOrder];
  if (!date) {
    throw new CellError(
      isDateCell(cell)
        ? `${quoteCell(cell)} has its day and month in another order.`
        : `${quoteCell(cell)} is not a real date with a day, month and year.`,
    );
  }
  if (date > row.layout.latestDate) {
    throw new CellError(`${quoteCell(cell)} is in the future.`);
  }
  return { date, timeText };
}

function parseMinuteOfDay(cell: string): number | null {
  const minute = parseNumber(cell) ?? parseTimeOfDay(cell);
  return minute !== null && minute < MINUTES_PER_DAY ? minute : null;
}

function readStart(row: Row, dateTimeText: string): number | null {
  const parse = row.layout.isStartInMinutes ? parseMinuteOfDay : parseTimeOfDay;
  // A spreadsheet appends midnight to a date that has no time.
  const timeInDate = parseTimeOfDay(dateTimeText) || null;
  return readCell(getCell(row, 'start'), parse, 'a start time such as 18:30') ?? timeInDate;
}

function readDuration(row: Row, startMinute: number | null): number {
  const { mapping, durationUnit } = row.layout;
  const cell = getCell(row, 'duration');
  const parse = (text: string): ReturnType<typeof parseDuration> =>
    parseDuration(text, durationUnit);
  const duration = readCell(cell, parse, 'a duration such as 90 min or 1:30');
  if (duration === 'ambiguous') {
    throw new CellError(
      `The duration ${quoteCell(cell)} has two meanings. Write it like 90 min or 1:30.`,
    );
  }
  if (duration !== null) {
    return duration;
  }
  const endMinute = readCell(getCell(row, 'end'), parseTimeOfDay, 'an end time such as 20:00');
  if (startMinute !== null && endMinute !== null) {
    return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  }
  // In a spreadsheet with a row for every day, a rest day has a date and no duration.
  if ((mapping.duration ?? mapping.end) !== undefined) {
    throw new CellError('The duration is empty.');
  }
  return IMPORT_DEFAULTS.durationMin;
}

/** One cell can hold both, as "No-gi open mat" does. */
function readKindAndFormat(row: Row): Partial<Pick<Session, 'kind' | 'format'>> {
  const [kindCell, formatCell] = [getCell(row, 'kind'), getCell(row, 'format')];
  const isGi = row.layout.isKindYesOrNo ? parseBoolean(kindCell) : null;
  const parseEither = (cell: string): string | null => parseKind(cell) ?? parseFormat(cell);
  readCell(isGi === null ? kindCell : '', parseEither, 'gi or no-gi');
  readCell(formatCell, parseEither, 'a class or an open mat');
  const kind = isGi === null ? parseKind(kindCell) : isGi ? 'gi' : 'nogi';
  return {
    kind: kind ?? parseKind(formatCell) ?? undefined,
    format: parseFormat(formatCell) ?? parseFormat(kindCell) ?? undefined,
  };
}

function readNotes({ cells, layout }: Row): string {
  const cell = cells[layout.mapping.notes ?? -1] ?? '';
  const otherLines = layout.otherColumns.flatMap((column) => {
    const [header, text] = [layout.headers[column], cells[column]?.trim()];
    return text ? [header ? `${header}: ${text}` : text] : [];
  });
  const notes = [layout.exportColumns ? cell : cell.trim(), ...otherLines]
    .filter(Boolean)
    .join('\n');
  if (notes.length > MAX_SESSION_NOTES_LENGTH) {
    throw new CellError(
      `The notes are over ${formatCount(MAX_SESSION_NOTES_LENGTH, 'character')}.`,
    );
  }
  return notes;
}

function parseHeartRate(cell: string): number | null {
  return Math.round(parseNumber(cell.replace(/\s*bpm$/i, '')) ?? 0) || null;
}

type Origin = Pick<SessionRow['values'], 'id' | 'source' | 'clubClassId' | 'healthWorkoutId'>;

function readOrigin({ cells, layout: { exportColumns } }: Row): Origin {
  const getText = (column: ExportColumn): string =>
    cells[exportColumns?.[column] ?? -1]?.trim() ?? '';
  if (parseBoolean(getText('deleted'))) {
    throw new CellError('The row is marked as deleted.');
  }
  return {
    id: getText('id') || undefined,
    source: SESSION_SOURCES.find((name) => name === getText('source').toLowerCase()) ?? 'manual',
    clubClassId: getText('clubClassId') || null,
    healthWorkoutId: getText('healthWorkoutId') || null,
  };
}

function readSessionRow(row: Row): SessionRow {
  const { headers, effortScale } = row.layout;
  if (row.cells.slice(headers.length).some((cell) => cell.trim() !== '')) {
    throw new CellError(
      'The row has more cells than the header. Put text with commas in quotes, with no space before them.',
    );
  }
  const { date, timeText } = readDate(row);
  const start = readStart(row, timeText);
  const { kind, format } = readKindAndFormat(row);
  const effort = readCell(
    getCell(row, 'effort'),
    (cell) => parseEffort(cell, effortScale),
    `an effort from 1 to ${effortScale}`,
  );
  const result = sessionValuesSchema.safeParse({
    ...readOrigin(row),
    date,
    startMinute: start === null ? IMPORT_DEFAULTS.startMinute : start - (start % MINUTE_STEP),
    durationMin: readDuration(row, start),
    kind: kind ?? IMPORT_DEFAULTS.kind,
    format: format ?? IMPORT_DEFAULTS.format,
    effort: effort ?? IMPORT_DEFAULTS.effort,
    notes: readNotes(row),
    heartRateAvg: readCell(getCell(row, 'heartRateAvg'), parseHeartRate, 'a heart rate'),
    heartRateMax: readCell(getCell(row, 'heartRateMax'), parseHeartRate, 'a heart rate'),
  });
  if (!result.success) {
    const [issue] = result.error.issues;
    const field = String(issue?.path[0]);
    throw new CellError(field === 'durationMin' ? issue?.message : `The ${field} is not valid.`);
  }
  return { values: result.data, hasStart: start !== null, hasKind: kind !== undefined };
}

function findExportColumns(headers: readonly string[]): Layout['exportColumns'] {
  const entries = EXPORT_COLUMNS.map((column) => [column, findExportColumn(headers, column)]);
  const columns = Object.fromEntries(entries) as Record<ExportColumn, number>;
  return columns.id >= 0 && columns.startMinute >= 0 ? columns : null;
}

/** Returns the columns that serve no field and are not part of the app's own export. */
export function listOtherColumns(
  headers: readonly string[],
  { mapping }: Pick<CompleteSettings, 'mapping'>,
): number[] {
  const usedColumns = [
    ...Object.values(mapping),
    ...Object.values(findExportColumns(headers) ?? {}),
  ];
  return headers.map((_header, index) => index).filter((index) => !usedColumns.includes(index));
}

function findDurationUnit(header: string): DurationUnit | null {
  const [isHours, isMinutes] = [
    /\b(h|hrs?|hours?)\b/.test(header),
    /(\b|duration)min(ute)?s?\b/.test(header),
  ];
  if (isHours === isMinutes) {
    return null;
  }
  return isHours ? 'hours' : 'minutes';
}

/** Returns a function that reads one row of the table with these `headers`. */
export function createRowReader(
  headers: readonly string[],
  settings: CompleteSettings,
  today: LocalDate,
): (row: CsvRow) => SessionRow | RowProblem {
  const { mapping } = settings;
  const getHeader = (field: ImportField): string =>
    normalizeHeader(headers[mapping[field] ?? -1] ?? '');
  const layout: Layout = {
    ...settings,
    headers,
    latestDate: getLatestSessionDate(today),
    exportColumns: findExportColumns(headers),
    isStartInMinutes: mapping.start === findExportColumn(headers, 'startMinute'),
    isKindYesOrNo: getHeader('kind') === 'gi',
    durationUnit: findDurationUnit(getHeader('duration')),
    otherColumns: settings.shouldKeepOtherColumns ? listOtherColumns(headers, settings) : [],
  };
  return ({ rowNumber, cells }) => {
    try {
      return readSessionRow({ cells, layout });
    } catch (error) {
      if (error instanceof CellError) {
        return { rowNumber, reason: error.message };
      }
      throw error;
    }
  };
}
