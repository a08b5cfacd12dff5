import {utf8toString} from '@exodus/bytes/utf8.js';
import {InputError} from './errors';

/** Decodes strictly and drops a byte-order mark. Invalid bytes throw `errorCode`. */
export function decodeUtf8(bytes, errorCode) {
  try {
    return utf8toString(bytes).replace(/^\uFEFF/, '');
  } catch (error) {
    throw new InputError(errorCode, `bytes are not UTF-8: ${error.message}`);
  }
}
