import { completeOnboarding, expect, getControl, openApp, press, test } from '../support/app';

test('a logged session is in History after a reload', async ({ page }) => {
  await openApp(page);
  await completeOnboarding(page);
  await press(page, 'Log');
  await press(page, '1.5 h');
  await press(page, 'Save');
  await page.getByLabel(/^1 session and 90 minutes/).waitFor();

  await page.waitForURL('/');
  await page.reload();
  await press(page, 'History');

  await expect(getControl(page, /^Gi class, .* 90 minutes$/)).toBeVisible();
});

test('closing a sheet that was opened by its address shows Home', async ({ page }) => {
  await openApp(page, { demoLog: 'small' });
  await page.goto('/history');
  await press(page, 'Close');
  await expect(getControl(page, 'Log')).toBeVisible();
});

test('a press outside a dialog closes it', async ({ page }) => {
  await openApp(page, { demoLog: 'small' });
  await press(page, 'Log');
  await press(page, /^Start minute/);
  await page.getByRole('dialog').waitFor();
  await page.mouse.click(195, 200);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
