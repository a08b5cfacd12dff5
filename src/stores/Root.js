import {flow, getEnv, types} from 'mobx-state-tree';
import {createI18n} from '../i18n';
import {createAutosave} from '../storage/autosave';
import {createRepository} from '../storage/repository';
import {ACTIVITY_SURFACE_ID, DIALOG_WINDOW_ID} from '../utils/surface_ids';
import {Backup} from './Backup';
import {Clipboard} from './Clipboard';
import {CommandQueue} from './CommandQueue';
import {Device} from './Device';
import {Dialogs} from './Dialogs';
import {Editor} from './Editor';
import {Fonts} from './Fonts';
import {Frames} from './Frames';
import {History} from './History';
import {Layout} from './Layout';
import {Localization} from './Localization';
import {Navigation} from './Navigation';
import {NoteList} from './NoteList';
import {Notes} from './Notes';
import {Scrolling} from './Scrolling';
import {Settings} from './Settings';
import {Sharing} from './Sharing';
import {Toasts} from './Toasts';
import {Windows} from './Windows';

const createChild = type => types.optional(type, {});

const Root = types
  .model('Root', {
    status: types.optional(
      types.enumeration(['loading', 'ready', 'readFailed', 'newerVersion']),
      'loading',
    ),
    unreadableCount: 0,
    backup: createChild(Backup),
    clipboard: createChild(Clipboard),
    commandQueue: createChild(CommandQueue),
    device: createChild(Device),
    dialogs: createChild(Dialogs),
    editor: createChild(Editor),
    fonts: createChild(Fonts),
    frames: createChild(Frames),
    history: createChild(History),
    layout: createChild(Layout),
    localization: createChild(Localization),
    navigation: createChild(Navigation),
    noteList: createChild(NoteList),
    notes: createChild(Notes),
    scrolling: createChild(Scrolling),
    settings: createChild(Settings),
    sharing: createChild(Sharing),
    toasts: createChild(Toasts),
    windows: createChild(Windows),
  })
  .views(self => ({
    get isReady() {
      return self.status === 'ready';
    },
  }))
  .actions(self => ({
    hydrate: flow(function* () {
      const {overlay, repository} = getEnv(self);
      self.status = 'loading';
      try {
        self.device.setState(yield overlay.getDeviceState());
        const data = yield repository.load();
        self.settings.load(data.settings);
        yield self.fonts.load(data.fonts, data.areFontsComplete);
        self.notes.load(data.notes);
        self.windows.minimizeExcessNotes();
        self.unreadableCount = data.unreadableCount;
        self.status = 'ready';
      } catch (error) {
        self.status = error.code === 'newerVersion' ? error.code : 'readFailed';
      }
    }),

    dismissUnreadableNotice() {
      self.unreadableCount = 0;
      getEnv(self).autosave.copyUnreadableValues();
    },

    reportSaveFailure(noteIds) {
      self.notes.setUnsavedIds(noteIds);
      const hasVisibleSurface =
        self.device.isActivityVisible ||
        self.layout.activeSurfaceId !== ACTIVITY_SURFACE_ID;
      if (hasVisibleSurface) {
        self.toasts.showToast('toast.saveFailed');
      } else {
        self.dialogs.showMessage(
          'note.status.notSaved',
          'toast.saveFailed',
          {},
          DIALOG_WINDOW_ID,
        );
      }
    },
  }));

export function createStore(services) {
  const repository = createRepository(services.storage);
  const autosave = createAutosave(repository, {
    onSaved: () => store.notes.setUnsavedIds([]),
    onSaveFailed: noteIds => store.reportSaveFailure(noteIds),
  });
  const store = Root.create(
    {},
    {...services, repository, autosave, i18n: createI18n()},
  );
  return store;
}
