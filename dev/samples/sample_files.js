const fs = require('node:fs');
const path = require('node:path');

const FONT_PATH = path.join(
  __dirname,
  '../../android/app/src/main/assets/fonts/Caveat-Regular.ttf',
);
const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==';

/** A file for the driver's chooseFile. `content` is a string or a Buffer. */
function createFile(name, content) {
  const buffer = Buffer.from(content);
  return {name, mimeType: 'application/octet-stream', buffer};
}

const FONT_FILE = createFile('Handwriting.ttf', fs.readFileSync(FONT_PATH));
const IMAGE_FILE = createFile('photo.png', Buffer.from(PNG_BASE64, 'base64'));

module.exports = {FONT_FILE, IMAGE_FILE, createFile};
