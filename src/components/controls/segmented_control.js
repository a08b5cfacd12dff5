import styled from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {radii, sizes, spacing} from '../../theme/tokens';
import {SecondaryText} from './text';
import {Touchable} from './touchable';

const Track = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  border-radius: ${radii.card}px;
  background-color: ${getColor('input')};
`;

// Segments share the row equally and wrap when large text needs more room.
const Segment = styled(Touchable)`
  flex-grow: 1;
  min-width: ${({$count}) => Math.floor(100 / $count)}%;
  min-height: ${sizes.touchTarget}px;
  padding: ${spacing.xs}px;
  border-radius: ${radii.card}px;
`;

const Thumb = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: 0 ${spacing.s}px;
  border-radius: ${radii.card - spacing.xs}px;
  background-color: ${({theme, $isSelected}) =>
    $isSelected ? theme.colors.selected : 'transparent'};
`;

const Label = styled(SecondaryText)`
  font-weight: ${({$isSelected}) => ($isSelected ? 700 : 400)};
`;

/** `options` is a list of {value, label}. */
export function SegmentedControl({label, options, value, onChange}) {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            $count={options.length}
            onPress={() => onChange(option.value)}>
            <Thumb $isSelected={isSelected}>
              <Label
                $isSelected={isSelected}
                $color={isSelected ? 'text' : 'textMuted'}>
                {option.label}
              </Label>
            </Thumb>
          </Segment>
        );
      })}
    </Track>
  );
}
