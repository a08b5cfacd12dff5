import {createInstance} from 'i18next';
import de from './de.json';
import en from './en.json';

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    resources: {en: {translation: en}, de: {translation: de}},
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Text components render no markup.
    interpolation: {escapeValue: false},
  });
  return i18n;
}

/** Returns the supported language for a BCP 47 tag. */
export function getLanguageOfLocale(locale) {
  return locale.split('-')[0] === 'de' ? 'de' : 'en';
}
