import { z } from 'zod';

import { BELTS, MAX_STRIPE_COUNT } from '../belt';

export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 120;

/** Record ids are Firestore document ids, so they contain no slash. */
export const idSchema = z.string().regex(/^[\w:-]{1,200}$/);
export const techniqueKeySchema = z.string().regex(/^[\w-]{1,80}$/);
export const localDateSchema = z.iso.date('Pick a date.');
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();
export const beltSchema = z.enum(BELTS);
export const stripesSchema = z.int().min(0).max(MAX_STRIPE_COUNT);

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, `Use ${maxLength.toLocaleString('en')} characters or fewer.`);
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.');
export const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a name.');
