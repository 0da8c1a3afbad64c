export const TASK_DEBOUNCE_MS = 1500;
export const FIRST_TASK_RETRY_DELAY_MS = 15_000;
const MAX_TASK_RETRY_DELAY_MS = 30 * 60_000;

export type TaskScheduler = {
  /** Runs the task once the calls have settled. A pending retry keeps its own, later time. */
  scheduleRun: () => void;
  /** `scheduleRun` that also ends the backoff, for when a retry is likely to succeed. */
  scheduleRetry: () => void;
  stop: () => void;
};

/** Runs an idempotent `task` one call at a time, and retries a rejection with exponential backoff. */
export function createTaskScheduler(task: () => Promise<void>): TaskScheduler {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isRerunNeeded = false;
  let isStopped = false;

  function startTimeout(delayMs: number): void {
    clearTimeout(timeout);
    if (!isStopped) {
      timeout = setTimeout(() => void runTask(), delayMs);
    }
  }

  async function runTask(): Promise<void> {
    isRunning = true;
    isRerunNeeded = false;
    try {
      await task();
      failureCount = 0;
      if (isRerunNeeded) {
        startTimeout(TASK_DEBOUNCE_MS);
      }
    } catch {
      startTimeout(
        Math.min(FIRST_TASK_RETRY_DELAY_MS * 2 ** failureCount, MAX_TASK_RETRY_DELAY_MS),
      );
      failureCount += 1;
    }
    isRunning = false;
  }

  function scheduleRun(): void {
    if (isRunning) {
      isRerunNeeded = true;
    } else if (failureCount === 0) {
      startTimeout(TASK_DEBOUNCE_MS);
    }
  }

  return {
    scheduleRun,
    scheduleRetry() {
      failureCount = 0;
      scheduleRun();
    },
    stop() {
      isStopped = true;
      clearTimeout(timeout);
    },
  };
}
