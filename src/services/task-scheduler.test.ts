import { createTaskScheduler, FIRST_TASK_RETRY_DELAY_MS, TASK_DEBOUNCE_MS } from './task-scheduler';

const task = jest.fn<Promise<void>, []>();

beforeEach(() => {
  jest.useFakeTimers();
  task.mockReset().mockResolvedValue();
});

async function startScheduler(): Promise<ReturnType<typeof createTaskScheduler>> {
  const scheduler = createTaskScheduler(task);
  scheduler.scheduleRun();
  await jest.advanceTimersByTimeAsync(TASK_DEBOUNCE_MS);
  return scheduler;
}

test('a burst of requests runs the task once', async () => {
  const scheduler = createTaskScheduler(task);
  scheduler.scheduleRun();
  scheduler.scheduleRun();
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(1);
});

test('a request during a run starts another run after it', async () => {
  task.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 60_000)));
  const scheduler = await startScheduler();
  scheduler.scheduleRun();
  await jest.advanceTimersByTimeAsync(59_000);
  expect(task).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(2);
});

test('each failure doubles the retry delay', async () => {
  task.mockRejectedValue(new Error('offline'));
  await startScheduler();
  await jest.advanceTimersByTimeAsync(3 * FIRST_TASK_RETRY_DELAY_MS - 1);
  expect(task).toHaveBeenCalledTimes(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(task).toHaveBeenCalledTimes(3);
});

test.each([
  ['scheduleRun', 1],
  ['scheduleRetry', 2],
] as const)('%s during the backoff gives %i runs', async (method, expectedCount) => {
  task.mockRejectedValue(new Error('offline'));
  (await startScheduler())[method]();
  await jest.advanceTimersByTimeAsync(TASK_DEBOUNCE_MS);
  expect(task).toHaveBeenCalledTimes(expectedCount);
});

test('stop cancels a pending retry', async () => {
  task.mockRejectedValue(new Error('offline'));
  (await startScheduler()).stop();
  expect(jest.getTimerCount()).toBe(0);
});
