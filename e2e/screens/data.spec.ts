import {
  blockExternalRequests,
  completeOnboarding,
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
import { chooseFile, downloadFile } from '../support/files';

const SPREADSHEET = `Jiu-jitsu since 2021

Date;Time;Hours;Type;RPE;Coach;Comments
03/02/2021;6:30 PM;1,5;Gi;6;Marta;First class
05/02/2021;6:30 PM;1;No Gi;8;Leo;
06/02/2021;11:00;2;Gi open mat;7;;Tired
10/02/2021;6:30 PM;all evening;Gi;6;Marta;
12/02/2021;6:30 PM;1:30;No Gi;9;Leo;
2021-02-29;6:30 PM;1;Gi;4;Marta;`;

test('export', async ({ page }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await setSubscription(page, 'pro');
  await navigateTo(page, '/export');
  await page.getByText('100 sessions, with rounds and tags').waitFor();
  await captureScreen(page, 'export');
  expect((await downloadFileAs('Word')).name).toBe('matside-alex-2027-01-15.docx');
  await press(page, 'Dates');
  expect((await downloadFileAs('CSV')).buffer.toString()).toContain(',2027-01-13,');
  await captureScreen(page, 'export-dates');

  async function downloadFileAs(format: string) {
    await press(page, format);
    return downloadFile(page, `Export ${format}`);
  }
});

test('backup, and restore on another device', async ({ page, browser }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await navigateTo(page, '/backup');
  const backup = await downloadFile(page, 'Save a backup');
  await page.getByText('Today', { exact: true }).waitFor();
  await captureScreen(page, 'backup');

  const context = await browser.newContext();
  await blockExternalRequests(context);
  const otherPage = await context.newPage();
  await openApp(otherPage, { now: SCREENSHOT_TIME });
  await completeOnboarding(otherPage);
  await navigateTo(otherPage, '/restore');
  await chooseFile(otherPage, 'Choose a file', {
    ...backup,
    buffer: backup.buffer.subarray(0, 900),
  });
  await otherPage.getByText('This backup is damaged').waitFor();
  await captureScreen(otherPage, 'restore-damaged');
  await chooseFile(otherPage, 'Choose a file', backup);
  await getControl(otherPage, 'Restore').waitFor();
  await captureScreen(otherPage, 'restore-preview');
  await press(otherPage, 'Restore');
  await otherPage.getByText('It held 100 sessions.').waitFor();
  await captureScreen(otherPage, 'restore-done');
  await press(otherPage, 'Open my log');
  await getControl(otherPage, 'Log').waitFor();
  await context.close();
});

test('import', async ({ page }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await navigateTo(page, '/import');
  await getControl(page, 'Choose a file').waitFor();
  await captureScreen(page, 'import');
  const name = 'Jiu-jitsu training log 2021 to 2026 (final version).csv';
  await chooseFile(page, 'Choose a file', { name, buffer: Buffer.from(SPREADSHEET) });
  await page.getByText('Which date is 03/02/2021?').waitFor();
  await captureScreen(page, 'import-questions');
  await press(page, '3 Feb 2021');
  await press(page, '1 to 10');
  await page.getByText('Row 9').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview');
  await press(page, /^Duration/);
  await captureScreen(page, 'import-column');
  await press(page, /^Hours/);
  await press(page, 'Import 4 sessions');
  await getControl(page, 'Undo import').waitFor();
  await captureScreen(page, 'import-done');
});
