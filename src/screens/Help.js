import {useTranslation} from 'react-i18next';
import {TopicSection} from '../components/cells/topic_section';
import {ScrollScreen} from '../components/layout/screen';

export function Help() {
  const {t} = useTranslation();
  return (
    <ScrollScreen title={t('help.title')}>
      <TopicSection title={t('help.usageTitle')} topicsKey="help.topics" />
      <TopicSection
        title={t('permissions.helpTitle')}
        topicsKey="permissions.topics"
      />
    </ScrollScreen>
  );
}
