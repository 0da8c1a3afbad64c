import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  completeOnboarding,
  expect,
  getControl,
  navigateTo,
  openApp,
  press,
  SCREENSHOT_TIME,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';

/** The offset of the image's width in a PNG header. */
const PNG_WIDTH_OFFSET = 16;

/** Presses Share and returns the width of the captured image, which is kept as a screenshot. */
async function captureSharedImage(page: Page, name: string): Promise<number> {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share')]);
  if (process.env.SAVE_SCREENSHOTS) {
    await download.saveAs(`screenshots/share-images/${name}.png`);
  }
  return (await readFile(await download.path())).readUInt32BE(PNG_WIDTH_OFFSET);
}

test('Progress with no session and with one', async ({ page }) => {
  await openApp(page, { now: SCREENSHOT_TIME });
  await completeOnboarding(page);
  await press(page, /^Progress/);
  await getControl(page, 'Log a session').waitFor();
  await captureScreen(page, 'progress-empty');
  await press(page, 'Log a session');
  await press(page, 'Save');
  await getControl(page, /^Statistics/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-one-session');
  await press(page, 'Share a month');
  await page.getByRole('img', { name: /^1 session in January/ }).waitFor();
  await captureScreen(page, 'share-month-one-session');
});

test('Progress and its share images', async ({ page }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await press(page, /^Progress/);
  await getControl(page, 'Browse days').waitFor();
  await captureScreen(page, 'progress');
  await press(page, 'Browse days');
  await getControl(page, /^(Gi|No-gi) /).waitFor();
  await captureScreen(page, 'progress-day');
  await press(page, 'Back');
  await getControl(page, /^Statistics/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-end');

  await press(page, '100 sessions: Share');
  await page.getByRole('img', { name: /^100 sessions, / }).waitFor();
  await captureScreen(page, 'share-milestone');
  expect(await captureSharedImage(page, 'milestone')).toBeGreaterThanOrEqual(1080);
  await press(page, 'Done');

  await press(page, 'Share a month');
  await press(page, 'January 2027');
  await captureScreen(page, 'share-month-picker');
  await press(page, 'September 2026');
  await page.getByRole('img', { name: /sessions in September/ }).waitFor();
  await captureScreen(page, 'share-month');
  expect(await captureSharedImage(page, 'month')).toBeGreaterThanOrEqual(1080);
});

test('promotions', async ({ page }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await press(page, /^Promotions/);
  await getControl(page, /^White belt/).waitFor();
  await captureScreen(page, 'promotions');
  await press(page, /^White belt/);
  await press(page, 'Today');
  await captureScreen(page, 'promotion-out-of-order');
  await press(page, 'Back');
  await press(page, 'Add promotion');
  await getControl(page, 'Save').waitFor();
  await captureScreen(page, 'promotion-add');
  await press(page, 'Save');
  await page.getByRole('heading', { name: 'Stripe 3' }).waitFor();
  await captureScreen(page, 'promoted-stripe');
  await press(page, 'Done');
  await press(page, 'Add promotion');
  await press(page, 'Belt: Blue');
  await press(page, 'Purple belt');
  await press(page, 'Save');
  await page.getByText('At Blue belt').waitFor();
  await captureScreen(page, 'promoted-belt');
});

test('Progress after twenty years', async ({ page }) => {
  test.skip(
    !process.env.SAVE_SCREENSHOTS,
    'Loading 5,220 sessions in a browser is too slow for CI',
  );
  test.slow();
  await openApp(page, { demoLog: 'large', now: SCREENSHOT_TIME });
  await navigateTo(page, '/progress');
  await getControl(page, 'Browse days').waitFor();
  await captureScreen(page, 'progress-twenty-years');
  await getControl(page, 'Stripes and promotions').scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-twenty-years-belts');
});
