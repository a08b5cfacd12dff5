import {screen} from '@testing-library/react-native';
import {getDialog, getToast, pressButton} from '../helpers/controls';
import {openFontsScreen} from '../helpers/files';
import {listRowLabels, searchNotes} from '../helpers/manager';
import {chooseMenuItem} from '../helpers/note';
import {
  SEED_TIMESTAMP,
  createNumberedNotes,
  floatNotes,
  launchWithNotes,
} from '../helpers/seed';
import {sendCommand} from '../helpers/system';
import {listBubbleLabels} from '../helpers/windows';

describe.each([
  '$t(menu.delete)',
  '{{count}}',
  '{{label}} {{name}}',
  "$& $1 $$ $'",
  '<b>&amp;',
  'constructor',
  '__proto__',
])("the user's text %s stays literal", text => {
  test('in the delete dialog', async () => {
    await floatNotes([{title: text}]);

    await chooseMenuItem('Delete');

    expect(getDialog().message).toBe(
      `“${text}” will be removed from this phone.`,
    );
  });

  test('in the toast and the bubble of a minimized note', async () => {
    const phone = await floatNotes([{title: text}, ...createNumberedNotes(9)]);

    await sendCommand(phone, {type: 'newNote'});

    expect(getToast()).toBe(`10 notes are open, so “${text}” was minimized`);
    expect(listBubbleLabels()).toEqual([text]);
  });

  test('in search', async () => {
    await launchWithNotes([{title: text}, 'milk']);

    await searchNotes(text);

    expect(listRowLabels()).toEqual([text]);
  });

  test("as a font's name", async () => {
    const font = {
      id: 'added',
      displayName: text,
      family: 'font-added',
      fileUri: '/documents/font-added.ttf',
      addedAt: SEED_TIMESTAMP,
    };
    await launchWithNotes(createNumberedNotes(2, {fontId: font.id}), {
      fonts: [font],
    });
    await openFontsScreen();
    expect(screen.getByText(`${text} · used by 2 notes`)).toBeVisible();

    await pressButton(`Remove ${text}`);

    expect(getDialog().title).toBe(`Remove “${text}”?`);
  });
});
