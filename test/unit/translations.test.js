import fs from 'node:fs';
import path from 'node:path';
import mapValues from 'lodash/mapValues';
import {createI18n} from '../../src/i18n';
import de from '../../src/i18n/de.json';
import en from '../../src/i18n/en.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(zero|one|other)$/;
// i18next's {{name}} and $t(key), and the {name} that native code replaces.
const PLACEHOLDER = /\{\{\w+\}\}|\{\w+\}|\$t\([\w.]+\)/g;

/** Returns an object from each dotted key to its text. */
function flattenTranslations(translations, prefix = '') {
  return Object.assign(
    {},
    ...Object.entries(translations).map(([name, value]) =>
      typeof value === 'string'
        ? {[prefix + name]: value}
        : flattenTranslations(value, `${prefix}${name}.`),
    ),
  );
}

function listPlaceholders(text) {
  return (text.match(PLACEHOLDER) ?? []).sort();
}

function listMatchesInSource(pattern) {
  return fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName =>
      fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .flatMap(source => Array.from(source.matchAll(pattern), match => match[1]));
}

const englishTexts = flattenTranslations(en);
const germanTexts = flattenTranslations(de);
const keys = Object.keys(englishTexts);

/** Whether `key` names a text, a plural or a group of texts. */
function hasKey(key) {
  return keys.some(
    other =>
      other.replace(PLURAL_SUFFIX, '') === key || other.startsWith(`${key}.`),
  );
}

test('English and German have the same keys', () => {
  expect(Object.keys(germanTexts).sort()).toEqual([...keys].sort());
});

test('English and German have the same placeholders', () => {
  expect(mapValues(germanTexts, listPlaceholders)).toEqual(
    mapValues(englishTexts, listPlaceholders),
  );
});

test.each([
  ['English', englishTexts],
  ['German', germanTexts],
])('no %s text is empty', (_, texts) => {
  expect(Object.keys(texts).filter(key => texts[key].trim() === '')).toEqual(
    [],
  );
});

describe('no key is missing for', () => {
  test('a reference inside a text', () => {
    const referencedKeys = Object.values(englishTexts).flatMap(text =>
      Array.from(text.matchAll(/\$t\(([\w.]+)\)/g), match => match[1]),
    );

    expect(referencedKeys.filter(key => !hasKey(key))).toEqual([]);
  });

  test('a literal in a call that translates', () => {
    const usedKeys = listMatchesInSource(
      /\b(?:t|translate|showToast)\(\s*'([^']+)'/g,
    );

    expect(usedKeys).toContain('manager.newNote');
    expect(usedKeys.filter(key => !hasKey(key))).toEqual([]);
  });

  test('any other literal that starts with a group of keys', () => {
    const groupNames = Object.keys(en).join('|');
    const usedKeys = listMatchesInSource(
      new RegExp(`['"]((?:${groupNames})\\.[\\w.-]+)['"]`, 'g'),
    );

    expect(usedKeys).toContain('restore.resultTitle');
    expect(usedKeys.filter(key => !hasKey(key))).toEqual([]);
  });

  test('the fixed start of a computed key', () => {
    const usedPrefixes = listMatchesInSource(
      /\b(?:t|translate)\(\s*`([\w.]+)\.\$\{/g,
    );

    expect(usedPrefixes).toContain('note.status');
    expect(usedPrefixes.filter(prefix => !hasKey(prefix))).toEqual([]);
  });
});

describe.each([
  ['en', englishTexts],
  ['de', germanTexts],
])(
  'without Intl.PluralRules, as on Hermes, a plural in %s',
  (language, texts) => {
    const {PluralRules} = Intl;
    const pluralKeys = keys
      .filter(key => /_(zero|one)$/.test(key))
      .map(key => key.replace(PLURAL_SUFFIX, ''));

    beforeEach(() => {
      delete Intl.PluralRules;
    });

    afterEach(() => {
      Intl.PluralRules = PluralRules;
    });

    test.each([...new Set(pluralKeys)])('selects each form of %s', key => {
      const translate = createI18n().getFixedT(language);
      const translateCount = count => translate(key, {count, name: 'Marker'});
      const fillText = (text, count) =>
        text.replace('{{count}}', count).replace('{{name}}', 'Marker');

      expect([0, 1, 2].map(translateCount)).toEqual([
        fillText(texts[`${key}_zero`] ?? texts[`${key}_other`], 0),
        fillText(texts[`${key}_one`], 1),
        fillText(texts[`${key}_other`], 2),
      ]);
    });
  },
);
