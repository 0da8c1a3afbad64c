import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import type { Database } from '@/db/database';
import { ENTITLEMENT } from '@/db/entitlement';
import { setLocalValue } from '@/db/local-values';
import { saveRecords } from '@/db/records';
import type { RecordOf, RecordType } from '@/domain/records/record-types';

import { type DemoLogSize, loadDemoLog } from '../demo/demo-log';
import { fakeBilling, fakeHealthStore, fakeMediaStore } from '../services';
import { signInToEmulators } from './account-sections';

/** What browser tests call as `window.devControls` to prepare data. */
export type DevControls = {
  /** Returns the id of the profile that received the log. */
  loadDemoLog: (size: DemoLogSize) => Promise<string>;
  saveRecords: <Type extends RecordType>(type: Type, records: RecordOf<Type>[]) => Promise<void>;
  /** Sets the fake store's expiry, and resolves once the app has stored the entitlement. */
  setProExpiry: (expiresAt: number) => Promise<void>;
  billing: typeof fakeBilling;
  healthStore: typeof fakeHealthStore;
  mediaStore: typeof fakeMediaStore;
  signIn: (uid: string) => Promise<void>;
  navigate: (path: string) => void;
  /** Makes `useWindowDimensions` report `fontScale` until the next resize. */
  setFontScale: (fontScale: number) => void;
};

declare global {
  var devControls: DevControls | undefined;
}

export function createDevControls(database: Database): DevControls {
  return {
    loadDemoLog: (size) => loadDemoLog(database, size),
    saveRecords: (type, records) =>
      database.write((transaction) => saveRecords(transaction, type, records)),
    async setProExpiry(expiresAt) {
      await fakeBilling.setExpiry(expiresAt);
      const entitlement = await fakeBilling.getEntitlement();
      await database.write((transaction) => setLocalValue(transaction, ENTITLEMENT, entitlement));
    },
    billing: fakeBilling,
    healthStore: fakeHealthStore,
    mediaStore: fakeMediaStore,
    signIn: (uid) => signInToEmulators(database, uid),
    navigate: (path) => router.navigate(path),
    setFontScale(fontScale) {
      const subscription = Dimensions.addEventListener('change', (dimensions) => {
        dimensions.window.fontScale = fontScale;
      });
      visualViewport?.dispatchEvent(new Event('resize'));
      subscription.remove();
    },
  };
}
