import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {radii, spacing} from '../../theme/tokens';
import {Button} from '../controls/button';
import {CaptionText, LabelText, StrongText} from '../controls/text';
import {CheckCircleIcon} from '../icons';
import {Row, WrappingContent} from './row';

const Container = styled(Row)`
  gap: ${spacing.m}px;
  padding: ${spacing.m}px ${spacing.l}px;
`;

const IconTile = styled.View`
  padding: 10px;
  border-radius: ${radii.card}px;
  background-color: ${getColor('accentSurface')};
`;

const Description = styled.View`
  flex: 1 1 144px;
  padding: 6px 0;
`;

// Narrow enough to stay beside the German titles at 360 dp.
const AllowButton = styled(Button)`
  min-width: 80px;
  padding: 0 ${spacing.m}px;
`;

const Status = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
`;

export function PermissionCell({Icon, title, purpose, isGranted, onRequest}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Container>
      <IconTile>
        <Icon size={20} color={colors.accentText} />
      </IconTile>
      <WrappingContent>
        <Description>
          <StrongText>{title}</StrongText>
          <CaptionText>{purpose}</CaptionText>
        </Description>
        {isGranted ? (
          <Status>
            <CheckCircleIcon size={20} color={colors.success} />
            <LabelText $color="success">{t('permissions.allowed')}</LabelText>
          </Status>
        ) : (
          <AllowButton
            label={t('permissions.allowNamed', {name: title})}
            title={t('permissions.allow')}
            onPress={onRequest}
          />
        )}
      </WrappingContent>
    </Container>
  );
}
