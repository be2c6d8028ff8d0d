const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/**
 * Keeps the live socket open, reconnecting with exponential backoff.
 *
 * @param {import('../../api/createApi').Api} api
 * @param {string} token
 * @param {{onSignal: (syncedAt: string) => void, onUnauthorized: () => void}} handlers
 * @returns {() => void} Disconnects.
 */
export function connectLiveSocket(api, token, {onSignal, onUnauthorized}) {
  let delayMs = MIN_RECONNECT_DELAY_MS;
  let timer = null;
  let closeSocket = null;

  function handleSignal(syncedAt) {
    delayMs = MIN_RECONNECT_DELAY_MS;
    onSignal(syncedAt);
  }

  function handleClose(isUnauthorized) {
    if (isUnauthorized) {
      onUnauthorized();
      return;
    }
    // The jitter spreads the reconnections that follow a server restart.
    timer = setTimeout(openSocket, delayMs * (0.5 + Math.random() / 2));
    delayMs = Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function openSocket() {
    closeSocket = api.openLiveSocket(token, {
      onSignal: handleSignal,
      onClose: handleClose,
    });
  }

  openSocket();
  return () => {
    clearTimeout(timer);
    closeSocket();
  };
}
