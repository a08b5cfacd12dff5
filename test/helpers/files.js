import {Buffer} from 'node:buffer';
import {performAction} from './app';
import {pressButton} from './controls';
import {openSettings} from './manager';

/** `content` is a string, which is encoded as UTF-8, or a list of bytes. */
export function createFile(name, content) {
  return {name, bytes: Buffer.from(content)};
}

/** A file that passes the signature check and loads in the fonts fake. */
export function createFontFile(name, {signature, size = 64} = {}) {
  const bytes = Buffer.alloc(size);
  bytes.write(`${signature ?? '\x00\x01\x00\x00'}cmap`, 'latin1');
  return {name, bytes};
}

export const IMAGE_FILE = createFile(
  'photo.png',
  [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0, 0, 0x0d],
);

/** The answers are described in test/fakes/documents.js. */
export function answerPicker(phone, answer) {
  return performAction(() => phone.answerPicker(answer));
}

/** Imports from the Manager. */
export async function importFile(phone, answer) {
  await pressButton('Import text');
  await answerPicker(phone, answer);
}

export async function openFontsScreen() {
  await openSettings();
  await pressButton('Manage fonts');
}

/** Adds a font on the Fonts screen. */
export async function addFont(phone, answer) {
  await pressButton('Add font file');
  await answerPicker(phone, answer);
}

/** Saves a backup from Settings and returns the file. */
export async function saveBackup(phone) {
  await pressButton('Save a backup');
  await answerPicker(phone, true);
  return phone.savedFiles.at(-1);
}

/** Restores a backup from Settings. */
export async function restoreBackup(phone, answer) {
  await pressButton('Restore a backup');
  await answerPicker(phone, answer);
}

export function listFilePaths(phone) {
  return [...phone.files.keys()];
}
