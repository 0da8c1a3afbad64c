import type { Account } from '@/domain/account';

export const TEST_LOGINS = {
  free: { uid: 'test-free', email: 'free@matside.test' },
  pro: { uid: 'test-pro', email: 'pro@matside.test' },
  expired: { uid: 'test-expired', email: 'expired@matside.test' },
  instructor: { uid: 'test-instructor', email: 'instructor@matside.test' },
} satisfies Record<string, Account>;

/** Returns an unsigned custom token, which only the Auth emulator accepts. */
export function createEmulatorToken(uid: string): string {
  return JSON.stringify({ uid });
}
