// Text lengths count UTF-16 units.
export const MAX_BODY_LENGTH = 20000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_OPEN_NOTES = 10;
export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 32;
export const MAX_TRANSPARENCY = 80;
export const MAX_TEXT_FILE_BYTES = 128 * 1024;
export const MAX_FONT_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_BACKUP_FILE_BYTES = 50 * 1024 * 1024;
