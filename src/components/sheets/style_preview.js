import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {radii, sizes, spacing} from '../../theme/tokens';
import {Gutter} from '../notes/gutter';
import {LineContent} from '../notes/line_content';
import {PaperTheme} from '../notes/paper_theme';

// Two lines of the largest font size, so that the sheet keeps its height.
const MIN_PAPER_HEIGHT = 102;

const Frame = styled.View`
  overflow: hidden;
  margin: 0 ${sizes.sheetPadding}px;
  border: 0.5px solid ${getColor('outline')};
  border-radius: ${radii.note}px;
`;

const Paper = styled.View`
  justify-content: center;
  min-height: ${MIN_PAPER_HEIGHT}px;
  padding-right: ${spacing.m}px;
  background-color: ${({theme}) => theme.paper.bodyFill};
`;

const Row = styled.View`
  flex-direction: row;
`;

function Checkerboard() {
  const {colors} = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id="checks"
          width={16}
          height={16}
          patternUnits="userSpaceOnUse">
          <Path d="M0 0h8v16h8V8H0z" fill={colors.textMuted} opacity={0.3} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#checks)" />
    </Svg>
  );
}

export function StylePreview({noteStyle}) {
  const {t} = useTranslation();
  const lines = [
    {text: t('style.previewLine'), crossedOut: false},
    {text: t('style.previewCrossedOutLine'), crossedOut: true},
  ];
  return (
    <PaperTheme noteStyle={noteStyle}>
      <Frame aria-hidden>
        <Checkerboard />
        <Paper>
          {lines.map(line => (
            <Row key={line.text}>
              <Gutter hasCheckbox isChecked={line.crossedOut} />
              <LineContent line={line} numberOfLines={1} />
            </Row>
          ))}
        </Paper>
      </Frame>
    </PaperTheme>
  );
}
