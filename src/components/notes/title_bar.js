import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {TITLE_BAR_HEIGHT} from '../../utils/geometry';
import {useStore, useSurfaceId} from '../context';
import {MinusIcon, XMarkIcon} from '../icons';
import {DoneButton, SelectionButtons, UndoButton} from './edit_buttons';
import {NoteMenu} from './note_menu';
import {NoteTitle} from './note_title';
import {PaperButton} from './paper_button';

// Five buttons fit from this width on.
const MIN_WIDE_WIDTH = 200;

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: flex-end;
  height: ${TITLE_BAR_HEIGHT}px;
  background-color: ${({theme}) => theme.paper.titleBarFill};
`;

export const TitleBar = observer(function TitleBar({noteId}) {
  const {t} = useTranslation();
  const {editor, layout, windows} = useStore();
  const isEditing = editor.isEditing(noteId, useSurfaceId());
  const isWide = layout.getDisplayedWidth(noteId) >= MIN_WIDE_WIDTH;
  const hasWindowButtons = isWide && !isEditing;
  const hasSelectionButtons = isWide && isEditing && editor.hasSelection;

  return (
    <Bar>
      {hasSelectionButtons ? (
        <SelectionButtons noteId={noteId} />
      ) : (
        <NoteTitle noteId={noteId} />
      )}
      {isWide && isEditing && !hasSelectionButtons && (
        <UndoButton noteId={noteId} />
      )}
      {hasWindowButtons && (
        <PaperButton
          Icon={MinusIcon}
          label={t('menu.minimize')}
          onPress={() => windows.minimizeNote(noteId)}
        />
      )}
      <NoteMenu noteId={noteId} hasWindowItems={!hasWindowButtons} />
      {hasWindowButtons && (
        <PaperButton
          Icon={XMarkIcon}
          label={t('menu.close')}
          onPress={() => windows.closeNote(noteId)}
        />
      )}
      {isEditing && <DoneButton />}
    </Bar>
  );
});
