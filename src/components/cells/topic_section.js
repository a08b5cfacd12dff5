import {useTranslation} from 'react-i18next';
import {Section} from '../layout/section';
import {TopicCell} from './topic_cell';

/** `topicsKey` names a translation object whose values are {title, text}. */
export function TopicSection({title, topicsKey}) {
  const {t} = useTranslation();
  const topics = t(topicsKey, {returnObjects: true});
  return (
    <Section title={title}>
      {Object.entries(topics).map(([name, topic]) => (
        <TopicCell key={name} {...topic} />
      ))}
    </Section>
  );
}
