import { completeOnboarding, expect, getControl, openApp, press, test } from '../support/app';

test('the timer resumes after a reload and ends in a saved session', async ({ page }) => {
  await openApp(page, { now: new Date(2027, 0, 15, 18, 33) });
  await completeOnboarding(page);
  await press(page, 'Timer');
  await press(page, 'Start');
  await getControl(page, 'Pause').waitFor();

  await page.reload();
  await getControl(page, 'Pause').waitFor();
  await page.clock.fastForward('01:00:00');
  await press(page, 'Save');

  await expect(getControl(page, /^Last session: Gi class, Fri 18:30, 59 minutes/)).toBeVisible();
});
