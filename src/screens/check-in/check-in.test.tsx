import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createCheckInLink } from '@/domain/check-in';
import { loadBackend } from '@/services/load-backend';
import { createClubClass } from '@test/club-class';
import { connectFakeBackend, type FakeConnection, FakeServer } from '@test/fake-backend';
import { fakeCamera } from '@test/fake-camera';
import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import { listRecords } from '@test/sync-devices';
import { addProfile, createTestDatabase, type TestDatabase } from '@test/test-database';

import { createEmulatorConfig } from '../../../dev/emulators/config';

jest.mock('@/services/load-backend');

const CLASS = createClubClass();
const RETRY_INTERVAL_MS = 60_000;

let server: FakeServer;
let backend: FakeConnection;
let device: TestDatabase;

beforeEach(async () => {
  jest.useRealTimers();
  server = new FakeServer();
  server.classes.set(CLASS.id, CLASS);
  backend = connectFakeBackend(server);
  jest.mocked(loadBackend).mockReset().mockResolvedValue(backend);
  device = await createTestDatabase();
  await addProfile(device.database);
});

function launchApp(url = '/'): Promise<void> {
  return renderApp(device, { url, services: { backendConfig: createEmulatorConfig() } });
}

async function scanCode(data = createCheckInLink(CLASS.id)): Promise<void> {
  await launchApp();
  await press('Check in');
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });
  await advanceTime(0);
}

async function enterCode(text: string): Promise<void> {
  await press('Enter code');
  await typeText('Class code', text);
  await press('Continue');
}

function moveClass(instant: string): void {
  server.classes.set(CLASS.id, { ...CLASS, startsAt: Date.parse(instant) });
}

describe('with the camera denied', () => {
  beforeEach(async () => {
    fakeCamera.promptAnswer = 'denied';
    await launchApp();
    await press('Check in');
  });

  it('acceptance check 7: manual code entry is offered', async () => {
    await enterCode('k7m-2qx');
    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue(CLASS.instructorNotes);
  });

  it('links to the phone’s settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });

  it.each([
    ['K7M2Q0', /never 0, O, 1, I or L/],
    ['AAAAAA', /No class has the code AAAAAA/],
  ])('explains the refusal of %s and keeps the text', async (text, message) => {
    await enterCode(text);
    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText('Class code')).toHaveDisplayValue(text);
  });
});

describe('scanning', () => {
  it('opens Log session with the class', async () => {
    await scanCode();
    expect(await screen.findByText('Armbar, Kimura')).toBeVisible();
    expect(screen.getByText('Log session')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'No-gi' })).toBeChecked();
  });

  it('checks in only the chosen child', async () => {
    const childId = await addProfile(device.database, { name: 'Mia', isChild: true });
    await scanCode();
    await press('Mia');
    await press('Alex');
    await press('Check in');
    expect(await screen.findByText('Mia’s log')).toBeVisible();
    expect(await listRecords(device.database, 'sessions')).toMatchObject([{ profileId: childId }]);
  });

  it.each([
    ['{"v":1,"n":"Sam","b":"blue","s":2}', /Sam’s partner card, not a class code/],
    ['https://example.com', /That is not a class code/],
  ])('explains the refusal of %s', async (data, message) => {
    await scanCode(data);
    expect(await screen.findByText(message)).toBeVisible();
  });

  it('confirms a class from another day first', async () => {
    moveClass('2027-01-07T18:30:00Z');
    await scanCode();
    await screen.findByText(/not today’s/);
    expect(await listRecords(device.database, 'sessions')).toEqual([]);

    await press('Check in for Thu 7 Jan');
    expect(await listRecords(device.database, 'sessions')).toMatchObject([{ date: '2027-01-07' }]);
  });

  it('refuses a class two days ahead', async () => {
    moveClass('2027-01-12T18:30:00Z');
    await scanCode();
    expect(await screen.findByText(/That class is on Tuesday 12 January/)).toBeVisible();
  });
});

it('saves nothing for a link until it is confirmed', async () => {
  await launchApp(`/check-in?code=${CLASS.id}`);
  expect(await screen.findByText(CLASS.clubName)).toBeVisible();
  expect(await listRecords(device.database, 'sessions')).toEqual([]);
});

describe('offline', () => {
  beforeEach(async () => {
    backend.isOnline = false;
    await scanCode();
    await screen.findByText(/Check-in K7M2QX is pending/);
  });

  async function relaunchOnline(): Promise<void> {
    screen.unmount();
    backend.isOnline = true;
    await launchApp();
  }

  it('shows the check-in as pending on Home', async () => {
    await press('Save');
    expect(await screen.findByText('Check-in pending')).toBeVisible();
  });

  it('fills in the session after a restart', async () => {
    await relaunchOnline();
    expect(await screen.findByText('No-gi class')).toBeVisible();
  });

  it('keeps the notes that were being typed when the connection returned', async () => {
    await typeText('Notes', 'Sore knee');
    backend.isOnline = true;
    await advanceTime(RETRY_INTERVAL_MS);
    await press('Save');
    await press(/^Last session/);
    expect(await screen.findByText(`Sore knee\n\n${CLASS.instructorNotes}`)).toBeVisible();
  });

  it('shows the error of a code that proves unknown', async () => {
    server.classes.clear();
    await relaunchOnline();
    await press(/^Check-in failed/);
    expect(await screen.findByText(/No class has the code K7M2QX/)).toBeVisible();
  });

  it('applies a class from another day once it is confirmed', async () => {
    moveClass('2027-01-07T18:30:00Z');
    await relaunchOnline();
    await press(/^Confirm check-in/);
    await press('Use that class');
    expect(await screen.findByText('Thu 7 Jan, 18:30')).toBeVisible();
  });
});

it('sends an instructor on a phone to the web app', async () => {
  await launchApp('/instructor');
  expect(await screen.findByText('Classes are published in the web app')).toBeVisible();
});
