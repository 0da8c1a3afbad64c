import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
} from 'firebase-functions/https';
import { z } from 'zod';

import type { RefusalReason } from '@/domain/account';

const REFUSALS: Record<RefusalReason, [FunctionsErrorCode, string]> = {
  'send-limit': ['resource-exhausted', 'The hourly limit of codes for this email is reached.'],
  'mail-failed': ['unavailable', 'The mail server did not accept the message.'],
  'wrong-code': ['permission-denied', 'code does not match.'],
  'expired-code': ['failed-precondition', 'email has no unexpired, unused code.'],
  'attempt-limit': ['resource-exhausted', 'The attempt limit for this code is reached.'],
  'invalid-receipt': ['invalid-argument', 'receipt could not be verified.'],
  'account-deleted': ['failed-precondition', 'The account is deleted.'],
};

export function createRefusal(reason: RefusalReason): HttpsError {
  const [code, message] = REFUSALS[reason];
  return new HttpsError(code, message, { reason });
}

export function parseRequest<Data>(request: CallableRequest, schema: z.ZodType<Data>): Data {
  const result = schema.safeParse(request.data);
  if (!result.success) {
    throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  }
  return result.data;
}

export function getCallerUid(request: CallableRequest): string {
  if (!request.auth) {
    throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
  }
  return request.auth.uid;
}
