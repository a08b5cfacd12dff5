import {useEffect, useRef, useState} from 'react';
import {Animated, PanResponder} from 'react-native';
import {MOTION_DURATION_MS} from '../../theme/tokens';

const START_DISTANCE = 12;
const COMMIT_DISTANCE = 40;
const DRAG_RESISTANCE = 0.4;

function isHorizontalDrag(_, {dx, dy}) {
  return Math.abs(dx) > START_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy);
}

/** Calls `onSwipe` after a horizontal swipe in either direction. */
export function Swipeable({onSwipe, children}) {
  const [translateX] = useState(() => new Animated.Value(0));
  const onSwipeRef = useRef(onSwipe);
  useEffect(() => {
    onSwipeRef.current = onSwipe;
  });

  const [panResponder] = useState(() => {
    function resetPosition() {
      Animated.timing(translateX, {
        toValue: 0,
        duration: MOTION_DURATION_MS,
        useNativeDriver: true,
      }).start();
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: isHorizontalDrag,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, {dx}) =>
        translateX.setValue(dx * DRAG_RESISTANCE),
      onPanResponderTerminate: resetPosition,
      onPanResponderRelease: (_, {dx}) => {
        resetPosition();
        // dx restarts at 0 when the responder is granted.
        if (Math.abs(dx) >= COMMIT_DISTANCE - START_DISTANCE) {
          onSwipeRef.current();
        }
      },
    });
  });

  return (
    <Animated.View
      {...panResponder.panHandlers}
      style={{transform: [{translateX}]}}>
      {children}
    </Animated.View>
  );
}
