import {useEffect, useRef, useState} from 'react';
import {Animated, PanResponder} from 'react-native';
import {useStore} from '../context';
import {createTransition} from '../motion';

const START_DISTANCE = 12;
const COMMIT_DISTANCE = 40;
const DRAG_RESISTANCE = 0.4;

function isHorizontalDrag(_, {dx, dy}) {
  return Math.abs(dx) > START_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy);
}

/** Calls `onSwipe` after a horizontal swipe in either direction. */
export function Swipeable({onSwipe, children}) {
  const {device} = useStore();
  const [translateX] = useState(() => new Animated.Value(0));
  const onSwipeRef = useRef(onSwipe);
  useEffect(() => {
    onSwipeRef.current = onSwipe;
  });

  const [panResponder] = useState(() => {
    const resetPosition = () => createTransition(translateX, 0, device).start();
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
