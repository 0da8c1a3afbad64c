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
  /** Read on the first render. A new record's id belongs here, so a retry reuses it. */
  initialValues: Values;
  /**
   * Set it when `initialValues` is a stored record that sync can change. Each field then follows
   * `initialValues` until the user edits it, so a save does not revert another device's change.
   */
  followsInitialValues?: boolean;
  /** Runs before `save`, outside the transaction, for values that a server stores. */
  send?: (values: Values) => Promise<unknown>;
  save?: (transaction: Transaction, values: Values) => Promise<unknown>;
  onSaved?: (values: Values) => void;
};

type Draft<Values> = Values & { editedFields?: string[] };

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
  followsInitialValues,
  send,
  save,
  onSaved,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const drafts = useDraftStore();
  const [restoredDraft] = useState(() => drafts.getDraft(draftKey) as Draft<Values> | undefined);
  const [isDraftRestored, setIsDraftRestored] = useState(restoredDraft !== undefined);
  const [editedFields, setEditedFields] = useState(restoredDraft?.editedFields ?? []);
  const [saveError, setSaveError] = useState<string | null>(null);
  // True from a submit until it fails or a field changes.
  const isSubmitLocked = useRef(false);

  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: { ...initialValues, ...restoredDraft } as DefaultValues<Values>,
  });
  const formValues = useWatch({ control: form.control }) as Values;
  const editedValues = Object.fromEntries(editedFields.map((name) => [name, formValues[name]]));
  const values = followsInitialValues ? { ...initialValues, ...editedValues } : formValues;
  const errors = Object.fromEntries(
    Object.entries(form.formState.errors).map(([name, error]) => [name, error?.message]),
  ) as DraftForm<Values>['errors'];

  function showSaveError(error: unknown): void {
    setSaveError(describeWriteError(error));
  }

  function assignFields(changes: Partial<Values>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as FieldPath<Values>, value as PathValue<Values, FieldPath<Values>>, {
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  function setValues(changes: Partial<Values>): void {
    isSubmitLocked.current = false;
    assignFields(changes);
    const previousDraft = drafts.getDraft(draftKey) as Draft<Values> | undefined;
    const fields = [...new Set([...(previousDraft?.editedFields ?? []), ...Object.keys(changes)])];
    setEditedFields(fields);
    drafts.saveDraft(draftKey, { ...form.getValues(), editedFields: fields }).catch(showSaveError);
  }

  function discardDraft(): void {
    form.reset(initialValues);
    setEditedFields([]);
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
      if (followsInitialValues) {
        assignFields(values);
      }
      void form.handleSubmit(commitValues, rejectSubmit)();
    }
  }

  return { values, errors, saveError, isDraftRestored, setValues, discardDraft, submit };
}
