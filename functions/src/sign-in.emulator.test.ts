import type { RefusalReason } from '@/domain/account';
import { createTestFunctionServices, type TestFunctionServices } from '@test/function-services';

import { markAccountDeleted } from './account-deletion';
import {
  CODE_LIFETIME_MS,
  getSignInStateReference,
  MAX_ATTEMPT_COUNT,
  MAX_SEND_COUNT,
  redeemSignInCode,
  SEND_WINDOW_MS,
  sendSignInCode,
} from './sign-in';

const email = 'alex@matside.test';
let services: TestFunctionServices;

beforeEach(() => {
  services = createTestFunctionServices();
});

async function requestCode(): Promise<string> {
  await sendSignInCode(services, { email });
  return /\d{6}/.exec(services.mails.at(-1)!.text)![0];
}

async function signIn(code: string): Promise<string> {
  const token = await redeemSignInCode(services, { email, code });
  return JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString()).uid;
}

async function expectRefusal(request: Promise<unknown>, reason: RefusalReason): Promise<void> {
  await expect(request).rejects.toMatchObject({ details: { reason } });
}

it('creates the user of a new address', async () => {
  const uid = await signIn(await requestCode());
  expect((await services.auth.getUser(uid)).email).toBe(email);
});

it('signs an address in to the same user each time', async () => {
  expect(await signIn(await requestCode())).toBe(await signIn(await requestCode()));
});

it('gives the address of a deleted account a new user', async () => {
  const deletedUid = await signIn(await requestCode());
  await markAccountDeleted(services, deletedUid);
  expect(await signIn(await requestCode())).not.toBe(deletedUid);
});

it('stores neither the code nor the address', async () => {
  const code = await requestCode();
  const state = await getSignInStateReference(services.firestore, email).get();
  const storedText = state.id + JSON.stringify(state.data());
  expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
});

it('accepts a code once', async () => {
  const code = await requestCode();
  await signIn(code);
  await expectRefusal(signIn(code), 'expired-code');
});

it('refuses a code after 10 minutes', async () => {
  const code = await requestCode();
  services.clock.now += CODE_LIFETIME_MS;
  await expectRefusal(signIn(code), 'expired-code');
});

it('refuses the right code after five wrong attempts', async () => {
  const code = await requestCode();
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    await expectRefusal(signIn(code === '000000' ? '000001' : '000000'), 'wrong-code');
  }
  await expectRefusal(signIn(code), 'attempt-limit');
});

it('sends an address five codes an hour', async () => {
  for (let sendCount = 0; sendCount < MAX_SEND_COUNT; sendCount++) {
    await requestCode();
  }
  await expectRefusal(requestCode(), 'send-limit');
  services.clock.now += SEND_WINDOW_MS;
  await requestCode();
  expect(services.mails).toHaveLength(MAX_SEND_COUNT + 1);
});
