const MINUTES_PER_DAY = 24 * 60;

/**
 * Newest first. `en` and `de` hold the title, then the lines. `crossedOut`
 * holds line indexes, and `fields` overrides the stored note's defaults.
 */
const SAMPLE_NOTES = [
  {
    id: 'shopping',
    ageMinutes: 3,
    en: ['Shopping', 'Ricotta', 'Eggs', '2 lemons', 'Flour', 'Maple syrup'],
    de: ['Einkauf', 'Ricotta', 'Eier', '2 Zitronen', 'Mehl', 'Ahornsirup'],
    crossedOut: [1, 3],
    fields: {paperColor: '#FFF176', state: 'open', x: 20, y: 96},
  },
  {
    id: 'dentist',
    ageMinutes: 89,
    en: ['Call the dentist', 'Ask about Tuesday', 'Bring the card'],
    de: ['Zahnarzt anrufen', 'Nach Dienstag fragen', 'Karte mitnehmen'],
    crossedOut: [],
    fields: {
      paperColor: '#B3E5FC',
      state: 'open',
      fontId: null,
      fontSize: 16,
      transparency: 20,
      x: 100,
      y: 370,
      height: 132,
    },
  },
  {
    id: 'packing',
    ageMinutes: MINUTES_PER_DAY,
    en: [
      'Packing list',
      'Passport',
      'Charger',
      'Jacket',
      'Tickets',
      'Toothbrush',
      'Sunscreen',
      'Headphones',
      'Book',
      'Keys',
    ],
    de: [
      'Packliste',
      'Pass',
      'Ladekabel',
      'Jacke',
      'Fahrkarten',
      'Zahnbürste',
      'Sonnencreme',
      'Kopfhörer',
      'Buch',
      'Schlüssel',
    ],
    crossedOut: [0, 3, 4, 7],
    fields: {paperColor: '#C5E1A5', state: 'minimized'},
  },
  {
    id: 'gifts',
    ageMinutes: 4 * MINUTES_PER_DAY,
    en: ['Gift ideas', 'Pottery class', 'Good socks'],
    de: ['Geschenkideen', 'Töpferkurs', 'Gute Socken'],
    crossedOut: [],
    fields: {paperColor: '#F8BBD0', fontId: 'caveat', fontSize: 22},
  },
  {
    id: 'parking',
    ageMinutes: 8 * MINUTES_PER_DAY,
    en: ['Parked on level 3', 'Row F, by the lift'],
    de: ['Parkhaus Ebene 3', 'Reihe F, am Aufzug'],
    crossedOut: [],
    fields: {paperColor: '#37404D', fontId: null, fontSize: 16, height: 120},
  },
  {
    id: 'books',
    ageMinutes: 13 * MINUTES_PER_DAY,
    en: ['Books to read', 'Piranesi', 'Stoner'],
    de: ['Bücher', 'Piranesi', 'Stoner'],
    crossedOut: [],
    fields: {paperColor: '#D1C4E9', fontId: 'serif', fontSize: 17},
  },
];

/** The sample notes, then numbered and closed copies up to `noteCount`. */
function createSampleNotes(noteCount) {
  return Array.from({length: noteCount}, (_, index) => {
    const sample = SAMPLE_NOTES[index % SAMPLE_NOTES.length];
    if (index < SAMPLE_NOTES.length) {
      return sample;
    }
    const numberTitle = ([title, ...lines]) => [
      `${title} ${index + 1}`,
      ...lines,
    ];
    return {
      ...sample,
      id: `${sample.id}-${index + 1}`,
      ageMinutes: (index + 14) * MINUTES_PER_DAY,
      en: numberTitle(sample.en),
      de: numberTitle(sample.de),
      fields: {...sample.fields, state: 'closed'},
    };
  });
}

// CommonJS, because the screenshot script loads this file in Node.
module.exports = {SAMPLE_NOTES, createSampleNotes};
