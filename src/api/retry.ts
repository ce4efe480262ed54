const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Runs `task` until it resolves, with exponential backoff between attempts.
 * Returns a function that aborts the attempt in progress and stops retrying, for use as an effect's cleanup.
 */
export function retryUntilSuccess(task: (signal: AbortSignal) => Promise<unknown>): () => void {
  const controller = new AbortController();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function runAttempt(retryDelayMs: number): void {
    task(controller.signal).catch(() => {
      if (controller.signal.aborted) return;
      timeout = setTimeout(() => runAttempt(Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)), retryDelayMs);
    });
  }

  runAttempt(INITIAL_RETRY_DELAY_MS);
  return () => {
    controller.abort();
    clearTimeout(timeout);
  };
}
