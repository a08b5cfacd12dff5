import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useStore, useSurfaceId} from '../context';
import {
  ArrowUturnLeftIcon,
  CheckIcon,
  ClipboardIcon,
  DocumentDuplicateIcon,
  ScissorsIcon,
} from '../icons';
import {PaperButton} from './paper_button';

export const UndoButton = observer(function UndoButton({noteId}) {
  const {t} = useTranslation();
  const {history} = useStore();
  return (
    <PaperButton
      Icon={ArrowUturnLeftIcon}
      label={t('menu.undo')}
      disabled={!history.canUndo(noteId)}
      onPress={() => history.undo(noteId)}
    />
  );
});

export function DoneButton() {
  const {t} = useTranslation();
  const {editor} = useStore();
  return (
    <PaperButton
      Icon={CheckIcon}
      label={t('common.done')}
      onPress={() => editor.stopEditing()}
    />
  );
}

/** Overlay windows get no system selection toolbar. */
export function SelectionButtons({noteId}) {
  const {t} = useTranslation();
  const {clipboard} = useStore();
  const surfaceId = useSurfaceId();
  return (
    <>
      <PaperButton
        Icon={ScissorsIcon}
        label={t('menu.cut')}
        onPress={() => clipboard.cutSelection()}
      />
      <PaperButton
        Icon={DocumentDuplicateIcon}
        label={t('menu.copy')}
        onPress={() => clipboard.copySelection()}
      />
      <PaperButton
        Icon={ClipboardIcon}
        label={t('menu.paste')}
        onPress={() => clipboard.pasteText(noteId, surfaceId)}
      />
    </>
  );
}
