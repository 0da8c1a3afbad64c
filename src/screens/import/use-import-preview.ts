import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { type ImportPreview, previewImport } from '@/db/repositories/session-import';
import type { CsvTable } from '@/domain/csv/csv-file';
import { areSettingsComplete, type ImportSettings } from '@/domain/csv/import-settings';
import { useDatabase } from '@/hooks/app-context';
import { createProgressReporter } from '@/hooks/use-long-task';
import { useActiveProfile } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';

/** `id` differs for each pick, because the file can have changed under the same name. */
export type ImportFile = { id: string; name: string; table: CsvTable; settings: ImportSettings };

type PreviewState = {
  /** While `fraction` is a number, this is the result for the previous settings. */
  preview: ImportPreview | undefined;
  /** Null unless the rows are being read. */
  fraction: number | null;
};

/** Reads the file's rows again whenever its settings change and are complete. */
export function useImportPreview({ id, table, settings }: ImportFile): PreviewState {
  const database = useDatabase();
  const profileId = useActiveProfile().id;
  const today = useToday();
  const [fraction, setFraction] = useState(0);
  const isComplete = areSettingsComplete(settings);
  const { data, isFetching } = useQuery({
    queryKey: ['importPreview', id, settings, profileId, today],
    queryFn: isComplete
      ? ({ signal }) => {
          const reportProgress = createProgressReporter(signal, setFraction);
          return previewImport(database, { table, settings, profileId, today, reportProgress });
        }
      : skipToken,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    throwOnError: true,
    structuralSharing: false,
  });
  return { preview: isComplete ? data : undefined, fraction: isFetching ? fraction : null };
}
