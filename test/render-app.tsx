import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { BILLING_WITHOUT_STORE } from '@/services/billing';
import type { Services } from '@/services/services';
import { AppProviders } from '@/shell/app-providers';

import type { TestDatabase } from './test-database';

const APP_DIRECTORY = path.resolve('src/app');

/** Jest's counterpart of Metro's `require.context` over `src/app`. */
function createRouteContext(): ReturnType<typeof require.context> {
  const fileNames = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' });
  const keys = fileNames.filter((name) => name.endsWith('.tsx')).map((name) => `./${name}`);
  return Object.assign((key: string) => jest.requireActual(path.join(APP_DIRECTORY, key)), {
    keys: () => keys,
    resolve: (key: string) => key,
    id: 'routes',
  });
}

type RenderAppOptions = { url?: string; services?: Partial<Services> };

/**
 * Launches the app through the real router on `testDatabase`. Jest's fake clock starts at
 * `testDatabase.clock.now` and is the app's clock. To relaunch, call `screen.unmount()` and then
 * this again.
 */
export async function renderApp(
  { connection, clock }: TestDatabase,
  { url = '/', services: overrides }: RenderAppOptions = {},
): Promise<void> {
  jest.useFakeTimers({ now: clock.now });
  const services: Services = {
    getNow: () => Date.now(),
    createId: randomUUID,
    openConnection: async () => connection,
    billing: BILLING_WITHOUT_STORE,
    mediaStore: null,
    healthStore: null,
    backendConfig: null,
    isSubscriptionRequired: false,
    ...overrides,
  };
  render(
    <AppProviders services={services}>
      <ExpoRoot context={createRouteContext()} location={url} />
    </AppProviders>,
  );
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0), {
    timeout: 5000,
  });
  await advanceTime(0);
}

/** Advances the fake clock, then lets the queries and writes that it started settle. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await act(() => jest.advanceTimersByTimeAsync(1));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Presses the control named `name`. With several, it is the last, which a dialog's is. */
export async function press(name: string | RegExp): Promise<void> {
  const controls = await screen.findAllByRole(/^(button|radio|checkbox|switch)$/, { name });
  fireEvent.press(controls[controls.length - 1]);
  await advanceTime(0);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
