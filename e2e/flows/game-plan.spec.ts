import type { Locator, Page } from '@playwright/test';

import {
  expect,
  getControl,
  navigateTo,
  openApp,
  press,
  setSubscription,
  test,
} from '../support/app';

const getChart = (page: Page): Locator => page.getByRole('img', { name: /^Flowchart/ });
const getNode = (page: Page, label: string): Locator =>
  getChart(page).getByText(label, { exact: true });

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test('a dragged step moves with its arrow, and Undo returns it', async ({ page }) => {
  await openApp(page, { demoLog: 'small' });
  await setSubscription(page, 'pro');
  await navigateTo(page, '/game-plans');
  await press(page, /^Copy the starter plan/);
  await expect(getChart(page).locator('svg:has(ellipse)')).toHaveCount(9);
  const node = getNode(page, 'Arm triangle');
  const arrows = getChart(page).locator('path').first();
  const start = await getCenter(node);
  const arrowPath = await arrows.getAttribute('d');

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 100, start.y, { steps: 10 });
  await page.mouse.up();
  await expect(getControl(page, 'Undo edit')).toBeEnabled();
  expect((await getCenter(node)).x).toBeGreaterThan(start.x + 60);
  await expect(arrows).not.toHaveAttribute('d', arrowPath!);

  await press(page, 'Undo edit');
  await expect(arrows).toHaveAttribute('d', arrowPath!);
});
