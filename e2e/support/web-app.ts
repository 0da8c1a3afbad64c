import type { Page } from '@playwright/test';

import type { Account } from '@/domain/account';
import { type ClubClass, createClassCode } from '@/domain/club-class';

import { signInDirectly } from './account';
import { openApp } from './app';
import { getEmulatorAdmin } from '../../dev/emulators/admin';
import { EMULATOR_PORTS } from '../../dev/emulators/config';
import { createClubClass } from '../../test/club-class';

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

/** Opens the dev entry with the production web app's gate, signed in when `account` is given. */
export async function openWebApp(page: Page, account?: Account): Promise<void> {
  await page.addInitScript(() => localStorage.setItem('isSubscriptionRequired', 'true'));
  await openApp(page);
  if (account) {
    await signInDirectly(page, account);
  }
}

/** Stores a class in the emulator, by default starting now, and returns its code. */
export async function seedClass(overrides: Partial<ClubClass> = {}): Promise<string> {
  const { id, ...data } = createClubClass({
    id: createClassCode(Math.random),
    startsAt: Date.now(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...overrides,
  });
  await getEmulatorAdmin().firestore.doc(`clubClasses/${id}`).set(data);
  return id;
}

/** Adds a child's profile for each of `names`. */
export async function addChildren(page: Page, names: string[]): Promise<void> {
  const profiles = names.map((name, index) => ({
    id: `child-${index}`,
    name,
    isChild: true,
    createdAt: index,
  }));
  await page.evaluate(
    (records) => globalThis.devControls?.saveRecords('profiles', records),
    profiles,
  );
}

export function isFirestoreUrl(url: URL): boolean {
  return url.port === String(EMULATOR_PORTS.firestorePort);
}
