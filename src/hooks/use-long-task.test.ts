import { createProgressReporter } from './use-long-task';

jest.mock('@/components/snackbar', () => ({}));
jest.mock('@/services/haptics', () => ({}));

afterEach(() => jest.restoreAllMocks());

it('lets a pending timer run once a task has used its time slice', async () => {
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  const [onProgress, onTimer] = [jest.fn(), jest.fn()];
  const reportProgress = createProgressReporter(new AbortController().signal, onProgress);
  setTimeout(onTimer, 0);

  now.mockReturnValue(50);
  await reportProgress(0.4);

  expect(onProgress).toHaveBeenCalledWith(0.4);
  expect(onTimer).toHaveBeenCalled();
});

it('rejects after a cancel', async () => {
  const controller = new AbortController();
  const reportProgress = createProgressReporter(controller.signal, jest.fn());
  controller.abort();
  await expect(reportProgress(0.4)).rejects.toThrow('cancelled');
});
