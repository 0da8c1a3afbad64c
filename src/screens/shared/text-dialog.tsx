import type { ReactNode } from 'react';
import { z } from 'zod';

import { Dialog } from '@/components/dialog/dialog';
import { Button } from '@/components/sheet/button';
import { DraftNotice } from '@/components/sheet/draft-notice';
import { Notice } from '@/components/sheet/notice';
import { TextField } from '@/components/sheet/text-field';
import type { Transaction } from '@/db/database';
import { useDraftForm } from '@/hooks/use-draft-form';

type TextDialogProps = {
  title: string;
  label: string;
  draftKey: string;
  schema: z.ZodString;
  initialText: string;
  save: (transaction: Transaction, text: string) => Promise<unknown>;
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
    save: (transaction, { text }) => save(transaction, text),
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
