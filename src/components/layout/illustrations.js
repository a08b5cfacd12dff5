import {observer} from 'mobx-react-lite';
import {PixelRatio} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {getPaperColors} from '../../theme/paper';
import {PAPER_COLORS} from '../../theme/tokens';
import {useStore} from '../context';

const PAPER_OUTLINE =
  'M6 0h108a6 6 0 0 1 6 6v88a22 22 0 0 1-22 22H6a6 6 0 0 1-6-6V6a6 6 0 0 1 6-6z';
const TITLE_BAR_OUTLINE = 'M6 0h108a6 6 0 0 1 6 6v12H0V6a6 6 0 0 1 6-6z';
const NOTES_MIN_HEIGHT = 520;
const FLOATING_MIN_HEIGHT = 660;
const LINE_WIDTHS = [66, 44, 56];
const PHONE_LINE_YS = [92, 110, 128, 146, 164, 182];

function Paper({paperColor, transform}) {
  const colors = getPaperColors(paperColor);
  return (
    <G transform={transform}>
      {[6, 4, 2].map(offset => (
        <Path
          key={offset}
          d={PAPER_OUTLINE}
          opacity={0.05}
          transform={`translate(0 ${offset})`}
        />
      ))}
      <Path d={PAPER_OUTLINE} fill={colors.paper} />
      <Path d={TITLE_BAR_OUTLINE} fill={colors.titleBar} />
      {LINE_WIDTHS.map((width, index) => (
        <G key={width} opacity={0.4} transform={`translate(0 ${index * 23})`}>
          <Circle
            cx={20}
            cy={40}
            r={5.5}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
          />
          <Rect
            x={33}
            y={37.5}
            width={width}
            height={5}
            rx={2.5}
            fill={colors.text}
          />
        </G>
      ))}
    </G>
  );
}

/** On a short screen or with large text, an illustration would push the content out of view. */
function useHasMinHeight(minHeight) {
  return (
    useStore().device.bounds.height / PixelRatio.getFontScale() >= minHeight
  );
}

export const NotesIllustration = observer(function NotesIllustration() {
  return (
    useHasMinHeight(NOTES_MIN_HEIGHT) && (
      <Svg width={210} height={156} aria-hidden>
        <Paper
          paperColor={PAPER_COLORS.blue}
          transform="translate(8 42) rotate(-9) scale(0.88)"
        />
        <Paper
          paperColor={PAPER_COLORS.yellow}
          transform="translate(80 8) rotate(5)"
        />
      </Svg>
    )
  );
});

export const FloatingIllustration = observer(function FloatingIllustration() {
  const {colors} = useTheme();
  return (
    useHasMinHeight(FLOATING_MIN_HEIGHT) && (
      <Svg width={264} height={212} aria-hidden>
        <Rect
          x={62}
          y={2}
          width={140}
          height={206}
          rx={20}
          fill={colors.surface}
          stroke={colors.border}
          strokeWidth={3}
        />
        <Rect
          x={76}
          y={20}
          width={112}
          height={56}
          rx={8}
          fill={colors.input}
        />
        {PHONE_LINE_YS.map(y => (
          <Rect
            key={y}
            x={76}
            y={y}
            width={112}
            height={7}
            rx={3.5}
            fill={colors.input}
          />
        ))}
        <Paper
          paperColor={PAPER_COLORS.blue}
          transform="translate(6 102) rotate(-8) scale(0.78)"
        />
        <Paper
          paperColor={PAPER_COLORS.yellow}
          transform="translate(146 24) rotate(6) scale(0.96)"
        />
      </Svg>
    )
  );
});
