import { screen } from '@testing-library/react-native';

import { ACCOUNT, setAccount } from '@/db/account';
import { getLocalValue } from '@/db/local-values';
import { loadBackend } from '@/services/load-backend';
import { linkLog } from '@/sync/local-log';
import { connectFakeBackend, FAKE_SIGN_IN_CODE, type FakeConnection } from '@test/fake-backend';
import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import {
  ALEX,
  createFakeDevice,
  createProServer,
  listRecords,
  syncDevices,
} from '@test/sync-devices';
import { addProfile, createTestDatabase, TEST_NOW, type TestDatabase } from '@test/test-database';

import { createEmulatorConfig } from '../../../dev/emulators/config';
import { createFakeBilling, type FakeBilling } from '../../../dev/stand-ins/fake-billing';

jest.mock('@/services/load-backend');

const DAY_MS = 24 * 60 * 60_000;

let server: ReturnType<typeof createProServer>;
let backend: FakeConnection;
let billing: FakeBilling;
let device: TestDatabase;

beforeEach(async () => {
  jest.useRealTimers();
  server = createProServer();
  backend = connectFakeBackend(server);
  billing = createFakeBilling({ getNow: () => Date.now() });
  device = await createTestDatabase();
  jest.mocked(loadBackend).mockReset().mockResolvedValue(backend);
});

function launchApp(url: string): Promise<void> {
  const backendConfig = createEmulatorConfig();
  return renderApp(device, { url, services: { billing, backendConfig } });
}

async function requestCode(): Promise<void> {
  await press('Sign in');
  await typeText('Email', ALEX.email);
  await press('Send code');
}

describe('signing in', () => {
  it('brings the log to a new device from onboarding', async () => {
    const phone = await createFakeDevice(server);
    await addProfile(phone.database);
    await syncDevices(phone);

    await launchApp('/');
    await requestCode();
    await typeText('Code', FAKE_SIGN_IN_CODE);
    await screen.findByLabelText(/^Cloud sync: Synced/);
    await press('Close');
    expect(await screen.findByRole('button', { name: 'Log' })).toBeOnTheScreen();
  });

  it('shows the error of an invalid address, and sends nothing', async () => {
    await launchApp('/sign-in');
    await typeText('Email', 'alex@');
    await press('Send code');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(loadBackend).not.toHaveBeenCalled();
  });

  it('keeps the address when the server does not answer', async () => {
    backend.isOnline = false;
    await launchApp('/account');
    await requestCode();
    expect(await screen.findByRole('alert')).toHaveTextContent(/did not answer/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(ALEX.email);
  });

  it('accepts the right code after a wrong one', async () => {
    await addProfile(device.database);
    await launchApp('/account');
    await requestCode();
    await typeText('Code', '000000');
    expect(await screen.findByRole('alert')).toHaveTextContent(/not right/);
    await typeText('Code', FAKE_SIGN_IN_CODE);
    expect(await screen.findByLabelText(/^Cloud sync: Synced/)).toBeOnTheScreen();
  });
});

describe('a signed-in device', () => {
  let profileId: string;

  beforeEach(async () => {
    profileId = await addProfile(device.database);
    await backend.accounts.signIn(ALEX.email);
    await device.database.write((transaction) => setAccount(transaction, ALEX));
  });

  it('counts pending changes while offline', async () => {
    backend.isOnline = false;
    await launchApp('/account');
    await screen.findByLabelText(/^Cloud sync: Offline/);
    expect(screen.getByLabelText('Pending: 3')).toBeOnTheScreen();
  });

  it('retries a failed change', async () => {
    server.deniedIds.add(profileId);
    await launchApp('/account');
    await screen.findByLabelText('Failed: 1');
    server.deniedIds.clear();
    await press('Retry');
    expect(await screen.findByLabelText(/^Cloud sync: Synced/)).toBeOnTheScreen();
  });

  it('asks before it syncs the log of another account', async () => {
    const sam = { uid: 'sam', email: 'sam@matside.test' };
    await device.database.write((transaction) => linkLog(transaction, sam));
    await launchApp('/account');
    await screen.findByText(/last synced with sam@matside.test/);
    await press('Merge');
    expect(await screen.findByLabelText(/^Cloud sync: Synced/)).toBeOnTheScreen();
  });

  it('says so on Home when the sign-in has ended', async () => {
    server.deletedUids.add(ALEX.uid);
    await launchApp('/');
    expect(await screen.findByText('You were signed out, so sync is off')).toBeOnTheScreen();
  });

  it('keeps the log after signing out', async () => {
    await launchApp('/account');
    await press('Sign out');
    await screen.findByText('Not signed in');
    expect(await listRecords(device.database, 'profiles')).toHaveLength(1);
  });

  it('signs out and keeps the log after deleting the account', async () => {
    await launchApp('/account');
    await press('Delete cloud data and account');
    await press('Delete account');
    await screen.findByText(/Your account is deleted/);
    expect(server.deletedUids).toContain(ALEX.uid);
    expect(await listRecords(device.database, 'profiles')).toHaveLength(1);
  });

  it('stays signed in when the server has not accepted the deletion', async () => {
    await launchApp('/account');
    backend.isOnline = false;
    await press('Delete cloud data and account');
    await press('Delete account');
    expect(await screen.findByRole('alert')).toHaveTextContent(/did not answer/);
    expect(await device.database.read((reader) => getLocalValue(reader, ACCOUNT))).toEqual(ALEX);
  });
});

describe('the subscription', () => {
  beforeEach(() => addProfile(device.database));

  async function openPaywall(): Promise<void> {
    await launchApp('/subscription');
    await press('See prices');
  }

  it('names the feature that was tapped', async () => {
    await launchApp('/paywall?feature=injuries');
    expect(screen.getByRole('heading', { name: 'Injuries, with Pro' })).toBeOnTheScreen();
  });

  it('is bought for the chosen period without loading the backend', async () => {
    await openPaywall();
    await press('Monthly, $4.99');
    await press('Subscribe');
    expect(await screen.findByLabelText('Monthly plan: Pro. Until 10 Feb 2027')).toBeOnTheScreen();
    expect(loadBackend).not.toHaveBeenCalled();
  });

  it.each([
    ['cancelling', /Purchase cancelled/],
    ['unreachable', /The purchase did not finish/],
    ['unavailable', /Buying Pro is not available/],
  ] as const)('stays on the paywall when the store is %s', async (mode, expectedMessage) => {
    await openPaywall();
    await screen.findByRole('button', { name: 'Subscribe' });
    billing.setMode(mode);
    await press('Subscribe');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('loads prices again after a failure', async () => {
    billing.setMode('unreachable');
    await openPaywall();
    await screen.findByText(/Prices did not load/);
    billing.setMode('working');
    await press('Try again');
    expect(await screen.findByRole('radio', { name: 'Yearly, $39.99' })).toBeChecked();
  });

  it('says so when there is nothing to restore', async () => {
    await openPaywall();
    await press('Restore');
    expect(await screen.findByText(/no active subscription to restore/)).toBeOnTheScreen();
  });

  it('is restored from the store', async () => {
    await billing.setExpiry(TEST_NOW + DAY_MS);
    billing.setMode('unreachable');
    await launchApp('/subscription');
    billing.setMode('working');
    await press('Restore');
    expect(await screen.findByLabelText(/^Yearly plan: Pro/)).toBeOnTheScreen();
  });

  it('lasts until its expiry while the store is unreachable', async () => {
    await billing.setExpiry(TEST_NOW + 60_000);
    await launchApp('/subscription');
    await screen.findByLabelText(/^Yearly plan: Pro/);
    screen.unmount();

    billing.setMode('unreachable');
    await launchApp('/subscription');
    expect(screen.getByLabelText(/^Yearly plan: Pro/)).toBeOnTheScreen();
    await advanceTime(90_000);
    expect(screen.getByLabelText('Plan: Free. Pro ended 10 Jan 2027')).toBeOnTheScreen();
  });
});
