import {Children, Fragment} from 'react';
import styled from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {radii, spacing} from '../../theme/tokens';
import {CaptionText, LabelText} from '../controls/text';

export const SectionLabel = styled(LabelText).attrs({role: 'heading'})`
  padding: ${spacing.l}px ${spacing.xs}px ${spacing.s}px;
`;

const Card = styled.View`
  overflow: hidden;
  border-radius: ${radii.card}px;
  background-color: ${getColor('surface')};
`;

const Divider = styled.View`
  height: 1px;
  background-color: ${getColor('border')};
`;

const Footnote = styled(CaptionText)`
  padding: ${spacing.s}px ${spacing.xs}px 0;
`;

/** A card of rows with dividers between them. */
export function Section({title, footnote, children}) {
  return (
    <>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
      {footnote && <Footnote>{footnote}</Footnote>}
    </>
  );
}
