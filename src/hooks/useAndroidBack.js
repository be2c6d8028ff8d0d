import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled`, Android's Back calls `onBack` instead of leaving the screen. */
export function useAndroidBack(onBack, isEnabled = true) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack, isEnabled]);
}
