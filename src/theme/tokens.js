export const spacing = {xs: 4, s: 8, m: 12, l: 16, xl: 24};
export const radii = {note: 6, card: 12, sheet: 20};
export const fontSizes = {
  title: 22,
  heading: 19,
  body: 16,
  secondary: 14,
  label: 13,
};
export const sizes = {
  touchTarget: 48,
  checkboxGutter: 40,
  sheetPadding: 20,
  maxContentWidth: 640,
};
// Style objects: styled-components would convert box-shadow to iOS-only properties.
export const shadows = {
  paper: {boxShadow: '0 2px 6px rgba(0, 0, 0, 0.3)'},
  raised: {boxShadow: '0 4px 12px rgba(0, 0, 0, 0.22)'},
};
export const MOTION_DURATION_MS = 170;

export const PAPER_COLORS = {
  yellow: '#FFF176',
  orange: '#FFCC80',
  pink: '#F8BBD0',
  purple: '#D1C4E9',
  blue: '#B3E5FC',
  green: '#C5E1A5',
  white: '#FAFAF7',
  slate: '#37404D',
};

const sharedColors = {
  accent: '#FF8800',
  onAccent: '#1F2937',
  selection: 'rgba(255, 136, 0, 0.4)',
  switchThumb: '#FFFFFF',
  switchOff: '#858D9A',
  // Mid-gray, so that these show on every surface and paper.
  pressed: 'rgba(128, 128, 128, 0.24)',
  outline: 'rgba(128, 128, 128, 0.3)',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export const dayTheme = {
  isNight: false,
  colors: {
    ...sharedColors,
    background: '#F6F6F4',
    surface: '#FFFFFF',
    input: '#ECECE8',
    selected: '#FFFFFF',
    border: '#E5E7EB',
    text: '#1F2937',
    textMuted: '#5B6472',
    accentText: '#B45309',
    accentSurface: '#FFF1DE',
    danger: '#C62828',
    success: '#2E7D32',
  },
};

export const nightTheme = {
  isNight: true,
  colors: {
    ...sharedColors,
    background: '#1D2530',
    surface: '#27303D',
    input: '#171C24',
    selected: '#374151',
    border: '#374151',
    text: '#E5E7EB',
    textMuted: '#A3ACBA',
    accentText: '#FFA947',
    accentSurface: '#3A3226',
    danger: '#FF8A80',
    success: '#81C784',
  },
};
