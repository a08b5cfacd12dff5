import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useStore} from '../context';
import {ConfirmDialog} from './confirm_dialog';

export const DeleteNoteDialog = observer(function DeleteNoteDialog({noteId}) {
  const {t} = useTranslation();
  const {localization, notes} = useStore();
  const label = localization.getNoteLabel(notes.getNote(noteId));
  return (
    <ConfirmDialog
      title={t('deleteNote.title')}
      message={t('deleteNote.message', {label})}
      confirmLabel={t('menu.delete')}
      onConfirm={() => notes.deleteNote(noteId)}
    />
  );
});
