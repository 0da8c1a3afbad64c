import { toLocalDate } from '@/domain/local-date';

import { createDemoCompetition } from '../../dev/demo/competition';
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

test('tournaments and matches', async ({ page }) => {
  const profileId = (await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME })) ?? '';
  await setSubscription(page, 'pro');
  await navigateTo(page, '/competition');
  await page.getByText('No tournaments yet').waitFor();
  await captureScreen(page, 'competition-empty');
  await press(page, 'Add tournament');
  await press(page, 'Save');
  await captureScreen(page, 'tournament-form-error');
  await press(page, 'Back');

  await page.evaluate(
    async ({ tournaments, matches }) => {
      await globalThis.devControls?.saveRecords('tournaments', tournaments);
      await globalThis.devControls?.saveRecords('matches', matches);
    },
    createDemoCompetition(profileId, toLocalDate(SCREENSHOT_TIME)),
  );
  await captureScreen(page, 'competition');
  await press(page, /^Northern/);
  await getControl(page, /^R. Costa/).waitFor();
  await captureScreen(page, 'tournament');
  await press(page, /^Tomasz/);
  await getControl(page, 'Edit').waitFor();
  await captureScreen(page, 'match');
  await press(page, 'Edit');
  await getControl(page, 'Save').waitFor();
  await captureScreen(page, 'match-form');

  await setSubscription(page, 'expired');
  await navigateTo(page, '/tournaments/demo-tournament-0');
  await page.getByText('No matches yet').waitFor();
  await captureScreen(page, 'tournament-read-only');
});

test('the scoreboard', async ({ page }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await setSubscription(page, 'pro');
  await navigateTo(page, '/scoreboard');
  await press(page, '6 min match, options');
  await press(page, /^Opponent ?Add name/);
  await page.getByLabel('Name', { exact: true }).fill('R. Costa');
  await press(page, 'Save');
  for (const name of [
    'Start',
    '3 points for Alex',
    '4 points for Alex',
    '4 points for R. Costa',
    'Advantage for R. Costa',
    'Penalty for R. Costa',
  ]) {
    await press(page, name);
  }
  await page.getByLabel('R. Costa: 4 points, 1 advantage, 1 penalty').waitFor();
  await page.clock.fastForward('03:30');
  await captureScreen(page, 'scoreboard');
  await press(page, '6 min match, options');
  await captureScreen(page, 'scoreboard-options');
  await press(page, 'Close');
  await press(page, 'Submission by Alex');
  await getControl(page, 'Save match').waitFor();
  await captureScreen(page, 'scoreboard-result');
  await press(page, 'Save match');
  await press(page, 'Save');
  await captureScreen(page, 'scoreboard-save-error');
  await press(page, 'Close');
  await setSubscription(page, 'expired');
  await getControl(page, 'Renew').waitFor();
  await captureScreen(page, 'scoreboard-read-only');
});
