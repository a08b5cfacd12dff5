import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useStore} from '../context';
import {
  ExclamationTriangleIcon,
  EyeSlashIcon,
  Square2StackIcon,
} from '../icons';
import {Banner} from '../layout/banner';

/** The banners at the top of the Manager. */
export const Notices = observer(function Notices() {
  const {t} = useTranslation();
  const store = useStore();
  const {device, notes, unreadableCount, windows} = store;
  return (
    <>
      {!device.canDrawOverlays && (
        <Banner
          Icon={Square2StackIcon}
          message={t('manager.permissionMissing')}
          actionLabel={t('permissions.allow')}
          onAction={() => device.openOverlaySettings()}
        />
      )}
      {windows.areAllHidden && notes.windowStates.length > 0 && (
        <Banner
          Icon={EyeSlashIcon}
          message={t('manager.notesHidden')}
          actionLabel={t('notification.showAll')}
          onAction={() => windows.showAll()}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          Icon={ExclamationTriangleIcon}
          message={t('manager.unreadable', {count: unreadableCount})}
          actionLabel={t('common.ok')}
          onAction={() => store.dismissUnreadableNotice()}
        />
      )}
    </>
  );
});
