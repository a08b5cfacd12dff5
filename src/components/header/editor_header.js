import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';
import {getPaperColor} from '../../theme/selectors';
import {useStore, useSurfaceId} from '../context';
import {SwatchIcon} from '../icons';
import {DoneButton, UndoButton} from '../notes/edit_buttons';
import {NoteMenu} from '../notes/note_menu';
import {PaperButton} from '../notes/paper_button';
import {Header} from './header';

const Bar = styled.View`
  padding: ${({$insets}) => `${$insets.top}px ${$insets.right}px 0 ${$insets.left}px`};
  background-color: ${getPaperColor('titleBar')};
`;

export const EditorHeader = observer(function EditorHeader({noteId}) {
  const {t} = useTranslation();
  const {colors} = useTheme().paper;
  const {dialogs, editor, localization, notes} = useStore();
  const surfaceId = useSurfaceId();
  const isEditing = editor.isEditing(noteId, surfaceId);
  return (
    <Bar $insets={useSafeAreaInsets()}>
      <StatusBar barStyle={colors.isDark ? 'light-content' : 'dark-content'} />
      <Header
        title={localization.getNoteLabel(notes.getNote(noteId))}
        color={colors.titleText}>
        {isEditing ? (
          <UndoButton noteId={noteId} />
        ) : (
          <PaperButton
            Icon={SwatchIcon}
            label={t('style.title')}
            onPress={() => dialogs.openDialog('noteStyle', {noteId}, surfaceId)}
          />
        )}
        <NoteMenu noteId={noteId} />
        {isEditing && <DoneButton />}
      </Header>
    </Bar>
  );
});
