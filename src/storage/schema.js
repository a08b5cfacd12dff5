import * as v from 'valibot';
import {PAPER_COLORS} from '../theme/tokens';
import {INITIAL_FONT_ID} from '../utils/fonts';
import {
  MAX_FONT_SIZE,
  MAX_TITLE_LENGTH,
  MAX_TRANSPARENCY,
  MIN_FONT_SIZE,
} from '../utils/limits';

export const SCHEMA_VERSION = 1;

export const INITIAL_SETTINGS = {
  defaultPaperColor: PAPER_COLORS.yellow,
  defaultFontId: INITIAL_FONT_ID,
  defaultFontSize: 19,
  defaultTransparency: 0,
  startAtBoot: false,
  showNotification: true,
  theme: 'system',
  language: 'system',
  shareCrossoutStyle: 'check',
  hasCompletedFirstRun: false,
};

export const SETTING_CHOICES = {
  theme: ['system', 'day', 'night'],
  language: ['system', 'en', 'de'],
  shareCrossoutStyle: ['check', 'strike'],
};

// One v.custom per field validates several times faster than a v.pipe of checks.
function matchPattern(pattern) {
  return v.custom(value => typeof value === 'string' && pattern.test(value));
}

function matchRange(min, max) {
  return v.custom(
    value => typeof value === 'number' && value >= min && value <= max,
  );
}

// The format of toISOString, in which string order is time order.
const TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const timestamp = v.custom(
  value =>
    typeof value === 'string' &&
    TIMESTAMP.test(value) &&
    !Number.isNaN(Date.parse(value)),
);
const id = matchPattern(/^[\w-]{1,21}$/);
const fontId = v.nullable(id);
const paperColor = matchPattern(/^#[\dA-F]{6}$/i);
const fontSize = matchRange(MIN_FONT_SIZE, MAX_FONT_SIZE);
const transparency = matchRange(0, MAX_TRANSPARENCY);

/** The fields of a note that storage and backups have in common. */
export const noteContentEntries = {
  id,
  title: v.custom(
    value => typeof value === 'string' && value.length <= MAX_TITLE_LENGTH,
  ),
  paperColor,
  fontId,
  fontSize,
  bold: v.boolean(),
  italic: v.boolean(),
  transparency,
  locked: v.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
};

/** The settings that storage and backups have in common. */
export const preferenceEntries = {
  defaultPaperColor: paperColor,
  defaultFontId: fontId,
  defaultFontSize: fontSize,
  defaultTransparency: transparency,
  startAtBoot: v.boolean(),
  showNotification: v.boolean(),
  theme: v.picklist(SETTING_CHOICES.theme),
  language: v.picklist(SETTING_CHOICES.language),
  shareCrossoutStyle: v.picklist(SETTING_CHOICES.shareCrossoutStyle),
};

// Frames have no range here: they are clamped to the screen when displayed.
export const noteSchema = v.object({
  ...noteContentEntries,
  state: v.picklist(['open', 'minimized', 'closed']),
  x: v.number(),
  y: v.number(),
  width: v.number(),
  height: v.number(),
  bubbleX: v.number(),
  bubbleY: v.number(),
  zOrder: v.number(),
});

export const settingsSchema = v.object({
  ...preferenceEntries,
  hasCompletedFirstRun: v.boolean(),
});

export const fontsSchema = v.array(
  v.object({
    id,
    displayName: v.string(),
    fileUri: v.string(),
    family: matchPattern(/^[\w-]+$/),
    addedAt: timestamp,
  }),
);

export const stringListSchema = v.array(v.string());

export const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
