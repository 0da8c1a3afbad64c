import type { CDPSession, Page } from '@playwright/test';

import { completeOnboarding, expect, getControl, openApp, press, test } from '../support/app';

const SUNDAY_SESSION = /^Gi class, Sunday 7 June 2026/;

/** Unlike Playwright's `timezoneId`, this can change while the page keeps its database. */
async function setTimeZone(session: CDPSession, timezoneId: string): Promise<void> {
  await session.send('Emulation.setTimezoneOverride', { timezoneId });
}

/** Taps the heatmap's last row, Sunday, in the column `weekCount` weeks before the current one. */
async function tapHeatmapSunday(page: Page, weekCount: number): Promise<void> {
  await press(page, /^Progress/);
  const grid = page.getByTestId('heatmap-grid').last();
  await grid.waitFor();
  const pitch = ((await grid.boundingBox())?.width ?? 0) / 26;
  await grid.click({ position: { x: (25.5 - weekCount) * pitch, y: 6.5 * pitch } });
}

test.describe('a session on Sunday 2026-06-07 at 19:30 in Los Angeles', () => {
  let session: CDPSession;

  test.beforeEach(async ({ page }) => {
    session = await page.context().newCDPSession(page);
    await setTimeZone(session, 'America/Los_Angeles');
    await openApp(page, { now: new Date('2026-06-07T19:30:00-07:00') });
    await completeOnboarding(page);
    await press(page, 'Log');
    await press(page, /^Start hour/);
    await press(page, '19');
    await press(page, /^Start minute/);
    await press(page, '30');
    await press(page, 'Save');
    await page.getByRole('img', { name: /^1 session and/ }).waitFor();
  });

  async function expectStoredDate(page: Page, weekLabel: string, weekCount: number): Promise<void> {
    await press(page, 'History');
    await expect(page.getByRole('heading', { name: weekLabel })).toBeVisible();
    await press(page, SUNDAY_SESSION);
    await press(page, 'Edit');
    await expect(getControl(page, /^Start hour.*19/)).toBeVisible();
    await press(page, 'Pick date from calendar');
    await expect(getControl(page, 'Sunday 7 June 2026')).toBeChecked();

    await page.goto('/');
    await tapHeatmapSunday(page, weekCount);
    await expect(getControl(page, SUNDAY_SESSION)).toBeVisible();
  }

  test('is on 06-07 in week 23, in the form, History and the heatmap', async ({ page }) => {
    await expect(page.getByText('Week 23')).toBeVisible();
    await expectStoredDate(page, 'This week', 0);
  });

  test('is unchanged after moving to Singapore', async ({ page }) => {
    await setTimeZone(session, 'Asia/Singapore');
    await page.goto('/');
    await expect(page.getByText('Week 24')).toBeVisible();
    await expectStoredDate(page, '1 to 7 Jun', 1);
  });
});

test.describe('in Berlin at 00:30 on 2026-03-30, after the 23-hour day', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('"Yesterday" is 2026-03-29', async ({ page }) => {
    await openApp(page, { now: new Date('2026-03-30T00:30:00+02:00') });
    await completeOnboarding(page);
    await press(page, 'Log');
    await press(page, 'Yesterday');
    await press(page, 'Save');
    await press(page, 'History');
    await expect(getControl(page, /^Gi class, Sunday 29 March 2026/)).toBeVisible();
  });
});
