import Papa from 'papaparse';

import type { ByteSource } from '../bytes';
import { formatMegabytes } from '../media';
import { UserError } from '../user-error';
import { matchHeaders } from './columns';
import { isDateCell } from './date-cell';

export const MAX_CSV_BYTES = 20_000_000;
const MAX_COLUMN_COUNT = 200;
const HEADER_SEARCH_ROW_COUNT = 50;
const DELIMITERS = [',', ';', '\t', '|'];

// A spreadsheet evaluates a cell that starts with one of these characters. Text that already has
// apostrophes before it gets one more, so that removing one always gives the original back.
const FORMULA_START = /^'*[=+\-@\t\r]/;
const ESCAPED_FORMULA_START = /^'+[=+\-@\t\r]/;

export type CsvValue = string | number | boolean | null;

/** Returns RFC 4180 records, each with its line break. */
export function formatCsvRows(rows: readonly (readonly CsvValue[])[]): string {
  return `${Papa.unparse([...rows], { newline: '\r\n', escapeFormulae: FORMULA_START })}\r\n`;
}

/** `rowNumber` is the number that a spreadsheet shows beside the row. */
export type CsvRow = { rowNumber: number; cells: string[] };

/** `headers` has one entry per column, which is empty where the file names none. */
export type CsvTable = { headers: string[]; rows: CsvRow[] };

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(
      'This is not a UTF-8 CSV file. In your spreadsheet app, save or export it as CSV UTF-8.',
    );
  }
}

function countMatchedHeaders(cells: readonly string[]): number {
  return Object.keys(matchHeaders(cells.slice(0, MAX_COLUMN_COUNT))).length;
}

function findIndexOfMax(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

type Dialect = { delimiter: string; newline: '\n' | '\r' };

/**
 * The delimiter is the one that yields the most known headers. Papa's own guess, which a title row
 * or decimal commas mislead, applies when none does. CRLF is split at LF, so that both can be mixed.
 */
function detectDialect(text: string): Dialect {
  const preview = HEADER_SEARCH_ROW_COUNT;
  const { meta } = Papa.parse(text, { preview, skipEmptyLines: 'greedy' });
  const newline = meta.linebreak === '\r' ? '\r' : '\n';
  const delimiters = [meta.delimiter, ...DELIMITERS];
  const matchCounts = delimiters.map((delimiter) =>
    Math.max(
      ...Papa.parse<string[]>(text, { delimiter, newline, preview }).data.map(countMatchedHeaders),
    ),
  );
  return { delimiter: delimiters[findIndexOfMax(matchCounts)] ?? meta.delimiter, newline };
}

function cleanCell(cell: string, index: number, cells: string[]): string {
  const text = index === cells.length - 1 ? cell.replace(/\r$/, '') : cell;
  return ESCAPED_FORMULA_START.test(text) ? text.slice(1) : text;
}

function parseRows(text: string): CsvRow[] {
  const { data, errors } = Papa.parse<string[]>(text, detectDialect(text));
  // After a misplaced quote, Papa reads the following rows into one cell.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new UserError(
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that does not close its cell. Remove it, or save the file again from a spreadsheet app.`,
    );
  }
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
}

/** Returns the row with the most known headers, else the row above the first date, else -1. */
function findHeaderIndex(rows: readonly CsvRow[]): number {
  const firstRows = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }) => cells.slice(0, MAX_COLUMN_COUNT));
  const matchCounts = firstRows.map((cells) =>
    cells.some(isDateCell) ? 0 : countMatchedHeaders(cells),
  );
  if (matchCounts.some((matchCount) => matchCount > 0)) {
    return findIndexOfMax(matchCounts);
  }
  const firstDateIndex = firstRows.findIndex((cells) => cells.some(isDateCell));
  return firstDateIndex === -1 ? 0 : firstDateIndex - 1;
}

/** Reads a CSV file into its header and its rows that are not empty. Rejects with a `UserError`. */
export async function readCsvTable(source: ByteSource): Promise<CsvTable> {
  if (source.size > MAX_CSV_BYTES) {
    throw new UserError(
      `This file is over the limit of ${formatMegabytes(MAX_CSV_BYTES)}. Split it and import each part.`,
    );
  }
  const allRows = parseRows(decodeText(await source.read(0, source.size)));
  const headerIndex = findHeaderIndex(allRows);
  const headers = allRows[headerIndex]?.cells ?? allRows[0]?.cells.map(() => '') ?? [];
  const headerText = headers.join();
  const rows = allRows.slice(headerIndex + 1).filter(({ cells }) => cells.join() !== headerText);
  if (rows.length === 0) {
    throw new UserError('This file has no rows below its header. Choose another file.');
  }
  const columnCount = rows.reduce(
    (maxCount, { cells }) => Math.max(maxCount, cells.findLastIndex((cell) => cell !== '') + 1),
    0,
  );
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new UserError(
      `This file has more than ${MAX_COLUMN_COUNT} columns. Keep one session per row and remove the columns that you do not need.`,
    );
  }
  return { headers: headers.slice(0, MAX_COLUMN_COUNT).map((header) => header.trim()), rows };
}
