import type { Page } from '@playwright/test';

import { createTestAccount } from '../../dev/emulators/admin';
import { signInDirectly, waitForSyncStatus } from '../support/account';
import { completeOnboarding, expect, navigateTo, openApp, press, test } from '../support/app';
import { chooseFromLibrary, createMediaFile } from '../support/media';

const POLL_OPTIONS = { timeout: 30_000 };

function listStoredKeys(page: Page): Promise<string[] | undefined> {
  return page.evaluate(() => globalThis.devControls?.mediaStore.listKeys());
}

test('a failed upload resumes after a relaunch, and deleting the account removes the clip', async ({
  page,
}) => {
  const account = await createTestAccount({ proDayCount: 30 });
  await openApp(page);
  await completeOnboarding(page);
  await page.evaluate(() => globalThis.devControls?.mediaStore.setReachable(false));
  await signInDirectly(page, account);
  await navigateTo(page, '/account');
  await waitForSyncStatus(page, 'Synced');
  await press(page, 'Close');
  await page.waitForURL('/');

  const clip = await createMediaFile(page, 'clip', 'Drill');
  await navigateTo(page, '/techniques/kimura/videos');
  await press(page, 'Add clip');
  await chooseFromLibrary(page, [clip]);
  await page.getByText('Waiting to upload').waitFor();

  await openApp(page);
  await expect
    .poll(() => listStoredKeys(page), POLL_OPTIONS)
    .toEqual([expect.stringMatching(`^${account.uid}/.*\\.webm$`)]);

  await navigateTo(page, '/account');
  await press(page, 'Delete cloud data and account');
  await press(page, 'Delete account');
  await expect.poll(() => listStoredKeys(page), POLL_OPTIONS).toEqual([]);
});
