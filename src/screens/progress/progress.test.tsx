import { screen } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';

import { createRange } from '@/domain/collections';
import { shareFile } from '@/services/share-file';
import { durations } from '@/theme';
import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import { addProfile, addSession, createTestDatabase, type TestDatabase } from '@test/test-database';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => '/tmp/capture.png'),
  releaseCapture: jest.fn(),
}));
jest.mock('@/services/share-file', () => ({ shareFile: jest.fn() }));

let testDatabase: TestDatabase;
let profileId: string;

beforeEach(async () => {
  jest.clearAllMocks();
  testDatabase = await createTestDatabase();
  profileId = await addProfile(testDatabase.database);
});

describe('Progress', () => {
  beforeEach(async () => {
    await addSession(testDatabase.database, profileId, {
      date: '2026-12-28',
      durationMin: 90,
      tags: [{ techniqueKey: 'armbar', role: 'subSuffered', occurrenceCount: 2 }],
    });
    await addSession(testDatabase.database, profileId, { date: '2027-01-08' });
    await renderApp(testDatabase, { url: '/progress' });
  });

  it('shows the total hours', async () => {
    expect(await screen.findByLabelText('On the mat: 2.5 h')).toBeVisible();
  });

  it("opens a submission's technique", async () => {
    await press('Armbar: 2');
    expect(await screen.findByRole('heading', { name: /^Armbar/ })).toBeVisible();
  });

  it('reaches a day’s sessions without a gesture', async () => {
    await press('Browse days');
    await press('Previous week');
    await press('Monday 28 December, 90 minutes');
    expect(await screen.findByLabelText(/^Gi class, Monday 28 December/)).toBeVisible();
  });

  it('logs a session on a day that has none', async () => {
    await press('Browse days');
    await press('Tuesday 5 January, 0 minutes');
    await press('Log a session');
    await press('Save');
    expect(await screen.findByLabelText(/^Gi class, Tuesday 5 January/)).toBeVisible();
  });

  it("shares an earlier month's image as a file URI", async () => {
    await press('Share a month');
    await press('Previous month');
    await press(/^Share$/);
    expect(shareFile).toHaveBeenCalledWith('file:///tmp/capture.png', {
      fileName: 'matside-2026-12.png',
      mimeType: 'image/png',
    });
  });

  it('says so when the capture fails', async () => {
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('out of memory'));
    await press('Share a month');
    await press(/^Share$/);
    expect(screen.getByText('The image was not shared: out of memory. Try again.')).toBeVisible();
  });
});

describe('the 50th session', () => {
  const MILESTONE_IMAGE = /^50 sessions, 10 Jan 2027/;

  beforeEach(async () => {
    for (const index of createRange(1, 49)) {
      await addSession(testDatabase.database, profileId, {
        date: '2026-12-01',
        startMinute: 5 * index,
      });
    }
    await renderApp(testDatabase);
    await press('Log');
    await press('Save');
    await advanceTime(durations.sheetEnter);
  });

  it('opens its milestone after the save', async () => {
    expect(await screen.findByLabelText(MILESTONE_IMAGE)).toBeVisible();
  });

  it('does not open it again after a relaunch', async () => {
    await screen.findByLabelText(MILESTONE_IMAGE);
    screen.unmount();
    await renderApp(testDatabase);
    await advanceTime(durations.sheetEnter);
    expect(screen.queryByLabelText(MILESTONE_IMAGE)).toBeNull();
  });

  it('stays shareable from Progress', async () => {
    await press('Done');
    await press(/^Progress/);
    await press('50 sessions: Share');
    expect(await screen.findByLabelText(MILESTONE_IMAGE)).toBeVisible();
  });
});

describe('promotions', () => {
  beforeEach(async () => {
    await renderApp(testDatabase);
    await press(/^Promotions/);
  });

  it('shows a new stripe on its own screen and then on Home', async () => {
    await press('Add promotion');
    await press('Save');
    expect(await screen.findByRole('heading', { name: 'Stripe 3' })).toBeVisible();
    await press('Done');
    await press('Close');
    expect(await screen.findByLabelText('Promotions, Blue belt, 3 stripes')).toBeVisible();
  });

  it('warns about a lower rank with a later date', async () => {
    await press('Add promotion');
    await press('Stripes 1');
    expect(screen.getByText(/recorded on 1 Jun 2026, so the two are out of order/)).toBeVisible();
  });

  it('saves an edit without the full screen', async () => {
    await press(/^Blue belt, 2 stripes, 1 Jun 2026/);
    await press('Stripes 4');
    await press('Save');
    expect(await screen.findByLabelText(/^Blue belt, 4 stripes, 1 Jun 2026/)).toBeVisible();
  });

  it('restores a deleted promotion on Undo', async () => {
    await press(/^Blue belt, 2 stripes, 1 Jun 2026/);
    await press('Delete promotion');
    expect(await screen.findByText('No promotions recorded')).toBeVisible();
    await press('Undo');
    expect(await screen.findByLabelText(/^Blue belt, 2 stripes, 1 Jun 2026/)).toBeVisible();
  });
});

describe('profiles', () => {
  beforeEach(async () => {
    const childId = await addProfile(testDatabase.database, { name: 'Mia', isChild: true });
    await addSession(testDatabase.database, childId);
  });

  it('adds a child with their own belt and goal', async () => {
    await renderApp(testDatabase, { url: '/profiles' });
    await press('Add child');
    await typeText('Name', 'Leo');
    await press('Belt: White');
    await press('Grey belt');
    await press('Weekly goal 2');
    await press('Save');
    expect(await screen.findByText('Grey belt 2 sessions a week')).toBeVisible();
  });

  it('refuses a name that another profile has', async () => {
    await renderApp(testDatabase, { url: '/profiles/new' });
    await typeText('Name', ' mia');
    await press('Save');
    expect(screen.getByText('Another profile has this name. Add an initial.')).toBeVisible();
  });

  it('keeps the name when its field is cleared letter by letter', async () => {
    await renderApp(testDatabase, { url: '/profiles' });
    await press(/Mia/);
    for (const text of ['Mi', 'M', '']) {
      await typeText('Name', text);
    }
    await press('Back');
    expect(await screen.findByText('Mia')).toBeVisible();
  });

  it('switches in two taps from Home, and names the log in a form', async () => {
    await renderApp(testDatabase);
    await press('Menu');
    await press('Mia');
    await press('Log');
    expect(await screen.findByText('Mia’s log')).toBeVisible();
  });

  it('names what goes with a profile before deleting it', async () => {
    await renderApp(testDatabase, { url: '/profiles' });
    await press(/Mia/);
    await press('Delete profile');
    expect(await screen.findByText(/1 session with its rounds and 1 promotion/)).toBeVisible();
    await press('Delete profile');
    expect(screen.queryByText('Mia')).toBeNull();
  });

  it("does not offer to delete the owner's profile", async () => {
    await renderApp(testDatabase, { url: `/profiles/${profileId}` });
    await screen.findByLabelText('Name');
    expect(screen.queryByText('Delete profile')).toBeNull();
  });
});
