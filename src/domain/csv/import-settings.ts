import {
  type ColumnMapping,
  type ImportField,
  matchHeaders,
  MAX_VALUE_LENGTH,
  normalizeHeader,
} from './columns';
import type { CsvTable } from './csv-file';
import { analyzeDateOrder, type DateOrder, type DateOrderAnalysis, isDateCell } from './date-cell';
import { type EffortScale, parseDuration, parseNumber } from './value-cells';
import { MAX_EFFORT } from '../records/session';

const SAMPLE_ROW_COUNT = 50;
/** A clock value above this is a time of day and not the length of a session. */
const MAX_LIKELY_DURATION_MIN = 240;

/** How to read a table. A null answer is one that the file leaves open and the user must give. */
export type ImportSettings = {
  mapping: ColumnMapping;
  dateOrder: DateOrder | null;
  /** A cell that shows what `dateOrder` changes; null when it changes nothing. */
  dateExample: DateOrderAnalysis['example'];
  effortScale: EffortScale | null;
  /** Whether anything in the file suggests efforts out of 10. */
  hasScaleChoice: boolean;
  /** Appends the columns that serve no field to the notes. */
  shouldKeepOtherColumns: boolean;
};

/** Returns the cells of `column` that are not empty, each cut to `MAX_VALUE_LENGTH`. */
export function listColumnCells({ rows }: CsvTable, column: number | undefined): string[] {
  return column === undefined
    ? []
    : rows.flatMap(({ cells }) => cells[column]?.trim().slice(0, MAX_VALUE_LENGTH) || []);
}

function inferDateOrder(
  table: CsvTable,
  { date }: ColumnMapping,
): Pick<ImportSettings, 'dateOrder' | 'dateExample'> {
  const { order, example } = analyzeDateOrder(listColumnCells(table, date));
  return { dateOrder: order, dateExample: example };
}

function inferEffortScale(
  table: CsvTable,
  { effort }: ColumnMapping,
): Pick<ImportSettings, 'effortScale' | 'hasScaleChoice'> {
  const header = normalizeHeader(table.headers[effort ?? -1] ?? '');
  const statedScale = /\b(5|10)$/.exec(header)?.[1];
  if (statedScale) {
    return { effortScale: statedScale === '5' ? 5 : 10, hasScaleChoice: false };
  }
  const hasScaleChoice =
    header === 'rpe' ||
    listColumnCells(table, effort)
      .map((cell) => parseNumber(cell) ?? 0)
      .some((value) => value > MAX_EFFORT && value <= 10);
  return { effortScale: hasScaleChoice ? null : 5, hasScaleChoice };
}

/** "Time" heads a start time in one spreadsheet and a duration in the next. */
function isDurationColumn(sample: CsvTable, column: number): boolean {
  const cells = listColumnCells(sample, column);
  const durationCells = cells.filter((cell) => {
    const minutes = parseDuration(cell, null);
    return typeof minutes === 'number' && minutes <= MAX_LIKELY_DURATION_MIN;
  });
  const isTimeHeader = /^time\b/.test(normalizeHeader(sample.headers[column] ?? ''));
  return isTimeHeader && durationCells.length > cells.length / 2;
}

function findDateColumn(sample: CsvTable): number | undefined {
  const column = sample.headers.findIndex((_header, index) => {
    const cells = listColumnCells(sample, index);
    return cells.filter(isDateCell).length > cells.length / 2;
  });
  return column === -1 ? undefined : column;
}

function inferMapping({ headers, rows }: CsvTable): ColumnMapping {
  const sample = { headers, rows: rows.slice(0, SAMPLE_ROW_COUNT) };
  const mapping = matchHeaders(headers);
  mapping.date ??= findDateColumn(sample);
  const { start, duration, end } = mapping;
  if (start !== undefined && (duration ?? end) === undefined && isDurationColumn(sample, start)) {
    return { ...mapping, start: undefined, duration: start };
  }
  return mapping;
}

export function inferImportSettings(table: CsvTable): ImportSettings {
  const mapping = inferMapping(table);
  return {
    mapping,
    ...inferDateOrder(table, mapping),
    ...inferEffortScale(table, mapping),
    shouldKeepOtherColumns: true,
  };
}

/** Gives `column` to `field`, takes it from any other field, and infers the affected answers again. */
export function assignColumn(
  table: CsvTable,
  settings: ImportSettings,
  field: ImportField,
  column: number | undefined,
): ImportSettings {
  const otherEntries = Object.entries(settings.mapping).filter(([, index]) => index !== column);
  const mapping: ColumnMapping = { ...Object.fromEntries(otherEntries), [field]: column };
  return {
    ...settings,
    mapping,
    ...(mapping.date !== settings.mapping.date && inferDateOrder(table, mapping)),
    ...(mapping.effort !== settings.mapping.effort && inferEffortScale(table, mapping)),
  };
}

export type CompleteSettings = ImportSettings & { dateOrder: DateOrder; effortScale: EffortScale };

export function areSettingsComplete(settings: ImportSettings): settings is CompleteSettings {
  const { mapping, dateOrder, effortScale } = settings;
  return mapping.date !== undefined && dateOrder !== null && effortScale !== null;
}
