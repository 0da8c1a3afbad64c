import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Path } from 'react-native-svg';

import { CORE_TECHNIQUES } from '@/content/core-techniques';
import { GUIDE_ENTRIES } from '@/content/guide/guide-entries';
import { saveRecord } from '@/db/records';
import { guideDurations } from '@/theme/guide';
import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import { addProfile, addSession, createTestDatabase, type TestDatabase } from '@test/test-database';

// The viewport is tall enough for the whole guide.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 3000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 3000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

const SEARCH_LABEL = 'Technique or term';

let testDatabase: TestDatabase;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  const { database } = testDatabase;
  const profileId = await addProfile(database);
  await database.write((transaction) =>
    saveRecord(transaction, 'customTechniques', {
      id: 'own',
      name: 'Worm wrap',
      category: 'sweep',
    }),
  );
  await addSession(database, profileId, {
    tags: [
      { techniqueKey: 'armbar', role: 'drilled', occurrenceCount: 1 },
      { techniqueKey: 'armbar', role: 'subSuffered', occurrenceCount: 3 },
      { techniqueKey: 'own', role: 'drilled', occurrenceCount: 1 },
    ],
  });
});

describe('the guide', () => {
  beforeEach(() => renderApp(testDatabase, { url: '/techniques' }));

  it('acceptance check 10: lists 34 entries', async () => {
    await screen.findByLabelText(/^Straight ankle lock, /);
    const listedTechniques = CORE_TECHNIQUES.filter(({ name }) =>
      screen.queryByLabelText(new RegExp(`^${name}, `)),
    );
    expect(listedTechniques).toHaveLength(34);
  });

  it('marks only the drilled technique', async () => {
    expect(await screen.findByLabelText(/, drilled$/)).toHaveAccessibleName(/^Armbar, /);
  });

  it('groups by starting position', async () => {
    await press('By position');
    expect(screen.getByRole('heading', { name: 'Mount, bottom' })).toBeVisible();
  });

  it.each([
    ['a guide entry by alias', 'mata leao', 'Rear naked choke'],
    ['a tag without drawings', 'omopl', 'Omoplata'],
    ['the user’s own technique', 'worm', 'Worm wrap'],
    ['a glossary term', 'vantagem', 'Advantage'],
  ])('finds %s', async (_name, query, expectedName) => {
    await typeText(SEARCH_LABEL, query);
    expect(await screen.findByText(expectedName)).toBeVisible();
    expect(screen.queryByText('Hip escape')).toBeNull();
  });

  it('opens a glossary term with its picture', async () => {
    await press('Glossary');
    await press(/^Back control/);
    expect(await screen.findByLabelText('Drawing of Back control')).toBeVisible();
  });
});

describe('a technique', () => {
  beforeEach(() => renderApp(testDatabase, { url: '/techniques/armbar' }));

  it('acceptance check 10: each entry shows one drawing per step', async () => {
    for (const [key, { title, captions }] of GUIDE_ENTRIES) {
      await act(async () => router.setParams({ techniqueKey: key }));
      await advanceTime(0);
      const drawings = await screen.findAllByLabelText(new RegExp(`^${title}, step`));
      const hasPaths = drawings.map((drawing) => drawing.findAllByType(Path).length > 0);
      expect({ key, hasPaths }).toEqual({ key, hasPaths: captions.map(() => true) });
    }
  });

  it('shows the user’s counts', async () => {
    expect(await screen.findByLabelText('Drilled: 1')).toBeVisible();
    expect(screen.getByLabelText('Landed: 0')).toBeVisible();
    expect(screen.getByLabelText('Suffered: 3')).toBeVisible();
  });

  it('selects the step that was swiped to', async () => {
    const pager = await screen.findByTestId('step-pager');
    fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 300 } } });
    fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 600 } } });
    expect(screen.getByRole('radio', { name: 'Step 3' })).toBeChecked();
  });

  it('plays the steps in turn and stops at the last', async () => {
    await press('Play steps');
    for (const stepName of ['Step 2', 'Step 3', 'Step 4']) {
      await advanceTime(guideDurations.playedStep);
      expect(screen.getByRole('radio', { name: stepName })).toBeChecked();
    }
    expect(screen.getByLabelText('Play steps')).toBeVisible();
  });

  it('links to its start position', async () => {
    await press(/^Starts from/);
    expect(await screen.findByLabelText('Drawing of Mount')).toBeVisible();
  });

  it('links to the escapes from its position', async () => {
    await press(/^Trap and roll/);
    expect(await screen.findByLabelText(/^Trap and roll.*, step 1 of/)).toBeVisible();
  });
});

describe('the user’s own technique', () => {
  beforeEach(async () => {
    await renderApp(testDatabase, { url: '/techniques' });
    await typeText(SEARCH_LABEL, 'worm');
    await press(/^Worm wrap/);
    await press('More');
  });

  it('can be renamed', async () => {
    await press('Rename');
    await typeText('Name', 'Worm sweep');
    await press('Save');
    expect(await screen.findByRole('heading', { name: 'Worm sweep' })).toBeVisible();
  });

  it('is deleted with its session tags', async () => {
    await press('Delete technique');
    expect(await screen.findByText('Technique and 1 session tag deleted')).toBeVisible();
    expect(screen.getByText('No technique or term matches')).toBeVisible();
  });

  it('gets its tags back on Undo', async () => {
    await press('Delete technique');
    await press('Undo');
    await press(/^Worm wrap/);
    expect(await screen.findByLabelText('Drilled: 1')).toBeVisible();
  });
});

it('adds a submission without asking for its category', async () => {
  await renderApp(testDatabase, { url: '/log' });
  await press('Submissions');
  await typeText('Search or add your own', 'Mir lock');
  await press('Add “Mir lock”');
  expect(await screen.findByLabelText('Increase Mir lock')).toBeVisible();
});
