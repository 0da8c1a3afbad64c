import { unzipSync } from 'fflate';

import { expect, navigateTo, openApp, press, setSubscription, test } from '../support/app';
import { downloadFile } from '../support/files';

const PHOTO_KEY = 'photo.png';

test.beforeEach(async ({ page }) => {
  const profileId = (await openApp(page, { demoLog: 'small' })) ?? '';
  await setSubscription(page, 'pro');
  await page.evaluate(
    async ([id, key]) => {
      const canvas = new OffscreenCanvas(1800, 1200);
      canvas.getContext('2d')?.fillRect(0, 0, 900, 600);
      const root = await navigator.storage.getDirectory();
      const directory = await root.getDirectoryHandle('media', { create: true });
      const file = await directory.getFileHandle(key, { create: true });
      await (await canvas.convertToBlob()).stream().pipeTo(await file.createWritable());
      await globalThis.devControls?.saveRecords('notes', [
        {
          id: 'note',
          profileId: id,
          date: '2026-12-01',
          title: 'Seminar',
          body: '',
          tags: [],
          techniqueKey: null,
          photoKeys: [key],
          isConflictedCopy: false,
        },
      ]);
    },
    [profileId, PHOTO_KEY],
  );
});

test('the PDF frame holds the notebook’s photo, scaled down', async ({ page }) => {
  // Headless Chromium has no print dialog, and would end printing and remove the frame at once.
  await page.addInitScript(() => {
    window.print = () => undefined;
  });
  await navigateTo(page, '/export');
  await press(page, 'Export PDF');
  const photo = page.frameLocator('iframe[title^="matside-alex"]').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 900);
});

test('a backup holds the notebook’s photo', async ({ page }) => {
  await navigateTo(page, '/backup');
  await page.getByText('1 file, 1 MB').waitFor();
  const { buffer } = await downloadFile(page, 'Save a backup');
  expect(Object.keys(unzipSync(buffer))).toContain(`media/${PHOTO_KEY}`);
});
