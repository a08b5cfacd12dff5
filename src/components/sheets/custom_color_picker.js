import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {spacing} from '../../theme/tokens';
import {
  convertHexToHsl,
  convertHslToHex,
  parseHexColor,
} from '../../utils/color';
import {SliderRow} from '../controls/slider_row';
import {TextField} from '../controls/text_field';

// A hue is invisible on gray, so the hue slider raises the saturation to this.
const MIN_SATURATION = 60;

const Panel = styled.View`
  padding-top: ${spacing.m}px;
`;

export function CustomColorPicker({paperColor, onChange}) {
  const {t} = useTranslation();
  // Kept apart from the hex value, which loses the hue at black and white.
  const [hsl, setHsl] = useState(() => convertHexToHsl(paperColor));
  // {text, previousColor} while the field holds typed text.
  const [draft, setDraft] = useState(null);
  const hasError = draft !== null && parseHexColor(draft.text) === null;

  function changeHexText(text) {
    const previousColor = draft?.previousColor ?? paperColor;
    const color = parseHexColor(text) ?? previousColor;
    setDraft({text, previousColor});
    setHsl(convertHexToHsl(color));
    if (color !== paperColor) {
      onChange(color);
    }
  }

  function changeHsl(changes, saveOptions) {
    const newHsl = {...hsl, ...changes};
    setDraft(null);
    setHsl(newHsl);
    onChange(convertHslToHex(newHsl), saveOptions);
  }

  return (
    <Panel>
      <TextField
        label={t('style.hexColor')}
        hint={t(hasError ? 'style.hexInvalid' : 'style.hexHint')}
        hasError={hasError}
        value={draft?.text ?? paperColor}
        onChangeText={changeHexText}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SliderRow
        label={t('style.hue')}
        value={hsl.h}
        valueText={`${hsl.h}°`}
        min={0}
        max={360}
        onChange={(h, saveOptions) =>
          changeHsl({h, s: Math.max(hsl.s, MIN_SATURATION)}, saveOptions)
        }
      />
      <SliderRow
        label={t('style.lightness')}
        value={hsl.l}
        valueText={t('style.percent', {value: hsl.l})}
        min={0}
        max={100}
        onChange={(l, saveOptions) => changeHsl({l}, saveOptions)}
      />
    </Panel>
  );
}
