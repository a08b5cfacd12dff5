import {useTranslation} from 'react-i18next';
import {LinkCell} from '../components/cells/link_cell';
import {PermissionSection} from '../components/cells/permission_section';
import {TopicSection} from '../components/cells/topic_section';
import {useStore} from '../components/context';
import {
  BellIcon,
  InformationCircleIcon,
  Square2StackIcon,
} from '../components/icons';
import {ScrollScreen} from '../components/layout/screen';
import {Section} from '../components/layout/section';

export function Permissions() {
  const {t} = useTranslation();
  const {device} = useStore();
  return (
    <ScrollScreen title={t('permissions.title')}>
      <PermissionSection />
      <TopicSection
        title={t('permissions.helpTitle')}
        topicsKey="permissions.topics"
      />
      <Section title={t('permissions.systemSettings')}>
        <LinkCell
          Icon={Square2StackIcon}
          label={t('permissions.overlay.title')}
          onPress={() => device.openOverlaySettings()}
        />
        <LinkCell
          Icon={BellIcon}
          label={t('settings.notificationSettings')}
          onPress={() => device.openNotificationSettings()}
        />
        <LinkCell
          Icon={InformationCircleIcon}
          label={t('permissions.appInfo')}
          onPress={() => device.openAppSettings()}
        />
      </Section>
    </ScrollScreen>
  );
}
