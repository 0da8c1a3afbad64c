import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/sheet/list-row';
import { getTechniqueName } from '@/content/technique-catalog';
import { METHOD_LABELS } from '@/domain/competition';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { TechniquePickerDialog } from '@/screens/techniques/technique-picker-dialog';

type SubmissionFieldProps = { method: string; onChange: (method: string) => void };

/** Sets a match's method to the name of a submission. Picking that submission again clears it. */
export function SubmissionField({ method, onChange }: SubmissionFieldProps): ReactNode {
  const catalog = useTechniqueCatalog();
  const [isOpen, setIsOpen] = useState(false);
  const selectedKeys = [...catalog.values()]
    .filter(({ name }) => name === method)
    .map(({ key }) => key);

  function pickSubmission(techniqueKey: string): void {
    setIsOpen(false);
    const isSelected = selectedKeys.includes(techniqueKey);
    onChange(isSelected ? METHOD_LABELS.submission : getTechniqueName(catalog, techniqueKey));
  }

  return (
    <>
      <ListRow
        title="Technique"
        value={method === METHOD_LABELS.submission ? 'Not recorded' : method}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TechniquePickerDialog
          title="Submission"
          category="submission"
          selectedKeys={selectedKeys}
          onPick={pickSubmission}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
