import {Pressable} from 'react-native';
import styled from 'styled-components/native';
import {getColor} from '../../theme/selectors';

const CLIP_TO_CORNERS = {overflow: 'hidden'};

const PressedLayer = styled.View`
  position: absolute;
  inset: 0;
  background-color: ${getColor('pressed')};
  pointer-events: none;
`;

/** The base of every control: a role, a label and a pressed state. */
export function Touchable({label, role = 'button', style, children, ...props}) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={[CLIP_TO_CORNERS, style]}>
      {({pressed}) => (
        <>
          {children}
          {pressed && <PressedLayer />}
        </>
      )}
    </Pressable>
  );
}
