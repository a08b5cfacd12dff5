import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useStore} from '../context';
import {ConfirmDialog} from './confirm_dialog';

export const RemoveFontDialog = observer(function RemoveFontDialog({fontId}) {
  const {t} = useTranslation();
  const {fonts} = useStore();
  const count = fonts.listNotesUsingFont(fontId).length;
  return (
    <ConfirmDialog
      title={t('removeFont.title', {name: fonts.findFont(fontId).displayName})}
      message={t('removeFont.message', {count})}
      confirmLabel={t('removeFont.confirm')}
      onConfirm={() => fonts.removeFont(fontId)}
    />
  );
});
