import { type BrowserContext, type Locator, type Page, test as baseTest } from '@playwright/test';

import type { DemoLogSize } from '../../dev/demo/demo-log';
import type {} from '../../dev/menu/dev-controls';

export { expect } from '@playwright/test';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]', ''];

/** Blocks every request that is not to loopback. Call it on each context that a test creates. */
export async function blockExternalRequests(context: BrowserContext): Promise<void> {
  await context.route(
    (url) => !LOOPBACK_HOSTS.includes(url.hostname),
    (route) => route.abort(),
  );
}

export const test = baseTest.extend({
  context: async ({ context }, provide) => {
    await blockExternalRequests(context);
    await provide(context);
  },
});

/** Friday 15 January 2027, 20:00: the time at which screenshots are taken. */
export const SCREENSHOT_TIME = new Date(2027, 0, 15, 20, 0);

type OpenAppOptions = {
  /** Without a demo log the app opens on onboarding. */
  demoLog?: DemoLogSize;
  /** Starts the page's clock here. Leave it out for sync, which compares it with the server's. */
  now?: Date;
};

/** Opens the dev entry, and returns the demo profile's id when a demo log is loaded. */
export async function openApp(
  page: Page,
  { demoLog, now }: OpenAppOptions = {},
): Promise<string | undefined> {
  if (now) {
    await page.clock.install({ time: now });
  }
  await page.goto('/');
  await page.waitForFunction(() => globalThis.devControls);
  if (!demoLog) {
    return undefined;
  }
  const profileId = await page.evaluate(
    (size) => globalThis.devControls?.loadDemoLog(size),
    demoLog,
  );
  await getControl(page, 'Log').waitFor();
  return profileId;
}

/** Opens `path` without reloading the page. */
export async function navigateTo(page: Page, path: string): Promise<void> {
  await page.evaluate((target) => globalThis.devControls?.navigate(target), path);
}

/** Returns the control named `name`. With several, it is the last, which a dialog's is. */
export function getControl(page: Page, name: string | RegExp): Locator {
  const options = { name, exact: true };
  return page
    .getByRole('button', options)
    .or(page.getByRole('radio', options))
    .or(page.getByRole('checkbox', options))
    .or(page.getByRole('switch', options))
    .last();
}

export async function press(page: Page, name: string | RegExp): Promise<void> {
  await getControl(page, name).click();
}

/** Completes onboarding with its defaults. */
export async function completeOnboarding(page: Page, name = 'Alex'): Promise<void> {
  await page.getByLabel('Name').fill(name);
  for (const label of ['Continue', 'Continue', 'Continue', 'Start my log']) {
    await press(page, label);
  }
  await getControl(page, 'Log').waitFor();
}

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Gives the fake store a subscription that is active or has expired, and waits for the app. */
export async function setSubscription(page: Page, state: 'pro' | 'expired'): Promise<void> {
  const offset = state === 'pro' ? YEAR_MS : -1000;
  await page.evaluate(
    (offsetMs) => globalThis.devControls?.setProExpiry(Date.now() + offsetMs),
    offset,
  );
}
