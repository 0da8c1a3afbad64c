import type { Page } from '@playwright/test';

import { press } from './app';

type MediaFile = { name: string; mimeType: string; buffer: Buffer };

/** Draws `text` as on a whiteboard, and returns it as a PNG photo or a short WebM clip. */
export async function createMediaFile(
  page: Page,
  kind: 'photo' | 'clip',
  text: string,
): Promise<MediaFile> {
  const bytes = await page.evaluate(
    async ([isClip, label]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 540 });
      const context = canvas.getContext('2d')!;
      function drawFrame(): void {
        context.fillStyle = isClip ? 'steelblue' : 'whitesmoke';
        context.fillRect(0, 0, canvas.width, canvas.height);
        Object.assign(context, { fillStyle: 'navy', font: '80px serif', textAlign: 'center' });
        context.fillText(label, canvas.width / 2, canvas.height / 2);
      }
      drawFrame();
      const blob = await new Promise<Blob | null>((resolve) => {
        if (!isClip) {
          canvas.toBlob(resolve);
          return;
        }
        const recorder = new MediaRecorder(canvas.captureStream());
        const interval = setInterval(drawFrame, 50);
        recorder.ondataavailable = ({ data }) => {
          clearInterval(interval);
          resolve(data);
        };
        recorder.onstart = () => setTimeout(() => recorder.stop(), 1000);
        recorder.start();
      });
      return [...new Uint8Array(await blob!.arrayBuffer())];
    },
    [kind === 'clip', text] as const,
  );
  const [name, mimeType] =
    kind === 'clip' ? ['clip.webm', 'video/webm'] : ['photo.png', 'image/png'];
  return { name, mimeType, buffer: Buffer.from(bytes) };
}

/** Answers the open source dialog with `files`, or with the file at that path. */
export async function chooseFromLibrary(page: Page, files: MediaFile[] | string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose from library');
  await (await chooser).setFiles(files);
}
