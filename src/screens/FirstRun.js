import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';
import {PermissionSection} from '../components/cells/permission_section';
import {useStore} from '../components/context';
import {Button} from '../components/controls/button';
import {BodyText, CaptionText, TitleText} from '../components/controls/text';
import {LockClosedIcon} from '../components/icons';
import {FloatingIllustration} from '../components/layout/illustrations';
import {Screen} from '../components/layout/screen';
import {spacing} from '../theme/tokens';

const Scroll = styled.ScrollView.attrs({
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.l,
  },
})``;

const Introduction = styled.View`
  align-items: center;
  gap: ${spacing.s}px;
  padding: 0 ${spacing.s}px ${spacing.xl}px;
`;

const Title = styled(TitleText)`
  margin-top: ${spacing.s}px;
  font-size: 26px;
  line-height: 32px;
  text-align: center;
`;

const Explanation = styled(BodyText)`
  text-align: center;
`;

const Privacy = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding-top: ${spacing.m}px;
`;

const PrivacyText = styled(CaptionText)`
  flex-shrink: 1;
`;

const ContinueButton = styled(Button)`
  margin: ${spacing.s}px ${spacing.l}px ${({$inset}) => $inset + spacing.m}px;
`;

export const FirstRun = observer(function FirstRun({navigation}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {device, settings} = useStore();
  const insets = useSafeAreaInsets();

  function completeFirstRun() {
    settings.updateSettings({hasCompletedFirstRun: true});
    navigation.replace('Manager');
  }

  return (
    <Screen>
      <Scroll>
        <Introduction>
          <FloatingIllustration />
          <Title role="heading">{t('firstRun.title')}</Title>
          <Explanation $color="textMuted">{t('firstRun.message')}</Explanation>
        </Introduction>
        <PermissionSection />
        <Privacy>
          <LockClosedIcon size={16} color={colors.textMuted} />
          <PrivacyText>{t('firstRun.privacy')}</PrivacyText>
        </Privacy>
        {!device.canDrawOverlays && (
          <Button
            variant="text"
            label={t('permissions.helpTitle')}
            onPress={() => navigation.navigate('Permissions')}
          />
        )}
      </Scroll>
      <ContinueButton
        label={t('firstRun.continue')}
        $inset={insets.bottom}
        onPress={completeFirstRun}
      />
    </Screen>
  );
});
