import { getControl, navigateTo, openApp, press, SCREENSHOT_TIME, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('the notebook and its editor', async ({ page }) => {
  const profileId = (await openApp(page, { demoLog: 'small', now: SCREENSHOT_TIME })) ?? '';
  await page.evaluate(
    (id) =>
      globalThis.devControls?.saveRecords('notes', [
        {
          id: 'conflicted-note',
          profileId: id,
          date: '2027-01-14',
          title: 'Everything from the half guard seminar with the visiting coach, day two',
          body: 'Underhook first, then come up to the elbow.\nIf they whizzer, roll under.',
          tags: ['seminar', 'half guard'],
          techniqueKey: 'knee-cut-pass',
          photoKeys: [],
          isConflictedCopy: true,
        },
      ]),
    profileId,
  );
  await navigateTo(page, '/notebook');
  await getControl(page, /^Conflicted copy/).waitFor();
  await captureScreen(page, 'notebook');
  await press(page, /^Conflicted copy/);
  await getControl(page, 'Keep').waitFor();
  await captureScreen(page, 'note-conflicted');
  await press(page, /^Tags: /);
  await page.getByLabel('New tag').fill('g');
  await captureScreen(page, 'note-tags');
  await press(page, 'Close');
  await press(page, 'Back');
  await page.getByLabel('Search notes').fill('worm guard');
  await page.getByText('No note matches').waitFor();
  await captureScreen(page, 'notebook-no-match');
  await press(page, 'Show all');
  await press(page, 'New note');
  await page.getByLabel('Title').waitFor();
  await captureScreen(page, 'note-new');
  await page.getByLabel('Title').fill('Long note');
  await page.getByLabel('Text', { exact: true }).fill('Frame on the hip, then move.\n'.repeat(40));
  await captureScreen(page, 'note-long');
});
