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

const SETTINGS = {
  defaultPaperColor: '#FFF176',
  defaultFontId: 'patrick-hand',
  defaultFontSize: 19,
  defaultTransparency: 0,
  startAtBoot: false,
  showNotification: true,
  theme: 'system',
  language: 'system',
  shareCrossoutStyle: 'check',
  hasCompletedFirstRun: true,
};

function createNoteEntries(sample, language, zOrder) {
  const {id, ageMinutes, crossedOut, fields} = sample;
  const [title, ...texts] = sample[language];
  const date = new Date(Date.now() - ageMinutes * MILLISECONDS_PER_MINUTE);
  const note = {
    id,
    title,
    body: texts.join('\n'),
    ...DEFAULT_NOTE_FIELDS,
    ...fields,
    zOrder,
    createdAt: date.toISOString(),
    updatedAt: date.toISOString(),
  };
  const lines = texts.map((text, index) => ({
    id: `line-${index}`,
    noteId: id,
    index,
    text,
    crossedOut: crossedOut.includes(index),
  }));
  return [
    [`note:${id}`, note],
    [`lines:${id}`, lines],
  ];
}

/** The `[key, value]` pairs that the app would have stored for `samples`. */
export function createStoredEntries(samples, language) {
  return [
    ['schemaVersion', 1],
    ['settings', SETTINGS],
    ['fonts', []],
    ['noteIndex', samples.map(({id}) => id)],
    ...samples.flatMap((sample, index) =>
      createNoteEntries(sample, language, samples.length - index),
    ),
  ].map(([key, value]) => [key, JSON.stringify(value)]);
}
