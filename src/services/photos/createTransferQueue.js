const RETRY_DELAYS_MS = [2, 10, 60, 300, 900].map(seconds => seconds * 1000);

/**
 * Transfers photos in one direction, one at a time.
 *
 * - A photo that the account lacks is skipped, tried again after each of RETRY_DELAYS_MS, and
 *   from then on only after `clearSkippedIds`.
 * - A full account skips every waiting photo until `clearSkippedIds`.
 * - Any other error ends the pass. Passes repeat, at the last delay, until one succeeds.
 *
 * @param {object} options
 * @param {() => Promise<string[]>} options.listIds
 * @param {(id: string) => Promise<void>} options.transferPhoto
 * @param {AbortSignal} options.signal
 * @param {(error: Error|null) => void} options.onPassEnd
 */
export function createTransferQueue({
  listIds,
  transferPhoto,
  signal,
  onPassEnd,
}) {
  const failureCounts = new Map();
  /** The error of each skipped id. */
  const skippedErrors = new Map();
  let failedPassCount = 0;
  let activePasses = null;
  let isPassQueued = false;
  let retry = null;

  function getFailureCount(id) {
    return failureCounts.get(id) ?? 0;
  }

  async function tryTransfer(id, waitingIds) {
    try {
      await transferPhoto(id);
      failedPassCount = 0;
    } catch (error) {
      failureCounts.set(id, getFailureCount(id) + 1);
      if (error.code === 'not_found') {
        skippedErrors.set(id, error);
      } else if (error.code === 'photo_quota_exceeded') {
        waitingIds.forEach(waitingId => skippedErrors.set(waitingId, error));
      } else {
        throw error;
      }
    }
  }

  /** @returns {Promise<Error|null>} The quota error, if it holds back a photo. */
  async function executePass() {
    const ids = await listIds();
    // A photo that keeps failing goes last, so that it cannot hold up the others.
    ids.sort((left, right) => getFailureCount(left) - getFailureCount(right));
    for (const [index, id] of ids.entries()) {
      if (!signal.aborted && !skippedErrors.has(id)) {
        await tryTransfer(id, ids.slice(index));
      }
    }
    failedPassCount = 0;
    const errors = ids.map(id => skippedErrors.get(id));
    return errors.find(error => error?.code === 'photo_quota_exceeded') ?? null;
  }

  function listRetriableIds() {
    return [...skippedErrors.keys()].filter(
      id =>
        skippedErrors.get(id).code === 'not_found' &&
        getFailureCount(id) <= RETRY_DELAYS_MS.length,
    );
  }

  function handleRetry() {
    retry = null;
    listRetriableIds().forEach(id => skippedErrors.delete(id));
    requestPass();
  }

  /** A waiting retry is only ever replaced by a shorter one, so frequent sales cannot postpone it. */
  function scheduleRetry() {
    const counts =
      failedPassCount > 0
        ? [failedPassCount]
        : listRetriableIds().map(getFailureCount);
    const delayMs =
      RETRY_DELAYS_MS[Math.min(...counts, RETRY_DELAYS_MS.length) - 1];
    if (counts.length > 0 && (!retry || delayMs < retry.delayMs)) {
      clearTimeout(retry?.timer);
      retry = {delayMs, timer: setTimeout(handleRetry, delayMs)};
    }
  }

  async function executeQueuedPasses() {
    while (isPassQueued && !signal.aborted) {
      isPassQueued = false;
      const error = await executePass().catch(passError => {
        failedPassCount += 1;
        return passError;
      });
      if (!signal.aborted) {
        scheduleRetry();
        onPassEnd(error);
      }
    }
    activePasses = null;
  }

  /** Starts a pass, or queues one more. */
  function requestPass() {
    if (!signal.aborted) {
      isPassQueued = true;
      activePasses ??= executeQueuedPasses();
    }
  }

  signal.addEventListener('abort', () => clearTimeout(retry?.timer));

  return {
    requestPass,
    clearSkippedIds: () => skippedErrors.clear(),
    waitUntilIdle: () => activePasses,
  };
}
