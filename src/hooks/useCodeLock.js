import {useSyncExternalStore} from 'react';
import {useServices} from '../context/ServicesContext';
import {useAccountState} from './useSessionState';

// Shorter than a second, so that the countdown never skips one.
const TICK_INTERVAL_MS = 250;

function subscribeToTicks(listener) {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** @returns {{email: string, remainingSeconds: number}|null} The lock on code entry, while it lasts. */
export function useCodeLock() {
  const {database} = useServices();
  const codeLock = useAccountState(state => state.codeLock);
  const remainingSeconds = useSyncExternalStore(subscribeToTicks, () => {
    const remainingMs = (codeLock?.lockedUntil ?? 0) - database.getTime();
    return Math.max(Math.ceil(remainingMs / 1000), 0);
  });
  return remainingSeconds > 0
    ? {email: codeLock.email, remainingSeconds}
    : null;
}
