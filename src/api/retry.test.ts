import { retryUntilSuccess } from './retry';

jest.useFakeTimers();

test('retries stop after the first success', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('unreachable')).mockResolvedValue(undefined);

  retryUntilSuccess(task);
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});

test('the delay doubles up to one minute', async () => {
  const startTime = Date.now();
  const attemptSeconds = [];

  const stopRetrying = retryUntilSuccess(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw new Error('unreachable');
  });
  await jest.advanceTimersByTimeAsync(200_000);
  stopRetrying();

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('an attempt that fails after the abort is not retried', async () => {
  const task = jest.fn().mockRejectedValue(new Error('aborted'));

  retryUntilSuccess(task)();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(1);
});
