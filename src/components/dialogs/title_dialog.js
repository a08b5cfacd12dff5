import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {MAX_TITLE_LENGTH} from '../../utils/limits';
import {ACTIVITY_SURFACE_ID} from '../../utils/surface_ids';
import {useStore, useSurfaceId} from '../context';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';
import {Dialog} from './dialog';

// On a shorter screen, the keyboard leaves room for the field and the buttons only.
const MIN_HEIGHT_FOR_HEADING = 440;

export const TitleDialog = observer(function TitleDialog({noteId}) {
  const {t} = useTranslation();
  const {device, dialogs, notes} = useStore();
  const surfaceId = useSurfaceId();
  const title = dialogs.titleDraft ?? notes.getNote(noteId).title;
  const {length} = title.trim();
  const isTooLong = length > MAX_TITLE_LENGTH;
  const hasFocus =
    surfaceId === ACTIVITY_SURFACE_ID || device.focusedWindowId === surfaceId;

  function saveTitle() {
    if (!isTooLong) {
      dialogs.saveAndDismissDialog();
    }
  }

  return (
    <Dialog
      isCompact={device.bounds.height < MIN_HEIGHT_FOR_HEADING}
      title={t('menu.editTitle')}
      actions={
        <>
          <Button
            variant="neutral"
            label={t('common.cancel')}
            onPress={() => dialogs.dismissDialog()}
          />
          <Button
            variant="text"
            label={t('common.save')}
            disabled={isTooLong}
            onPress={saveTitle}
          />
        </>
      }>
      <TextField
        // Remounted with the focus: only an input in a focused window opens the keyboard.
        key={hasFocus}
        autoFocus={hasFocus}
        label={t('titleDialog.label')}
        placeholder={t('titleDialog.label')}
        hint={t(isTooLong ? 'titleDialog.tooLong' : 'titleDialog.length', {
          length,
          maxLength: MAX_TITLE_LENGTH,
        })}
        hasError={isTooLong}
        value={title}
        onChangeText={dialogs.setTitleDraft}
        onSubmitEditing={saveTitle}
        submitBehavior="submit"
        enterKeyHint="done"
      />
    </Dialog>
  );
});
