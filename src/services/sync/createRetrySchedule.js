const RETRY_STATE_KEY = 'retryState';
const RETRY_DELAYS_MS = [1, 5, 15].map(minutes => minutes * 60_000);

/** Calls `onRetry` 1, 5 and 15 minutes after consecutive failures, then every 15 minutes. */
export function createRetrySchedule(settingsStore, onRetry) {
  let failureCount = 0;
  let timer = null;

  async function load() {
    const state = await settingsStore.getItem(RETRY_STATE_KEY);
    failureCount = state?.failureCount ?? 0;
  }

  function hasFailures() {
    return failureCount > 0;
  }

  /** A failure while a retry is waiting, as after each offline sale, does not postpone it. */
  async function recordFailure() {
    if (timer !== null) {
      return;
    }
    const delayIndex = Math.min(failureCount, RETRY_DELAYS_MS.length - 1);
    timer = setTimeout(() => {
      timer = null;
      onRetry();
    }, RETRY_DELAYS_MS[delayIndex]);
    failureCount += 1;
    await settingsStore.setItem(RETRY_STATE_KEY, {failureCount});
  }

  function cancel() {
    clearTimeout(timer);
    timer = null;
  }

  async function reset() {
    cancel();
    if (hasFailures()) {
      failureCount = 0;
      await settingsStore.removeItem(RETRY_STATE_KEY);
    }
  }

  return {load, hasFailures, recordFailure, cancel, reset};
}
