import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {useStore} from '../components/context';
import {Button} from '../components/controls/button';
import {IconButton} from '../components/controls/icon_button';
import {SearchField} from '../components/controls/search_field';
import {Header} from '../components/header/header';
import {Notices} from '../components/header/notices';
import {
  ArrowDownTrayIcon,
  Cog6ToothIcon,
  MagnifyingGlassIcon,
  PlusIcon,
} from '../components/icons';
import {NotesIllustration} from '../components/layout/illustrations';
import {Screen} from '../components/layout/screen';
import {StatusMessage} from '../components/layout/status_message';
import {NoteList} from '../components/notes/note_list';
import {shadows, spacing} from '../theme/tokens';

const FloatingButton = styled(Button)`
  position: absolute;
  right: ${spacing.l}px;
  bottom: ${({$inset}) => $inset + spacing.l}px;
  min-height: 56px;
  border-radius: 18px;
`;

const RestoreButton = styled(Button)`
  margin-top: ${spacing.s}px;
`;

const NoticeArea = styled.View`
  padding: 0 ${spacing.l}px;
`;

const SearchResults = observer(function SearchResults() {
  const {t} = useTranslation();
  const {noteList} = useStore();
  if (noteList.items.length > 0) {
    return <NoteList header={Notices} />;
  }
  return (
    <StatusMessage
      Icon={MagnifyingGlassIcon}
      title={t('manager.noResults.title')}
      message={t('manager.noResults.message')}
    />
  );
});

export const Manager = observer(function Manager({navigation}) {
  const {t} = useTranslation();
  const {backup, notes, sharing, windows} = useStore();
  const insets = useSafeAreaInsets();
  const newNoteProps = {
    Icon: PlusIcon,
    label: t('manager.newNote'),
    onPress() {
      Keyboard.dismiss();
      windows.createNote();
    },
  };

  return (
    <Screen>
      <Header title={t('manager.title')} hasBack={false}>
        <IconButton
          Icon={ArrowDownTrayIcon}
          label={t('menu.importText')}
          onPress={() => sharing.importAsNewNote()}
        />
        <IconButton
          Icon={Cog6ToothIcon}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      {notes.records.size > 0 ? (
        <>
          <SearchField />
          <SearchResults />
          <FloatingButton
            style={shadows.raised}
            {...newNoteProps}
            $inset={insets.bottom}
          />
        </>
      ) : (
        <>
          <NoticeArea>
            <Notices />
          </NoticeArea>
          <StatusMessage
            illustration={<NotesIllustration />}
            title={t('manager.empty.title')}
            message={t('manager.empty.message')}>
            <Button {...newNoteProps} />
            <RestoreButton
              variant="text"
              label={t('settings.restoreBackup')}
              onPress={() => backup.restoreBackup()}
            />
          </StatusMessage>
        </>
      )}
    </Screen>
  );
});
