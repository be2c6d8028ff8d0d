import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';

/** True where the card part or the change could scroll out of view, and so moves to the footer. */
export function useIsResultInFooter() {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useIsShortWindow();
  return isKeyboardVisible || isShortWindow;
}
