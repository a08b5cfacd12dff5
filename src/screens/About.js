import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {version} from '../../package.json';
import {TopicCell} from '../components/cells/topic_cell';
import {BodyText, SecondaryText, TitleText} from '../components/controls/text';
import {NotesIllustration} from '../components/layout/illustrations';
import {ScrollScreen} from '../components/layout/screen';
import {Section} from '../components/layout/section';
import {spacing} from '../theme/tokens';
import licenses from './licenses.json';

const Introduction = styled.View`
  align-items: center;
  padding: ${spacing.s}px;
`;

const Privacy = styled(BodyText)`
  margin-top: ${spacing.m}px;
  text-align: center;
`;

export function About() {
  const {t} = useTranslation();
  return (
    <ScrollScreen title={t('about.title')}>
      <Introduction>
        <NotesIllustration />
        <TitleText>{t('about.appName')}</TitleText>
        <SecondaryText>{t('about.version', {version})}</SecondaryText>
        <Privacy>{t('about.privacy')}</Privacy>
      </Introduction>
      <Section title={t('about.licenses')}>
        {licenses.map(({name, text}) => (
          <TopicCell key={name} title={name} text={text} />
        ))}
      </Section>
    </ScrollScreen>
  );
}
