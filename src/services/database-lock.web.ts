import { UserError } from '@/domain/user-error';

const LOCK_NAME = 'matside-database';
/** After a reload, the previous page can hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 1500;

let isLockHeld = false;

/**
 * Resolves to whether this tab may open the database, and then holds the lock until the tab closes.
 * expo-sqlite cannot be asked instead: after one failed open, its worker fails until a reload.
 */
export async function acquireDatabaseLock(): Promise<boolean> {
  if (!navigator.locks) {
    throw new UserError('Matside needs a current browser and an https address.');
  }
  isLockHeld ||= await new Promise<boolean>((resolve, reject) => {
    const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
    navigator.locks
      .request(LOCK_NAME, { signal }, () => {
        resolve(true);
        return new Promise<never>(() => undefined);
      })
      .catch((error: unknown) => (signal.aborted ? resolve(false) : reject(error)));
  });
  return isLockHeld;
}
