import type { Page } from '@playwright/test';

import type { Account } from '@/domain/account';

import { press } from './app';
import { readSignInCode } from '../../dev/emulators/admin';

/** Signs in through the sign-in sheet, which must be open. */
export async function signInWithCode(page: Page, { email }: Account): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await press(page, 'Send code');
  const codeField = page.getByLabel('Code', { exact: true });
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
}

/** Signs in without a code, for a test that is about something else. */
export async function signInDirectly(page: Page, { uid }: Account): Promise<void> {
  await page.evaluate((accountUid) => globalThis.devControls?.signIn(accountUid), uid);
}

/** Waits until the display of the open account sheet shows `headline`. */
export async function waitForSyncStatus(page: Page, headline: string): Promise<void> {
  await page.getByLabel(`Cloud sync: ${headline}`).waitFor({ timeout: 90_000 });
}
