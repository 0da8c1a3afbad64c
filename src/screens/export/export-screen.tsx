import { type ReactNode, useState } from 'react';

import { DateField } from '@/components/fields/date-field';
import { ProGate } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { Notice } from '@/components/sheet/notice';
import { SectionLabel } from '@/components/sheet/section-label';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { Sheet } from '@/components/sheet/sheet';
import { SwitchRow } from '@/components/sheet/switch-row';
import { TaskProgressBar } from '@/components/sheet/task-progress-bar';
import { ALL_DATES, countExportRecords, sumYearCounts } from '@/db/repositories/export';
import { formatCount } from '@/domain/format';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useLongTask } from '@/hooks/use-long-task';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { listDocumentYears } from '@/services/export/export-plan';

import { EXPORT_FORMATS, type ExportFormat, isSplitByYear, useExport } from './use-export';

const PERIODS = ['All time', 'This year', 'Dates'] as const;

function ExportSheet(): ReactNode {
  const profile = useActiveProfile();
  const today = useToday();
  const task = useLongTask('export');
  const exportLog = useExport();
  const thisYear = {
    startDate: `${today.slice(0, 4)}-01-01`,
    endDate: `${today.slice(0, 4)}-12-31`,
  };

  const [format, setFormat] = useState<ExportFormat>('PDF');
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('All time');
  const [dates, setDates] = useState({ startDate: `${today.slice(0, 7)}-01`, endDate: today });
  const [selectedParts, setSelectedParts] = useState({ hasSessions: true, hasNotes: true });

  const datesByPeriod = { 'All time': ALL_DATES, 'This year': thisYear, Dates: dates };
  const range = { profileId: profile.id, ...datesByPeriod[period] };
  const parts = format === 'CSV' ? { hasSessions: true, hasNotes: false } : selectedParts;
  const counts = useDatabaseQuery(
    ['exportCounts', range],
    (reader) => countExportRecords(reader, range),
    {
      shouldKeepPrevious: true,
    },
  );
  const sessionCount = sumYearCounts(counts?.sessions ?? []);
  const noteCount = sumYearCounts(counts?.notes ?? []);
  const isEmpty = !(parts.hasSessions && sessionCount > 0) && !(parts.hasNotes && noteCount > 0);
  const documentCount =
    counts && isSplitByYear(format) ? listDocumentYears(counts, parts).length : 1;
  const isReversed = range.startDate > range.endDate;

  function startExport(): void {
    task.start('Exporting', (reportProgress) =>
      exportLog({ format, range, ...parts, reportProgress }),
    );
  }

  return (
    <Sheet
      title="Export"
      subtitle={useProfileLabel(profile.id)}
      error={task.error}
      footer={
        task.progress ? (
          <TaskProgressBar {...task.progress} />
        ) : (
          <Button label={`Export ${format}`} isWide isDisabled={isEmpty} onPress={startExport} />
        )
      }
    >
      <SectionLabel title="Format" />
      <SegmentedControl
        label="Format"
        options={EXPORT_FORMATS}
        value={format}
        onChange={setFormat}
        formatOption={String}
      />
      <SectionLabel title="Period" />
      <SegmentedControl
        label="Period"
        options={PERIODS}
        value={period}
        onChange={setPeriod}
        formatOption={String}
      />
      {period === 'Dates' && (
        <RowCard>
          <DateField
            label="From"
            value={dates.startDate}
            onChange={(startDate) => setDates({ ...dates, startDate })}
          />
          <DateField
            label="To"
            value={dates.endDate}
            error={isReversed ? 'Pick a date on or after the first one.' : undefined}
            onChange={(endDate) => setDates({ ...dates, endDate })}
          />
        </RowCard>
      )}
      <SectionLabel title="Contents" />
      {format === 'CSV' ? (
        <RowCard>
          <ListRow
            title="Sessions"
            subtitle={`${formatCount(sessionCount, 'row')}, without rounds or tags`}
          />
        </RowCard>
      ) : (
        <RowCard>
          <SwitchRow
            label="Sessions"
            subtitle={`${formatCount(sessionCount, 'session')}, with rounds and tags`}
            isOn={parts.hasSessions}
            onChange={(hasSessions) => setSelectedParts({ ...parts, hasSessions })}
          />
          <SwitchRow
            label="Notebook"
            subtitle={`${formatCount(noteCount, 'note')}, with photos`}
            isOn={parts.hasNotes}
            onChange={(hasNotes) => setSelectedParts({ ...parts, hasNotes })}
          />
        </RowCard>
      )}
      {counts && isEmpty && !isReversed && (
        <Notice message="Nothing to export with these choices." />
      )}
      {documentCount > 1 && (
        <Notice
          message={`This comes as a zip file of ${documentCount} documents, one for each year.`}
        />
      )}
    </Sheet>
  );
}

export function ExportScreen(): ReactNode {
  return (
    <ProGate feature="export" hasRecords={false}>
      <ExportSheet />
    </ProGate>
  );
}
