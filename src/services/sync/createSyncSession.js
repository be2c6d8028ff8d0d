import {CurrencyMismatchError} from '../../queries/syncCurrency';
import {createPhotoSync} from '../photos/createPhotoSync';
import {connectLiveSocket} from './connectLiveSocket';
import {runSync} from './runSync';
import {SyncStatus} from './SyncStatus';

function getFailureStatus(error) {
  if (error instanceof CurrencyMismatchError) {
    return SyncStatus.CURRENCY_MISMATCH;
  }
  return error.code === 'unsupported_schema_version'
    ? SyncStatus.UPDATE_REQUIRED
    : SyncStatus.FAILED;
}

/**
 * The runs and the live socket of one token. Runs never overlap.
 *
 * @param {object} options
 * @param {(changes: object) => void} options.onStateChange
 * @param {(result: {status: string, error: Error|null}) => Promise<void>} options.onRunEnd Must not reject.
 * @param {() => Promise<void>} options.onPhotoUpload Must not reject.
 * @param {() => void} options.onUnauthorized
 */
export function createSyncSession({
  api,
  database,
  photos,
  token,
  isRetry,
  onStateChange,
  onRunEnd,
  onPhotoUpload,
  onUnauthorized,
}) {
  const abortController = new AbortController();
  const {signal} = abortController;
  const photoSync = createPhotoSync({
    api,
    database,
    photos,
    credentials: {token, signal},
    onStateChange,
    onUpload: onPhotoUpload,
    onUnauthorized: handleUnauthorized,
  });
  let activeRuns = null;
  let isRunQueued = false;
  // Null unless the last run succeeded, so that any signal starts a run after a failure.
  let cursor = null;
  let signaledCursor = null;
  let liveSocket = null;

  function handleUnauthorized() {
    close();
    onUnauthorized();
  }

  async function executeRun() {
    cursor = null;
    try {
      const result = await runSync({
        api,
        database,
        credentials: {token, signal},
        isRetry: isRetry(),
        onProgress: progress => onStateChange({progress}),
      });
      cursor = result.cursor;
      liveSocket?.expectSignal(cursor);
      onStateChange({rejectedRecords: result.rejectedRecords});
      photoSync.requestTransfers();
      return {status: SyncStatus.SYNCED, error: null};
    } catch (error) {
      if (error.code === 'unauthorized') {
        handleUnauthorized();
      }
      return {status: getFailureStatus(error), error};
    }
  }

  async function executeQueuedRuns() {
    let result;
    while (isRunQueued && !signal.aborted) {
      isRunQueued = false;
      signaledCursor = null;
      result = await executeRun();
      await onRunEnd(signal.aborted ? {status: SyncStatus.OFF} : result);
      // The signal for this phone's own push needs no second run.
      isRunQueued ||= signaledCursor !== null && signaledCursor !== cursor;
    }
    activeRuns = null;
    const {status, error} = signal.aborted
      ? {status: SyncStatus.OFF, error: null}
      : result;
    onStateChange({status, error, progress: null});
    return status;
  }

  /** Starts a run, or queues one more. Resolves to the SyncStatus once no run is left. */
  function requestRun() {
    if (signal.aborted) {
      return Promise.resolve(SyncStatus.OFF);
    }
    isRunQueued = true;
    activeRuns ??= executeQueuedRuns();
    onStateChange({status: SyncStatus.SYNCING});
    return activeRuns;
  }

  function handleSignal(syncedAt) {
    if (activeRuns) {
      signaledCursor = syncedAt;
    } else if (syncedAt !== cursor) {
      requestRun();
    }
  }

  function setLive(isLive) {
    if (isLive && !signal.aborted) {
      liveSocket ??= connectLiveSocket(api, token, {
        onSignal: handleSignal,
        onUnauthorized: handleUnauthorized,
      });
    } else {
      liveSocket?.disconnect();
      liveSocket = null;
    }
  }

  /** Aborts the request in flight. Once this resolves, the session writes nothing more. */
  async function close() {
    abortController.abort();
    setLive(false);
    await waitUntilIdle();
  }

  async function waitUntilIdle() {
    await activeRuns;
    await photoSync.waitUntilIdle();
  }

  return {requestRun, setLive, close, waitUntilIdle, photoSync};
}
