import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

const MIN_CONTRAST = 4.5;
// In order of preference. Black or white reaches MIN_CONTRAST on every color.
const TEXT_COLORS = ['#1F2937', '#F9FAFB', '#000000', '#FFFFFF'];
const TITLE_BAR_BRIGHTNESS = 0.94;
const MUTED_PAPER_RATIO = 0.3;

function formatHex(color) {
  return colord(color).toHex().toUpperCase();
}

function isReadable(textColor, backgroundColor) {
  return colord(textColor).contrast(backgroundColor) >= MIN_CONTRAST;
}

/** Returns `#RRGGBB` for three or six hex digits with an optional `#`, else null. */
export function parseHexColor(input) {
  const digits = input.trim().match(/^#?([\da-f]{3}|[\da-f]{6})$/i)?.[1];
  return digits ? formatHex(`#${digits}`) : null;
}

export function convertHexToHsl(hexColor) {
  return colord(hexColor).toHsl();
}

export function convertHslToHex(hslColor) {
  return formatHex(hslColor);
}

export function applyTransparency(color, transparency) {
  return colord(color)
    .alpha(1 - transparency / 100)
    .toRgbString();
}

export function getTextColor(backgroundColor) {
  return TEXT_COLORS.find(color => isReadable(color, backgroundColor));
}

export function getMutedTextColor(backgroundColor) {
  const textColor = getTextColor(backgroundColor);
  const mutedColor = formatHex(
    colord(textColor).mix(backgroundColor, MUTED_PAPER_RATIO),
  );
  return isReadable(mutedColor, backgroundColor) ? mutedColor : textColor;
}

export function getTitleBarColor(paperColor) {
  const {r, g, b} = colord(paperColor).toRgb();
  return formatHex({
    r: r * TITLE_BAR_BRIGHTNESS,
    g: g * TITLE_BAR_BRIGHTNESS,
    b: b * TITLE_BAR_BRIGHTNESS,
  });
}

export function isDarkColor(color) {
  return colord(getTextColor(color)).isLight();
}
