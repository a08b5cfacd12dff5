import {computed} from 'mobx';
import {getEnv, getRoot, types} from 'mobx-state-tree';
import {getLanguageOfLocale} from '../i18n';
import {createDateFormats, formatRecentDate} from '../utils/dates';
import {getHeading} from '../utils/notes';

export const Localization = types.model('Localization').views(self => {
  const dateFormats = computed(
    () => createDateFormats(self.locale, getRoot(self).device.uses24HourClock),
    {keepAlive: true},
  );

  return {
    get language() {
      const {device, settings} = getRoot(self);
      return settings.language === 'system'
        ? getLanguageOfLocale(device.locale)
        : settings.language;
    },

    /** The system's region applies only while the app is in the system's language. */
    get locale() {
      const {locale} = getRoot(self).device;
      return locale.startsWith(`${self.language}-`) ? locale : self.language;
    },

    translate(key, values) {
      return getEnv(self).i18n.getFixedT(self.language)(key, values);
    },

    formatEditTime(note, yesterdayKey = 'dates.yesterday') {
      return formatRecentDate(note.updatedAt, {
        today: getRoot(self).device.today,
        formats: dateFormats.get(),
        yesterdayLabel: self.translate(yesterdayKey),
      });
    },

    getNoteLabel(note) {
      return (
        getHeading(note) ||
        self.translate('note.untitled', {
          date: dateFormats.get().day.format(new Date(note.createdAt)),
        })
      );
    },

    getFontName(font) {
      return font.displayName ?? self.translate(`fonts.generic.${font.family}`);
    },
  };
});
