import {serializeNote} from '../../src/storage/serialization';
import {INITIAL_SETTINGS, SCHEMA_VERSION} from '../../src/storage/schema';
import {FakePhone} from '../fakes/phone';
import {parseNotation} from './notation';
import {launchApp, startProcess} from './app';

// Local time, like the fake clock, so that no test depends on the time zone.
export const SEED_TIMESTAMP = new Date(2027, 0, 10, 8, 15).toISOString();
export const SEED_FRAME = {x: 40, y: 100, width: 240, height: 220};

function createNote(description, index) {
  const {lines = '', ...fields} =
    typeof description === 'string' ? {lines: description} : description;
  return {
    id: `seed${index}`,
    title: '',
    paperColor: '#FFF176',
    fontId: 'patrick-hand',
    fontSize: 19,
    bold: false,
    italic: false,
    transparency: 0,
    locked: false,
    state: 'open',
    ...SEED_FRAME,
    bubbleX: 312,
    bubbleY: 100,
    zOrder: index + 1,
    createdAt: SEED_TIMESTAMP,
    updatedAt: SEED_TIMESTAMP,
    ...fields,
    lines: parseNotation(lines),
  };
}

/**
 * A phone on which the first run is complete and no process runs. Each of `notes`,
 * back to front, is either lines in notation or fields with `lines` in notation.
 * A note is open unless its `state` says otherwise.
 */
export function createPhone(
  notes = [],
  {settings, fonts = [], deviceState} = {},
) {
  const phone = new FakePhone(deviceState);
  const records = notes.map(createNote);
  const values = {
    schemaVersion: SCHEMA_VERSION,
    noteIndex: records.map(note => note.id),
    settings: {...INITIAL_SETTINGS, hasCompletedFirstRun: true, ...settings},
    fonts,
  };
  for (const [key, value] of Object.entries(values)) {
    phone.storedValues.set(key, JSON.stringify(value));
  }
  for (const [key, value] of records.flatMap(serializeNote)) {
    phone.storedValues.set(key, value);
  }
  return phone;
}

/** Starts the app on the Manager. Takes the arguments of createPhone. */
export async function launchWithNotes(notes, options) {
  const phone = createPhone(notes, options);
  await launchApp(phone);
  return phone;
}

/** Starts the app without an Activity, so that `notes` float over another app. */
export async function floatNotes(notes, options) {
  const phone = createPhone(notes, options);
  await startProcess(phone);
  return phone;
}

/** Starts the app on the Manager with some methods of one service replaced. */
export function launchWithMethods(phone, serviceName, methods) {
  const service = {...phone.createServices()[serviceName], ...methods};
  return launchApp(phone, {[serviceName]: service});
}

/** Returns `count` notes whose only lines are "note 1", "note 2" and so on. */
export function createNumberedNotes(count, fields) {
  return Array.from({length: count}, (_, index) => ({
    lines: `note ${index + 1}`,
    ...fields,
  }));
}
