import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native-actions-sheet';
import {spacing} from '../../theme/tokens';
import {ActionCell} from '../cells/action_cell';
import {useStore, useSurfaceId} from '../context';
import {
  ArrowsPointingOutIcon,
  DocumentDuplicateIcon,
  ShareIcon,
  TrashIcon,
  XMarkIcon,
} from '../icons';
import {Sheet} from './sheet';

const CONTENT_STYLE = {padding: spacing.xs};

/** The menu of a Manager row. A sheet, because floating notes would cover a popup. */
export const NoteActionsSheet = observer(function NoteActionsSheet({noteId}) {
  const {t} = useTranslation();
  const {dialogs, localization, navigation, notes, sharing, toasts, windows} =
    useStore();
  const surfaceId = useSurfaceId();
  const note = notes.getNote(noteId);

  const dismissBefore = action => () => {
    dialogs.dismissDialog();
    action();
  };

  function duplicateNote() {
    notes.duplicateNote(noteId);
    toasts.showToast('toast.duplicated', {}, surfaceId);
  }

  return (
    <Sheet
      title={localization.getNoteLabel(note)}
      closeLabel={t('common.cancel')}>
      <ScrollView
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled">
        <ActionCell
          Icon={ArrowsPointingOutIcon}
          label={t('manager.openFullScreen')}
          onPress={dismissBefore(() => navigation.showEditor(noteId))}
        />
        {note.state !== 'closed' && (
          <ActionCell
            Icon={XMarkIcon}
            label={t('manager.closeNote')}
            onPress={dismissBefore(() => windows.closeNote(noteId))}
          />
        )}
        <ActionCell
          Icon={ShareIcon}
          label={t('menu.share')}
          onPress={dismissBefore(() => sharing.shareNote(noteId, surfaceId))}
        />
        <ActionCell
          Icon={DocumentDuplicateIcon}
          label={t('manager.duplicate')}
          onPress={dismissBefore(duplicateNote)}
        />
        <ActionCell
          Icon={TrashIcon}
          label={t('menu.delete')}
          color="danger"
          onPress={() => dialogs.openDialog('deleteNote', {noteId}, surfaceId)}
        />
      </ScrollView>
    </Sheet>
  );
});
