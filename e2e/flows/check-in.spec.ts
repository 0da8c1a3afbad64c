import type { Page } from '@playwright/test';

import { createTestAccount } from '../../dev/emulators/admin';
import { signInWithCode } from '../support/account';
import {
  blockExternalRequests,
  completeOnboarding,
  expect,
  getControl,
  navigateTo,
  openApp,
  press,
  test,
} from '../support/app';
import { installCamera, showToCamera } from '../support/camera';
import {
  addChildren,
  DESKTOP_VIEWPORT,
  openWebApp,
  isFirestoreUrl,
  seedClass,
} from '../support/web-app';

const HTML_TEXT = '<img src=x onerror="document.title=1"><b>Elbow</b> & knee';

/** Opens the class list of a new instructor who has one class, and returns its code. */
async function openClassList(page: Page): Promise<string> {
  const account = await createTestAccount({ isInstructor: true });
  const code = await seedClass({ ownerUid: account.uid });
  await openWebApp(page, account);
  await navigateTo(page, '/instructor');
  return code;
}

test('a published class reaches a child’s log through its QR code', async ({ page, browser }) => {
  test.slow();
  const desktop = await browser.newContext({ viewport: DESKTOP_VIEWPORT });
  await blockExternalRequests(desktop);
  const instructor = await desktop.newPage();
  await openWebApp(instructor);
  await press(instructor, 'Publish a class');
  await press(instructor, 'Sign in');
  await signInWithCode(instructor, await createTestAccount({ isInstructor: true }));
  await press(instructor, 'New class');
  await instructor.getByLabel('Club').fill('Northside');
  await instructor.getByLabel(/^Notes/).fill('Keep the elbow tight.');
  await press(instructor, 'Add technique');
  await instructor.getByRole('dialog').getByRole('textbox').fill('kimura');
  await press(instructor, 'Kimura');
  await press(instructor, 'Done');
  await press(instructor, 'Publish class');
  const qrCode = instructor.getByRole('img', { name: 'Class QR code' });
  await qrCode.locator('svg').waitFor();

  await installCamera(page);
  await openApp(page);
  await completeOnboarding(page);
  await addChildren(page, ['Mia', 'Leo']);
  await showToCamera(page, await qrCode.screenshot());
  await press(page, 'Check in');
  await press(page, 'Mia');
  await press(page, 'Leo');
  await press(page, 'Check in 3 people');
  await press(page, 'Save');
  await press(page, 'Menu');
  await press(page, 'Mia');
  await page.getByText(/^Mia: /).waitFor();
  await press(page, /^Last session/);

  await expect(page.getByText('Mia’s log')).toBeVisible();
  await expect(page.getByText('Keep the elbow tight.')).toBeVisible();
  await expect(getControl(page, 'Kimura')).toBeVisible();
  await desktop.close();
});

test('an instructor’s HTML stays text on the code page and in the log', async ({ page }) => {
  const code = await seedClass({ clubName: HTML_TEXT, instructorNotes: HTML_TEXT });
  await openApp(page, { demoLog: 'small' });
  await navigateTo(page, `/class/${code}`);
  await expect(page.getByText(HTML_TEXT)).toHaveCount(2);

  await page.goto(`/check-in?code=${code}`);
  await page.getByText('From the instructor').waitFor();
  await press(page, 'Check in');
  await expect(page.getByLabel('Notes')).toHaveValue(HTML_TEXT);
  await expect(page.locator('img[src="x"], b')).toHaveCount(0);
});

test.describe('an instructor', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('edits a class', async ({ page }) => {
    const code = await openClassList(page);
    await press(page, `Edit ${code}`);
    await press(page, 'Open mat');
    await press(page, 'Save');
    await expect(getControl(page, new RegExp(`^Show code ${code}: No-gi open mat`))).toBeVisible();
  });

  test('deletes a class', async ({ page }) => {
    const code = await openClassList(page);
    await press(page, `Delete ${code}`);
    await press(page, 'Delete class');
    await page.getByText('No classes yet').waitFor();
    await navigateTo(page, `/class/${code}`);
    await expect(page.getByText('No class has this code')).toBeVisible();
  });

  test('keeps the notes through a failed publish and a reload', async ({ page }) => {
    await openClassList(page);
    await press(page, 'New class');
    await page.getByLabel(/^Notes/).fill('Half guard');
    await page.route(isFirestoreUrl, (route) => route.abort());
    await press(page, 'Publish class');
    await page.getByText(/The server did not answer/).waitFor();
    await page.unroute(isFirestoreUrl);
    await page.reload();
    await expect(page.getByLabel(/^Notes/)).toHaveValue('Half guard');
  });
});
