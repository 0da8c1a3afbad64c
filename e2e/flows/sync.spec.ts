import type { Page } from '@playwright/test';

import { createTestAccount } from '../../dev/emulators/admin';
import { signInDirectly, signInWithCode, waitForSyncStatus } from '../support/account';
import {
  blockExternalRequests,
  completeOnboarding,
  expect,
  getControl,
  navigateTo,
  openApp,
  press,
  test,
} from '../support/app';

async function logSession(page: Page): Promise<void> {
  await press(page, 'Log');
  await press(page, 'Save');
  await getControl(page, 'Log').waitFor();
  await page.waitForURL('/');
}

async function openSession(page: Page): Promise<void> {
  await press(page, 'History');
  await press(page, /^Gi class, /);
}

test('acceptance check 9: an offline edit appears on a second device after reconnecting', async ({
  page: phone,
  browser,
}) => {
  const account = await createTestAccount({ proDayCount: 30 });
  await openApp(phone);
  await completeOnboarding(phone);
  await logSession(phone);
  await navigateTo(phone, '/account');
  await press(phone, 'Sign in');
  await signInWithCode(phone, account);
  await waitForSyncStatus(phone, 'Synced');
  await press(phone, 'Close');

  const secondContext = await browser.newContext();
  await blockExternalRequests(secondContext);
  const tablet = await secondContext.newPage();
  await openApp(tablet);
  await press(tablet, 'Sign in');
  await signInWithCode(tablet, account);
  await waitForSyncStatus(tablet, 'Synced');
  await press(tablet, 'Close');
  await openSession(tablet);

  await openSession(phone);
  await press(phone, 'Edit');
  await phone.getByLabel('Notes').waitFor();
  await phone.context().setOffline(true);
  await phone.getByLabel('Notes').fill('Knee slice from half guard');
  await press(phone, 'Save');
  await getControl(phone, 'Edit').waitFor();
  await expect(tablet.getByText('Knee slice from half guard')).toBeHidden();

  await phone.context().setOffline(false);
  await expect(tablet.getByText('Knee slice from half guard').last()).toBeVisible();
  await secondContext.close();
});

test('a sign-in survives a reload, and signing out can remove the local copy', async ({ page }) => {
  await openApp(page);
  await completeOnboarding(page);
  await signInDirectly(page, await createTestAccount({ proDayCount: 30 }));
  await page.goto('/account');
  await waitForSyncStatus(page, 'Synced');

  await press(page, 'Sign out');
  await press(page, 'Sign out and remove the copy');
  await page.getByText('Not signed in').waitFor();
  await page.goto('/');

  await expect(page.getByLabel('Name')).toBeVisible();
});

test('a free user’s app makes no request beyond its own files', async ({ page, baseURL }) => {
  const requestUrls: string[] = [];
  page.context().on('request', (request) => requestUrls.push(request.url()));

  await openApp(page);
  await completeOnboarding(page);
  await logSession(page);
  await page.reload();
  await getControl(page, 'Log').waitFor();
  await navigateTo(page, '/account');
  await press(page, 'Sign in');
  await getControl(page, 'Send code').waitFor();
  await navigateTo(page, '/paywall');
  await getControl(page, 'Subscribe').waitFor();

  const origins = new Set(requestUrls.map((url) => new URL(url).origin));
  expect([...origins]).toEqual([baseURL]);
});
