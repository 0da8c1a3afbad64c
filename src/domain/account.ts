import { z } from 'zod';

// The contract between the app and the Cloud Functions.

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

const EMAIL_MESSAGE = 'Enter an email address, such as alex@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .trim()
    .regex(
      new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
      `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`,
    ),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const receiptVerificationSchema = z.object({ receipt: z.string().min(1).max(200_000) });

export const accountSchema = z.object({ uid: z.string(), email: z.string() });
export type Account = z.infer<typeof accountSchema>;

export const rolesSchema = z.object({ isInstructor: z.boolean() });
export type Roles = z.infer<typeof rolesSchema>;

/** Why a function refused a request. It travels as `details.reason` of the error. */
export const REFUSAL_REASONS = [
  'send-limit',
  'mail-failed',
  'wrong-code',
  'expired-code',
  'attempt-limit',
  'invalid-receipt',
  'account-deleted',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];
