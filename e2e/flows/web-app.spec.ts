import type { Page } from '@playwright/test';

import type { Account } from '@/domain/account';

import { createTestAccount, getEmulatorAdmin } from '../../dev/emulators/admin';
import { grantPro } from '../../functions/admin/commands';
import { signInWithCode, waitForSyncStatus } from '../support/account';
import {
  completeOnboarding,
  expect,
  getControl,
  navigateTo,
  openApp,
  press,
  test,
} from '../support/app';
import { DESKTOP_VIEWPORT, openWebApp } from '../support/web-app';

test.use({ viewport: DESKTOP_VIEWPORT });

async function startSubscriberLog(page: Page): Promise<Account> {
  const account = await createTestAccount({ proDayCount: 30 });
  await openWebApp(page, account);
  await page.getByText('What is your name?').waitFor();
  await completeOnboarding(page);
  return account;
}

test.describe('the gate', () => {
  test('hides a kept copy of the log after a sign-out, at any address', async ({ page }) => {
    await startSubscriberLog(page);
    await navigateTo(page, '/account');
    await press(page, 'Sign out');
    await press(page, 'Sign out and keep the copy');
    await page.getByText('Not signed in').waitFor();
    await page.goto('/history');
    await expect(page.getByText('Your training log, at a desk')).toBeVisible();
    await expect(page.getByText('Alex')).toHaveCount(0);
  });

  test('opens the log again after its copy was removed', async ({ page }) => {
    const account = await startSubscriberLog(page);
    await navigateTo(page, '/account');
    await waitForSyncStatus(page, 'Synced');
    await press(page, 'Sign out');
    await press(page, 'Sign out and remove the copy');
    await page.getByText('Not signed in').waitFor();
    await press(page, 'Close');
    await page.getByText('Your training log, at a desk').waitFor();
    await press(page, 'Sign in');
    await signInWithCode(page, account);
    await expect(page.getByText('Alex', { exact: true })).toBeVisible();
  });

  test('refuses a save after expiry', async ({ page }) => {
    const account = await startSubscriberLog(page);
    await grantPro(getEmulatorAdmin(), account.uid, Date.now() - 1000);
    await page.getByText(/^Read-only/).waitFor();
    await press(page, 'Log');
    await press(page, 'Save');
    await expect(page.getByText(/needs an active Matside Pro/)).toBeVisible();
  });
});

test.describe('the desktop layout', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await completeOnboarding(page);
  });

  test('follows the panel’s buttons and the browser’s Back beside a sheet', async ({ page }) => {
    await press(page, 'Log');
    await getControl(page, 'Save').waitFor();
    await press(page, 'History');
    await expect(page).toHaveURL('/history');
    await page.goBack();
    await expect(page).toHaveURL('/log');
    await expect(getControl(page, 'Save')).toBeVisible();
  });

  test('logs a session by keyboard', async ({ page }) => {
    await getControl(page, 'Log').press('Enter');
    await getControl(page, '1.5 h').press('Space');
    await getControl(page, 'Save').press('Enter');
    await expect(page.getByLabel(/^1 session and 90 minutes/)).toBeVisible();
  });

  test('closes a dialog and then its sheet on Escape', async ({ page }) => {
    await press(page, 'Log');
    await press(page, /^Drilled/);
    await getControl(page, 'Done').press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL('/log');
    await page.keyboard.press('Escape');
    await expect(page).toHaveURL('/');
  });

  test('opens in a second tab once the first has closed', async ({ page, context }) => {
    const secondTab = await context.newPage();
    await secondTab.goto('/');
    await secondTab.getByText('Matside is open in another tab').waitFor();
    await page.close();
    await press(secondTab, 'Try again');
    await expect(getControl(secondTab, 'Log')).toBeVisible();
  });
});
