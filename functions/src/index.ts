import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

import { createFunctions } from './create-functions';

const region = defineString('FUNCTIONS_REGION', { default: 'us-central1' });
const mailFrom = defineString('MAIL_FROM', { description: 'The sender of sign-in codes' });
const smtpUrl = defineSecret('SMTP_URL');

setGlobalOptions({ region, maxInstances: 10 });

const app = initializeApp();

export const {
  getServerTime,
  requestSignInCode,
  verifySignInCode,
  verifyEntitlement,
  deleteAccount,
  purgeDeletedAccount,
  finishAccountDeletions,
} = createFunctions(
  {
    auth: getAuth(app),
    firestore: getFirestore(app),
    getNow: Date.now,
    async sendMail(mail) {
      await createTransport(smtpUrl.value()).sendMail({ ...mail, from: mailFrom.value() });
    },
    receiptVerifier: null,
    deleteUserMedia: null,
  },
  [smtpUrl],
);
