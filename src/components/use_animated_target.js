import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {MOTION_DURATION_MS} from '../theme/tokens';
import {useStore} from './context';

/** Returns an Animated.Value that follows `target`; instantly with reduced motion. */
export function useAnimatedTarget(target, initialValue = target) {
  const {device} = useStore();
  const [value] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: device.isReduceMotionEnabled ? 0 : MOTION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [device, target, value]);

  return value;
}
