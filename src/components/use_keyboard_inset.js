import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from './context';

/**
 * Returns the height that the Activity's keyboard covers. KeyboardAvoidingView
 * would also react to the dialog window, which closes before its keyboard does.
 */
export function useKeyboardInset() {
  const {device} = useStore();
  const insets = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(null);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({endCoordinates}) => {
        if (device.focusedWindowId === null) {
          setKeyboardHeight(endCoordinates.height);
        }
      }),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(null)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [device]);

  // The reported height excludes the navigation bar.
  return keyboardHeight === null ? 0 : keyboardHeight + insets.bottom;
}
