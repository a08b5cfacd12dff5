import styled from 'styled-components/native';
import {fontSizes} from '../../theme/tokens';

// Each takes an optional $color, the name of a color token.
function createText(fontSize, lineHeight, fontWeight, defaultColor) {
  return styled.Text.attrs({android_hyphenationFrequency: 'normal'})`
    font-size: ${fontSize}px;
    line-height: ${lineHeight}px;
    font-weight: ${fontWeight};
    color: ${({theme, $color = defaultColor}) => theme.colors[$color]};
  `;
}

export const TitleText = createText(fontSizes.title, 28, 700, 'text');
export const HeadingText = createText(fontSizes.heading, 26, 700, 'text');
export const StrongText = createText(fontSizes.body, 22, 700, 'text');
export const BodyText = createText(fontSizes.body, 22, 400, 'text');
export const SecondaryText = createText(
  fontSizes.secondary,
  20,
  400,
  'textMuted',
);
export const LabelText = createText(fontSizes.label, 18, 700, 'textMuted');
export const CaptionText = createText(fontSizes.label, 18, 400, 'textMuted');
