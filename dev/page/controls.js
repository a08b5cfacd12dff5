import {destroyActivity, forceStop, openApp, reboot} from '../device/actions';
import {
  clearData,
  corruptNote,
  loadManyNotes,
  loadSampleNotes,
  raiseSchemaVersion,
} from '../samples/load';

function toggleState(device, key) {
  device.setState({[key]: !device.getState()[key]});
}

/** Rows of buttons. `run` receives the device. */
export const ACTION_GROUPS = [
  {
    label: 'Go to',
    actions: [
      {label: 'Back', run: device => device.emit('back')},
      {label: 'Home', run: device => openApp(device, 'home')},
      {label: 'Perch', run: device => openApp(device, 'perch')},
      {label: 'Sample app', run: device => openApp(device, 'recipes')},
      {
        label: 'Notifications',
        run: device => toggleState(device, 'isShadeOpen'),
      },
    ],
  },
  {
    label: 'Device',
    actions: [
      {label: 'Rotate', run: device => toggleState(device, 'isLandscape')},
      {label: 'Swipe Perch away', run: destroyActivity},
      {label: 'Force stop', run: forceStop},
      {label: 'Reboot', run: reboot},
    ],
  },
  {
    label: 'Data',
    actions: [
      {label: 'Load sample notes', run: loadSampleNotes},
      {label: 'Load 300 notes', run: loadManyNotes},
      {label: 'Corrupt a note', run: corruptNote},
      {label: 'Raise schema version', run: raiseSchemaVersion},
      {label: 'Clear data', run: clearData},
    ],
  },
];

const PERMISSION_OPTIONS = {Allowed: true, Denied: false};

/** Choices that set the device's state at `key`. `options` maps label to value. */
export const SETTINGS = [
  {
    label: 'Screen',
    key: 'screenName',
    options: {'320 dp': 'small', '360 dp': 'phone', Tablet: 'tablet'},
  },
  {label: 'Font scale', key: 'fontScale', options: {'100 %': 1, '200 %': 2}},
  {
    label: 'System theme',
    key: 'isSystemNightMode',
    options: {Day: false, Night: true},
  },
  {
    label: 'System language',
    key: 'locale',
    options: {English: 'en-US', German: 'de-DE', French: 'fr-FR'},
  },
  {
    label: 'Overlay permission',
    key: 'canDrawOverlays',
    options: PERMISSION_OPTIONS,
  },
  {
    label: 'Notification permission',
    key: 'canPostNotifications',
    options: PERMISSION_OPTIONS,
  },
  {
    label: 'Note rendering',
    key: 'isNoteRenderFailing',
    options: {Working: false, Fails: true},
  },
  {
    label: 'Picked files',
    key: 'isPickedFileUnreadable',
    options: {Readable: false, Unreadable: true},
  },
  {
    label: 'Storage',
    key: 'storageMode',
    options: {
      Working: 'working',
      'Reads fail': 'readsFail',
      'Reads block': 'readsBlock',
      'Writes fail': 'writesFail',
      'Writes block': 'writesBlock',
    },
  },
];
