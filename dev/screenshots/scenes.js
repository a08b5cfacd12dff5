const {FONT_FILE, IMAGE_FILE} = require('../samples/sample_files');
const {SAMPLE_NOTES} = require('../samples/sample_notes');
const {
  CLOSED_NOTES,
  FILES,
  FLOATING_NOTES,
  SHOPPING_LIST,
  STYLED_NOTES,
  TOO_LONG_TEXT,
} = require('./fixtures');
const {
  chooseFile,
  copyText,
  editFirstLine,
  fillField,
  openMenu,
  openRowActions,
  pressControl,
  pressKey,
  scrollToText,
  selectMenuItem,
  selectSetting,
  shareText,
  tapButton,
  tapNotificationAction,
  waitForRole,
  waitForText,
} = require('./steps');

const NO_OVERLAY = {canDrawOverlays: false};
const FONT_NAME = {name: 'Handwriting'};

const IN_SAMPLE_APP = [waitForRole('checkbox'), pressControl('Sample app')];
const IN_EDITOR = [openRowActions(), tapButton('manager.openFullScreen')];
const IN_SETTINGS = [tapButton('settings.title')];
const IN_FONTS = [...IN_SETTINGS, tapButton('settings.manageFonts')];
const IN_STYLE_SHEET = [...IN_SAMPLE_APP, selectMenuItem('menu.paperColor')];

const importText = file => chooseFile(tapButton('menu.importText'), file);
const addFont = file => chooseFile(tapButton('fonts.add'), file);
const restoreBackup = file =>
  chooseFile(tapButton('settings.restoreBackup'), file);

// A scene starts in the Manager with `notes` (null: a fresh install) and
// `deviceState`, and is captured after its `steps`.

const MAIN_SCENES = {
  first_run: {
    notes: null,
    deviceState: {canPostNotifications: false},
    steps: [waitForText('firstRun.title')],
  },
  manager: {
    notes: SAMPLE_NOTES,
    steps: [
      waitForRole('checkbox'),
      tapNotificationAction('notification.hideAll'),
    ],
  },
  manager_empty_no_permission: {
    notes: [],
    deviceState: NO_OVERLAY,
    steps: [waitForText('manager.permissionMissing')],
  },
  manager_row_actions: {notes: CLOSED_NOTES, steps: [openRowActions()]},
  floating_notes: {notes: FLOATING_NOTES, steps: IN_SAMPLE_APP},
  note_editing: {
    notes: SHOPPING_LIST,
    steps: [...IN_SAMPLE_APP, editFirstLine()],
  },
  note_menu: {
    notes: SHOPPING_LIST,
    steps: [...IN_SAMPLE_APP, openMenu(), waitForRole('menu')],
  },
  style_sheet: {
    notes: SHOPPING_LIST,
    steps: [...IN_STYLE_SHEET, waitForText('style.title')],
  },
  title_dialog: {
    notes: SHOPPING_LIST,
    steps: [
      ...IN_SAMPLE_APP,
      selectMenuItem('menu.editTitle'),
      waitForRole('textbox'),
    ],
  },
  delete_dialog: {
    notes: SHOPPING_LIST,
    steps: [
      ...IN_SAMPLE_APP,
      selectMenuItem('menu.delete'),
      waitForText('deleteNote.title'),
    ],
  },
  editor: {notes: CLOSED_NOTES, steps: [...IN_EDITOR, waitForRole('checkbox')]},
  settings: {
    notes: [],
    steps: [...IN_SETTINGS, waitForText('settings.newNotes')],
  },
  settings_scrolled: {
    notes: [],
    steps: [...IN_SETTINGS, scrollToText('settings.appearance')],
  },
  fonts: {
    notes: [],
    steps: [
      ...IN_FONTS,
      addFont(FONT_FILE),
      waitForText('fonts.usage', {...FONT_NAME, count: 0}),
    ],
  },
  permissions: {
    notes: [],
    deviceState: NO_OVERLAY,
    steps: [
      ...IN_SETTINGS,
      tapButton('permissions.title'),
      waitForText('permissions.helpTitle'),
    ],
  },
};

const STARTUP_SCENES = {
  first_run_no_permission: {
    notes: null,
    deviceState: {...NO_OVERLAY, canPostNotifications: false},
    steps: [waitForText('firstRun.title')],
  },
  loading: {
    notes: [],
    deviceState: {storageMode: 'readsBlock'},
    steps: [waitForRole('progressbar')],
  },
  storage_error: {
    notes: [],
    deviceState: {storageMode: 'readsFail'},
    steps: [waitForText('common.retry')],
  },
  storage_newer_version: {
    notes: [],
    steps: [
      pressControl('Raise schema version'),
      waitForText('startup.newerVersion.title'),
    ],
  },
};

const MANAGER_SCENES = {
  manager_empty: {notes: [], steps: [waitForText('manager.empty.title')]},
  manager_closed_notes: {
    notes: CLOSED_NOTES,
    steps: [waitForText('manager.closed')],
  },
  manager_with_windows: {notes: SAMPLE_NOTES, steps: [waitForRole('checkbox')]},
  manager_unreadable_notice: {
    notes: CLOSED_NOTES,
    steps: [
      pressControl('Corrupt a note'),
      waitForText('manager.unreadable', {count: 1}),
    ],
  },
  manager_search: {
    notes: CLOSED_NOTES,
    steps: [fillField('manager.search', 'on')],
  },
  manager_no_results: {
    notes: CLOSED_NOTES,
    steps: [
      fillField('manager.search', 'zucchini'),
      waitForText('manager.noResults.title'),
    ],
  },
  manager_toast: {
    notes: CLOSED_NOTES,
    steps: [
      openRowActions(),
      tapButton('manager.duplicate'),
      waitForText('toast.duplicated'),
    ],
  },
  manager_not_saved: {
    notes: CLOSED_NOTES,
    deviceState: {storageMode: 'writesFail'},
    steps: [
      openRowActions(),
      tapButton('manager.duplicate'),
      waitForText('toast.saveFailed'),
    ],
  },
  editor_editing: {notes: CLOSED_NOTES, steps: [...IN_EDITOR, editFirstLine()]},
  editor_render_error: {
    notes: CLOSED_NOTES,
    deviceState: {isNoteRenderFailing: true},
    steps: [...IN_EDITOR, waitForText('renderError.title')],
  },
};

const WINDOW_SCENES = {
  floating_styles: {notes: STYLED_NOTES, steps: IN_SAMPLE_APP},
  note_new: {
    notes: [],
    steps: [
      tapButton('manager.newNote'),
      pressControl('Sample app'),
      waitForRole('textbox'),
    ],
  },
  note_empty: {
    notes: [],
    steps: [
      tapButton('manager.newNote'),
      pressControl('Sample app'),
      tapButton('common.done'),
      waitForText('note.tapToWrite'),
    ],
  },
  note_selection: {
    notes: SHOPPING_LIST,
    steps: [...IN_SAMPLE_APP, editFirstLine(), pressKey('Shift+Home')],
  },
  note_menu_editing: {
    notes: SHOPPING_LIST,
    steps: [...IN_SAMPLE_APP, editFirstLine(), openMenu(), waitForRole('menu')],
  },
  note_menu_more: {
    notes: SHOPPING_LIST,
    steps: [...IN_SAMPLE_APP, selectMenuItem('menu.more')],
  },
  note_toast_copied: {
    notes: SHOPPING_LIST,
    steps: [
      ...IN_SAMPLE_APP,
      selectMenuItem('menu.copyAll'),
      waitForText('toast.copied'),
    ],
  },
  note_toast_full: {
    notes: SHOPPING_LIST,
    steps: [
      ...IN_SAMPLE_APP,
      copyText(TOO_LONG_TEXT),
      selectMenuItem('menu.paste'),
      waitForText('toast.noteFull'),
    ],
  },
  note_not_saved: {
    notes: SHOPPING_LIST,
    deviceState: {storageMode: 'writesFail'},
    steps: [
      ...IN_SAMPLE_APP,
      selectMenuItem('menu.more', 'menu.uncheckAll'),
      waitForText('toast.saveFailed'),
    ],
  },
  note_render_error: {
    notes: FLOATING_NOTES,
    steps: [
      ...IN_SAMPLE_APP,
      selectSetting('Note rendering', 'Fails'),
      waitForText('renderError.note'),
    ],
  },
  title_dialog_too_long: {
    notes: SHOPPING_LIST,
    steps: [
      ...IN_SAMPLE_APP,
      selectMenuItem('menu.editTitle'),
      fillField('titleDialog.label', TOO_LONG_TEXT.slice(0, 70)),
    ],
  },
  custom_color: {
    notes: SHOPPING_LIST,
    steps: [
      ...IN_STYLE_SHEET,
      tapButton('style.customColor'),
      waitForText('style.hexHint'),
    ],
  },
  custom_color_invalid: {
    notes: SHOPPING_LIST,
    steps: [
      ...IN_STYLE_SHEET,
      tapButton('style.customColor'),
      fillField('style.hexColor', '#12G'),
      waitForText('style.hexInvalid'),
    ],
  },
  share_sheet: {
    notes: SHOPPING_LIST,
    steps: [
      ...IN_SAMPLE_APP,
      selectMenuItem('menu.share'),
      waitForRole('dialog'),
    ],
  },
  notification: {
    notes: SAMPLE_NOTES,
    steps: [
      ...IN_SAMPLE_APP,
      pressControl('Notifications'),
      waitForText('notification.showAll'),
    ],
  },
};

const SETTINGS_SCENES = {
  settings_end: {
    notes: [],
    steps: [...IN_SETTINGS, scrollToText('about.title')],
  },
  default_style_sheet: {
    notes: [],
    steps: [
      ...IN_SETTINGS,
      tapButton('settings.defaultStyle'),
      waitForText('menu.paperColor'),
    ],
  },
  fonts_empty: {notes: [], steps: [...IN_FONTS, waitForText('fonts.empty')]},
  remove_font_dialog: {
    notes: [],
    steps: [
      ...IN_FONTS,
      addFont(FONT_FILE),
      tapButton('fonts.remove', FONT_NAME),
      waitForText('removeFont.title', FONT_NAME),
    ],
  },
  backup_saved: {
    notes: CLOSED_NOTES,
    steps: [
      ...IN_SETTINGS,
      tapButton('settings.saveBackup'),
      waitForText('toast.backupSaved', {count: CLOSED_NOTES.length}),
    ],
  },
  restore_progress: {
    notes: [],
    deviceState: {storageMode: 'writesBlock'},
    steps: [
      ...IN_SETTINGS,
      restoreBackup(FILES.backup),
      waitForText('restore.progressTitle'),
    ],
  },
  restore_result: {
    notes: [],
    steps: [
      ...IN_SETTINGS,
      restoreBackup(FILES.backup),
      waitForText('restore.resultTitle'),
    ],
  },
  help: {
    notes: [],
    steps: [
      ...IN_SETTINGS,
      tapButton('help.title'),
      tapButton('help.topics.create.title'),
    ],
  },
  about: {
    notes: [],
    steps: [
      ...IN_SETTINGS,
      tapButton('about.title'),
      waitForText('about.licenses'),
    ],
  },
};

const ERROR_SCENES = {
  import_error_not_utf8: {
    notes: [],
    steps: [importText(IMAGE_FILE), waitForText('errors.import.notUtf8')],
  },
  import_error_too_long: {
    notes: [],
    steps: [
      importText(FILES.tooLongText),
      waitForText('errors.import.tooLong'),
    ],
  },
  import_error_empty: {
    notes: [],
    steps: [importText(FILES.emptyText), waitForText('errors.import.empty')],
  },
  import_error_unreadable: {
    notes: [],
    deviceState: {isPickedFileUnreadable: true},
    steps: [importText(FILES.emptyText), waitForText('errors.import.other')],
  },
  import_error_capacity: {
    notes: SHOPPING_LIST,
    steps: [
      ...IN_SAMPLE_APP,
      chooseFile(
        selectMenuItem('menu.more', 'menu.importText'),
        FILES.maxLengthText,
      ),
      waitForText('errors.import.exceedsCapacity'),
    ],
  },
  receive_error_empty: {
    notes: [],
    steps: [
      pressControl('Sample app'),
      shareText(' '),
      waitForText('errors.receive.empty'),
    ],
  },
  font_error_extension: {
    notes: [],
    steps: [
      ...IN_FONTS,
      addFont(IMAGE_FILE),
      waitForText('errors.font.wrongExtension'),
    ],
  },
  font_error_too_large: {
    notes: [],
    steps: [
      ...IN_FONTS,
      addFont(FILES.tooLargeFont),
      waitForText('errors.font.tooLarge'),
    ],
  },
  font_error_invalid: {
    notes: [],
    steps: [
      ...IN_FONTS,
      addFont(FILES.invalidFont),
      waitForText('errors.font.invalid'),
    ],
  },
  font_error_unreadable: {
    notes: [],
    deviceState: {isPickedFileUnreadable: true},
    steps: [...IN_FONTS, addFont(FONT_FILE), waitForText('errors.font.other')],
  },
  font_error_not_saved: {
    notes: [],
    deviceState: {storageMode: 'writesFail'},
    steps: [
      ...IN_FONTS,
      addFont(FONT_FILE),
      waitForText('errors.font.notSaved'),
    ],
  },
  restore_error: {
    notes: [],
    steps: [
      ...IN_SETTINGS,
      restoreBackup(FILES.truncatedBackup),
      waitForText('errors.restore.damaged'),
    ],
  },
};

const SCENES = Object.entries({
  ...MAIN_SCENES,
  ...STARTUP_SCENES,
  ...MANAGER_SCENES,
  ...WINDOW_SCENES,
  ...SETTINGS_SCENES,
  ...ERROR_SCENES,
}).map(([name, scene]) => ({...scene, name, isMain: name in MAIN_SCENES}));

module.exports = {SCENES};
