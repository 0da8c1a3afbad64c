import type { Page } from '@playwright/test';

import {
  expect,
  getControl,
  navigateTo,
  openApp,
  press,
  SCREENSHOT_TIME,
  setSubscription,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';

async function openAsPro(page: Page, path: string): Promise<void> {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await setSubscription(page, 'pro');
  await navigateTo(page, path);
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('game plans', async ({ page }) => {
  await openAsPro(page, '/game-plans');
  await page.getByText('No game plans yet').waitFor();
  await captureScreen(page, 'game-plans-empty');
  await press(page, /^Copy the starter plan/);
  const chart = page.getByRole('img', { name: /^Flowchart/ });
  await expect(chart.locator('svg:has(ellipse)')).toHaveCount(9);
  await captureScreen(page, 'game-plan');
  await press(page, 'Outline');
  await captureScreen(page, 'game-plan-outline');
  await press(page, 'Step: Hip bump sweep');
  await captureScreen(page, 'game-plan-step');
  await press(page, 'Add next step');
  await captureScreen(page, 'game-plan-add-step');
  await press(page, 'Closed guard, bottom: Already in this plan');
  await press(page, 'Chart');
  await press(page, 'Arrange steps');
  await setSubscription(page, 'expired');
  await getControl(page, 'Renew').waitFor();
  await captureScreen(page, 'game-plan-read-only');
});

test('issues', async ({ page }) => {
  await openAsPro(page, '/issues');
  await page.getByText('No open issues').waitFor();
  await captureScreen(page, 'issues-empty');
  await press(page, /^Add issue/);
  await press(page, 'New issue');
  await press(page, 'Save');
  await page.getByText('Describe the issue.').waitFor();
  await captureScreen(page, 'issue-error');
  await page
    .getByLabel('What goes wrong')
    .fill('I get flattened in half guard whenever I lose the underhook against heavier partners');
  await press(page, 'Save');
  await getControl(page, 'Open 2').waitFor();
  await captureScreen(page, 'issues');
  await press(page, /defence Caught/);
  await getControl(page, 'Delete issue').waitFor();
  await captureScreen(page, 'issue');
  await press(page, 'Back');
  await setSubscription(page, 'expired');
  await getControl(page, 'Renew').waitFor();
  await captureScreen(page, 'issues-read-only');
});

test('statistics', async ({ page }) => {
  await openAsPro(page, '/statistics');
  await page.getByText('Hours per month').waitFor();
  await captureScreen(page, 'statistics');
  await scrollToHeading(page, 'Taps per round');
  await captureScreen(page, 'statistics-taps');
  await scrollToHeading(page, 'Effort');
  await captureScreen(page, 'statistics-effort');
  await scrollToHeading(page, 'Most drilled');
  await captureScreen(page, 'statistics-drilling');
});
