import {getEnv, getRoot, types} from 'mobx-state-tree';
import {SETTINGS_KEY} from '../storage/keys';
import {INITIAL_SETTINGS} from '../storage/schema';
import {pickFields} from '../utils/records';

const DEFAULT_STYLE_SETTINGS = {
  paperColor: 'defaultPaperColor',
  fontId: 'defaultFontId',
  fontSize: 'defaultFontSize',
  transparency: 'defaultTransparency',
};

export const Settings = types
  .model('Settings')
  .volatile(() => ({...INITIAL_SETTINGS}))
  .views(self => ({
    get record() {
      return pickFields(self, Object.keys(INITIAL_SETTINGS));
    },

    get isNightMode() {
      return self.theme === 'system'
        ? getRoot(self).device.isSystemNightMode
        : self.theme === 'night';
    },

    /** The style fields of a new note. */
    get defaultStyle() {
      return {
        paperColor: self.defaultPaperColor,
        fontId: self.defaultFontId,
        fontSize: self.defaultFontSize,
        transparency: self.defaultTransparency,
        bold: false,
        italic: false,
      };
    },
  }))
  .actions(self => ({
    load(record) {
      Object.assign(self, record);
    },

    updateSettings(changes, saveOptions) {
      Object.assign(self, changes);
      const {autosave} = getEnv(self);
      autosave.stageValue(SETTINGS_KEY, self.record);
      autosave.requestSave(saveOptions);
    },

    updateDefaultStyle(styleChanges, saveOptions) {
      const changes = Object.entries(styleChanges).map(([field, value]) => [
        DEFAULT_STYLE_SETTINGS[field],
        value,
      ]);
      self.updateSettings(Object.fromEntries(changes), saveOptions);
    },
  }));
