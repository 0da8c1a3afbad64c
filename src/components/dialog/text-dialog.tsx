import type { ReactNode } from 'react';
import { z } from 'zod';

import { useDraftForm } from '@/hooks/use-draft-form';

import { Dialog } from './dialog';
import { Button } from '../sheet/button';
import { DraftNotice } from '../sheet/draft-notice';
import { Notice } from '../sheet/notice';
import { TextField } from '../sheet/text-field';

type TextFormOptions = Parameters<typeof useDraftForm<{ text: string }>>[0];

type TextDialogProps = Required<Pick<TextFormOptions, 'draftKey' | 'save'>> & {
  title: string;
  label: string;
  schema: z.ZodString;
  initialText: string;
  onSaved?: () => void;
  /** Also called after a save. */
  onClose: () => void;
  /** A button beside Save. */
  secondaryButton?: ReactNode;
};

/** A form with one line of text, such as a name. */
export function TextDialog({
  title,
  label,
  draftKey,
  schema,
  initialText,
  save,
  onSaved,
  onClose,
  secondaryButton,
}: TextDialogProps): ReactNode {
  const form = useDraftForm({
    draftKey,
    schema: z.object({ text: schema }),
    initialValues: { text: initialText },
    save,
    onSaved() {
      onClose();
      onSaved?.();
    },
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          {secondaryButton}
          <Button label="Save" isWide onPress={form.submit} />
        </>
      }
    >
      <DraftNotice form={form} />
      <TextField
        label={label}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={form.values.text}
        error={form.errors.text}
        onChangeText={(text) => form.setValues({ text })}
        onSubmitEditing={form.submit}
      />
      {form.saveError && <Notice tone="error" message={form.saveError} />}
    </Dialog>
  );
}
