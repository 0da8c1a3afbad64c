import { setTimeout as delay } from 'node:timers/promises';

/** Resolves once `isDone` returns true, and rejects after `timeoutMs`. */
export async function waitUntil(
  isDone: () => boolean | Promise<boolean>,
  timeoutMs = 30_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(`Still false after ${timeoutMs} ms: ${isDone.toString()}`);
    }
    await delay(5);
  }
}
