import {performAction} from '../helpers/app';
import {
  getDialog,
  getToast,
  pressButton,
  selectOption,
} from '../helpers/controls';
import {createFile, importFile} from '../helpers/files';
import {typeText} from '../helpers/keyboard';
import {chooseRowAction, openSettings} from '../helpers/manager';
import {chooseMenuItem, getLines, tapLine} from '../helpers/note';
import {createPhone, launchWithMethods, launchWithNotes} from '../helpers/seed';
import {NOTE_SURFACES} from '../helpers/surfaces';
import {getWindow, listNoteLabels} from '../helpers/windows';

const LIST = {title: 'Shop', lines: 'eggs / [x]bread'};

describe.each(NOTE_SURFACES)('Share %s', (_, showNote) => {
  test.each([
    ['check', 'Shop\neggs\n✓ bread'],
    ['strike', 'Shop\neggs\n~~bread~~'],
  ])('sends the title and lines in the style %s', async (style, text) => {
    const phone = await showNote(LIST, {settings: {shareCrossoutStyle: style}});

    await chooseMenuItem('Share');

    expect(phone.sharedTexts).toEqual([text]);
  });

  test('includes text that was just typed', async () => {
    const phone = await showNote('milk');
    await tapLine('milk');
    await typeText('!');

    await chooseMenuItem('Share');

    expect(phone.sharedTexts).toEqual(['milk!']);
  });

  test('says that an empty note has nothing to share', async () => {
    const phone = await showNote('');

    await chooseMenuItem('Share');

    expect(getToast()).toBe('This note is empty');
    expect(phone.sharedTexts).toEqual([]);
  });
});

test('a Manager row shares in the style chosen in Settings', async () => {
  const phone = await launchWithNotes([{...LIST, state: 'closed'}]);
  await openSettings();
  await selectOption('~~Eggs~~');
  await pressButton('Back');

  await chooseRowAction('Shop', 'Share');

  expect(phone.sharedTexts).toEqual(['Shop\neggs\n~~bread~~']);
});

test.each(['check', 'strike'])(
  'a list shared in the style %s is imported with the same crossed-out lines',
  async shareCrossoutStyle => {
    const lines = 'eggs / [x]bread /  / [x]~5 apples / [x]a ~~b~~ c';
    const phone = await launchWithNotes([lines], {
      settings: {shareCrossoutStyle},
    });
    await chooseMenuItem('Share');

    await importFile(phone, createFile('Copy.txt', phone.sharedTexts[0]));

    expect(getLines(getWindow('Copy'))).toBe(lines);
  },
);

test('notes are hidden while the share sheet is open', async () => {
  const phone = createPhone([LIST]);
  let closeShareSheet;
  await launchWithMethods(phone, 'documents', {
    shareText: () =>
      new Promise(resolve => {
        closeShareSheet = resolve;
      }),
  });

  await chooseMenuItem('Share');
  expect(listNoteLabels()).toEqual([]);

  await performAction(closeShareSheet);
  expect(listNoteLabels()).toEqual(['Shop']);
});

test('a share sheet that Android blocks is reported, and the notes return', async () => {
  const phone = createPhone([LIST]);
  const error = Object.assign(new Error('blocked'), {code: 'unavailable'});
  await launchWithMethods(phone, 'documents', {
    shareText: () => Promise.reject(error),
  });

  await chooseMenuItem('Share');

  expect(getDialog().title).toBe("Couldn't share");
  expect(listNoteLabels()).toEqual(['Shop']);
});
