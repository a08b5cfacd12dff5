import styled, {useTheme} from 'styled-components/native';
import {spacing} from '../../theme/tokens';
import {BodyText, SecondaryText} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {ChevronRightIcon} from '../icons';
import {Row, WrappingContent} from './row';

const ChevronRow = styled(Row)`
  padding-right: ${spacing.m}px;
`;

const Label = styled(BodyText)`
  flex-shrink: 1;
`;

const Value = styled.View`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: 6px;
  margin-right: -${spacing.s}px;
`;

/** A row that leads to another screen. `adornment` precedes the `value`. */
export function LinkCell({Icon, label, value, adornment, onPress}) {
  const {colors} = useTheme();
  return (
    <Touchable label={value ? `${label}, ${value}` : label} onPress={onPress}>
      <ChevronRow>
        <Icon size={22} color={colors.textMuted} />
        <WrappingContent>
          <Label>{label}</Label>
          {value && (
            <Value>
              {adornment}
              <SecondaryText numberOfLines={1}>{value}</SecondaryText>
            </Value>
          )}
        </WrappingContent>
        <ChevronRightIcon size={18} color={colors.textMuted} />
      </ChevronRow>
    </Touchable>
  );
}
