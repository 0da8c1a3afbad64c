import {
  completeOnboarding,
  expect,
  getControl,
  navigateTo,
  openApp,
  press,
  test,
} from '../support/app';
import { installCamera, showToCamera } from '../support/camera';

test('the scanner reads My card with no request to another host', async ({ page }) => {
  await installCamera(page);
  await openApp(page);
  await completeOnboarding(page, 'Inês 柔術');
  await navigateTo(page, '/partners');
  await press(page, 'My card');
  await showToCamera(page, await page.getByTestId('qr-code').screenshot());
  await press(page, 'Back');

  await press(page, 'Scan card');

  await expect(getControl(page, /^Inês 柔術, White belt/)).toBeVisible();
});
