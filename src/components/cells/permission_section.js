import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useStore} from '../context';
import {BellIcon, Square2StackIcon} from '../icons';
import {Section} from '../layout/section';
import {PermissionCell} from './permission_cell';

export const PermissionSection = observer(function PermissionSection() {
  const {t} = useTranslation();
  const {device} = useStore();
  return (
    <Section>
      <PermissionCell
        Icon={Square2StackIcon}
        title={t('permissions.overlay.title')}
        purpose={t('permissions.overlay.purpose')}
        isGranted={device.canDrawOverlays}
        onRequest={() => device.openOverlaySettings()}
      />
      <PermissionCell
        Icon={BellIcon}
        title={t('permissions.notifications.title')}
        purpose={t('permissions.notifications.purpose')}
        isGranted={device.canPostNotifications}
        onRequest={() => device.requestNotificationPermission()}
      />
    </Section>
  );
});
