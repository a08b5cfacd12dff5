import {observer} from 'mobx-react-lite';
import {memo, useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {sizes, spacing} from '../../theme/tokens';
import {useStore} from '../context';
import {MagnifyingGlassIcon, XMarkIcon} from '../icons';
import {useBackHandler} from '../use_back_handler';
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

const Input = styled(PlainInput).attrs({maxFontSizeMultiplier: 1.5})`
  flex: 1;
  min-width: 0;
`;

const SearchIcon = memo(MagnifyingGlassIcon);
const ClearButton = memo(IconButton);

export const SearchField = observer(function SearchField() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {navigation, noteList} = useStore();

  const clearQuery = useCallback(() => noteList.setQuery(''), [noteList]);

  useBackHandler(navigation.isOnManager && noteList.query !== '', clearQuery);
  // A query must not outlive its field, which goes with the last note or the Activity.
  useEffect(() => clearQuery, [clearQuery]);

  return (
    <Container>
      <SearchIcon size={20} color={colors.textMuted} />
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
        <ClearButton
          Icon={XMarkIcon}
          label={t('manager.clearSearch')}
          color={colors.textMuted}
          onPress={clearQuery}
        />
      )}
    </Container>
  );
});
