import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../context/SnackbarContext';
import {RuleError} from '../domain/RuleError';

/** Returns a function that explains a failed write in the vendor's words. */
export function useErrorMessage() {
  const {t} = useTranslation('errors');
  return useCallback(
    error => t(error instanceof RuleError ? error.code : 'saveFailed'),
    [t],
  );
}

/** Returns a function that shows a failed write in the snackbar. Forms show their own. */
export function useShowError() {
  const getErrorMessage = useErrorMessage();
  const {showSnackbar} = useSnackbar();
  return useCallback(
    error => showSnackbar({message: getErrorMessage(error), isError: true}),
    [getErrorMessage, showSnackbar],
  );
}
