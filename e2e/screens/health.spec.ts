import type { Page } from '@playwright/test';

import type { FakeHealthState } from '../../dev/stand-ins/fake-health-store';
import {
  getControl,
  navigateTo,
  openApp,
  press,
  SCREENSHOT_TIME,
  setSubscription,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';

async function setHealthState(page: Page, state: Partial<FakeHealthState>): Promise<void> {
  await page.evaluate((changes) => globalThis.devControls?.healthStore.setState(changes), state);
}

test('health and watch', async ({ page }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await setSubscription(page, 'pro');
  await setHealthState(page, { access: 'installRequired' });
  await navigateTo(page, '/health');
  await getControl(page, 'Install').waitFor();
  await captureScreen(page, 'health-install');
  await press(page, 'Close');
  await page.waitForURL('/');

  await setHealthState(page, { access: 'notGranted', promptAnswer: 'notGranted' });
  await navigateTo(page, '/health');
  await getControl(page, 'Apple Health').waitFor();
  await captureScreen(page, 'health-off');
  await press(page, 'Apple Health');
  await getControl(page, 'Open').waitFor();
  await captureScreen(page, 'health-refused');

  await setHealthState(page, { promptAnswer: 'granted' });
  await press(page, 'Apple Health');
  await page.getByText('Workouts are up to date').waitFor();
  await captureScreen(page, 'health');
  await press(page, /^Log the workout of Sun 3 Jan/);
  await page.getByText(/^Your watch recorded 3 minutes/).waitFor();
  await captureScreen(page, 'health-short-workout');
  await press(page, 'Close');
  await getControl(page, /^Log the watch workout/).waitFor();
  await captureScreen(page, 'home-watch-workout');

  await navigateTo(page, '/health');
  await setHealthState(page, { workouts: [] });
  await press(page, 'Check again');
  await page.getByText('No martial-arts workouts').waitFor();
  await captureScreen(page, 'health-empty');
  await setHealthState(page, { isFailing: true });
  await press(page, 'Check again');
  await getControl(page, 'Try again').waitFor();
  await captureScreen(page, 'health-error');
  await setSubscription(page, 'expired');
  await getControl(page, 'Renew').waitFor();
  await captureScreen(page, 'health-read-only');
});
