import fc from 'fast-check';
import {getPaperColors} from '../../src/theme/paper';
import {PAPER_COLORS, dayTheme, nightTheme} from '../../src/theme/tokens';
import {parseHexColor} from '../../src/utils/color';

// The WCAG formula, independent of the library that the app uses.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorA, colorB) {
  const luminances = [colorA, colorB].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe('on any opaque paper', () => {
  const anyColor = fc
    .integer({min: 0, max: 0xffffff})
    .map(value => `#${value.toString(16).padStart(6, '0')}`);
  const grays = Array.from(
    {length: 256},
    (_, value) => `#${value.toString(16).padStart(2, '0').repeat(3)}`,
  );
  const examples = [...Object.values(PAPER_COLORS), ...grays].map(color => [
    color,
  ]);

  test.each([
    ['text', 'paper'],
    ['textMuted', 'paper'],
    ['titleText', 'titleBar'],
  ])('%s has a contrast of 4.5 against %s', (foreground, background) => {
    fc.assert(
      fc.property(anyColor, paperColor => {
        const colors = getPaperColors(paperColor);
        expect(
          getContrast(colors[foreground], colors[background]),
        ).toBeGreaterThanOrEqual(4.5);
      }),
      {seed: 20270110, numRuns: 5000, examples},
    );
  });
});

describe.each([
  ['day', dayTheme.colors],
  ['night', nightTheme.colors],
])('in the %s theme', (_, colors) => {
  test.each([
    ['text', 'background'],
    ['text', 'selected'],
    ['text', 'accentSurface'],
    ['textMuted', 'background'],
    ['textMuted', 'surface'],
    ['textMuted', 'input'],
    ['accentText', 'background'],
    ['accentText', 'surface'],
    ['accentText', 'accentSurface'],
    ['onAccent', 'accent'],
    ['danger', 'surface'],
    ['danger', 'input'],
    ['success', 'surface'],
  ])('%s has a contrast of 4.5 against %s', (foreground, background) => {
    expect(
      getContrast(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

describe('parseHexColor', () => {
  test.each(['#fc0', 'FFCC00', '  #ffcc00 ', 'FC0'])('accepts %j', input => {
    expect(parseHexColor(input)).toBe('#FFCC00');
  });

  test.each([
    '',
    '#',
    '#fc',
    '#fc08',
    '#FFCC0080',
    'yellow',
    '#GGCC00',
    '##fc0',
  ])('rejects %j', input => {
    expect(parseHexColor(input)).toBeNull();
  });
});
