export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const NOTE_INDEX_KEY = 'noteIndex';
export const SETTINGS_KEY = 'settings';
export const FONTS_KEY = 'fonts';
export const NOTICE_KEY = 'noticeKeys';

export const NOTE_PREFIX = 'note:';
export const LINES_PREFIX = 'lines:';
const UNREADABLE_PREFIX = 'unreadable:';

export function getNoteKey(noteId) {
  return NOTE_PREFIX + noteId;
}

export function getLinesKey(noteId) {
  return LINES_PREFIX + noteId;
}

/** The key that holds a copy of the unreadable value of `key`. */
export function getUnreadableKey(key) {
  return UNREADABLE_PREFIX + key;
}
