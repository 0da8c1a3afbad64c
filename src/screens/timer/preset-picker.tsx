import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { Dialog } from '@/components/dialog/dialog';
import { Button } from '@/components/sheet/button';
import { ChipGroup, ChoiceChip } from '@/components/sheet/choice-chip';
import { Notice } from '@/components/sheet/notice';
import { TextField } from '@/components/sheet/text-field';
import { useSnackbar } from '@/components/snackbar';
import { deleteTimerPreset, saveTimerPreset, TIMER_PRESETS } from '@/db/repositories/timer';
import { nameSchema } from '@/domain/records/fields';
import {
  BUILT_IN_PRESETS,
  getPlanError,
  isSamePlan,
  type TimerPlan,
  type TimerPreset,
} from '@/domain/timer-plan';
import { useLocalValue } from '@/hooks/use-database-query';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useWrite } from '@/hooks/use-write';

type SavePresetDialogProps = { plan: TimerPlan; takenNames: string[]; onClose: () => void };

function SavePresetDialog({ plan, takenNames, onClose }: SavePresetDialogProps): ReactNode {
  const form = useDraftForm({
    draftKey: 'timerPreset',
    schema: z.object({
      name: nameSchema.refine(
        (name) => !takenNames.includes(name),
        'Another preset has this name.',
      ),
    }),
    initialValues: { name: '' },
    save: (transaction, { name }) => saveTimerPreset(transaction, { name, plan }),
    onSaved: onClose,
  });
  return (
    <Dialog
      title="Save preset"
      onClose={onClose}
      footer={<Button label="Save" isWide onPress={form.submit} />}
    >
      <TextField
        label="Name"
        autoFocus
        returnKeyType="done"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(name) => form.setValues({ name })}
        onSubmitEditing={form.submit}
      />
      {form.saveError && <Notice tone="error" message={form.saveError} />}
    </Dialog>
  );
}

type PresetPickerProps = { plan: TimerPlan; onChange: (plan: TimerPlan) => void };

export function PresetPicker({ plan, onChange }: PresetPickerProps): ReactNode {
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const savedPresets = useLocalValue(TIMER_PRESETS) ?? [];
  const [isSaving, setIsSaving] = useState(false);

  const presets = [...BUILT_IN_PRESETS, ...savedPresets];
  const selectedPreset = presets.find((preset) => isSamePlan(preset.plan, plan));

  async function deletePreset(preset: TimerPreset): Promise<void> {
    if (await write((transaction) => deleteTimerPreset(transaction, preset.name))) {
      showSnackbar({
        message: 'Preset deleted',
        action: {
          label: 'Undo',
          onPress: () => void write((transaction) => saveTimerPreset(transaction, preset)),
        },
      });
    }
  }

  return (
    <ChipGroup>
      {presets.map((preset) => (
        <ChoiceChip
          key={preset.name}
          label={preset.name}
          isSelected={preset === selectedPreset}
          onPress={() => onChange(preset.plan)}
        />
      ))}
      {!selectedPreset && getPlanError(plan) === null && (
        <ChoiceChip label="Save preset" icon={Plus} onPress={() => setIsSaving(true)} />
      )}
      {selectedPreset && savedPresets.includes(selectedPreset) && (
        <ChoiceChip
          label="Delete preset"
          icon={Trash}
          onPress={() => void deletePreset(selectedPreset)}
        />
      )}
      {isSaving && (
        <SavePresetDialog
          plan={plan}
          takenNames={presets.map(({ name }) => name)}
          onClose={() => setIsSaving(false)}
        />
      )}
    </ChipGroup>
  );
}
