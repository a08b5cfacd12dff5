import {Animated} from 'react-native';
import {useAnimatedTarget} from '../motion';

/** Scales in on mount. It never fades, so a stalled animation hides nothing. */
export function Appear({style, ...props}) {
  const scale = useAnimatedTarget(1, 0.94);
  return <Animated.View {...props} style={[style, {transform: [{scale}]}]} />;
}
