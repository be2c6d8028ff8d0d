import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 640;

/** True on a small phone, or when large text leaves as little room. */
export function useIsShortWindow() {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}
