import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {useSnackbar} from '../../context/SnackbarContext';
import {useCartState} from '../../hooks/useCartState';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useIsModalOpen} from '../../hooks/useModals';
import {ROUTES} from '../../navigation/routes';

// Spans the gap between two steps of a task, and the loading of the stored cart at launch.
const IDLE_DELAY_MS = 1000;

/** False while a screen above the tabs, a cart, a sheet, a dialog, the keyboard or Undo is showing. */
function useIsIdle() {
  const isFocused = useIsFocused();
  const hasCart = useCartState(
    ({lines, savingCart}) => lines.length > 0 || savingCart !== null,
  );
  const isModalOpen = useIsModalOpen();
  const isKeyboardVisible = useIsKeyboardVisible();
  const {subscribe, getState} = useSnackbar();
  const snackbar = useSyncExternalStore(subscribe, getState);
  return (
    isFocused &&
    !hasCart &&
    !isModalOpen &&
    !isKeyboardVisible &&
    !snackbar?.action
  );
}

/** Opens Sign-in once, when that interrupts nothing. It belongs in the tabs' route. */
export default function SignInRedirect() {
  const navigation = useNavigation();
  const isIdle = useIsIdle();
  const [hasRedirected, setHasRedirected] = useState(false);

  useEffect(() => {
    if (!isIdle || hasRedirected) {
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      setHasRedirected(true);
      navigation.navigate(ROUTES.signIn);
    }, IDLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [navigation, isIdle, hasRedirected]);

  return null;
}
