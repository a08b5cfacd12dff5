import {Animated} from 'react-native';
import styled from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {useAnimatedTarget} from '../motion';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;

const Track = styled.View`
  width: ${THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING}px;
  padding: ${TRACK_PADDING}px;
  border-radius: ${THUMB_SIZE}px;
  background-color: ${({theme, $isOn}) =>
    $isOn ? theme.colors.accent : theme.colors.switchOff};
`;

const Thumb = styled(Animated.View)`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-radius: ${THUMB_SIZE / 2}px;
  background-color: ${getColor('switchThumb')};
`;

/** Only draws the state. The row around it is the control. */
export function SwitchIndicator({isOn}) {
  const translateX = useAnimatedTarget(isOn ? THUMB_TRAVEL : 0);
  return (
    <Track $isOn={isOn}>
      <Thumb style={{transform: [{translateX}]}} />
    </Track>
  );
}
