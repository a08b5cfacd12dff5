import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {sizes, spacing} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';
import {TitleText} from '../controls/text';
import {ArrowLeftIcon} from '../icons';

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  align-self: center;
  width: 100%;
  max-width: ${sizes.maxContentWidth}px;
  min-height: 56px;
  padding: 0 ${spacing.xs}px;
`;

const Title = styled(TitleText).attrs({maxFontSizeMultiplier: 1.5})`
  flex: 1;
  margin-left: ${({$hasBack}) => ($hasBack ? spacing.xs : spacing.m)}px;
  color: ${({theme, $tint}) => $tint ?? theme.colors.text};
`;

/** `children` are the buttons at the end of the bar. */
export function Header({title, hasBack = true, color, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Bar>
      {hasBack && (
        <IconButton
          Icon={ArrowLeftIcon}
          label={t('common.back')}
          color={color}
          onPress={() => navigation.goBack()}
        />
      )}
      <Title role="heading" numberOfLines={1} $hasBack={hasBack} $tint={color}>
        {title}
      </Title>
      {children}
    </Bar>
  );
}
