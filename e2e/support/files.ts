import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { press } from './app';

export type TestFile = { name: string; buffer: Buffer };

/** Presses `controlName` and answers the file picker that it opens with `file`. */
export async function chooseFile(
  page: Page,
  controlName: string | RegExp,
  file: TestFile,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(page, controlName);
  await (await chooser).setFiles({ ...file, mimeType: 'application/octet-stream' });
}

/** Presses `controlName` and returns the file that it downloads. */
export async function downloadFile(page: Page, controlName: string): Promise<TestFile> {
  const event = page.waitForEvent('download');
  await press(page, controlName);
  const download = await event;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
