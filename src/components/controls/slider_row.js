import Slider from '@react-native-community/slider';
import styled, {useTheme} from 'styled-components/native';
import {sizes, spacing} from '../../theme/tokens';
import {BodyText, SecondaryText} from './text';

const Row = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  column-gap: ${spacing.xs}px;
`;

const Label = styled(BodyText)`
  min-width: 104px;
`;

const Control = styled.View`
  flex: 1 1 160px;
  flex-direction: row;
  align-items: center;
`;

const Track = styled(Slider)`
  flex: 1;
  height: ${sizes.touchTarget}px;
`;

const Value = styled(SecondaryText)`
  min-width: 44px;
  text-align: right;
`;

/** `onChange(value, saveOptions)` is continuous until the finger lifts. */
export function SliderRow({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}) {
  const {colors} = useTheme();
  return (
    <Row>
      <Label aria-hidden>{label}</Label>
      <Control>
        <Track
          role="slider"
          // A native component ignores aria-* props.
          accessibilityLabel={label}
          accessibilityValue={{text: valueText}}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          onValueChange={newValue =>
            onChange(Math.round(newValue), {isContinuous: true})
          }
          onSlidingComplete={newValue => onChange(Math.round(newValue))}
        />
        <Value aria-hidden>{valueText}</Value>
      </Control>
    </Row>
  );
}
