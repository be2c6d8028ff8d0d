import {createStore} from '../services/createStore';
import {SNACKBAR_DURATION_MS} from '../theme/tokens';
import {createRequiredContext} from './createRequiredContext';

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
