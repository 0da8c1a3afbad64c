import { normalizeSearchText } from '../search';

/** No header, date or other value is longer, which bounds the time that patterns take on a cell. */
export const MAX_VALUE_LENGTH = 100;

/** The export's header: the 16 fields of a session, under their own names. */
export const EXPORT_COLUMNS = [
  'id',
  'profileId',
  'date',
  'startMinute',
  'durationMin',
  'kind',
  'format',
  'effort',
  'notes',
  'source',
  'clubClassId',
  'heartRateAvg',
  'heartRateMax',
  'healthWorkoutId',
  'updatedAt',
  'deleted',
] as const;
export type ExportColumn = (typeof EXPORT_COLUMNS)[number];

/** The headers that name each importable field, normalized, the best match first. */
const FIELD_HEADERS = {
  date: [
    'date',
    'training date',
    'session date',
    'class date',
    'date time',
    'when',
    'datum',
    'data',
    'fecha',
    'day',
  ],
  start: [
    'start minute',
    'start',
    'start time',
    'started',
    'time of day',
    'class time',
    'from',
    'time',
    'uhrzeit',
    'hora',
  ],
  end: ['end', 'end time', 'finish', 'finish time', 'ended', 'until', 'to'],
  duration: [
    'duration',
    'length',
    'minutes',
    'mins',
    'min',
    'hours',
    'hrs',
    'h',
    'mat time',
    'mat hours',
    'training time',
    'total time',
    'time spent',
    'time trained',
    'dauer',
    'duracao',
    'duracion',
    'time',
  ],
  kind: [
    'kind',
    'gi no gi',
    'gi nogi',
    'gi or no gi',
    'gi or nogi',
    'gi',
    'style',
    'type',
    'discipline',
  ],
  format: [
    'format',
    'class open mat',
    'class or open mat',
    'session type',
    'class type',
    'training type',
    'type',
    'session',
    'class',
  ],
  effort: ['effort', 'intensity', 'rpe', 'exertion'],
  notes: [
    'notes',
    'note',
    'comments',
    'comment',
    'description',
    'remarks',
    'journal',
    'notizen',
    'notas',
  ],
  heartRateAvg: [
    'heart rate avg',
    'average heart rate',
    'avg heart rate',
    'avg hr',
    'average hr',
    'hr avg',
  ],
  heartRateMax: [
    'heart rate max',
    'highest heart rate',
    'max heart rate',
    'maximum heart rate',
    'max hr',
    'hr max',
  ],
};

export type ImportField = keyof typeof FIELD_HEADERS;
export const IMPORT_FIELDS = Object.keys(FIELD_HEADERS) as ImportField[];

/** The column index of each field that has a column. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** Returns "duration min" for "durationMin", "Duration (min)" and "DURATION_MIN". */
export function normalizeHeader(header: string): string {
  return normalizeSearchText(header.slice(0, MAX_VALUE_LENGTH).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

const UNIT_SUFFIX = /( (in|h|hh|mm|hrs?|hours?|mins?|minutes?|bpm|\d+))+$/;

/** Returns the spellings under which `header` matches: without spaces, with and without a unit. */
function listHeaderKeys(header: string): string[] {
  const withoutRemark = header.slice(0, MAX_VALUE_LENGTH).replace(/\(.*\)|\[.*\]/, '');
  const names = [normalizeHeader(header), normalizeHeader(withoutRemark)];
  const keys = [...names, ...names.map((name) => name.replace(UNIT_SUFFIX, ''))];
  return keys.map((key) => key.replaceAll(' ', '').replace(/^durationmin$/, 'duration'));
}

/** Matches fields to columns by header. A column serves one field. */
export function matchHeaders(headers: readonly string[]): ColumnMapping {
  const keysByColumn = headers.map(listHeaderKeys);
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const usedColumns = Object.values(mapping);
    const column = FIELD_HEADERS[field]
      .map((name) => name.replaceAll(' ', ''))
      .map((key) =>
        keysByColumn.findIndex((keys, index) => keys.includes(key) && !usedColumns.includes(index)),
      )
      .find((index) => index >= 0);
    if (column !== undefined) {
      mapping[field] = column;
    }
  }
  return mapping;
}

/** Returns the index of the export's `column` among `headers`, in any letter case, or -1. */
export function findExportColumn(headers: readonly string[], column: ExportColumn): number {
  return headers.findIndex((header) => listHeaderKeys(header)[0] === column.toLowerCase());
}
