import type { Page } from '@playwright/test';

import { createTestAccount, readSignInCode } from '../../dev/emulators/admin';
import { EMULATOR_PORTS } from '../../dev/emulators/config';
import type { StoreMode } from '../../dev/stand-ins/fake-billing';
import { signInDirectly, waitForSyncStatus } from '../support/account';
import {
  completeOnboarding,
  expect,
  getControl,
  navigateTo,
  openApp,
  press,
  SCREENSHOT_TIME,
  setSubscription,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';

async function setStoreMode(page: Page, mode: StoreMode): Promise<void> {
  await page.evaluate((nextMode) => globalThis.devControls?.billing.setMode(nextMode), mode);
}

test('the paywall and the subscription', async ({ page }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await navigateTo(page, '/subscription');
  await getControl(page, 'See prices').waitFor();
  await captureScreen(page, 'subscription-free');

  await setStoreMode(page, 'unreachable');
  await navigateTo(page, '/paywall?feature=injuries');
  await getControl(page, 'Try again').waitFor();
  await captureScreen(page, 'paywall-failed');
  await setStoreMode(page, 'cancelling');
  await press(page, 'Try again');
  await getControl(page, 'Subscribe').waitFor();
  await captureScreen(page, 'paywall');
  await press(page, 'Subscribe');
  await page.getByText('Purchase cancelled').waitFor();
  await captureScreen(page, 'paywall-cancelled');
  await press(page, 'Close');

  await setStoreMode(page, 'unavailable');
  await press(page, 'See prices');
  await page.getByText('Buying Pro is not available').waitFor();
  await captureScreen(page, 'paywall-unavailable');

  await setStoreMode(page, 'working');
  await setSubscription(page, 'pro');
  await page.getByLabel('Yearly plan: Pro').waitFor();
  await captureScreen(page, 'subscription-pro');
  await setSubscription(page, 'expired');
  await getControl(page, 'Renew').waitFor();
  await captureScreen(page, 'subscription-expired');
});

test('signing in and the first sync', async ({ page }) => {
  test.slow();
  const { email } = await createTestAccount({ proDayCount: 30 });
  await openApp(page, { demoLog: 'small' });
  await navigateTo(page, '/account');
  await page.getByText('Not signed in').waitFor();
  await captureScreen(page, 'account-signed-out');
  await press(page, 'Sign in');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await captureScreen(page, 'sign-in-email');
  await press(page, 'Send code');
  await page.getByText('Check your email').waitFor();
  const code = await readSignInCode(email);
  await page.getByLabel('Code', { exact: true }).fill(code === '482913' ? '482914' : '482913');
  await page.getByText('That code is not right').waitFor();
  await captureScreen(page, 'sign-in-wrong-code');

  // Holds the upload after its first 20 commits, which leaves the progress bar part filled.
  let commitCount = 0;
  const heldCommits: (() => Promise<void>)[] = [];
  const commitUrl = /documents:commit/;
  await page.route(commitUrl, async (route) => {
    if (++commitCount > 20) {
      heldCommits.push(() => route.continue());
    } else {
      await route.continue();
    }
  });
  await page.getByLabel('Code', { exact: true }).fill(code);
  await expect.poll(() => heldCommits.length, { timeout: 90_000 }).toBeGreaterThan(0);
  await captureScreen(page, 'account-uploading');
  commitCount = -Infinity;
  await Promise.all(heldCommits.map((continueCommit) => continueCommit()));

  await waitForSyncStatus(page, 'Synced');
  await captureScreen(page, 'account-synced');
  await press(page, 'Delete cloud data and account');
  await captureScreen(page, 'account-delete');
  await press(page, 'Delete account');
  await page.getByText('Your account is deleted').waitFor();
  await captureScreen(page, 'account-deleted');

  await signInDirectly(page, await createTestAccount({ proDayCount: 30 }));
  await waitForSyncStatus(page, 'Waiting');
  await captureScreen(page, 'account-other-account');
});

test('sync that is paused or offline', async ({ page }) => {
  await openApp(page);
  await completeOnboarding(page);
  await signInDirectly(page, await createTestAccount({ proDayCount: -1 }));
  await navigateTo(page, '/account');
  await waitForSyncStatus(page, 'Paused');
  await captureScreen(page, 'account-paused');

  await page.route(
    (url) => url.port === String(EMULATOR_PORTS.functionsPort),
    (route) => route.abort(),
  );
  await setSubscription(page, 'pro');
  await waitForSyncStatus(page, 'Offline');
  await captureScreen(page, 'account-offline');
  await press(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
});
