import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useStore} from '../context';
import {Sheet} from './sheet';
import {StyleEditor} from './style_editor';

export const NoteStyleSheet = observer(function NoteStyleSheet({
  noteId,
  section,
}) {
  const {t} = useTranslation();
  const {notes} = useStore();
  return (
    <Sheet title={t('style.title')} closeLabel={t('common.done')}>
      <StyleEditor
        noteStyle={notes.getNote(noteId)}
        section={section}
        hasFontStyle
        onChange={(changes, saveOptions) =>
          notes.editNote(noteId, changes, saveOptions)
        }
      />
    </Sheet>
  );
});

export const DefaultStyleSheet = observer(function DefaultStyleSheet() {
  const {t} = useTranslation();
  const {settings} = useStore();
  return (
    <Sheet title={t('settings.defaultStyle')} closeLabel={t('common.done')}>
      <StyleEditor
        noteStyle={settings.defaultStyle}
        onChange={settings.updateDefaultStyle}
      />
    </Sheet>
  );
});
