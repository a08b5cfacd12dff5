import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** Calls `onBack` instead of navigating. Windows get Back as windowDismissRequested. */
export function useBackHandler(isEnabled, onBack) {
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
