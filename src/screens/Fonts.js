import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {ActionCell} from '../components/cells/action_cell';
import {FontCell} from '../components/cells/font_cell';
import {StackedRow} from '../components/cells/row';
import {useStore, useSurfaceId} from '../components/context';
import {IconButton} from '../components/controls/icon_button';
import {SecondaryText} from '../components/controls/text';
import {PlusIcon, TrashIcon} from '../components/icons';
import {ScrollScreen} from '../components/layout/screen';
import {Section} from '../components/layout/section';
import {BUILT_IN_FONTS} from '../utils/fonts';

export const Fonts = observer(function Fonts() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {dialogs, fonts, localization} = useStore();
  const surfaceId = useSurfaceId();

  return (
    <ScrollScreen title={t('fonts.title')}>
      <Section title={t('fonts.custom')} footnote={t('fonts.limits')}>
        {fonts.customFonts.length === 0 && (
          <StackedRow>
            <SecondaryText>{t('fonts.empty')}</SecondaryText>
          </StackedRow>
        )}
        {fonts.customFonts.map(({id, family, displayName}) => (
          <FontCell
            key={id}
            family={family}
            description={t('fonts.usage', {
              name: displayName,
              count: fonts.listNotesUsingFont(id).length,
            })}>
            <IconButton
              Icon={TrashIcon}
              label={t('fonts.remove', {name: displayName})}
              color={colors.textMuted}
              onPress={() =>
                dialogs.openDialog('removeFont', {fontId: id}, surfaceId)
              }
            />
          </FontCell>
        ))}
        <ActionCell
          Icon={PlusIcon}
          label={t('fonts.add')}
          color="accentText"
          onPress={() => fonts.addFont()}
        />
      </Section>
      <Section title={t('fonts.builtIn')}>
        {BUILT_IN_FONTS.map(font => (
          <FontCell
            key={font.family}
            family={font.family}
            description={localization.getFontName(font)}
          />
        ))}
      </Section>
    </ScrollScreen>
  );
});
