import styled from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {fontSizes, radii, sizes, spacing} from '../../theme/tokens';
import {CaptionText} from './text';

export const PlainInput = styled.TextInput.attrs(({theme}) => ({
  disableFullscreenUI: true,
  underlineColorAndroid: 'transparent',
  placeholderTextColor: theme.colors.textMuted,
  cursorColor: theme.colors.accent,
  selectionColor: theme.colors.selection,
}))`
  min-height: ${sizes.touchTarget}px;
  padding: 0;
  font-size: ${fontSizes.body}px;
  color: ${getColor('text')};
`;

const Input = styled(PlainInput)`
  padding: 0 ${spacing.m}px;
  border: 1.5px solid
    ${({theme, $hasError}) => ($hasError ? theme.colors.danger : 'transparent')};
  border-radius: ${radii.card}px;
  background-color: ${getColor('input')};
`;

const Field = styled.View`
  gap: ${spacing.xs}px;
`;

/** `hint` stands below the input, in the error color if `hasError`. */
export function TextField({label, hint, hasError = false, ...props}) {
  return (
    <Field>
      <Input {...props} aria-label={label} $hasError={hasError} />
      <CaptionText
        accessibilityLiveRegion={hasError ? 'polite' : 'none'}
        $color={hasError ? 'danger' : 'textMuted'}>
        {hint}
      </CaptionText>
    </Field>
  );
}
