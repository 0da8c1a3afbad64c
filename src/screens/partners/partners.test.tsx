import { Resvg } from '@resvg/resvg-js';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import jsQR from 'jsqr';
import { Path } from 'react-native-svg';

import { fakeCamera } from '@test/fake-camera';
import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import {
  addPartner,
  addProfile,
  addSession,
  createTestDatabase,
  grantPro,
  type TestDatabase,
} from '@test/test-database';

const BLUE_SAM = '{"v":1,"n":"Sam","b":"blue","s":2}';
const PURPLE_SAM = '{"v":1,"n":"Sam","b":"purple","s":0}';

let testDatabase: TestDatabase;
let profileId: string;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  profileId = await addProfile(testDatabase.database);
});

async function showCode(data: string) {
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });
  await advanceTime(0);
}

async function scanCard(data: string) {
  await press('Scan card');
  await showCode(data);
}

async function addRound(tapsGiven: number, tapsReceived: number) {
  for (let count = 0; count < tapsGiven; count += 1) {
    await press('Increase taps given');
  }
  for (let count = 0; count < tapsReceived; count += 1) {
    await press('Increase taps received');
  }
  await press('Add round');
}

async function openRoute(path: string) {
  act(() => router.push(path));
  await advanceTime(0);
}

function listPartnerLabels() {
  return screen
    .queryAllByRole('button', { name: /belt.*given/ })
    .map((row) => row.props.accessibilityLabel);
}

/** Adds blue Sam with the rounds 2–1 and 0–1, and returns the session's id. */
async function addSamWithRounds() {
  const round = {
    partnerId: await addPartner(testDatabase.database),
    partnerBelt: 'blue',
  } as const;
  return addSession(testDatabase.database, profileId, {
    pendingRounds: [
      { ...round, tapsGiven: 2, tapsReceived: 1 },
      { ...round, tapsGiven: 0, tapsReceived: 1 },
    ],
  });
}

it('acceptance check 4: adds Sam from a card, once', async () => {
  await renderApp(testDatabase, { url: '/partners' });
  const expectedLabels = ['Sam, Blue belt, 2 stripes, 0 taps given, 0 received, in 0 rounds'];
  await scanCard(BLUE_SAM);
  expect(listPartnerLabels()).toEqual(expectedLabels);
  await scanCard(BLUE_SAM);
  expect(listPartnerLabels()).toEqual(expectedLabels);
});

it('acceptance check 5: rounds of 2–1 and 0–1 give a record of 2–2', async () => {
  await addPartner(testDatabase.database);
  const sessionId = await addSession(testDatabase.database, profileId);
  await renderApp(testDatabase, { url: `/sessions/${sessionId}/rounds` });
  await press('Sam');
  await addRound(2, 1);
  await press('Sam');
  await addRound(0, 1);
  await openRoute('/partners');
  expect(await screen.findByRole('button', { name: /^Sam, / })).toHaveTextContent(/2–2$/);
});

it('keeps one partner and the past belts after scanning a promoted partner', async () => {
  await renderApp(testDatabase, { url: `/sessions/${await addSamWithRounds()}/rounds` });
  await scanCard(PURPLE_SAM);
  await press(/^Update Sam/);
  await addRound(1, 3);
  await openRoute('/partners');
  expect(listPartnerLabels()).toEqual(['Sam, Purple belt, 3 taps given, 5 received, in 3 rounds']);
  await press('By belt');
  expect(screen.getByLabelText(/^Blue belts/)).toHaveTextContent(/2–2$/);
  expect(screen.getByLabelText(/^Purple belts/)).toHaveTextContent(/1–3$/);
});

it('adds a namesake who is someone else', async () => {
  await addPartner(testDatabase.database);
  await renderApp(testDatabase, { url: '/partners' });
  await scanCard(PURPLE_SAM);
  await press('Add as someone new');
  expect(listPartnerLabels()).toHaveLength(2);
});

it('refuses another code and goes on scanning', async () => {
  await renderApp(testDatabase, { url: '/partners' });
  await scanCard('https://example.com');
  expect(screen.getByText('Not a partner card')).toBeOnTheScreen();
  await showCode(BLUE_SAM);
  expect(screen.getByText('Sam added')).toBeOnTheScreen();
});

it('offers the settings and typing when the camera is denied', async () => {
  fakeCamera.promptAnswer = 'denied';
  await renderApp(testDatabase, { url: '/partners' });
  await press('Scan card');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  await press('Type their name');
  await typeText('Name', 'Leo');
  await press('Save');
  expect(listPartnerLabels()).toEqual([expect.stringMatching(/^Leo, White belt/)]);
});

it('draws a QR code that decodes to the profile’s card', async () => {
  await renderApp(testDatabase, { url: '/my-card' });
  await screen.findByTestId('qr-code');
  const code = within(screen.getByLabelText(/^QR code/));
  const { viewBox } = code
    .UNSAFE_getAllByProps({ testID: 'qr-code' })
    .find(({ props }) => props.viewBox)!.props;
  const { d, stroke, strokeWidth } = code.UNSAFE_getByType(Path).props;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}"/></svg>`;
  const { pixels, width, height } = new Resvg(svg, { background: 'white' }).render();
  expect(jsQR(new Uint8ClampedArray(pixels), width, height)?.data).toBe(
    '{"v":1,"n":"Alex","b":"blue","s":2}',
  );
});

it('shows the trend with Pro', async () => {
  await addSamWithRounds();
  await grantPro(testDatabase.database);
  await renderApp(testDatabase, { url: '/partners' });
  await press(/^Sam, /);
  expect(await screen.findByLabelText(/^Net taps by month: from 0, Jan 2027/)).toBeOnTheScreen();
});

describe('with rounds against Sam', () => {
  beforeEach(async () => {
    await addSamWithRounds();
    await addPartner(testDatabase.database, { name: 'Léo' });
    await renderApp(testDatabase, { url: '/partners' });
  });

  it('finds a partner without the accent', async () => {
    await typeText('Search partners', 'leo');
    expect(listPartnerLabels()).toEqual([expect.stringMatching(/^Léo/)]);
  });

  it('shows the record without the trend to a free user', async () => {
    await press(/^Sam, /);
    expect(screen.getByText('Your record, 2 rounds')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Net taps by month:/)).toBeNull();
  });

  it('renames a partner', async () => {
    await press(/^Sam, /);
    await press('More');
    await press('Edit');
    await typeText('Name', 'Samuel');
    await press('Save');
    expect(await screen.findByRole('heading', { name: 'Samuel' })).toBeOnTheScreen();
  });

  it('merges a duplicate after asking', async () => {
    await press(/^Léo, /);
    await press('More');
    await press('Merge a duplicate');
    await press(/^Sam/);
    await press('Merge');
    expect(screen.getByText('Your record, 2 rounds')).toBeOnTheScreen();
  });

  it('restores a deleted partner and the record with Undo', async () => {
    await press(/^Sam, /);
    await press('More');
    await press('Delete partner');
    expect(listPartnerLabels()).toHaveLength(1);
    await press('Undo');
    expect(screen.getByRole('button', { name: /^Sam, / })).toHaveTextContent(/2–2$/);
  });
});
