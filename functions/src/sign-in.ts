import { createHash, randomBytes, randomInt, scryptSync, timingSafeEqual } from 'node:crypto';

import { type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  type CodeRequest,
  type CodeVerification,
  type RefusalReason,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@/domain/account';

import { createRefusal } from './requests';
import type { FunctionServices, Mail } from './services';
import { getOrCreateUser } from './users';

export const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MIN * 60_000;
export const MAX_ATTEMPT_COUNT = 5;
export const MAX_SEND_COUNT = 5;
export const SEND_WINDOW_MS = 60 * 60_000;

type SignInState = {
  /** Null once the code is used. */
  code: { hash: Buffer; salt: Buffer; expiresAt: number; attemptCount: number } | null;
  sendTimes: number[];
  /** The field of Firestore's time-to-live policy. */
  deleteAt: Timestamp;
};

export function getSignInStateReference(firestore: Firestore, email: string): DocumentReference {
  return firestore.doc(`signInCodes/${createHash('sha256').update(email).digest('hex')}`);
}

function hashCode(code: string, salt: Buffer): Buffer {
  return scryptSync(code, salt, 32);
}

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Matside code`,
    text:
      `Enter ${code} in Matside to sign in. It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.\n\n` +
      'If you did not ask for it, ignore this email.',
  };
}

/** Mails a new code, which replaces any earlier code of the address. */
export async function sendSignInCode(
  { firestore, getNow, sendMail }: FunctionServices,
  { email }: CodeRequest,
): Promise<void> {
  const now = getNow();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(16);
  const hash = hashCode(code, salt);
  const reference = getSignInStateReference(firestore, email);

  await firestore.runTransaction(async (transaction) => {
    const state = (await transaction.get(reference)).data() as SignInState | undefined;
    const sendTimes = state?.sendTimes.filter((time) => time > now - SEND_WINDOW_MS) ?? [];
    if (sendTimes.length >= MAX_SEND_COUNT) {
      throw createRefusal('send-limit');
    }
    transaction.set(reference, {
      code: { hash, salt, expiresAt: now + CODE_LIFETIME_MS, attemptCount: 0 },
      sendTimes: [...sendTimes, now],
      deleteAt: Timestamp.fromMillis(now + SEND_WINDOW_MS),
    } satisfies SignInState);
  });

  try {
    await sendMail(createCodeMail(email, code));
  } catch (error) {
    logger.error('sendMail failed', error);
    throw createRefusal('mail-failed');
  }
}

/** Uses up the code and returns a custom token for the address's user. */
export async function redeemSignInCode(
  services: FunctionServices,
  { email, code }: CodeVerification,
): Promise<string> {
  const { auth, firestore, getNow } = services;
  const reference = getSignInStateReference(firestore, email);

  // The reason is returned, because a throw would roll back the attempt count.
  const reason = await firestore.runTransaction<RefusalReason | null>(async (transaction) => {
    const state = (await transaction.get(reference)).data() as SignInState | undefined;
    const storedCode = state?.code;
    if (!storedCode || getNow() >= storedCode.expiresAt) {
      return 'expired-code';
    }
    if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) {
      return 'attempt-limit';
    }
    if (!timingSafeEqual(hashCode(code, storedCode.salt), storedCode.hash)) {
      transaction.update(reference, { 'code.attemptCount': storedCode.attemptCount + 1 });
      return 'wrong-code';
    }
    transaction.update(reference, { code: null });
    return null;
  });
  if (reason) {
    throw createRefusal(reason);
  }

  const user = await getOrCreateUser(services, email);
  return auth.createCustomToken(user.uid);
}
