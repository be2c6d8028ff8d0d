import {useEffect, useSyncExternalStore} from 'react';
import {createStore} from '../services/createStore';

const {getState: getModalCount, setState, subscribe} = createStore(0);

/** Counts the calling sheet or dialog as open while it is mounted. */
export function useRegisterModal() {
  useEffect(() => {
    setState(getModalCount() + 1);
    return () => setState(getModalCount() - 1);
  }, []);
}

export function useIsModalOpen() {
  return useSyncExternalStore(subscribe, () => getModalCount() > 0);
}
