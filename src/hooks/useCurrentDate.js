import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {formatCalendarDate} from '../domain/dates';

// Polling also notices a changed clock or time zone, which a timer set for midnight would miss.
const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Today as YYYY-MM-DD. The component renders again when the date changes. */
export function useCurrentDate() {
  return useSyncExternalStore(subscribeToClock, () =>
    formatCalendarDate(Date.now()),
  );
}
