import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {ActionCell} from '../components/cells/action_cell';
import {ChoiceCell} from '../components/cells/choice_cell';
import {LinkCell} from '../components/cells/link_cell';
import {SwitchCell} from '../components/cells/switch_cell';
import {useStore, useSurfaceId} from '../components/context';
import {
  ArchiveBoxArrowDownIcon,
  ArrowPathIcon,
  BellIcon,
  Cog6ToothIcon,
  InformationCircleIcon,
  LanguageIcon,
  PowerIcon,
  QuestionMarkCircleIcon,
  ShieldCheckIcon,
  SwatchIcon,
} from '../components/icons';
import {ScrollScreen} from '../components/layout/screen';
import {Section} from '../components/layout/section';
import {SETTING_CHOICES} from '../storage/schema';
import {getColor} from '../theme/selectors';

const PaperDot = styled.View`
  width: 18px;
  height: 18px;
  border: 1px solid ${getColor('outline')};
  border-radius: 4px;
  background-color: ${({$paperColor}) => $paperColor};
`;

const SwitchSetting = observer(function SwitchSetting({name, Icon}) {
  const {t} = useTranslation();
  const {settings} = useStore();
  return (
    <SwitchCell
      Icon={Icon}
      label={t(`settings.${name}`)}
      isOn={settings[name]}
      onChange={isOn => settings.updateSettings({[name]: isOn})}
    />
  );
});

const ChoiceSetting = observer(function ChoiceSetting({name}) {
  const {t} = useTranslation();
  const {settings} = useStore();
  return (
    <ChoiceCell
      label={t(`settings.${name}.label`)}
      options={SETTING_CHOICES[name].map(value => ({
        value,
        label: t(`settings.${name}.${value}`),
      }))}
      value={settings[name]}
      onChange={value => settings.updateSettings({[name]: value})}
    />
  );
});

export const Settings = observer(function Settings({navigation}) {
  const {t} = useTranslation();
  const {backup, device, dialogs, fonts, localization, settings} = useStore();
  const surfaceId = useSurfaceId();
  const hasAllPermissions =
    device.canDrawOverlays && device.canPostNotifications;

  return (
    <ScrollScreen title={t('settings.title')}>
      <Section title={t('settings.newNotes')}>
        <LinkCell
          Icon={SwatchIcon}
          label={t('settings.defaultStyle')}
          value={localization.getFontName(
            fonts.resolveFont(settings.defaultFontId),
          )}
          adornment={<PaperDot $paperColor={settings.defaultPaperColor} />}
          onPress={() => dialogs.openDialog('defaultStyle', {}, surfaceId)}
        />
        <LinkCell
          Icon={LanguageIcon}
          label={t('settings.manageFonts')}
          value={t('settings.addedFonts', {count: fonts.customFonts.length})}
          onPress={() => navigation.navigate('Fonts')}
        />
      </Section>

      <Section
        title={t('settings.floating')}
        footnote={t('settings.notificationNote')}>
        <LinkCell
          Icon={ShieldCheckIcon}
          label={t('permissions.title')}
          value={t(
            hasAllPermissions ? 'permissions.allowed' : 'permissions.missing',
          )}
          onPress={() => navigation.navigate('Permissions')}
        />
        <SwitchSetting name="startAtBoot" Icon={PowerIcon} />
        <SwitchSetting name="showNotification" Icon={BellIcon} />
        <LinkCell
          Icon={Cog6ToothIcon}
          label={t('settings.notificationSettings')}
          onPress={() => device.openNotificationSettings()}
        />
      </Section>

      <Section title={t('settings.appearance')}>
        <ChoiceSetting name="theme" />
        <ChoiceSetting name="language" />
      </Section>

      <Section title={t('settings.sharing')}>
        <ChoiceSetting name="shareCrossoutStyle" />
      </Section>

      <Section title={t('settings.backup')} footnote={t('settings.backupNote')}>
        <ActionCell
          Icon={ArchiveBoxArrowDownIcon}
          label={t('settings.saveBackup')}
          onPress={() => backup.saveBackup()}
        />
        <ActionCell
          Icon={ArrowPathIcon}
          label={t('settings.restoreBackup')}
          onPress={() => backup.restoreBackup()}
        />
      </Section>

      <Section title={t('about.appName')}>
        <LinkCell
          Icon={QuestionMarkCircleIcon}
          label={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
        <LinkCell
          Icon={InformationCircleIcon}
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </ScrollScreen>
  );
});
