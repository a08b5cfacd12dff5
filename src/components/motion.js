import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {MOTION_DURATION_MS} from '../theme/tokens';
import {useStore} from './context';

/** Returns the app's transition of `value`, which is instant with reduced motion. */
export function createTransition(value, toValue, device) {
  return Animated.timing(value, {
    toValue,
    duration: device.isReduceMotionEnabled ? 0 : MOTION_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });
}

/** Returns an Animated.Value that follows `target`. */
export function useAnimatedTarget(target, initialValue = target) {
  const {device} = useStore();
  const [value] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const transition = createTransition(value, target, device);
    transition.start();
    return () => transition.stop();
  }, [device, target, value]);

  return value;
}
