import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/sheet/card';
import { ChipGroup, ChoiceChip } from '@/components/sheet/choice-chip';
import { DATE_ORDERS, type DateOrder } from '@/domain/csv/date-cell';
import type { ImportSettings } from '@/domain/csv/import-settings';
import { EFFORT_SCALES } from '@/domain/csv/value-cells';
import { formatDate } from '@/domain/format';

const ORDER_LABELS: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

type QuestionProps = { settings: ImportSettings; onChange: (settings: ImportSettings) => void };

export function DateOrderQuestion({ settings, onChange }: QuestionProps): ReactNode {
  const { dateExample, dateOrder } = settings;
  if (!dateExample) {
    return null;
  }
  const orders = DATE_ORDERS.filter((order) => order !== 'ymd' || dateExample.dateByOrder.ymd);
  return (
    <Card>
      <AppText variant="row">{`Which date is ${dateExample.text}?`}</AppText>
      <ChipGroup>
        {orders.map((order) => {
          const date = dateExample.dateByOrder[order];
          return (
            <ChoiceChip
              key={order}
              label={date ? formatDate(date) : ORDER_LABELS[order]}
              isSelected={order === dateOrder}
              onPress={() => onChange({ ...settings, dateOrder: order })}
            />
          );
        })}
      </ChipGroup>
    </Card>
  );
}

export function EffortScaleQuestion({ settings, onChange }: QuestionProps): ReactNode {
  if (!settings.hasScaleChoice) {
    return null;
  }
  return (
    <Card>
      <AppText variant="row">Which scale is the effort on?</AppText>
      <ChipGroup>
        {EFFORT_SCALES.map((effortScale) => (
          <ChoiceChip
            key={effortScale}
            label={`1 to ${effortScale}`}
            isSelected={effortScale === settings.effortScale}
            onPress={() => onChange({ ...settings, effortScale })}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
