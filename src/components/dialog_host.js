import {observer} from 'mobx-react-lite';
import {ACTIVITY_SURFACE_ID} from '../utils/surface_ids';
import {useStore, useSurfaceId} from './context';
import {DeleteNoteDialog} from './dialogs/delete_note_dialog';
import {MessageDialog} from './dialogs/message_dialog';
import {RemoveFontDialog} from './dialogs/remove_font_dialog';
import {RestoreProgressDialog} from './dialogs/restore_progress_dialog';
import {TitleDialog} from './dialogs/title_dialog';
import {NoteActionsSheet} from './sheets/note_actions_sheet';
import {DefaultStyleSheet, NoteStyleSheet} from './sheets/style_sheets';
import {useBackHandler} from './use_back_handler';

const DIALOGS = {
  defaultStyle: DefaultStyleSheet,
  deleteNote: DeleteNoteDialog,
  editTitle: TitleDialog,
  message: MessageDialog,
  noteActions: NoteActionsSheet,
  noteStyle: NoteStyleSheet,
  removeFont: RemoveFontDialog,
  restoreProgress: RestoreProgressDialog,
};

/** Shows the current dialog or sheet if it belongs to this surface. */
export const DialogHost = observer(function DialogHost() {
  const {dialogs} = useStore();
  const surfaceId = useSurfaceId();
  const isOpen = dialogs.surfaceId === surfaceId;
  useBackHandler(
    isOpen && surfaceId === ACTIVITY_SURFACE_ID,
    dialogs.dismissDialog,
  );

  if (!isOpen) {
    return null;
  }
  const {name, props} = dialogs.current;
  const Component = DIALOGS[name];
  return <Component {...props} />;
});
