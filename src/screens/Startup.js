import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import {useStore} from '../components/context';
import {Button} from '../components/controls/button';
import {ArrowPathIcon, ExclamationTriangleIcon} from '../components/icons';
import {Screen} from '../components/layout/screen';
import {StatusMessage} from '../components/layout/status_message';

// No background: the theme setting is not loaded yet, but the splash already follows it.
const Spinner = styled.ActivityIndicator`
  flex: 1;
`;

/** Shown until hydration succeeds. */
export const Startup = observer(function Startup() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const store = useStore();

  if (store.status === 'loading') {
    return (
      <Spinner
        size="large"
        color={colors.accent}
        accessibilityLabel={t('startup.loading')}
      />
    );
  }
  return (
    <Screen>
      <StatusMessage
        Icon={ExclamationTriangleIcon}
        title={t(`startup.${store.status}.title`)}
        message={t(`startup.${store.status}.message`)}>
        {store.status === 'readFailed' && (
          <Button
            Icon={ArrowPathIcon}
            label={t('common.retry')}
            onPress={() => store.hydrate()}
          />
        )}
      </StatusMessage>
    </Screen>
  );
});
