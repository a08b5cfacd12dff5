import {render, screen} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Animated,
  Pressable,
  TextInput,
  View,
} from 'react-native';
import {FakePhone, PORTRAIT} from '../fakes/phone';
import {
  listAccessibilityProblems,
  listControls,
} from '../helpers/accessibility';
import {forceStop, launchApp, layOutSheet, restartApp} from '../helpers/app';
import {pressButton, runScreenReaderAction} from '../helpers/controls';
import {getLabel} from '../helpers/elements';
import {
  IMAGE_FILE,
  addFont,
  createFontFile,
  importFile,
  openFontsScreen,
} from '../helpers/files';
import {getSelection, selectText} from '../helpers/keyboard';
import {
  chooseRowAction,
  getRow,
  openRowActions,
  openSettings,
  searchNotes,
} from '../helpers/manager';
import {
  chooseMenuItem,
  chooseMoreItem,
  getLine,
  getLineStyle,
  getLines,
  longPressLine,
  openStyleSheet,
  swipeLine,
  tapLine,
} from '../helpers/note';
import {SEED_FRAME, floatNotes, launchWithNotes} from '../helpers/seed';
import {failStorage} from '../helpers/stored_data';
import {setOverlayPermission, touchOutside} from '../helpers/system';
import {getFrame} from '../helpers/windows';

const NOTES = [
  {lines: 'milk /  / [x]tea'},
  {lines: 'eggs', state: 'minimized'},
  {lines: 'jam', state: 'closed'},
];

async function openSettingsRow(name) {
  await openSettings();
  await pressButton(name);
}

async function openEditor() {
  await chooseRowAction('milk', 'Open full screen');
}

async function showAddedFont(phone) {
  await openFontsScreen();
  await addFont(phone, createFontFile('Marker.ttf'));
}

// Each starts on the Manager, with NOTES on screen.
const VIEWS = {
  'the Manager, a note and a bubble': async () => {},
  'the permission banner': phone => setOverlayPermission(phone, false),
  'search results': () => searchNotes('milk'),
  "a row's sheet": () => openRowActions('milk'),
  'the edit mode': () => tapLine('milk'),
  'the selection buttons': async () => {
    await tapLine('milk');
    await selectText('milk');
  },
  'a locked note': () => chooseMoreItem('Lock text'),
  'an empty note': async phone => {
    await pressButton('New Note');
    await touchOutside(phone);
  },
  'the delete dialog': () => chooseMenuItem('Delete'),
  'the title dialog': () => chooseMenuItem('Edit title'),
  'an error dialog': phone => importFile(phone, IMAGE_FILE),
  'the style sheet with the custom color': async () => {
    await openStyleSheet();
    await pressButton('Custom color');
  },
  'the full-screen editor': openEditor,
  'the full-screen edit mode': async () => {
    await openEditor();
    await tapLine('milk');
  },
  Settings: openSettings,
  'the default style sheet': async () => {
    await openSettingsRow('Default style');
    await layOutSheet();
  },
  Fonts: showAddedFont,
  'the remove-font dialog': async phone => {
    await showAddedFont(phone);
    await pressButton('Remove Marker');
  },
  Permissions: async phone => {
    await openSettingsRow('Permissions');
    await setOverlayPermission(phone, false);
  },
  Help: () => openSettingsRow('Help'),
  About: () => openSettingsRow('About'),
  'the read error': phone => {
    failStorage(phone, 'multiGet');
    return restartApp(phone);
  },
  'the first run': phone => {
    forceStop(phone);
    return launchApp(new FakePhone({canDrawOverlays: false}));
  },
  'the empty Manager': phone => {
    forceStop(phone);
    return launchWithNotes();
  },
};

describe('every control has a role, a translated label and its state', () => {
  test.each(Object.entries(VIEWS))('in %s', async (_, showView) => {
    const phone = await launchWithNotes(NOTES);

    await showView(phone);

    expect(listControls().length).toBeGreaterThan(0);
    expect(listAccessibilityProblems()).toEqual([]);
  });

  test('and the check reports a control that does not', () => {
    render(
      <View>
        <TextInput />
        <Pressable role="button" aria-label="menu.delete" />
        <Pressable aria-label="Delete" />
        <Pressable role="switch" aria-label="Bold" />
      </View>,
    );

    expect(listAccessibilityProblems()).toEqual([
      'TextInput "" has no label',
      'View "menu.delete" has an untranslated label',
      'View "Delete" has no role',
      'View "Bold" has no checked state',
    ]);
  });
});

describe('TalkBack actions', () => {
  test.each([
    ['Cross out', 'milk', '[x]milk'],
    ['Uncheck', '[x]milk', 'milk'],
  ])('%s toggles a line', async (action, lines, expectedLines) => {
    await floatNotes([lines]);

    await runScreenReaderAction(getLine('milk'), action);

    expect(getLines()).toBe(expectedLines);
  });

  test('Copy line copies it', async () => {
    const phone = await floatNotes(['milk / tea']);

    await runScreenReaderAction(getLine('tea'), 'Copy line');

    expect(phone.clipboardText).toBe('tea');
  });

  test('Edit line puts the caret on it', async () => {
    await floatNotes(['milk / tea']);

    await runScreenReaderAction(getLine('milk'), 'Edit line');

    expect(getSelection()).toEqual({start: 4, end: 4});
  });

  test.each([
    ['Shop', 'Move up', {y: 100 - 56}],
    ['Shop', 'Move down', {y: 100 + 56}],
    ['Shop', 'Move left', {x: 40 - 56}],
    ['Shop', 'Move right', {x: 40 + 56}],
    ['Resize note', 'Make wider', {width: 240 + 56}],
    ['Resize note', 'Make narrower', {width: 240 - 56}],
    ['Resize note', 'Make taller', {height: 220 + 56}],
    ['Resize note', 'Make shorter', {height: 220 - 56}],
  ])('on "%s", %s changes the frame', async (label, action, changes) => {
    const phone = await floatNotes([{title: 'Shop'}]);

    await runScreenReaderAction(screen.getByLabelText(label), action);

    expect(getFrame(phone, 'Shop')).toEqual({...SEED_FRAME, ...changes});
  });

  test('Move up stops at the edge of the screen', async () => {
    const phone = await floatNotes([{title: 'Shop', y: 40}]);

    await runScreenReaderAction(screen.getByLabelText('Shop'), 'Move up');

    expect(getFrame(phone, 'Shop').y).toBe(PORTRAIT.bounds.y);
  });

  test.each([
    ['Move down', {x: 312, y: 100 + 56}],
    ['Move to the other side', {x: 0, y: 100}],
  ])('%s moves a bubble', async (action, position) => {
    const phone = await floatNotes([{title: 'Shop', state: 'minimized'}]);

    await runScreenReaderAction(screen.getByLabelText('Restore Shop'), action);

    expect(getFrame(phone, 'Shop')).toMatchObject(position);
  });

  test("Show actions opens a row's sheet", async () => {
    await launchWithNotes(['milk']);

    await runScreenReaderAction(getRow('milk'), 'Show actions');
    await layOutSheet();

    expect(screen.getByRole('button', {name: 'Duplicate'})).toBeOnTheScreen();
  });
});

test('a row announces its state, edit time, progress and preview', async () => {
  await launchWithNotes(NOTES);

  expect(getRow('milk')).toHaveProp(
    'accessibilityHint',
    'Open, 08:15, 1 of 2 crossed out, tea',
  );
});

test('a toast is announced once each time it appears', async () => {
  await launchWithNotes(NOTES);
  AccessibilityInfo.announceForAccessibility.mockClear();

  await longPressLine('milk');
  await longPressLine('tea');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Copied'],
    ['Copied'],
  ]);
});

test('a dialog hides the screen behind it from screen readers', async () => {
  await launchWithNotes(NOTES);

  await chooseRowAction('milk', 'Delete');

  expect(listControls().map(getLabel)).toEqual(['Cancel', 'Delete']);
});

test('each line is aligned by its own direction', async () => {
  await floatNotes(['milk / חלב']);

  expect(getLineStyle('milk').textAlign).toBe('left');
  expect(getLineStyle('חלב').textAlign).toBe('right');
});

test('reduced motion makes transitions instant', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const timingSpy = jest.spyOn(Animated, 'timing');

  await floatNotes(['milk']);
  await swipeLine('milk', {dx: 80});

  const durations = timingSpy.mock.calls.map(([, config]) => config.duration);
  timingSpy.mockRestore();
  expect(durations).toEqual([0, 0]);
});
