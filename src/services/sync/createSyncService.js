import {WriteSource} from '../../database/createDatabase';
import {formatTimestamp} from '../../domain/dates';
import {countUnsyncedChanges} from '../../queries/account';
import {
  clearAdoptedCurrency,
  getAdoptedCurrency,
} from '../../queries/syncCurrency';
import {createObjectStore} from '../createObjectStore';
import {createRetrySchedule} from './createRetrySchedule';
import {createSyncSession} from './createSyncSession';
import {SyncStatus} from './SyncStatus';

const LAST_SYNC_KEY = 'lastSyncAt';

/**
 * @typedef {object} SyncState
 * @property {string} status A SyncStatus.
 * @property {Error|null} error Why the last run failed. A CurrencyMismatchError names both currencies.
 * @property {import('./runSync').Progress|null} progress
 * @property {number} pendingCount Changes that the account lacks. 0 without an account.
 * @property {import('./pushChanges').RejectedRecord[]} rejectedRecords
 * @property {Error|null} photoUploadError Why photos are waiting. It does not affect `status`.
 * @property {Error|null} photoDownloadError
 * @property {string|null} lastSyncAt
 * @property {string|null} adoptedCurrency Set until `dismissAdoptedCurrency`.
 */

/** @type {SyncState} */
const INITIAL_STATE = {
  status: SyncStatus.OFF,
  error: null,
  progress: null,
  pendingCount: 0,
  rejectedRecords: [],
  photoUploadError: null,
  photoDownloadError: null,
  lastSyncAt: null,
  adoptedCurrency: null,
};

async function readStoredState(connection) {
  return {
    pendingCount: await countUnsyncedChanges(connection),
    adoptedCurrency: await getAdoptedCurrency(connection),
  };
}

/** Decides when to sync, and holds the state that screens show. */
export function createSyncService({
  api,
  database,
  networkMonitor,
  photos,
  settingsStore,
}) {
  const {getState, setState, subscribe} = createObjectStore(INITIAL_STATE);
  const retrySchedule = createRetrySchedule(settingsStore, syncNow);
  let session = null;
  let unsubscribers = [];
  let isForeground = true;
  let isOnline = true;

  /** Never rejects. Resolves to the SyncStatus once this run and any queued ones have ended. */
  async function syncNow() {
    session?.photoSync.clearSkippedIds();
    return session ? session.requestRun() : SyncStatus.OFF;
  }

  /** Resolves once no run or photo transfer is in progress, without starting one. */
  async function waitUntilIdle() {
    await session?.waitUntilIdle();
  }

  async function waitForPhotoUploads() {
    await session?.photoSync.waitForUploads();
  }

  function refreshState() {
    // If the read fails, the last values stay until the next commit.
    return database.read(readStoredState).then(setState, () => {});
  }

  async function handleRunEnd({status}) {
    const tasks = [refreshState()];
    if (status === SyncStatus.FAILED) {
      tasks.push(retrySchedule.recordFailure());
    } else if (status === SyncStatus.SYNCED) {
      const lastSyncAt = formatTimestamp(database.getTime());
      setState({lastSyncAt});
      tasks.push(
        retrySchedule.reset(),
        settingsStore.setItem(LAST_SYNC_KEY, lastSyncAt),
      );
    }
    // The stored copies only serve the next launch, so a full disk does not fail the run here.
    await Promise.allSettled(tasks);
  }

  function handleCommit(source) {
    if (source === WriteSource.USER) {
      // Not syncNow, which would ask for every skipped photo again after each sale.
      session?.requestRun();
      refreshState();
    }
  }

  function handleNetworkChange(isNowOnline) {
    // A change of network after a failure may be the way out of a captive portal.
    const shouldSync =
      isNowOnline && (!isOnline || getState().status === SyncStatus.FAILED);
    isOnline = isNowOnline;
    session?.setLive(isForeground && isOnline);
    if (shouldSync) {
      syncNow();
    }
  }

  function setForeground(isNowForeground) {
    const shouldSync = isNowForeground && !isForeground;
    isForeground = isNowForeground;
    session?.setLive(isForeground && isOnline);
    if (shouldSync) {
      syncNow();
    }
  }

  async function dismissAdoptedCurrency() {
    setState({adoptedCurrency: null});
    await database.writeAs(WriteSource.DEVICE, clearAdoptedCurrency);
  }

  // The account service calls the functions below.

  async function start() {
    // Sync works without these values, so an unreadable settings store must not prevent it.
    await Promise.allSettled([
      retrySchedule.load(),
      settingsStore
        .getItem(LAST_SYNC_KEY)
        .then(lastSyncAt => setState({lastSyncAt})),
    ]);
    await refreshState();
    unsubscribers = [
      database.subscribe(handleCommit),
      networkMonitor.subscribe(handleNetworkChange),
    ];
  }

  async function stop() {
    unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    await closeSession();
  }

  function openSession(token, onUnauthorized) {
    session = createSyncSession({
      api,
      database,
      photos,
      token,
      isRetry: retrySchedule.hasFailures,
      onStateChange: setState,
      onRunEnd: handleRunEnd,
      onPhotoUpload: refreshState,
      onUnauthorized,
    });
    refreshState();
    session.setLive(isForeground && isOnline);
    syncNow();
  }

  /** Once this resolves, no response to the closed session's requests can reach the database. */
  async function closeSession() {
    await session?.close();
    session = null;
    retrySchedule.cancel();
    setState({
      status: SyncStatus.OFF,
      error: null,
      photoUploadError: null,
      photoDownloadError: null,
    });
  }

  /** Clears what is known about the previous account. The session must be closed. */
  async function resetState() {
    setState(INITIAL_STATE);
    await retrySchedule.reset();
    await settingsStore.removeItem(LAST_SYNC_KEY);
  }

  return {
    getState,
    subscribe,
    syncNow,
    waitUntilIdle,
    waitForPhotoUploads,
    setForeground,
    dismissAdoptedCurrency,
    start,
    stop,
    openSession,
    closeSession,
    resetState,
  };
}
