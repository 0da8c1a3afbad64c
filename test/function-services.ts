import { randomUUID } from 'node:crypto';

import { getEmulatorAdmin } from '../dev/emulators/admin';
import { parseFakeReceipt } from '../dev/stand-ins/fake-receipt';
import type { FunctionServices, Mail } from '../functions/src/services';

export type TestFunctionServices = FunctionServices & { clock: { now: number }; mails: Mail[] };

/** Returns services on an empty emulator project, in which no trigger runs. */
export function createTestFunctionServices(): TestFunctionServices {
  const clock = { now: Date.UTC(2027, 0, 10) };
  const mails: Mail[] = [];
  return {
    ...getEmulatorAdmin(`demo-functions-${randomUUID().slice(0, 8)}`),
    clock,
    mails,
    getNow: () => clock.now,
    sendMail: async (mail) => void mails.push(mail),
    receiptVerifier: { verify: async (receipt) => parseFakeReceipt(receipt) },
    deleteUserMedia: null,
  };
}
