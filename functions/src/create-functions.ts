import type { CloudFunction } from 'firebase-functions';
import {
  type FirestoreEvent,
  onDocumentCreated,
  type QueryDocumentSnapshot,
} from 'firebase-functions/firestore';
import { type CallableOptions, type HttpsFunction, onCall } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import {
  codeRequestSchema,
  codeVerificationSchema,
  receiptVerificationSchema,
} from '@/domain/account';

import { finishAccountDeletions, markAccountDeleted, purgeAccount } from './account-deletion';
import { applyReceipt } from './entitlements';
import { getCallerUid, parseRequest } from './requests';
import type { FunctionServices } from './services';
import { redeemSignInCode, sendSignInCode } from './sign-in';

const PURGE_TIMEOUT_SECONDS = 540;

type CallableName =
  | 'getServerTime'
  | 'requestSignInCode'
  | 'verifySignInCode'
  | 'verifyEntitlement'
  | 'deleteAccount';

type BackendFunctions = Record<CallableName, HttpsFunction> & {
  purgeDeletedAccount: CloudFunction<
    FirestoreEvent<QueryDocumentSnapshot | undefined, { uid: string }>
  >;
  finishAccountDeletions: ScheduleFunction;
};

/** `mailSecrets` are the secrets that `services.sendMail` reads. */
export function createFunctions(
  services: FunctionServices,
  mailSecrets: CallableOptions['secrets'] = [],
): BackendFunctions {
  return {
    getServerTime: onCall(() => ({ now: services.getNow() })),

    requestSignInCode: onCall({ secrets: mailSecrets }, (request) =>
      sendSignInCode(services, parseRequest(request, codeRequestSchema)),
    ),

    verifySignInCode: onCall(async (request) => ({
      token: await redeemSignInCode(services, parseRequest(request, codeVerificationSchema)),
    })),

    verifyEntitlement: onCall((request) => {
      const uid = getCallerUid(request);
      return applyReceipt(services, uid, parseRequest(request, receiptVerificationSchema).receipt);
    }),

    deleteAccount: onCall((request) => markAccountDeleted(services, getCallerUid(request))),

    purgeDeletedAccount: onDocumentCreated<'accountDeletions/{uid}'>(
      { document: 'accountDeletions/{uid}', retry: true, timeoutSeconds: PURGE_TIMEOUT_SECONDS },
      (event) => purgeAccount(services, event.params.uid),
    ),

    finishAccountDeletions: onSchedule(
      { schedule: 'every day 03:00', timeoutSeconds: PURGE_TIMEOUT_SECONDS },
      () => finishAccountDeletions(services),
    ),
  };
}
