import {
  expect,
  getControl,
  navigateTo,
  openApp,
  press,
  SCREENSHOT_TIME,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';

test('the guide and the glossary', async ({ page }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await navigateTo(page, '/techniques');
  await getControl(page, /^Double leg/)
    .locator('path[fill-rule]')
    .first()
    .waitFor();
  await captureScreen(page, 'guide');
  await press(page, 'Glossary');
  await getControl(page, /^Closed guard/)
    .locator('path[fill-rule]')
    .first()
    .waitFor();
  await captureScreen(page, 'glossary');
  await press(page, /^Closed guard/);
  await page.getByRole('img', { name: 'Drawing of Closed guard' }).waitFor();
  await captureScreen(page, 'glossary-term');
  await press(page, 'Back');
  await press(page, 'By position');
  await page.getByLabel('Technique or term').fill('triang');
  await getControl(page, /^Arm triangle/)
    .locator('path[fill-rule]')
    .first()
    .waitFor();
  await captureScreen(page, 'guide-search');
  await press(page, /^Rear triangle/);
  await getControl(page, /^Videos/).waitFor();
  await captureScreen(page, 'technique-without-drawings');
});

test('a technique', async ({ page }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await navigateTo(page, '/techniques/armbar');
  await press(page, 'Step 4');
  await expect(page.getByRole('img', { name: /step 4 of 4/ })).toBeInViewport();
  await captureScreen(page, 'technique');
  await press(page, 'Enlarge drawing');
  await captureScreen(page, 'technique-zoom');
  await press(page, 'Close');
  await getControl(page, /^Trap and roll/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'technique-details');
});

test('a drawing that fails to download can be retried', async ({ page }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await page.route(/cross-collar-choke/, (route) => route.abort());
  await navigateTo(page, '/techniques/cross-collar-choke');
  await getControl(page, 'Try again').waitFor();
  await captureScreen(page, 'technique-download-error');
  await page.unroute(/cross-collar-choke/);
  await press(page, 'Try again');
  await expect(page.getByRole('img', { name: /step 1 of/ })).toBeVisible();
});
