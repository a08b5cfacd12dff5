import {observer} from 'mobx-react-lite';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native-actions-sheet';
import styled from 'styled-components/native';
import {sizes, spacing} from '../../theme/tokens';
import {
  MAX_FONT_SIZE,
  MAX_TRANSPARENCY,
  MIN_FONT_SIZE,
} from '../../utils/limits';
import {useStore} from '../context';
import {SliderRow} from '../controls/slider_row';
import {LabelText} from '../controls/text';
import {FontPicker} from './font_picker';
import {FontStyleToggles} from './font_style_toggles';
import {PaperPicker} from './paper_picker';
import {StylePreview} from './style_preview';

// On a shorter screen the preview scrolls, to leave room for the controls.
const MIN_HEIGHT_FOR_PINNED_PREVIEW = 520;
const TRANSPARENCY_STEP = 5;

const Section = styled.View`
  padding: 0 ${sizes.sheetPadding}px;
`;

const Label = styled(LabelText).attrs({role: 'heading'})`
  padding: ${spacing.m}px 0 ${spacing.s}px;
`;

const Spacer = styled.View`
  height: ${spacing.s}px;
`;

/** `onChange(changes, saveOptions)` gets style fields. It opens scrolled to `section`. */
export const StyleEditor = observer(function StyleEditor({
  noteStyle,
  section,
  hasFontStyle,
  onChange,
}) {
  const {t} = useTranslation();
  const {device} = useStore();
  const scrollRef = useRef(null);
  const pendingSectionRef = useRef(section);
  const isPreviewPinned = device.bounds.height >= MIN_HEIGHT_FOR_PINNED_PREVIEW;
  const preview = <StylePreview noteStyle={noteStyle} />;

  const scrollToIfPending = name => event => {
    if (name === pendingSectionRef.current) {
      pendingSectionRef.current = null;
      // The sheet library's ScrollView exposes its own ref, not the view.
      scrollRef.current.current.scrollTo({
        y: event.nativeEvent.layout.y,
        animated: false,
      });
    }
  };

  return (
    <>
      {isPreviewPinned && preview}
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        {!isPreviewPinned && preview}
        <Section onLayout={scrollToIfPending('paperColor')}>
          <Label>{t('menu.paperColor')}</Label>
          <PaperPicker
            paperColor={noteStyle.paperColor}
            onChange={(paperColor, saveOptions) =>
              onChange({paperColor}, saveOptions)
            }
          />
        </Section>
        <Section onLayout={scrollToIfPending('font')}>
          <Label>{t('menu.font')}</Label>
          <FontPicker
            fontId={noteStyle.fontId}
            onChange={fontId => onChange({fontId})}
          />
        </Section>
        {hasFontStyle && (
          <Section onLayout={scrollToIfPending('fontStyle')}>
            <FontStyleToggles noteStyle={noteStyle} onChange={onChange} />
          </Section>
        )}
        <Spacer />
        <Section onLayout={scrollToIfPending('fontSize')}>
          <SliderRow
            label={t('menu.fontSize')}
            value={noteStyle.fontSize}
            valueText={String(noteStyle.fontSize)}
            min={MIN_FONT_SIZE}
            max={MAX_FONT_SIZE}
            onChange={(fontSize, saveOptions) =>
              onChange({fontSize}, saveOptions)
            }
          />
        </Section>
        <Section onLayout={scrollToIfPending('transparency')}>
          <SliderRow
            label={t('menu.transparency')}
            value={noteStyle.transparency}
            valueText={t('style.percent', {value: noteStyle.transparency})}
            min={0}
            max={MAX_TRANSPARENCY}
            step={TRANSPARENCY_STEP}
            onChange={(transparency, saveOptions) =>
              onChange({transparency}, saveOptions)
            }
          />
        </Section>
      </ScrollView>
    </>
  );
});
