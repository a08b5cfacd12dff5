import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import {getPaperColors} from '../../theme/paper';
import {getColor} from '../../theme/selectors';
import {PAPER_COLORS, sizes, spacing} from '../../theme/tokens';
import {SecondaryText} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {CheckIcon, EyeDropperIcon} from '../icons';
import {Chip} from './chip';
import {CustomColorPicker} from './custom_color_picker';

const Grid = styled.View`
  flex-flow: row wrap;
  row-gap: ${spacing.xs}px;
`;

const Cell = styled.View`
  align-items: center;
  width: 20%;
`;

const Ring = styled(Touchable)`
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  padding: 3px;
  border: 2px solid
    ${({theme, $isSelected}) => ($isSelected ? theme.colors.accent : 'transparent')};
  border-radius: ${sizes.touchTarget / 2}px;
`;

const Swatch = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  border: 1px solid ${getColor('outline')};
  border-radius: ${sizes.touchTarget / 2}px;
  background-color: ${({$paperColor}) => $paperColor};
`;

const CustomChip = styled(Chip)`
  flex-grow: 1;
  gap: 6px;
  margin-left: ${spacing.xs}px;
  padding: 0 ${spacing.s}px;
  border-radius: ${sizes.touchTarget / 2}px;
`;

export function PaperPicker({paperColor, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isCustomOpen, setIsCustomOpen] = useState(false);

  function selectPaper(color) {
    setIsCustomOpen(false);
    onChange(color);
  }

  return (
    <>
      <Grid>
        {Object.entries(PAPER_COLORS).map(([name, color]) => (
          <Cell key={name}>
            <Ring
              role="radio"
              label={t(`style.papers.${name}`)}
              aria-checked={color === paperColor}
              $isSelected={color === paperColor}
              onPress={() => selectPaper(color)}>
              <Swatch $paperColor={color}>
                {color === paperColor && (
                  <CheckIcon
                    size={18}
                    strokeWidth={2.5}
                    color={getPaperColors(color).text}
                  />
                )}
              </Swatch>
            </Ring>
          </Cell>
        ))}
        <CustomChip
          label={t('style.customColor')}
          aria-expanded={isCustomOpen}
          $isSelected={!Object.values(PAPER_COLORS).includes(paperColor)}
          onPress={() => setIsCustomOpen(!isCustomOpen)}>
          <EyeDropperIcon size={18} color={colors.text} />
          <SecondaryText $color="text">{paperColor}</SecondaryText>
        </CustomChip>
      </Grid>
      {isCustomOpen && (
        <CustomColorPicker paperColor={paperColor} onChange={onChange} />
      )}
    </>
  );
}
