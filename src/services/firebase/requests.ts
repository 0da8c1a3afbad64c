import { type Functions, httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import { REFUSAL_REASONS } from '@/domain/account';

import { BackendError, type BackendFailure } from '../backend';

const REQUEST_TIMEOUT_MS = 15_000;

const FAILURE_BY_CODE: Record<string, BackendFailure> = {
  'permission-denied': 'denied',
  'invalid-argument': 'denied',
  'auth/user-disabled': 'signed-out',
  'auth/user-not-found': 'signed-out',
  'auth/user-token-expired': 'signed-out',
  'auth/invalid-refresh-token': 'signed-out',
};

const refusalSchema = z.object({ details: z.object({ reason: z.enum(REFUSAL_REASONS) }) });
const errorCodeSchema = z.object({ code: z.string() });

export function toBackendError(cause: unknown): BackendError {
  if (cause instanceof BackendError) {
    return cause;
  }
  const reason = refusalSchema.safeParse(cause).data?.details.reason;
  const code = errorCodeSchema.safeParse(cause).data?.code ?? '';
  return new BackendError(reason ?? FAILURE_BY_CODE[code] ?? 'unreachable', { cause });
}

/** Awaits `request` for at most `timeoutMs`, and turns any failure into a `BackendError`. */
export function awaitRequest<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BackendError('unreachable')), timeoutMs);
    request
      .then(resolve, (error: unknown) => reject(toBackendError(error)))
      .finally(() => clearTimeout(timer));
  });
}

export async function callFunction<Result>(
  functions: Functions,
  name: string,
  data?: object,
): Promise<Result> {
  const response = await awaitRequest(httpsCallable<unknown, Result>(functions, name)(data));
  return response.data;
}
