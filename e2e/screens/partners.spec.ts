import { readFile } from 'node:fs/promises';

import {
  completeOnboarding,
  getControl,
  navigateTo,
  openApp,
  press,
  SCREENSHOT_TIME,
  setSubscription,
  test,
} from '../support/app';
import { installCamera, showToCamera } from '../support/camera';
import { captureScreen } from '../support/capture';

const LONG_NAME = 'Maria Eduarda Vasconcelos de Albuquerque';

test('partners and their records', async ({ page }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await press(page, 'Menu');
  await press(page, /^Partners/);
  await getControl(page, /^Jonas, /).waitFor();
  await captureScreen(page, 'partners');
  await press(page, 'By belt');
  await page.getByText(/^Your record/).waitFor();
  await captureScreen(page, 'partners-by-belt');
  await press(page, 'By partner');
  await press(page, /^Jonas, /);
  await getControl(page, /^Trend/).waitFor();
  await captureScreen(page, 'partner-free');
  await setSubscription(page, 'pro');
  await getControl(page, '1 year').waitFor();
  await captureScreen(page, 'partner');
  await press(page, 'More');
  await press(page, 'Merge a duplicate');
  await press(page, /^Amara/);
  await captureScreen(page, 'partner-merge');
});

test('cards and the scanner', async ({ page }) => {
  await installCamera(page);
  await openApp(page, { now: SCREENSHOT_TIME });
  await completeOnboarding(page, LONG_NAME);
  await navigateTo(page, '/partners');
  await page.getByText('No partners yet').waitFor();
  await captureScreen(page, 'partners-empty');
  await press(page, 'Add partner');
  await page.getByLabel('Name').fill(LONG_NAME);
  await press(page, 'Purple belt');
  await captureScreen(page, 'partner-form');
  await press(page, 'Save');
  await press(page, /^Maria/);
  await page.getByText('No rounds together yet').waitFor();
  await captureScreen(page, 'partner-no-rounds');
  await press(page, 'Back');
  await press(page, 'My card');
  const cardImage = await page.getByTestId('qr-code').screenshot();
  await captureScreen(page, 'my-card');
  await press(page, 'Scan their card');
  await page.getByLabel('Camera viewfinder').waitFor();
  await captureScreen(page, 'scan-card');
  await showToCamera(page, await readFile('e2e/support/url-qr-code.png'));
  await page.getByText('Not a partner card').waitFor();
  await captureScreen(page, 'scan-card-error');
  await showToCamera(page, cardImage);
  await getControl(page, 'Add as someone new').waitFor();
  await captureScreen(page, 'scan-card-same-person');
});

test('the scanner without camera permission', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openApp(page);
  await completeOnboarding(page);
  await navigateTo(page, '/partners');
  await press(page, 'Scan card');
  await page.getByText('Camera access is off').waitFor();
  await captureScreen(page, 'scan-card-denied');
});
