import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/dialog/dialog';
import { Button } from '@/components/sheet/button';
import { ChipGroup, ChoiceChip } from '@/components/sheet/choice-chip';
import { Notice } from '@/components/sheet/notice';
import { SectionLabel } from '@/components/sheet/section-label';
import { saveRecord } from '@/db/records';
import {
  TECHNIQUE_CATEGORIES,
  TECHNIQUE_CATEGORY_LABELS,
  type TechniqueCategory,
} from '@/domain/technique';
import { describeWriteError } from '@/domain/user-error';
import { useDatabase, useServices } from '@/hooks/app-context';

type NewTechniqueDialogProps = {
  name: string;
  /** Fixes the category, which the user otherwise chooses. */
  category?: TechniqueCategory;
  onAdded: (techniqueKey: string) => void;
  onClose: () => void;
};

export function NewTechniqueDialog({
  name,
  category: fixedCategory,
  onAdded,
  onClose,
}: NewTechniqueDialogProps): ReactNode {
  const database = useDatabase();
  const [id] = useState(useServices().createId);
  const [category, setCategory] = useState(fixedCategory ?? 'sweep');
  const [error, setError] = useState<string | null>(null);

  function addTechnique(): void {
    database
      .write((transaction) => saveRecord(transaction, 'customTechniques', { id, name, category }))
      .then(
        () => onAdded(id),
        (cause: unknown) => setError(describeWriteError(cause)),
      );
  }

  return (
    <Dialog
      title={name}
      onClose={onClose}
      footer={<Button label="Add technique" isWide onPress={addTechnique} />}
    >
      <SectionLabel title="Category" />
      <ChipGroup>
        {(fixedCategory ? [fixedCategory] : TECHNIQUE_CATEGORIES).map((option) => (
          <ChoiceChip
            key={option}
            label={TECHNIQUE_CATEGORY_LABELS[option]}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipGroup>
      {error && <Notice tone="error" message={error} />}
    </Dialog>
  );
}
