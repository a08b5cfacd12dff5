import {useTranslation} from 'react-i18next';
import {useStore} from '../context';
import {Button} from '../controls/button';
import {Dialog} from './dialog';

/** Asks before a destructive action. */
export function ConfirmDialog({title, message, confirmLabel, onConfirm}) {
  const {t} = useTranslation();
  const {dialogs} = useStore();
  const dismissDialog = () => dialogs.dismissDialog();

  function confirmAction() {
    dismissDialog();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      message={message}
      onScrimPress={dismissDialog}
      actions={
        <>
          <Button
            variant="neutral"
            label={t('common.cancel')}
            onPress={dismissDialog}
          />
          <Button
            variant="danger"
            label={confirmLabel}
            onPress={confirmAction}
          />
        </>
      }
    />
  );
}
