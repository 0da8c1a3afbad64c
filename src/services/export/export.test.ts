import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import type { Database } from '@/db/database';
import { deleteRecords, saveRecord } from '@/db/records';
import { createRange } from '@/domain/collections';
import { addLocalDays } from '@/domain/local-date';
import { paperSizes } from '@/theme/document';
import { collectBytes, createDocumentExport, exportCsvBytes, importCsv } from '@test/data-files';
import {
  addPartner,
  addProfile,
  addSession,
  createTestDatabase,
  grantPro,
} from '@test/test-database';

import { createDocumentFile, WORD_FORMAT } from './document-file';
import { type DocumentExport, loadDocument, MAX_ENTRIES_PER_DOCUMENT } from './export-plan';
import { renderHtml } from './render-html';

const MARKUP = '<img src=x onerror="alert(1)"> & </w:t>';

let database: Database;
let profileId: string;

beforeEach(async () => {
  ({ database } = await createTestDatabase());
  profileId = await addProfile(database);
});

describe('CSV', () => {
  async function readExport() {
    const text = (await exportCsvBytes(database, profileId)).toString();
    return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
  }

  it('is RFC 4180 in UTF-8 with a byte-order mark', async () => {
    await addSession(database, profileId, { notes: 'Inês said, "again"\nthen left' });
    const text = (await exportCsvBytes(database, profileId)).toString();
    expect(text).toMatch(/^\uFEFFid,.*,deleted\r\n.*,"Inês said, ""again""\nthen left",.*\r\n$/);
  });

  it('holds only the live sessions of the profile', async () => {
    const id = await addSession(database, profileId);
    const deletedId = await addSession(database, profileId);
    await database.write((transaction) => deleteRecords(transaction, 'sessions', [deletedId]));
    await addSession(database, await addProfile(database, { name: 'Mia' }));
    expect(await readExport()).toMatchObject([{ id }]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])(
    'keeps %j as text in a spreadsheet',
    async (notes) => {
      await addSession(database, profileId, { notes });
      expect(await readExport()).toMatchObject([{ notes: `'${notes}` }]);
    },
  );

  it('writes the wall-clock date and start unchanged', async () => {
    await addSession(database, profileId, { date: '2026-06-07', startMinute: 1170 });
    expect(await readExport()).toMatchObject([{ date: '2026-06-07', startMinute: '1170' }]);
  });
});

describe('documents', () => {
  function createRequest(overrides: Partial<DocumentExport> = {}): DocumentExport {
    return {
      ...createDocumentExport(database, profileId),
      loadPhoto: async (key) =>
        key === 'here.jpg' ? { base64: '/9j/2Q==', width: 4, height: 3 } : null,
      ...overrides,
    };
  }

  async function exportWord(request = createRequest()) {
    const { produce } = await createDocumentFile(request, WORD_FORMAT);
    return unzipSync(await collectBytes(produce));
  }

  async function addNote(photoKeys: string[]) {
    await grantPro(database);
    const note = {
      id: 'note',
      profileId,
      date: '2027-01-05',
      title: MARKUP,
      body: MARKUP,
      tags: [MARKUP],
    };
    await database.write((transaction) =>
      saveRecord(transaction, 'notes', {
        ...note,
        techniqueKey: null,
        photoKeys,
        isConflictedCopy: false,
      }),
    );
  }

  async function addMarkupEverywhere() {
    const partnerId = await addPartner(database, { name: MARKUP });
    const pendingRounds = [
      { partnerId, partnerBelt: 'blue' as const, tapsGiven: 2, tapsReceived: 1 },
    ];
    await addSession(database, profileId, { notes: `${MARKUP}\u0008`, pendingRounds });
    await addNote([]);
  }

  it('lists a session with its tags and rounds', async () => {
    const partnerId = await addPartner(database);
    await addSession(database, profileId, {
      tags: [{ techniqueKey: 'armbar', role: 'subLanded', occurrenceCount: 2 }],
      pendingRounds: [{ partnerId, partnerBelt: 'blue', tapsGiven: 2, tapsReceived: 1 }],
    });
    const { parts } = await loadDocument(createRequest(), ['2027']);
    expect(parts[0].months[0].entries).toMatchObject([
      {
        title: 'Sun 10 Jan, Gi class',
        fields: [{ label: 'Submissions landed', text: 'Armbar ×2' }],
        rounds: [{ partner: 'Sam', belt: 'Blue belt', taps: '2–1' }],
      },
    ]);
  });

  it('includes both ends of a date range and nothing outside it', async () => {
    for (const date of ['2026-12-30', '2026-12-31', '2027-01-02', '2027-01-03']) {
      await addSession(database, profileId, { date });
    }
    const range = { profileId, startDate: '2026-12-31', endDate: '2027-01-02' };
    const { subtitle } = await loadDocument(createRequest({ range }), ['2026', '2027']);
    expect(subtitle).toBe('31 December 2026 to 2 January 2027');
  });

  it('escapes text in the HTML of the PDF', async () => {
    await addMarkupEverywhere();
    const logDocument = await loadDocument(createRequest({ profileName: MARKUP }), ['2027']);
    const html = renderHtml(logDocument, { paperSize: paperSizes.a4, hasPageMargins: true });
    expect(html).toContain('&#60;img src=x');
    expect(html).not.toContain('<img');
  });

  it('escapes text in Word, and drops characters that XML cannot hold', async () => {
    await addMarkupEverywhere();
    const xml = strFromU8(
      (await exportWord(createRequest({ profileName: MARKUP })))['word/document.xml'],
    );
    expect(xml).toContain('&lt;img src=x');
    expect(xml).not.toMatch(/<img|\u0008/);
  });

  it('embeds the photos on this device, and counts the others', async () => {
    await addNote(['here.jpg', 'elsewhere.jpg']);
    const files = await exportWord();
    expect(Object.keys(files).filter((path) => path.endsWith('.jpg'))).toHaveLength(1);
    expect(strFromU8(files['word/document.xml'])).toContain('1 not available on this device');
  });

  it('splits a long export into one document per year', async () => {
    const dates = createRange(0, MAX_ENTRIES_PER_DOCUMENT).map((index) =>
      addLocalDays('2025-01-01', index),
    );
    await importCsv(database, ['Date', ...dates].join('\n'), { profileId });
    expect(Object.keys(await exportWord())).toEqual([
      'log/matside-2025.docx',
      'log/matside-2026.docx',
    ]);
  });
});
