import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/sheet/list-row';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { Stepper } from '@/components/sheet/stepper';
import { getTechniqueName } from '@/content/technique-catalog';
import { MAX_OCCURRENCE_COUNT, type TagSelection } from '@/domain/records/session';
import { getTagCount, listTagKeys, setTagCount, sumOccurrences } from '@/domain/tag-selection';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { TechniquePickerDialog } from '@/screens/techniques/technique-picker-dialog';
import { spacing } from '@/theme';

type TagFieldProps = { tags: readonly TagSelection[]; onChange: (tags: TagSelection[]) => void };

export function DrilledField({ tags, onChange }: TagFieldProps): ReactNode {
  const catalog = useTechniqueCatalog();
  const [isOpen, setIsOpen] = useState(false);
  const drilledKeys = listTagKeys(tags, 'drilled');

  function toggleTechnique(techniqueKey: string): void {
    const occurrenceCount = drilledKeys.includes(techniqueKey) ? 0 : 1;
    onChange(setTagCount(tags, { techniqueKey, role: 'drilled', occurrenceCount }));
  }

  return (
    <>
      <ListRow
        title="Drilled"
        value={drilledKeys.map((key) => getTechniqueName(catalog, key)).join(', ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TechniquePickerDialog
          title="Drilled"
          selectedKeys={drilledKeys}
          onPick={toggleTechnique}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const SUBMISSION_ROLES = ['subLanded', 'subSuffered'] as const;
type SubmissionRole = (typeof SUBMISSION_ROLES)[number];

const ROLE_LABELS: Record<SubmissionRole, string> = {
  subLanded: 'Landed',
  subSuffered: 'Suffered',
};

export function SubmissionsField({ tags, onChange }: TagFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [role, setRole] = useState<SubmissionRole>('subLanded');

  const summary = SUBMISSION_ROLES.filter((option) => sumOccurrences(tags, option) > 0)
    .map((option) => `${sumOccurrences(tags, option)} ${ROLE_LABELS[option].toLowerCase()}`)
    .join(', ');

  function setCount(techniqueKey: string, occurrenceCount: number): void {
    onChange(setTagCount(tags, { techniqueKey, role, occurrenceCount }));
  }

  return (
    <>
      <ListRow title="Submissions" value={summary} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TechniquePickerDialog
          title="Submissions"
          category="submission"
          selectedKeys={listTagKeys(tags, role)}
          onPick={(techniqueKey) => setCount(techniqueKey, 1)}
          onClose={() => setIsOpen(false)}
          header={
            <SegmentedControl
              label="Outcome"
              options={SUBMISSION_ROLES}
              value={role}
              onChange={setRole}
              formatOption={(option) => ROLE_LABELS[option]}
            />
          }
          renderSelectedControl={({ key, name }) => (
            <Stepper
              label={name}
              value={getTagCount(tags, key, role)}
              max={MAX_OCCURRENCE_COUNT}
              onChange={(count) => setCount(key, count)}
              style={styles.stepper}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
