import { createTestAccount, getEmulatorAdmin } from '../../dev/emulators/admin';
import { grantPro } from '../../functions/admin/commands';
import { signInDirectly } from '../support/account';
import {
  completeOnboarding,
  getControl,
  openApp,
  press,
  SCREENSHOT_TIME,
  setSubscription,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { DESKTOP_VIEWPORT, openWebApp, seedClass } from '../support/web-app';

const DAY_MS = 24 * 60 * 60_000;
const A4_VIEWPORT = { width: 794, height: 1123 };

test.use({ viewport: DESKTOP_VIEWPORT, deviceScaleFactor: 1 });

test('desktop log', async ({ page, context }) => {
  await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME });
  await setSubscription(page, 'pro');
  await getControl(page, /^Gi class, /).waitFor();
  await captureScreen(page, 'home');
  await press(page, 'Log');
  await getControl(page, 'Save').waitFor();
  await page.keyboard.press('Tab');
  await captureScreen(page, 'log-session');
  await press(page, /^Drilled/);
  await captureScreen(page, 'technique-picker');
  await press(page, 'Close');
  await press(page, /^Progress, /);
  await page.getByRole('heading', { name: 'Progress' }).waitFor();
  await captureScreen(page, 'progress');

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await getControl(secondTab, 'Try again').waitFor();
  await captureScreen(secondTab, 'second-tab');
});

test('desktop landing', async ({ page }) => {
  await openWebApp(page);
  await captureScreen(page, 'landing');
  await press(page, 'Sign in');
  await getControl(page, 'Send code').waitFor();
  await captureScreen(page, 'sign-in');
  await press(page, 'Close');
  await signInDirectly(page, await createTestAccount());
  await page.getByText('The web app is part of Pro').waitFor();
  await captureScreen(page, 'landing-without-pro');
  await press(page, 'Publish a class');
  await getControl(page, 'Check again').waitFor();
  await captureScreen(page, 'instructor-without-role');
});

test('desktop read-only', async ({ page }) => {
  const account = await createTestAccount({ proDayCount: 30 });
  await openWebApp(page, account);
  await completeOnboarding(page);
  await grantPro(getEmulatorAdmin(), account.uid, Date.now() - DAY_MS);
  await page.getByText(/^Read-only/).waitFor();
  await captureScreen(page, 'read-only');
});

test('desktop instructor', async ({ page }) => {
  const account = await createTestAccount({ isInstructor: true });
  await openWebApp(page, account);
  await page.getByText('Put a code on the wall').waitFor();
  await press(page, 'Publish a class');
  await page.getByText('No classes yet').waitFor();
  await captureScreen(page, 'classes-empty');

  const evening = new Date().setHours(19, 0, 0, 0);
  const ownerUid = account.uid;
  const code = await seedClass({ ownerUid, startsAt: evening });
  await seedClass({
    ownerUid,
    startsAt: evening + DAY_MS,
    kind: 'gi',
    techniqueKeys: ['americana'],
  });
  await seedClass({
    ownerUid,
    startsAt: evening - DAY_MS / 3,
    format: 'openmat',
    techniqueKeys: [],
  });
  await seedClass({
    ownerUid,
    startsAt: evening - 3 * DAY_MS,
    clubName: 'Academia Internacional de Jiu-Jitsu Brasileiro e Luta Livre de São José do Norte',
    techniqueKeys: ['scissor-sweep', 'hip-bump-sweep', 'cross-collar-choke', 'triangle-choke'],
  });
  await page.reload();
  await getControl(page, `Edit ${code}`).waitFor();
  await captureScreen(page, 'classes');
  await press(page, `Delete ${code}`);
  await captureScreen(page, 'class-delete');
  await press(page, 'Cancel');
  await press(page, `Duplicate ${code}`);
  await getControl(page, 'Publish class').waitFor();
  await captureScreen(page, 'class-form');
  await press(page, 'Publish class');
  await page.getByRole('img', { name: 'Class QR code' }).locator('svg').waitFor();
  await captureScreen(page, 'class-code');
  await page.setViewportSize(A4_VIEWPORT);
  await page.emulateMedia({ media: 'print' });
  await captureScreen(page, 'class-code-print');
});

test('web app in a phone’s browser', async ({ page }) => {
  const account = await createTestAccount({ isInstructor: true });
  const code = await seedClass({ ownerUid: account.uid });
  await page.setViewportSize({ width: 390, height: 844 });
  await openWebApp(page);
  await captureScreen(page, 'web-landing');
  await signInDirectly(page, account);
  await press(page, 'Publish a class');
  await getControl(page, 'More').waitFor();
  await captureScreen(page, 'web-classes');
  await press(page, new RegExp(`^Show code ${code}`));
  await page.getByRole('img', { name: 'Class QR code' }).locator('svg').waitFor();
  await captureScreen(page, 'web-class-code');
});
