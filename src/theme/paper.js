import memoize from 'lodash/memoize';
import {
  applyTransparency,
  getMutedTextColor,
  getTextColor,
  getTitleBarColor,
  isDarkColor,
} from '../utils/color';

const LINE_HEIGHT_RATIO = 1.6;
const TALL_LINE_HEIGHT_RATIO = 2.1;
const MIN_LINE_HEIGHT = 24;
const TEXT_SHADOW_MIN_TRANSPARENCY = 40;

/** The opaque colors of a paper. They follow the paper, not the day or night theme. */
export const getPaperColors = memoize(paperColor => {
  const titleBar = getTitleBarColor(paperColor);
  return {
    paper: paperColor,
    text: getTextColor(paperColor),
    textMuted: getMutedTextColor(paperColor),
    titleBar,
    titleText: getTextColor(titleBar),
    isDark: isDarkColor(titleBar),
  };
});

/** What styled components read as `theme.paper`. */
export function createPaperTheme({
  paperColor,
  transparency,
  hasTallRows,
  ...typography
}) {
  const colors = getPaperColors(paperColor);
  const ratio = hasTallRows ? TALL_LINE_HEIGHT_RATIO : LINE_HEIGHT_RATIO;
  return {
    ...typography,
    colors,
    bodyFill: applyTransparency(colors.paper, transparency),
    titleBarFill: applyTransparency(colors.titleBar, transparency),
    hasTextShadow: transparency >= TEXT_SHADOW_MIN_TRANSPARENCY,
    // An integer, or the editor's text drifts away from its check marks.
    lineHeight: Math.max(
      Math.round(typography.fontSize * ratio),
      MIN_LINE_HEIGHT,
    ),
  };
}
