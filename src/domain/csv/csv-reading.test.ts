import { createByteSource } from '../bytes';
import { MAX_CSV_BYTES, readCsvTable } from './csv-file';
import { assignColumn, type ImportSettings, inferImportSettings } from './import-settings';
import { createRowReader } from './session-rows';

const TODAY = '2027-01-10';

const readTable = (text: string | Buffer) => readCsvTable(createByteSource(Buffer.from(text)));

/** Returns each row's session values, or its problem. */
async function readRows(text: string, answers: Partial<ImportSettings> = {}) {
  const table = await readTable(text);
  const settings = { ...inferImportSettings(table), ...answers };
  const results = table.rows.map(createRowReader(table.headers, settings, TODAY));
  return results.map((result) => ('values' in result ? result.values : result));
}

async function readCell(header: string, cell: string) {
  const [row] = await readRows(`Date;${header}\n2026-03-04;${cell}`);
  return row;
}

describe('the layout of a file', () => {
  const expected = [
    { date: '2026-03-04', durationMin: 90, kind: 'gi' },
    { date: '2026-03-06', durationMin: 60, kind: 'nogi' },
  ];

  it.each([
    ['semicolons and decimal commas', 'Date;Hours;Kind\n2026-03-04;1,5;Gi\n2026-03-06;1,0;No Gi'],
    ['tabs', 'Date\tHours\tKind\n2026-03-04\t1.5\tGi\n2026-03-06\t1\tNo Gi'],
    [
      'a title',
      'My log, 2026, mostly gi\n\nDate;Hours;Kind\n2026-03-04;1,5;Gi\n2026-03-06;1;No Gi',
    ],
    ['empty rows', 'Date,Hours,Kind\n\n2026-03-04,1.5,Gi\n,,\n2026-03-06,1,No Gi\n\n'],
    ['any letter case', 'DATE,hours,KIND\n2026-03-04,1.5,GI\n2026-03-06,1,no-gi'],
    [
      'a byte-order mark and mixed line breaks',
      '\uFEFFDate,Hours,Kind\r\n2026-03-04,1.5,Gi\n2026-03-06,1,No Gi\r\n',
    ],
    [
      'a repeated header',
      'Date,Hours,Kind\n2026-03-04,1.5,Gi\nDate,Hours,Kind\n2026-03-06,1,No Gi',
    ],
    ['durations headed Time', 'Date,Time,Type\n2026-03-04,1:30,Gi\n2026-03-06,1:00,No Gi'],
    [
      'start and end times',
      'Date,Start,End,Gi?\n2026-03-04,23:00,00:30,yes\n2026-03-06,6pm,7pm,no',
    ],
  ])('can have %s', async (_name, text) => {
    expect(await readRows(text)).toMatchObject(expected);
  });

  it('can lack a header, and keeps its first row', async () => {
    expect(await readRows('2026-03-04,90\n2026-03-06,60')).toMatchObject([
      { date: '2026-03-04' },
      { date: '2026-03-06' },
    ]);
  });

  it('keeps unmatched columns in the notes', async () => {
    expect(await readRows('Date,Coach,Notes\n2026-03-04,Inês,Knee cut')).toMatchObject([
      { notes: 'Knee cut\nCoach: Inês' },
    ]);
  });

  it('takes a corrected column from the field that had it', async () => {
    const table = await readTable('Date,Start\n2026-03-04,1:30');
    const { mapping } = assignColumn(table, inferImportSettings(table), 'duration', 1);
    expect(mapping).toEqual({ date: 0, duration: 1 });
  });
});

describe('a cell', () => {
  it.each([
    '90',
    '90 min',
    '90m',
    '1.5h',
    '1.5 hours',
    '1,5',
    '1,5 h',
    '1:30',
    '01:30:00',
    '1h30',
    '1 hr 30 mins',
  ])('reads the duration %j as 90 minutes', async (cell) => {
    expect(await readCell('Duration', cell)).toMatchObject({ durationMin: 90 });
  });

  it.each([
    ['Duration (min)', 6],
    ['Hours', 360],
  ])('takes the unit of a bare 6 from the header %j', async (header, durationMin) => {
    expect(await readCell(header, '6')).toMatchObject({ durationMin });
  });

  it.each([
    ['6:30 PM', 1110],
    ['6.30pm', 1110],
    ['18h30', 1110],
    ['1830', 1110],
    ['18:33:00', 1110],
    ['12:15 AM', 15],
    ['12 p.m.', 720],
  ])('reads the start %j as minute %i', async (cell, startMinute) => {
    expect(await readCell('Time', cell)).toMatchObject({ startMinute });
  });

  it.each([
    '2026-03-14',
    '2026/3/14',
    '20260314',
    '14/03/2026',
    '14.3.26',
    '3/14/2026',
    '14-Mar-26',
    'Sat 14 March 2026',
    '"March 14th, 2026"',
    '46095',
    '2026-03-14 00:00:00',
  ])('reads the date %s', async (cell) => {
    expect(await readRows(`Date,Hours\n${cell},1`)).toMatchObject([
      { date: '2026-03-14', startMinute: 1080 },
    ]);
  });

  it('takes the start from a date that has a time', async () => {
    expect(await readRows('Date,Hours\n3/14/2026 7:15 AM,1')).toMatchObject([{ startMinute: 435 }]);
  });

  it('can hold both the kind and the format', async () => {
    expect(await readCell('Type', 'No-Gi Open Mat')).toMatchObject({
      kind: 'nogi',
      format: 'openmat',
    });
  });

  it.each(['4', '4/5', '8 of 10', 'Hard'])('reads the effort %j as 4', async (cell) => {
    expect(await readCell('Effort', cell)).toMatchObject({ effort: 4 });
  });
});

describe('an ambiguous file', () => {
  it.each([
    ['day and month both fit', '01/02/2026\n03/04/2026'],
    ['rows contradict each other', '13/02/2026\n02/13/2026'],
    ['the year can come first', '26-03-14'],
  ])('leaves the date order open when %s', async (_name, rows) => {
    expect(inferImportSettings(await readTable(`Date\n${rows}`)).dateOrder).toBeNull();
  });

  it('applies the order that one row proves to the others', async () => {
    expect(await readRows('Date\n01/02/2026\n01/13/2026')).toMatchObject([
      { date: '2026-01-02' },
      { date: '2026-01-13' },
    ]);
  });

  it('leaves the effort scale open when an effort is above 5', async () => {
    const table = await readTable('Date,Effort\n2026-03-04,4\n2026-03-05,8');
    expect(inferImportSettings(table).effortScale).toBeNull();
  });
});

describe('an unreadable row', () => {
  it.each([
    ['2027-02-29,90,Gi', '“2027-02-29” is not a real date'],
    ['2027-01-12,90,Gi', '“2027-01-12” is in the future'],
    [',90,Gi', 'The date is empty'],
    ['2026-03-04,,', 'The duration is empty'],
    ['2026-03-04,6,Gi', 'The duration “6” has two meanings'],
    ['2026-03-04,1.30,Gi', 'The duration “1.30” has two meanings'],
    ['2026-03-04,485,Gi', 'at most 8 hours'],
    ['2026-03-04,90,Yoga', '“Yoga” is not gi or no-gi'],
    ['2026-03-04,1,5,Gi', 'more cells than the header'],
  ])('%j is listed with its number and cause', async (row, reason) => {
    expect(await readRows(`Title\n\nDate,Duration,Kind\n${row}`)).toEqual([
      { rowNumber: 4, reason: expect.stringContaining(reason) },
    ]);
  });
});

describe('a refused file', () => {
  it('is not read when it is over 20 MB', async () => {
    const read = jest.fn();
    await expect(readCsvTable({ size: MAX_CSV_BYTES + 1, read })).rejects.toThrow('limit of 20 MB');
    expect(read).not.toHaveBeenCalled();
  });

  it.each([
    ['is not UTF-8', Buffer.from('Date,Notes\n2026-03-04,Inês', 'latin1'), 'CSV UTF-8'],
    [
      'has an open quote',
      'Date,Notes\n2026-03-04,"Knee\n2026-03-05,Cut',
      'Row 2 has a quotation mark',
    ],
    ['has only a header', 'Date,Notes\n', 'no rows'],
  ])('names the cause when it %s', async (_name, content, message) => {
    await expect(readTable(content)).rejects.toThrow(message);
  });
});
