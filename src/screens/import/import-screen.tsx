import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { ListRow } from '@/components/sheet/list-row';
import { Notice } from '@/components/sheet/notice';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { TaskProgressBar } from '@/components/sheet/task-progress-bar';
import { useSnackbar } from '@/components/snackbar';
import { importSessions, LAST_IMPORT } from '@/db/repositories/session-import';
import { type ImportSettings, inferImportSettings } from '@/domain/csv/import-settings';
import { formatCount } from '@/domain/format';
import { useDatabase, useServices } from '@/hooks/app-context';
import { useLocalValue } from '@/hooks/use-database-query';
import { type LongTask, useLongTask } from '@/hooks/use-long-task';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { pickFile } from '@/services/pick-file';

import { ColumnRows } from './column-rows';
import { DateOrderQuestion, EffortScaleQuestion } from './import-questions';
import { ImportSummary } from './import-summary';
import { LastImportCard } from './last-import-card';
import { type ImportFile, useImportPreview } from './use-import-preview';

/** Android's storage providers report a CSV file under any of these types. */
const CSV_MIME_TYPES = [
  'text/*',
  'text/csv',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

type PreviewSheetProps = {
  file: ImportFile;
  task: LongTask;
  onChange: (file: ImportFile | null) => void;
  onChooseFile: () => void;
};

function PreviewSheet({ file, task, onChange, onChooseFile }: PreviewSheetProps): ReactNode {
  const database = useDatabase();
  const showSnackbar = useSnackbar();
  const { preview, fraction } = useImportPreview(file);
  const { name: fileName, table, settings } = file;
  const newCount = preview?.newSessions.length ?? 0;
  const progress =
    task.progress ?? (fraction === null ? null : { label: 'Reading rows', fraction });
  const changeSettings = (next: ImportSettings): void => onChange({ ...file, settings: next });

  function startImport(): void {
    task.start('Importing', async (reportProgress) => {
      const sessionCount = await database.write((transaction) =>
        importSessions(transaction, preview?.rows ?? [], { fileName, reportProgress }),
      );
      onChange(null);
      showSnackbar({ message: `${formatCount(sessionCount, 'session')} imported` });
    });
  }

  return (
    <Sheet
      title="Import"
      subtitle={useProfileLabel(useActiveProfile().id)}
      error={task.error}
      footer={
        progress ? (
          <TaskProgressBar {...progress} />
        ) : (
          <Button
            label={preview ? `Import ${formatCount(newCount, 'session')}` : 'Import'}
            isWide
            isDisabled={newCount === 0}
            onPress={startImport}
          />
        )
      }
    >
      <RowCard>
        <ListRow
          title={fileName}
          subtitle={formatCount(table.rows.length, 'row')}
          icon={FileSpreadsheet}
          value="Change"
          onPress={onChooseFile}
        />
      </RowCard>
      {settings.mapping.date === undefined && (
        <Notice tone="error" message="No column with dates was found. Choose it under Date." />
      )}
      <DateOrderQuestion settings={settings} onChange={changeSettings} />
      <EffortScaleQuestion settings={settings} onChange={changeSettings} />
      {preview && <ImportSummary {...preview} />}
      <SectionLabel title="Columns" />
      <ColumnRows table={table} settings={settings} onChange={changeSettings} />
    </Sheet>
  );
}

export function ImportScreen(): ReactNode {
  const { createId } = useServices();
  const profileLabel = useProfileLabel(useActiveProfile().id);
  const task = useLongTask('import');
  const lastImport = useLocalValue(LAST_IMPORT);
  const [file, setFile] = useState<ImportFile | null>(null);

  function chooseFile(): void {
    task.start('Opening the file', async () => {
      const pickedFile = await pickFile(CSV_MIME_TYPES);
      if (pickedFile) {
        const { readCsvTable } = await import('@/domain/csv/csv-file');
        const table = await readCsvTable(pickedFile.source);
        setFile({
          id: createId(),
          name: pickedFile.name,
          table,
          settings: inferImportSettings(table),
        });
      }
    });
  }

  if (file) {
    return (
      <PreviewSheet
        key={file.id}
        file={file}
        task={task}
        onChange={setFile}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <Sheet
      title="Import"
      subtitle={profileLabel}
      error={task.error}
      footer={
        task.progress ? (
          <TaskProgressBar {...task.progress} />
        ) : (
          <Button label="Choose a file" isWide onPress={chooseFile} />
        )
      }
    >
      {lastImport && <LastImportCard {...lastImport} />}
      <EmptyState
        icon={FileSpreadsheet}
        title="Sessions from a spreadsheet"
        message="A CSV file with one session per row and a column of dates, up to 20 MB."
      />
    </Sheet>
  );
}
