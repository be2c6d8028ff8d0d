const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const SIGNAL_TIMEOUT_MS = 10_000;

/**
 * Keeps the live socket open, reconnecting with exponential backoff.
 *
 * @param {import('../../api/createApi').Api} api
 * @param {string} token
 * @param {{onSignal: (syncedAt: string) => void, onUnauthorized: () => void}} handlers
 */
export function connectLiveSocket(api, token, {onSignal, onUnauthorized}) {
  let delayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer = null;
  let signalTimer = null;
  let lastSyncedAt = null;
  let closeSocket = null;

  function handleSignal(syncedAt) {
    delayMs = MIN_RECONNECT_DELAY_MS;
    lastSyncedAt = syncedAt;
    clearTimeout(signalTimer);
    onSignal(syncedAt);
  }

  function handleClose(isUnauthorized) {
    if (isUnauthorized) {
      onUnauthorized();
      return;
    }
    // The jitter spreads the reconnections that follow a server restart.
    reconnectTimer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
    delayMs = Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connect() {
    disconnect();
    closeSocket = api.openLiveSocket(token, {
      onSignal: handleSignal,
      onClose: handleClose,
    });
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    clearTimeout(signalTimer);
    closeSocket?.();
  }

  /**
   * A connection that the server dropped while the phone had no coverage never reports a close.
   * It is detected, and replaced, when it fails to signal a cursor that a pull has returned.
   */
  function expectSignal(syncedAt) {
    clearTimeout(signalTimer);
    if (syncedAt !== lastSyncedAt) {
      signalTimer = setTimeout(connect, SIGNAL_TIMEOUT_MS);
    }
  }

  connect();
  return {expectSignal, disconnect};
}
