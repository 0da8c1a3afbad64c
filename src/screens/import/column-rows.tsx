import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/dialog/dialog';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { SwitchRow } from '@/components/sheet/switch-row';
import { IMPORT_FIELDS, type ImportField } from '@/domain/csv/columns';
import type { CsvTable } from '@/domain/csv/csv-file';
import { assignColumn, type ImportSettings, listColumnCells } from '@/domain/csv/import-settings';
import { IMPORT_DEFAULTS, listOtherColumns } from '@/domain/csv/session-rows';
import { FORMAT_LABELS, formatEffort, formatTimeOfDay, KIND_LABELS } from '@/domain/format';
import { use24HourClock } from '@/hooks/use-24-hour-clock';

const FIELD_LABELS: Record<ImportField, string> = {
  date: 'Date',
  start: 'Start time',
  end: 'End time',
  duration: 'Duration',
  kind: 'Gi or no-gi',
  format: 'Class or open mat',
  effort: 'Effort',
  notes: 'Notes',
  heartRateAvg: 'Average heart rate',
  heartRateMax: 'Highest heart rate',
};

const EXAMPLE_CELL_COUNT = 3;

function getColumnName({ headers }: CsvTable, column: number): string {
  return headers[column] || `Column ${column + 1}`;
}

type ColumnRowsProps = {
  table: CsvTable;
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => void;
};

function ColumnDialog({
  table,
  settings,
  onChange,
  field,
  onClose,
}: ColumnRowsProps & { field: ImportField; onClose: () => void }): ReactNode {
  const sample = { ...table, rows: table.rows.slice(0, EXAMPLE_CELL_COUNT) };
  function selectColumn(column: number | undefined): void {
    onClose();
    onChange(assignColumn(table, settings, field, column));
  }
  return (
    <Dialog title={FIELD_LABELS[field]} onClose={onClose}>
      <RowCard>
        {table.headers.map((_header, column) => (
          <ListRow
            key={column}
            title={getColumnName(table, column)}
            subtitle={listColumnCells(sample, column)
              .map((cell) => `“${cell}”`)
              .join(', ')}
            isSelected={settings.mapping[field] === column}
            onPress={() => selectColumn(column)}
          />
        ))}
        {field !== 'date' && (
          <ListRow
            title="No column"
            isSelected={settings.mapping[field] === undefined}
            onPress={() => selectColumn(undefined)}
          />
        )}
      </RowCard>
    </Dialog>
  );
}

/** Each field with its column, which the user can change. */
export function ColumnRows(props: ColumnRowsProps): ReactNode {
  const { table, settings, onChange } = props;
  const uses24HourClock = use24HourClock();
  const [openField, setOpenField] = useState<ImportField | null>(null);
  const otherColumns = listOtherColumns(table.headers, settings);
  const hasEnd = settings.mapping.end !== undefined;
  const defaultLabels: Partial<Record<ImportField, string>> = {
    start: formatTimeOfDay(IMPORT_DEFAULTS.startMinute, uses24HourClock),
    duration: hasEnd ? 'Start to end' : `${IMPORT_DEFAULTS.durationMin} min`,
    kind: KIND_LABELS[IMPORT_DEFAULTS.kind],
    format: FORMAT_LABELS[IMPORT_DEFAULTS.format],
    effort: formatEffort(IMPORT_DEFAULTS.effort),
  };

  return (
    <>
      <RowCard>
        {IMPORT_FIELDS.map((field) => {
          const column = settings.mapping[field];
          const defaultLabel = column === undefined ? defaultLabels[field] : undefined;
          return (
            <ListRow
              key={field}
              title={FIELD_LABELS[field]}
              subtitle={defaultLabel && `Default: ${defaultLabel}`}
              value={column === undefined ? 'No column' : getColumnName(table, column)}
              onPress={() => setOpenField(field)}
            />
          );
        })}
        {otherColumns.length > 0 && (
          <SwitchRow
            label="Add other columns to notes"
            subtitle={otherColumns.map((column) => getColumnName(table, column)).join(', ')}
            isOn={settings.shouldKeepOtherColumns}
            onChange={(shouldKeepOtherColumns) => onChange({ ...settings, shouldKeepOtherColumns })}
          />
        )}
      </RowCard>
      {openField && (
        <ColumnDialog {...props} field={openField} onClose={() => setOpenField(null)} />
      )}
    </>
  );
}
