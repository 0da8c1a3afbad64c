import type { Page } from '@playwright/test';

import { getControl, navigateTo, openApp, press, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { addChildren, isFirestoreUrl, seedClass } from '../support/web-app';

const DAY_MS = 24 * 60 * 60_000;

async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Class code').fill(code);
  await press(page, 'Continue');
}

test('check-in', async ({ page }) => {
  const code = await seedClass({
    instructorNotes: 'Break the posture first. Keep the elbow tight and climb high on the back.',
  });
  const earlierCode = await seedClass({
    startsAt: Date.now() - 3 * DAY_MS,
    format: 'openmat',
    clubName: 'Academia Internacional de Jiu-Jitsu Brasileiro e Luta Livre de São José do Norte',
  });
  await openApp(page, { demoLog: 'small' });
  await addChildren(page, ['Mia', 'Maximilian Featherstonehaugh']);
  await press(page, 'Check in');
  await getControl(page, 'Enter code').waitFor();
  await captureScreen(page, 'check-in-no-camera');
  await press(page, 'Enter code');
  await enterCode(page, 'K7M2Q0');
  await captureScreen(page, 'check-in-code-error');
  await enterCode(page, earlierCode);
  await page.getByText(/not today’s/).waitFor();
  await captureScreen(page, 'check-in-other-day');
  await press(page, 'Back');
  await press(page, 'Enter code');
  await enterCode(page, code);
  await press(page, 'Mia');
  await captureScreen(page, 'check-in-profiles');
  await press(page, 'Check in 2 people');
  await getControl(page, 'Save').waitFor();
  await captureScreen(page, 'check-in-session');
});

test('pending check-in', async ({ page }) => {
  const code = await seedClass({ startsAt: Date.now() - 3 * DAY_MS });
  await openApp(page, { demoLog: 'small' });
  await page.route(isFirestoreUrl, (route) => route.abort());
  await navigateTo(page, `/check-in?code=${code}`);
  await page.getByText('No connection').waitFor();
  await captureScreen(page, 'check-in-offline');
  await press(page, 'Check in');
  await press(page, 'Save');
  await getControl(page, /^Check-in pending/).waitFor();
  await captureScreen(page, 'check-in-pending-home');
  await page.unroute(isFirestoreUrl);
  await page.reload();
  await press(page, /^Confirm check-in/);
  await getControl(page, 'Use that class').waitFor();
  await captureScreen(page, 'check-in-pending-other-day');
});
