import { toLocalDate } from '@/domain/local-date';

import { createDemoInjuries } from '../../dev/demo/injuries';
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

test('injuries', async ({ page }) => {
  const profileId = (await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME })) ?? '';
  await setSubscription(page, 'pro');
  await navigateTo(page, '/injuries');
  await page.getByText('No active injuries').waitFor();
  await captureScreen(page, 'injuries-empty');
  await press(page, 'Add injury');
  await captureScreen(page, 'injury-body-map');
  await press(page, 'Right elbow');
  await getControl(page, 'Save').waitFor();
  await captureScreen(page, 'injury-form');
  await press(page, 'Back');

  await page.evaluate(
    (injuries) => globalThis.devControls?.saveRecords('injuries', injuries),
    createDemoInjuries(profileId, toLocalDate(SCREENSHOT_TIME)),
  );
  await captureScreen(page, 'injuries');
  await press(page, 'Check in');
  await press(page, 'Left knee today, severity 2');
  await captureScreen(page, 'injury-check-in');
  await press(page, /^Left knee, /);
  await getControl(page, 'Mark healed').waitFor();
  await captureScreen(page, 'injury');

  await setSubscription(page, 'expired');
  await press(page, 'Mark healed');
  await getControl(page, 'Mark active').waitFor();
  await captureScreen(page, 'injury-healed-read-only');
});
