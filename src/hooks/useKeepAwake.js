import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';

/** Keeps the display on while `isEnabled` and the screen is focused. */
export function useKeepAwake(isEnabled) {
  const {keepAwake} = useServices();
  const isActive = useIsFocused() && isEnabled;
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [isActive, keepAwake]);
}
