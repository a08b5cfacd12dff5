import styled from 'styled-components/native';
import {radii, sizes, spacing} from '../../theme/tokens';
import {Touchable} from '../controls/touchable';

export const Chip = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.s}px;
  min-height: ${sizes.touchTarget}px;
  padding: 0 ${spacing.m}px;
  border: 1.5px solid
    ${({theme, $isSelected}) => ($isSelected ? theme.colors.accent : 'transparent')};
  border-radius: ${radii.card}px;
  background-color: ${({theme, $isSelected}) =>
    $isSelected ? theme.colors.accentSurface : theme.colors.input};
`;
