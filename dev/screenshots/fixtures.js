const {createFile} = require('../samples/sample_files');
const {SAMPLE_NOTES} = require('../samples/sample_notes');

/** The sample notes whose ids are keys of `fieldsById`, with those fields replaced. */
function selectNotes(fieldsById) {
  return SAMPLE_NOTES.filter(({id}) => id in fieldsById).map(sample => ({
    ...sample,
    fields: {...sample.fields, ...fieldsById[sample.id]},
  }));
}

const CLOSED_NOTES = SAMPLE_NOTES.map(sample => ({
  ...sample,
  fields: {...sample.fields, state: 'closed'},
}));

const SHOPPING_LIST = selectNotes({shopping: {}});

const FLOATING_NOTES = selectNotes({
  shopping: {},
  dentist: {},
  packing: {},
  gifts: {state: 'minimized', bubbleY: 206},
  parking: {state: 'open', x: 24, y: 568, width: 196, height: 104},
});

const STYLED_NOTES = selectNotes({
  shopping: {transparency: 60, bold: true, height: 170, y: 60},
  gifts: {state: 'open', x: 104, y: 250, height: 140},
  books: {state: 'open', x: 16, y: 410, height: 130, italic: true},
  packing: {
    state: 'open',
    x: 150,
    y: 560,
    width: 200,
    height: 160,
    locked: true,
  },
  parking: {state: 'open', x: 16, y: 590, width: 120, height: 100},
});

const TOO_LONG_TEXT = 'Ricotta '.repeat(2501);

const BACKUP = {
  format: 'perch-backup',
  version: 1,
  settings: {
    defaultPaperColor: '#FFF176',
    defaultFontId: 'patrick-hand',
    defaultFontSize: 19,
    defaultTransparency: 0,
    startAtBoot: false,
    showNotification: true,
    theme: 'system',
    language: 'system',
    shareCrossoutStyle: 'check',
  },
  notes: [],
};

const FILES = {
  emptyText: createFile('empty.txt', ''),
  tooLongText: createFile('long.txt', TOO_LONG_TEXT),
  maxLengthText: createFile('full.txt', TOO_LONG_TEXT.slice(0, 20000)),
  tooLargeFont: createFile('large.ttf', Buffer.alloc(6 * 1024 * 1024)),
  invalidFont: createFile('invalid.ttf', 'not a font'),
  backup: createFile('backup.json', JSON.stringify(BACKUP)),
  truncatedBackup: createFile(
    'backup.json',
    JSON.stringify(BACKUP).slice(0, 80),
  ),
};

module.exports = {
  CLOSED_NOTES,
  FILES,
  FLOATING_NOTES,
  SHOPPING_LIST,
  STYLED_NOTES,
  TOO_LONG_TEXT,
};
