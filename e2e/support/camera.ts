import type { Page } from '@playwright/test';

declare global {
  var cameraCanvas: HTMLCanvasElement;
}

/** Gives the page a camera that films a canvas. Call it before the app is opened. */
export async function installCamera(page: Page): Promise<void> {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 720 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'darkslategray';
    context.fillRect(0, 0, canvas.width, canvas.height);
    // A canvas emits a frame only when it is drawn on.
    setInterval(() => context.drawImage(canvas, 0, 0), 100);
    globalThis.cameraCanvas = canvas;
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  });
}

/** Holds the PNG `image` in front of the camera of `installCamera`. */
export async function showToCamera(page: Page, image: Buffer): Promise<void> {
  await page.evaluate(async (base64) => {
    const picture = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await picture.decode();
    globalThis.cameraCanvas.getContext('2d')!.drawImage(picture, 150, 150, 420, 420);
  }, image.toString('base64'));
}
