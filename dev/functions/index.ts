import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getMailboxReference } from './mailbox';
import { createFunctions } from '../../functions/src/create-functions';
import { parseFakeReceipt } from '../stand-ins/fake-receipt';

const app = initializeApp();
const firestore = getFirestore(app);

export const {
  getServerTime,
  requestSignInCode,
  verifySignInCode,
  verifyEntitlement,
  deleteAccount,
  purgeDeletedAccount,
  finishAccountDeletions,
} = createFunctions({
  auth: getAuth(app),
  firestore,
  getNow: Date.now,
  async sendMail(mail) {
    console.log(`Mail to ${mail.to}: ${mail.subject}`);
    await getMailboxReference(firestore, mail.to).set(mail);
  },
  receiptVerifier: { verify: async (receipt) => parseFakeReceipt(receipt) },
  // The stand-in media store keeps its files on the device, out of the server's reach.
  deleteUserMedia: null,
});
