import styled, {css} from 'styled-components/native';
import {spacing} from '../../theme/tokens';

// View mode and edit mode share these metrics, so text does not move between them.
export const BODY_PADDING_TOP = spacing.s;
export const BODY_PADDING_RIGHT = spacing.m;
export const BODY_PADDING_BOTTOM = spacing.xl;
export const TEXT_BREAK_PROPS = {textBreakStrategy: 'simple'};

// Gives an empty line the height of one line of text.
export const ZERO_WIDTH_SPACE = '\u200B';

export const lineTypography = css`
  padding: 0;
  include-font-padding: false;
  font-family: '${({theme}) => theme.paper.fontFamily}';
  font-size: ${({theme}) => theme.paper.fontSize}px;
  font-style: ${({theme}) => (theme.paper.italic ? 'italic' : 'normal')};
  font-weight: ${({theme}) => (theme.paper.bold ? 700 : 400)};
  line-height: ${({theme}) => theme.paper.lineHeight}px;
`;

/** Keeps text legible over whatever shows through translucent paper. */
export const getPaperTextShadow = ({theme: {paper}}) =>
  paper.hasTextShadow ? `text-shadow: 0 0 4px ${paper.colors.paper};` : '';

export const LineText = styled.Text.attrs(TEXT_BREAK_PROPS)`
  ${lineTypography}
  ${getPaperTextShadow}
  color: ${({theme: {paper}, $isMuted}) =>
    $isMuted && !paper.hasTextShadow
      ? paper.colors.textMuted
      : paper.colors.text};
  text-align: ${({$isRightToLeft}) => ($isRightToLeft ? 'right' : 'left')};
  text-decoration-line: ${({$isCrossedOut}) =>
    $isCrossedOut ? 'line-through' : 'none'};
`;
