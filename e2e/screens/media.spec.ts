import { mkdir, truncate, writeFile } from 'node:fs/promises';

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
import { chooseFromLibrary, createMediaFile } from '../support/media';

test('videos', async ({ page }, testInfo) => {
  const profileId = await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await setSubscription(page, 'pro');
  await navigateTo(page, '/techniques/kimura/videos');
  await page.getByText(/^No videos for/).waitFor();
  await captureScreen(page, 'videos-empty');

  await press(page, 'Add link');
  await page.getByLabel('YouTube or Vimeo link').fill('https://example.com/kimura');
  await press(page, 'Save');
  await page.getByText('Only YouTube and Vimeo links can be added.').waitFor();
  await captureScreen(page, 'videos-add-link-error');
  await page.getByLabel('YouTube or Vimeo link').fill('https://youtu.be/abcdefghijk?t=95');
  await page.getByLabel('Name').fill('Kimura trap from half guard, with the three follow-ups');
  await press(page, 'Save');
  await page.evaluate(
    (id) =>
      globalThis.devControls?.saveRecords('videoLinks', [
        {
          id: 'remote-clip',
          profileId: id!,
          techniqueKey: 'kimura',
          kind: 'clip',
          title: 'Final at the open',
          url: '',
          mediaKey: 'remote-clip.mp4',
          createdAt: Date.parse('2026-11-21'),
        },
      ]),
    profileId,
  );
  await expect(page.locator('iframe')).toHaveCount(0);
  await captureScreen(page, 'videos');
  await press(page, /^Play Kimura trap/);
  await expect(page.locator('iframe')).toHaveAttribute('src', /embed\/abcdefghijk.*start=95/);

  const clip = await createMediaFile(page, 'clip', 'Drill');
  await press(page, 'Add clip');
  await chooseFromLibrary(page, [clip]);
  await press(page, '0.5×');
  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 0.5);
  await captureScreen(page, 'videos-clip');

  const largeClipPath = testInfo.outputPath('large.mp4');
  await mkdir(testInfo.outputDir, { recursive: true });
  await writeFile(largeClipPath, '');
  await truncate(largeClipPath, 200_000_001);
  await press(page, /^Final at the open/);
  await press(page, 'Add clip');
  await chooseFromLibrary(page, largeClipPath);
  await page.getByText(/This clip is 201 MB/).waitFor();
  await captureScreen(page, 'videos-clip-too-large');

  await setSubscription(page, 'expired');
  await getControl(page, 'Renew').waitFor();
  await captureScreen(page, 'videos-read-only');
  await press(page, /^Options for Kimura trap/);
  await captureScreen(page, 'videos-menu');
});

test('notebook photos and dictation', async ({ page }) => {
  // The browser's recognizer needs a microphone and its vendor's service. This one is refused once.
  await page.addInitScript(() => {
    class ScriptedRecognition extends EventTarget {
      static startCount = 0;
      start(): void {
        ScriptedRecognition.startCount += 1;
        if (ScriptedRecognition.startCount === 1) {
          this.dispatchEvent(Object.assign(new Event('error'), { error: 'not-allowed' }));
          this.stop();
          return;
        }
        const phrase = [{ transcript: 'Keep the elbow tight and walk the hips away' }];
        const event = Object.assign(new Event('result'), { resultIndex: 0, results: [phrase] });
        setTimeout(() => this.dispatchEvent(event));
      }
      stop(): void {
        this.dispatchEvent(new Event('end'));
      }
      abort(): void {
        this.stop();
      }
    }
    Object.assign(globalThis, { webkitSpeechRecognition: ScriptedRecognition });
  });
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await setSubscription(page, 'pro');
  await navigateTo(page, '/notebook/new-note');

  await press(page, 'Dictate');
  await captureScreen(page, 'dictation-question');
  await press(page, 'Dictate online');
  await page.getByText(/access is off/).waitFor();
  await captureScreen(page, 'dictation-denied');
  await press(page, 'Dictate');
  await page.getByText(/^Keep the elbow/).waitFor();
  await captureScreen(page, 'dictation');
  await press(page, 'Stop');
  await expect(page.getByLabel('Text', { exact: true })).toHaveValue(/^Keep the elbow.*away$/);

  const photos = await Promise.all(
    ['1 Grip', '2 Angle', '3 Finish'].map((text) => createMediaFile(page, 'photo', text)),
  );
  await press(page, 'Add photo');
  await captureScreen(page, 'note-photo-source');
  await chooseFromLibrary(page, photos);
  await getControl(page, 'Photo 3').scrollIntoViewIfNeeded();
  await captureScreen(page, 'note-photos');
  await press(page, 'Photo 1');
  await press(page, 'Next photo');
  await page.getByText('Photo 2 of 3').waitFor();
  await captureScreen(page, 'photo-viewer');

  const photo = page.getByRole('dialog').getByRole('img', { name: /^Photo/ });
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 5 });
  await page.mouse.up();
  await page.getByText('Photo 3 of 3').waitFor();
  await press(page, 'Zoom');
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(900);
});
