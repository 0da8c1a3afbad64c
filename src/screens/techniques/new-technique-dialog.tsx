import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/dialog/dialog';
import { Button } from '@/components/sheet/button';
import { ChipGroup, ChoiceChip } from '@/components/sheet/choice-chip';
import { Notice } from '@/components/sheet/notice';
import { SectionLabel } from '@/components/sheet/section-label';
import {
  TECHNIQUE_CATEGORIES,
  TECHNIQUE_CATEGORY_LABELS,
  type TechniqueCategory,
} from '@/domain/technique';

type NewTechniqueDialogProps = {
  name: string;
  saveError: string | null;
  onAdd: (category: TechniqueCategory) => void;
  onClose: () => void;
};

/** Asks for the category of a technique that the user adds. */
export function NewTechniqueDialog({
  name,
  saveError,
  onAdd,
  onClose,
}: NewTechniqueDialogProps): ReactNode {
  const [category, setCategory] = useState<TechniqueCategory>('sweep');
  return (
    <Dialog
      title={name}
      onClose={onClose}
      footer={<Button label="Add technique" isWide onPress={() => onAdd(category)} />}
    >
      <SectionLabel title="Category" />
      <ChipGroup>
        {TECHNIQUE_CATEGORIES.map((option) => (
          <ChoiceChip
            key={option}
            label={TECHNIQUE_CATEGORY_LABELS[option]}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipGroup>
      {saveError && <Notice tone="error" message={saveError} />}
    </Dialog>
  );
}
