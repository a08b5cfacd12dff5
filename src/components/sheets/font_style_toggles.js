import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {spacing} from '../../theme/tokens';
import {BodyText} from '../controls/text';
import {Chip} from './chip';

const Row = styled.View`
  flex-direction: row;
  gap: ${spacing.s}px;
  margin-top: ${spacing.s}px;
`;

const Toggle = styled(Chip)`
  flex: 1;
`;

const Label = styled(BodyText)`
  font-weight: ${({$field}) => ($field === 'bold' ? 700 : 400)};
  font-style: ${({$field}) => ($field === 'italic' ? 'italic' : 'normal')};
`;

export function FontStyleToggles({noteStyle, onChange}) {
  const {t} = useTranslation();
  return (
    <Row>
      {['bold', 'italic'].map(field => (
        <Toggle
          key={field}
          role="switch"
          label={t(`style.${field}`)}
          aria-checked={noteStyle[field]}
          $isSelected={noteStyle[field]}
          onPress={() => onChange({[field]: !noteStyle[field]})}>
          <Label $field={field}>{t(`style.${field}`)}</Label>
        </Toggle>
      ))}
    </Row>
  );
}
