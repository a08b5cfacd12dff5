import styled, {useTheme} from 'styled-components/native';
import {getPaperColor} from '../../theme/selectors';
import {sizes} from '../../theme/tokens';
import {CheckIcon} from '../icons';
import {LineText, ZERO_WIDTH_SPACE} from './line_text';

const CHECKBOX_SIZE = 18;

const Container = styled.View`
  align-items: center;
  align-self: flex-start;
  justify-content: center;
  width: ${sizes.checkboxGutter}px;
`;

const Circle = styled.View`
  position: absolute;
  align-items: center;
  justify-content: center;
  width: ${CHECKBOX_SIZE}px;
  height: ${CHECKBOX_SIZE}px;
  border: 1.5px solid ${getPaperColor('textMuted')};
  border-radius: ${CHECKBOX_SIZE / 2}px;
  background-color: ${({theme, $isChecked}) =>
    $isChecked ? theme.paper.colors.textMuted : 'transparent'};
`;

/** The checkbox beside a line's first row of text, at any system font scale. */
export function Gutter({hasCheckbox, isChecked}) {
  const {colors} = useTheme().paper;
  return (
    <Container aria-hidden>
      <LineText>{ZERO_WIDTH_SPACE}</LineText>
      {hasCheckbox && (
        <Circle $isChecked={isChecked}>
          {isChecked && (
            <CheckIcon size={12} strokeWidth={3.5} color={colors.paper} />
          )}
        </Circle>
      )}
    </Container>
  );
}
