import { useLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { listNotesInRange } from '@/db/repositories/export';
import { normalizeSearchText } from '@/domain/search';
import { useDatabase } from '@/hooks/app-context';
import { use24HourClock } from '@/hooks/use-24-hour-clock';
import { useActiveProfile } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { useMediaTask } from '@/screens/media/use-media-task';
import { createDocumentFile, WORD_FORMAT } from '@/services/export/document-file';
import type { DocumentExport, ExportParts } from '@/services/export/export-plan';
import { loadPhoto } from '@/services/export/load-photo';
import { sharePdf } from '@/services/export/share-pdf';
import { writeSessionsCsv } from '@/services/export/write-csv';
import { shareBytes } from '@/services/share-file';
import { paperSizes } from '@/theme/document';

export const EXPORT_FORMATS = ['PDF', 'Word', 'CSV'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO'];

/** A browser's print dialog takes one document, however long. */
export function isSplitByYear(format: ExportFormat): boolean {
  return format === 'Word' || (format === 'PDF' && Platform.OS !== 'web');
}

async function shareWord(request: DocumentExport): Promise<void> {
  const { produce, ...options } = await createDocumentFile(request, WORD_FORMAT);
  await shareBytes(produce, options);
}

function shareCsv(request: DocumentExport): Promise<void> {
  return shareBytes((write) => writeSessionsCsv(write, request), {
    fileName: `${request.baseName}.csv`,
    mimeType: 'text/csv',
  });
}

const SHARE_FUNCTIONS = { PDF: sharePdf, Word: shareWord, CSV: shareCsv };

type ExportChoices = ExportParts &
  Pick<DocumentExport, 'range' | 'reportProgress'> & { format: ExportFormat };

/** Returns a function that exports the active profile's log and hands it to the share sheet. */
export function useExport(): (choices: ExportChoices) => Promise<void> {
  const database = useDatabase();
  const { name } = useActiveProfile();
  const runMediaTask = useMediaTask();
  const today = useToday();
  const uses24HourClock = use24HourClock();
  const [locale] = useLocales();
  const usesLetterPaper = LETTER_PAPER_REGIONS.includes(locale?.regionCode ?? '');
  const nameWords = normalizeSearchText(name).match(/[a-z0-9]+/g) ?? [];

  return async ({ format, ...choices }) => {
    const notes = choices.hasNotes
      ? await database.read((reader) => listNotesInRange(reader, choices.range))
      : [];
    const photoKeys = notes.flatMap((note) => note.photoKeys);
    await runMediaTask(photoKeys, choices.reportProgress, (reportProgress) =>
      SHARE_FUNCTIONS[format]({
        ...choices,
        reportProgress,
        database,
        profileName: name,
        baseName: ['matside', ...nameWords, today].join('-'),
        paperSize: usesLetterPaper ? paperSizes.letter : paperSizes.a4,
        uses24HourClock,
        loadPhoto,
      }),
    );
  };
}
