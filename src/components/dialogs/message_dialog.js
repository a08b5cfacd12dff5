import {useTranslation} from 'react-i18next';
import {useStore} from '../context';
import {Button} from '../controls/button';
import {Dialog} from './dialog';

export function MessageDialog({titleKey, messageKey, values}) {
  const {t} = useTranslation();
  const {dialogs} = useStore();
  const dismissDialog = () => dialogs.dismissDialog();
  return (
    <Dialog
      title={t(titleKey)}
      message={t(messageKey, values)}
      onScrimPress={dismissDialog}
      actions={
        <Button variant="text" label={t('common.ok')} onPress={dismissDialog} />
      }
    />
  );
}
