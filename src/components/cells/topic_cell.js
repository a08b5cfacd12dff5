import {useState} from 'react';
import styled, {useTheme} from 'styled-components/native';
import {spacing} from '../../theme/tokens';
import {BodyText, SecondaryText} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {ChevronDownIcon, ChevronUpIcon} from '../icons';
import {Row, RowContent} from './row';

const Answer = styled(SecondaryText)`
  padding: 0 ${spacing.l}px ${spacing.l}px;
`;

/** A help topic that expands to its text. */
export function TopicCell({title, text}) {
  const {colors} = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  return (
    <>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Row>
          <RowContent>
            <BodyText>{title}</BodyText>
          </RowContent>
          <Chevron size={18} color={colors.textMuted} />
        </Row>
      </Touchable>
      {isExpanded && <Answer>{text}</Answer>}
    </>
  );
}
