import {useSyncExternalStore} from 'react';
import {useSession} from '../context/SessionContext';

function useServiceState({subscribe, getState}, select = state => state) {
  return useSyncExternalStore(subscribe, () => select(getState()));
}

/** The AccountState, or the field that `select` returns. */
export function useAccountState(select) {
  return useServiceState(useSession().account, select);
}

/** The SyncState, or the field that `select` returns. The state changes during every sync. */
export function useSyncState(select) {
  return useServiceState(useSession().sync, select);
}
