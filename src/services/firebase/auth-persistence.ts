import keyValueStore from 'expo-sqlite/kv-store';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

declare module 'firebase/auth' {
  // The React Native build exports it, but the package's default typings omit it.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const AUTH_PERSISTENCE: Persistence = getReactNativePersistence(keyValueStore);
