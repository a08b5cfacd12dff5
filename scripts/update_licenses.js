// Writes the license texts that the About screen shows. Run it after changing a dependency.
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const FONT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'android/app/src/main/assets/fonts',
);
const FONT_NAMES = ['Atkinson Hyperlegible', 'Caveat', 'Patrick Hand'];

/** Joins hard-wrapped lines, so that paragraphs reflow on a phone. */
function readParagraphs(filePath) {
  return fs
    .readFileSync(filePath, 'utf8')
    .replace(/[-=]{4,}/g, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .join('\n\n');
}

function readFontLicense(name) {
  const fileName = `${name.replaceAll(' ', '')}-OFL.txt`;
  return {name, text: readParagraphs(path.join(FONT_DIRECTORY, fileName))};
}

function readPackageLicense(name) {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const fileName = fs
    .readdirSync(directory)
    .find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readParagraphs(path.join(directory, fileName))
    : JSON.parse(fs.readFileSync(path.join(directory, 'package.json'))).license;
  return {name, text};
}

const licenses = [
  ...FONT_NAMES.map(readFontLicense),
  ...Object.keys(dependencies).map(readPackageLicense),
];
fs.writeFileSync(
  path.join(ROOT_DIRECTORY, 'src/screens/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
