import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {sizes, spacing} from '../../theme/tokens';
import {useStore} from '../context';
import {MagnifyingGlassIcon, XMarkIcon} from '../icons';
import {IconButton} from './icon_button';
import {PlainInput} from './text_field';

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.m}px;
  margin: 0 ${spacing.l}px ${spacing.xs}px;
  padding-left: ${spacing.l}px;
  border-radius: ${sizes.touchTarget / 2}px;
  background-color: ${getColor('input')};
`;

const Input = styled(PlainInput)`
  flex: 1;
  min-width: 0;
`;

export const SearchField = observer(function SearchField() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {noteList} = useStore();
  return (
    <Container>
      <MagnifyingGlassIcon size={20} color={colors.textMuted} />
      <Input
        role="searchbox"
        aria-label={t('manager.search')}
        placeholder={t('manager.search')}
        value={noteList.query}
        onChangeText={noteList.setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {noteList.query !== '' && (
        <IconButton
          Icon={XMarkIcon}
          label={t('manager.clearSearch')}
          color={colors.textMuted}
          onPress={() => noteList.setQuery('')}
        />
      )}
    </Container>
  );
});
