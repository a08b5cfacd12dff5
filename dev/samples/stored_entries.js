import {
  FONTS_KEY,
  NOTE_INDEX_KEY,
  SCHEMA_VERSION_KEY,
  SETTINGS_KEY,
} from '../../src/storage/keys';
import {INITIAL_SETTINGS, SCHEMA_VERSION} from '../../src/storage/schema';
import {serializeNote} from '../../src/storage/serialization';
import {createLine} from '../../src/utils/lines';

const MILLISECONDS_PER_MINUTE = 60000;

const DEFAULT_NOTE_FIELDS = {
  fontId: 'patrick-hand',
  fontSize: 19,
  bold: false,
  italic: false,
  transparency: 0,
  locked: false,
  state: 'closed',
  x: 60,
  y: 200,
  width: 240,
  height: 220,
  bubbleX: 1,
  bubbleY: 150,
};

function createNote(sample, language, zOrder) {
  const {id, ageMinutes, crossedOut, fields} = sample;
  const [title, ...texts] = sample[language];
  const date = new Date(Date.now() - ageMinutes * MILLISECONDS_PER_MINUTE);
  return {
    id,
    title,
    lines: texts.map((text, index) =>
      createLine(text, crossedOut.includes(index)),
    ),
    ...DEFAULT_NOTE_FIELDS,
    ...fields,
    zOrder,
    createdAt: date.toISOString(),
    updatedAt: date.toISOString(),
  };
}

/** The `[key, value]` pairs that the app would have stored for `samples`. */
export function createStoredEntries(samples, language) {
  const values = [
    [SCHEMA_VERSION_KEY, SCHEMA_VERSION],
    [SETTINGS_KEY, {...INITIAL_SETTINGS, hasCompletedFirstRun: true}],
    [FONTS_KEY, []],
    [NOTE_INDEX_KEY, samples.map(({id}) => id)],
  ];
  return [
    ...values.map(([key, value]) => [key, JSON.stringify(value)]),
    ...samples.flatMap((sample, index) =>
      serializeNote(createNote(sample, language, samples.length - index)),
    ),
  ];
}
