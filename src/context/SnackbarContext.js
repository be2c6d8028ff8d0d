import {createStore} from '../services/createStore';
import {createRequiredContext} from './createRequiredContext';

const SNACKBAR_DURATION_MS = 6000;

/** Holds the one visible snackbar, or null. It stays visible across navigation. */
export function createSnackbarStore() {
  const {getState, setState, subscribe} = createStore(null);
  let timeoutId;

  function dismissSnackbar() {
    clearTimeout(timeoutId);
    setState(null);
  }

  /** @param {{message: string, isError?: boolean, action?: {label: string, onPress: () => void}}} snackbar */
  function showSnackbar(snackbar) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(dismissSnackbar, SNACKBAR_DURATION_MS);
    setState(snackbar);
  }

  return {getState, subscribe, showSnackbar, dismissSnackbar};
}

export const [SnackbarContext, useSnackbar] =
  createRequiredContext('SnackbarContext');
