import {screen} from '@testing-library/react-native';
import {PORTRAIT} from '../fakes/phone';
import {advanceTime, installApp, restartApp} from '../helpers/app';
import {
  closeSheet,
  getDialog,
  pressButton,
  selectOption,
  setSlider,
  toggleSwitch,
} from '../helpers/controls';
import {getBackgroundColor} from '../helpers/elements';
import {
  IMAGE_FILE,
  addFont,
  createFile,
  createFontFile,
  importFile,
  openFontsScreen,
} from '../helpers/files';
import {
  getInput,
  pressBackspace,
  selectText,
  typeText,
} from '../helpers/keyboard';
import {getScreenTitle, listRowLabels, openSettings} from '../helpers/manager';
import {
  chooseMenuItem,
  getLineStyle,
  getLines,
  getPaperFill,
  openStyleSheet,
  tapCheckbox,
  tapLine,
} from '../helpers/note';
import {createPhone, floatNotes, launchWithNotes} from '../helpers/seed';
import {
  destroyActivity,
  getNotification,
  rebootPhone,
  sendCommand,
  switchToApp,
  switchToOtherApp,
} from '../helpers/system';
import {
  dragWindow,
  getFrame,
  getWindow,
  listBubbleLabels,
  listNoteLabels,
  tapBubble,
} from '../helpers/windows';

describe('the acceptance checks of the specification', () => {
  test('1. New Note on a fresh install floats a yellow note and lists it', async () => {
    await installApp();
    expect(screen.getByText('No notes yet')).toBeVisible();

    await pressButton('New Note');

    expect(listNoteLabels()).toEqual(['Note, Jan 10']);
    expect(getBackgroundColor(getInput())).toBe('rgb(255, 241, 118)');
    expect(listRowLabels()).toEqual(['Note, Jan 10']);
  });

  test('2. text typed over another app survives a force stop 1 s later', async () => {
    const phone = await installApp();
    await pressButton('New Note');
    await destroyActivity(phone);

    await typeText('milk');
    await advanceTime(1000);
    await restartApp(phone);

    expect(getLines()).toBe('milk');
  });

  test('3. two notes edited alternately keep their text, and the last tapped is on top', async () => {
    await floatNotes([
      {title: 'Left', lines: 'a'},
      {title: 'Right', lines: 'b'},
    ]);

    await tapLine('a');
    await typeText('1');
    await tapLine('b');
    await typeText('2');
    await tapLine('a1');
    await typeText('3');
    await pressButton('Done');

    expect(getLines(getWindow('Left'))).toBe('a13');
    expect(getLines(getWindow('Right'))).toBe('b2');
    expect(listNoteLabels()).toEqual(['Right', 'Left']);
  });

  test('4. deleting "eggs" leaves "bread" crossed out and "tea" not', async () => {
    await floatNotes(['eggs / bread / tea']);
    await tapCheckbox('bread');

    await tapLine('eggs');
    await selectText('eggs\n');
    await pressBackspace();
    await pressButton('Done');

    expect(getLines()).toBe('[x]bread / tea');
  });

  test('5. a minimized note returns from its bubble with the same position and size', async () => {
    const frame = {x: 70, y: 310, width: 260, height: 180};
    const phone = await floatNotes([{lines: 'milk', ...frame}]);

    await pressButton('Minimize');
    expect(listNoteLabels()).toEqual([]);
    expect(listBubbleLabels()).toEqual(['milk']);

    await tapBubble('milk');
    expect(listBubbleLabels()).toEqual([]);
    expect(getFrame(phone, 'milk')).toEqual(frame);
  });

  test('6. a note dragged off screen stops with 48 dp of its title bar visible', async () => {
    const phone = await floatNotes(['milk']);

    await dragWindow(phone, 'milk', {dx: 1000});

    expect(getFrame(phone, 'milk').x).toBe(PORTRAIT.screenSize.width - 48);
  });

  test('7. Cancel keeps a note, and Delete removes it from the Manager', async () => {
    await launchWithNotes(['milk']);

    await chooseMenuItem('Delete');
    expect(getDialog().title).toBe('Delete this note?');
    await pressButton('Cancel');
    expect(listRowLabels()).toEqual(['milk']);

    await chooseMenuItem('Delete');
    await pressButton('Delete');
    expect(listRowLabels()).toEqual([]);
    expect(listNoteLabels()).toEqual([]);
  });

  test('8. blue paper and 50 % transparency change one note and survive a restart', async () => {
    const phone = await launchWithNotes(['milk', 'tea']);
    const listFills = () => [getPaperFill('milk'), getPaperFill('tea')];
    const expectedFills = ['rgba(179, 229, 252, 0.5)', 'rgb(255, 241, 118)'];

    await openStyleSheet(getWindow('milk'));
    await selectOption('Blue');
    await setSlider('Transparency', 50);
    expect(listFills()).toEqual(expectedFills);

    await restartApp(phone);
    expect(listFills()).toEqual(expectedFills);
  });

  test('9. a 2 kB text file becomes a note, and an image is refused', async () => {
    const phone = await launchWithNotes();
    const text = 'Knead the dough. '.repeat(120) + 'Bake it.';

    await importFile(phone, createFile('Recipe.txt', text));
    expect(getLines(getWindow('Recipe'))).toBe(text);

    await importFile(phone, IMAGE_FILE);
    expect(getDialog().title).toBe("This file can't be imported");
    await pressButton('OK');
    expect(listRowLabels()).toEqual(['Recipe']);
  });

  test('10. a note renders in an added font, and in the default font after its removal', async () => {
    const phone = await launchWithNotes(['milk']);
    await openFontsScreen();
    await addFont(phone, createFontFile('Marker.ttf'));
    const addedFamily = [...phone.registeredFamilies].at(-1);

    await switchToOtherApp(phone);
    await openStyleSheet();
    await selectOption('Marker');
    await closeSheet();
    expect(getLineStyle('milk').fontFamily).toBe(addedFamily);

    await switchToApp(phone);
    await pressButton('Remove Marker');
    await pressButton('Remove');
    await switchToOtherApp(phone);
    expect(getLineStyle('milk').fontFamily).toBe('PatrickHand');
  });

  test('11. with start at boot, the notification and an open note return after a reboot', async () => {
    const phone = await launchWithNotes(['milk']);
    await openSettings();
    await toggleSwitch('Start when phone starts');

    await rebootPhone(phone);

    expect(phone.hasActivity).toBe(false);
    expect(getNotification(phone).text).toBe('1 open · 0 minimized');
    expect(listNoteLabels()).toEqual(['milk']);
  });

  test('12. "New note" in the notification floats a note, and the labels switch to German', async () => {
    const phone = createPhone([{lines: 'milk', state: 'minimized'}]);

    await sendCommand(phone, {type: 'newNote'});
    expect(phone.hasActivity).toBe(false);
    expect(listNoteLabels()).toEqual(['Note, Jan 10']);
    expect(listBubbleLabels()).toEqual(['milk']);

    await switchToApp(phone);
    await openSettings();
    await selectOption('Deutsch');
    expect(getScreenTitle()).toBe('Einstellungen');
    expect(getNotification(phone).actions).toContain('Neue Notiz');
    await switchToOtherApp(phone);
    expect(listNoteLabels()).toEqual(['Notiz, 10. Jan.']);
  });
});
