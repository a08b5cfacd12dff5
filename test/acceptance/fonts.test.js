import {screen} from '@testing-library/react-native';
import {layOutSheet, restartApp} from '../helpers/app';
import {
  closeSheet,
  getDialog,
  pressButton,
  selectOption,
} from '../helpers/controls';
import {
  IMAGE_FILE,
  addFont,
  createFile,
  createFontFile,
  listFilePaths,
  openFontsScreen,
} from '../helpers/files';
import {getLineStyle, openStyleSheet} from '../helpers/note';
import {createPhone, launchWithMethods, launchWithNotes} from '../helpers/seed';
import {
  failStorage,
  getStoredNote,
  getStoredValue,
} from '../helpers/stored_data';
import {switchToApp, switchToOtherApp} from '../helpers/system';

const MAX_FONT_SIZE_BYTES = 5 * 1024 * 1024;
const ERROR_TITLE = "This font can't be added";
const INVALID_TEXT = /damaged or isn't a font/;

async function openFonts(notes) {
  const phone = await launchWithNotes(notes);
  await openFontsScreen();
  return phone;
}

function expectRefusal(phone, messagePattern) {
  expect(getDialog()).toEqual({
    title: ERROR_TITLE,
    message: expect.stringMatching(messagePattern),
  });
  expect(getStoredValue(phone, 'fonts')).toEqual([]);
  expect(listFilePaths(phone)).toEqual([]);
}

/** Ends on the Fonts screen, with "Marker" added and assigned to the note "milk". */
async function useAddedFont() {
  const phone = await openFonts(['milk']);
  await addFont(phone, createFontFile('Marker.ttf'));
  await switchToOtherApp(phone);
  await openStyleSheet();
  await selectOption('Marker');
  await closeSheet();
  await switchToApp(phone);
  return phone;
}

async function chooseDefaultFont(name) {
  await pressButton('Back');
  await pressButton('Default style');
  await layOutSheet();
  await selectOption(name);
  await closeSheet();
  await pressButton('Manage fonts');
}

describe('adding a font', () => {
  test.each([
    ['a .ttf file', createFontFile('Marker.ttf')],
    ['an .OTF file', createFontFile('Marker.OTF', {signature: 'OTTO'})],
    [
      'a file of 5 MB',
      createFontFile('Marker.ttf', {size: MAX_FONT_SIZE_BYTES}),
    ],
  ])('lists %s and keeps one private copy', async (_, file) => {
    const phone = await openFonts();

    await addFont(phone, file);

    expect(screen.getByText('Marker · not used yet')).toBeVisible();
    expect(listFilePaths(phone)).toEqual([
      expect.stringMatching(/^\/documents\//),
    ]);
  });

  test('gives each import its own family', async () => {
    const phone = await openFonts();

    await addFont(phone, createFontFile('Marker.ttf'));
    await addFont(phone, createFontFile('Marker.ttf'));

    const [first, second] = getStoredValue(phone, 'fonts');
    expect(first.family).not.toBe(second.family);
  });

  test.each([
    ['a wrong extension', createFontFile('Marker.zip'), /\.ttf or \.otf/],
    [
      'more than 5 MB',
      createFontFile('Marker.ttf', {size: MAX_FONT_SIZE_BYTES + 1}),
      /larger than 5 MB/,
    ],
    ['an empty file', createFile('Marker.ttf', ''), /empty/],
    ['a renamed image', {...IMAGE_FILE, name: 'Marker.ttf'}, INVALID_TEXT],
    [
      'a font that does not load',
      createFile('Marker.otf', 'OTTO'),
      INVALID_TEXT,
    ],
    ['an unreadable file', {errorCode: 'unreadable'}, /couldn't be read/],
    [
      'a missing picker',
      {errorCode: 'unavailable'},
      /didn't open the file picker/,
    ],
  ])('refuses %s and leaves no file or record', async (_, answer, message) => {
    const phone = await openFonts();

    await addFont(phone, answer);

    expectRefusal(phone, message);
  });

  test('leaves no file or record when the copy fails halfway', async () => {
    const phone = createPhone();
    await launchWithMethods(phone, 'fileSystem', {
      async copyFile(sourcePath, targetPath) {
        phone.files.set(targetPath, phone.files.get(sourcePath).subarray(0, 2));
        throw new Error('ENOSPC');
      },
    });
    await openFontsScreen();

    await addFont(phone, createFontFile('Marker.ttf'));

    expectRefusal(phone, /couldn't be read or copied/);
  });

  test('leaves no file or record when its record cannot be saved', async () => {
    const phone = await openFonts();
    failStorage(phone, 'multiSet');

    await addFont(phone, createFontFile('Marker.ttf'));

    expectRefusal(phone, /couldn't be saved/);
  });

  test('says nothing when the picker is cancelled', async () => {
    const phone = await openFonts();

    await addFont(phone, null);

    expect(getDialog()).toBeNull();
    expect(screen.getByText(/No fonts added yet/)).toBeVisible();
  });
});

describe('at every start', () => {
  test('bundled and added fonts are registered', async () => {
    const phone = await useAddedFont();

    await restartApp(phone);

    expect([...phone.registeredFamilies]).toEqual([
      'PatrickHand',
      'Caveat',
      'AtkinsonHyperlegible',
      getLineStyle('milk').fontFamily,
    ]);
  });

  test('a font file without a record is deleted', async () => {
    const phone = await useAddedFont();
    const filePaths = listFilePaths(phone);
    phone.files.set('/documents/font-orphan.ttf', createFontFile('').bytes);

    await restartApp(phone);

    expect(listFilePaths(phone)).toEqual(filePaths);
  });
});

describe('removing a font', () => {
  async function removeFont() {
    await pressButton('Remove Marker');
    await pressButton('Remove');
  }

  test('asks first and says how many notes use it', async () => {
    await useAddedFont();

    await pressButton('Remove Marker');

    expect(getDialog()).toEqual({
      title: 'Remove “Marker”?',
      message: '1 note uses this font. It will switch to the default font.',
    });
  });

  test('can be cancelled', async () => {
    await useAddedFont();

    await pressButton('Remove Marker');
    await pressButton('Cancel');

    expect(screen.getByText('Marker · used by 1 note')).toBeVisible();
  });

  test('deletes its file and its record', async () => {
    const phone = await useAddedFont();

    await removeFont();

    expect(listFilePaths(phone)).toEqual([]);
    expect(getStoredValue(phone, 'fonts')).toEqual([]);
  });

  test('gives its notes the default font, which is not an edit', async () => {
    const phone = await useAddedFont();
    const {updatedAt} = getStoredNote(phone);
    await chooseDefaultFont('Caveat');

    await removeFont();

    expect(getStoredNote(phone)).toMatchObject({fontId: 'caveat', updatedAt});
  });

  test('resets the default font if it was that font', async () => {
    const phone = await useAddedFont();
    await chooseDefaultFont('Marker');

    await removeFont();

    expect(getStoredValue(phone, 'settings').defaultFontId).toBe(
      'patrick-hand',
    );
    expect(getStoredNote(phone).fontId).toBe('patrick-hand');
  });
});
