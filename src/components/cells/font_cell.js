import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {spacing} from '../../theme/tokens';
import {BodyText, CaptionText} from '../controls/text';
import {Row, RowContent} from './row';

const Container = styled(Row)`
  gap: 0;
  min-height: 66px;
  padding-right: ${spacing.s}px;
`;

const Sample = styled(BodyText)`
  font-family: '${({$family}) => $family}';
  font-size: 18px;
  line-height: 26px;
`;

/** `children` is an optional button at the end of the row. */
export function FontCell({family, description, children}) {
  const {t} = useTranslation();
  return (
    <Container>
      <RowContent>
        <Sample $family={family} aria-hidden>
          {t('fonts.sample')}
        </Sample>
        <CaptionText>{description}</CaptionText>
      </RowContent>
      {children}
    </Container>
  );
}
