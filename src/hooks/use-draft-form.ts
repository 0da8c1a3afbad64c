import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type PathValue,
  useForm,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod';

import type { Transaction } from '@/db/database';
import { describeWriteError } from '@/domain/user-error';
import { playHaptic } from '@/services/haptics';

import { useDraftStore } from './app-context';

type DraftFormOptions<Values extends FieldValues> = {
  /** Identifies the form's draft, such as `session:<id>`. */
  draftKey: string;
  schema: z.ZodType<Values, Values>;
  /** Read on the first render only. A new record's id belongs here, so a retry reuses it. */
  initialValues: Values;
  /** Runs before `save`, outside the transaction, for values that a server stores. */
  send?: (values: Values) => Promise<unknown>;
  save?: (transaction: Transaction, values: Values) => Promise<unknown>;
  onSaved?: (values: Values) => void;
};

export type DraftForm<Values extends FieldValues> = {
  values: Values;
  /** Validation messages by field, shown from the first submit on. */
  errors: Partial<Record<keyof Values, string>>;
  /** Why the last save failed. */
  saveError: string | null;
  /** True when the form opened with a draft. */
  isDraftRestored: boolean;
  setValues: (changes: Partial<Values>) => void;
  discardDraft: () => void;
  submit: () => void;
};

/** A validated form whose changes survive closing and a kill, and which a double tap saves once. */
export function useDraftForm<Values extends FieldValues>({
  draftKey,
  schema,
  initialValues,
  send,
  save,
  onSaved,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const drafts = useDraftStore();
  const [isDraftRestored, setIsDraftRestored] = useState(drafts.getDraft(draftKey) !== undefined);
  const [saveError, setSaveError] = useState<string | null>(null);
  // True from a submit until it fails or a field changes.
  const isSubmitLocked = useRef(false);

  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: { ...initialValues, ...drafts.getDraft(draftKey) } as DefaultValues<Values>,
  });
  const values = useWatch({ control: form.control }) as Values;
  const errors = Object.fromEntries(
    Object.entries(form.formState.errors).map(([name, error]) => [name, error?.message]),
  ) as DraftForm<Values>['errors'];

  function showSaveError(error: unknown): void {
    setSaveError(describeWriteError(error));
  }

  function setValues(changes: Partial<Values>): void {
    isSubmitLocked.current = false;
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as FieldPath<Values>, value as PathValue<Values, FieldPath<Values>>, {
        shouldValidate: form.formState.isSubmitted,
      });
    }
    drafts.saveDraft(draftKey, form.getValues()).catch(showSaveError);
  }

  function discardDraft(): void {
    form.reset(initialValues);
    setIsDraftRestored(false);
    drafts.discardDraft(draftKey).catch(showSaveError);
  }

  function rejectSubmit(): void {
    isSubmitLocked.current = false;
    playHaptic('error');
  }

  async function commitValues(validValues: Values): Promise<void> {
    try {
      await send?.(validValues);
      await drafts.commitDraft(draftKey, async (transaction) => save?.(transaction, validValues));
    } catch (error) {
      showSaveError(error);
      rejectSubmit();
      return;
    }
    setSaveError(null);
    setIsDraftRestored(false);
    playHaptic('success');
    onSaved?.(validValues);
  }

  function submit(): void {
    if (!isSubmitLocked.current) {
      isSubmitLocked.current = true;
      void form.handleSubmit(commitValues, rejectSubmit)();
    }
  }

  return { values, errors, saveError, isDraftRestored, setValues, discardDraft, submit };
}
