import {observer} from 'mobx-react-lite';
import {useRef} from 'react';
import styled from 'styled-components/native';
import {sizes, spacing} from '../../theme/tokens';
import {useStore} from '../context';
import {BodyText} from '../controls/text';
import {Chip} from './chip';

const SELECTED_CHIP_OFFSET = 120;

// Extends to the sheet's edges, where a cut-off chip shows that the row scrolls.
const ChipRow = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {
    gap: spacing.s,
    paddingHorizontal: sizes.sheetPadding,
  },
})`
  margin: 0 -${sizes.sheetPadding}px;
`;

const FontName = styled(BodyText)`
  font-family: '${({$family}) => $family}';
  font-size: 17px;
  line-height: 26px;
`;

export const FontPicker = observer(function FontPicker({fontId, onChange}) {
  const {fonts, localization} = useStore();
  const scrollRef = useRef(null);
  const selectedFont = fonts.resolveFont(fontId);

  function revealIfSelected(font, {x}) {
    if (font === selectedFont) {
      scrollRef.current.scrollTo({
        x: x - SELECTED_CHIP_OFFSET,
        animated: false,
      });
    }
  }

  return (
    <ChipRow ref={scrollRef}>
      {fonts.allFonts.map(font => (
        <Chip
          key={font.family}
          role="radio"
          label={localization.getFontName(font)}
          aria-checked={font === selectedFont}
          $isSelected={font === selectedFont}
          onLayout={event => revealIfSelected(font, event.nativeEvent.layout)}
          onPress={() => onChange(font.id)}>
          <FontName $family={font.family}>
            {localization.getFontName(font)}
          </FontName>
        </Chip>
      ))}
    </ChipRow>
  );
});
