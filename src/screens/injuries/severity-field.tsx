import type { ReactNode } from 'react';

import { SectionLabel } from '@/components/sheet/section-label';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { updateInjury } from '@/db/repositories/injuries';
import { createRange } from '@/domain/collections';
import { addCheckIn, findCheckIn, formatBodyRegion, formatSeverity } from '@/domain/injury';
import { type Injury, MAX_SEVERITY } from '@/domain/records/injury';
import { useProAction } from '@/hooks/use-pro-access';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';

const SEVERITY_OPTIONS = createRange(1, MAX_SEVERITY);

type SeverityFieldProps = {
  title: string;
  accessibilityLabel?: string;
  severity: number | null;
  onChange: (severity: number) => void;
};

export function SeverityField({
  title,
  accessibilityLabel = title,
  severity,
  onChange,
}: SeverityFieldProps): ReactNode {
  return (
    <>
      <SectionLabel
        title={title}
        value={severity === null ? `1 slight, ${MAX_SEVERITY} worst` : formatSeverity(severity)}
      />
      <SegmentedControl
        label={accessibilityLabel}
        options={SEVERITY_OPTIONS}
        value={severity}
        onChange={onChange}
      />
    </>
  );
}

/** Today's check-in, which one press saves. */
export function CheckInField({ injury }: { injury: Injury }): ReactNode {
  const today = useToday();
  const write = useWrite();
  const runProAction = useProAction();

  function saveCheckIn(severity: number): void {
    void write((transaction) =>
      updateInjury(transaction, injury.id, (stored) =>
        addCheckIn(stored, { date: today, severity }),
      ),
    );
  }

  return (
    <SeverityField
      title="Today"
      accessibilityLabel={`${formatBodyRegion(injury.region)} today, severity`}
      severity={findCheckIn(injury, today)?.severity ?? null}
      onChange={(severity) => runProAction('injuries', () => saveCheckIn(severity))}
    />
  );
}
