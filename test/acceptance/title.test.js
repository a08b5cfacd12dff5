import {fireEvent, screen} from '@testing-library/react-native';
import {performAction} from '../helpers/app';
import {fillField, getDialog, pressButton} from '../helpers/controls';
import {listRowLabels} from '../helpers/manager';
import {chooseMenuItem, setTitle} from '../helpers/note';
import {SEED_TIMESTAMP, floatNotes, launchWithNotes} from '../helpers/seed';
import {getStoredNote} from '../helpers/stored_data';
import {NOTE_SURFACES} from '../helpers/surfaces';
import {pressBack, sendCommand, setOverlayPermission} from '../helpers/system';
import {listNoteLabels} from '../helpers/windows';

describe.each(NOTE_SURFACES)('the title %s', (_, showNote) => {
  test('is shown and saved without surrounding spaces', async () => {
    const phone = await showNote('milk');

    await setTitle('  Shop ');

    expect(screen.getByRole('heading', {name: 'Shop'})).toBeVisible();
    expect(getStoredNote(phone).title).toBe('Shop');
  });

  test('is edited in a focused field that holds the current title', async () => {
    await showNote({title: 'Shop'});

    await chooseMenuItem('Edit title');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Shop');
    expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
  });

  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['Back', pressBack],
  ])('is unchanged after %s', async (__, dismissDialog) => {
    const phone = await showNote({title: 'Shop'});
    await chooseMenuItem('Edit title');
    await fillField('Title', 'Work');

    await dismissDialog(phone);

    expect(getDialog()).toBeNull();
    expect(screen.getByRole('heading', {name: 'Shop'})).toBeVisible();
  });
});

describe('the title dialog', () => {
  function pressEnter() {
    const field = screen.getByLabelText('Title');
    return performAction(() => fireEvent(field, 'submitEditing'));
  }

  test('saves 60 characters on Enter', async () => {
    await floatNotes(['milk']);
    await chooseMenuItem('Edit title');

    await fillField('Title', 'a'.repeat(60));
    await pressEnter();

    expect(listNoteLabels()).toEqual(['a'.repeat(60)]);
  });

  test('refuses 61 characters and says why', async () => {
    const phone = await floatNotes(['milk']);
    await chooseMenuItem('Edit title');

    await fillField('Title', 'a'.repeat(61));
    await pressEnter();

    expect(screen.getByText('Too long: 61 of 60 characters')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
    expect(getStoredNote(phone).title).toBe('');
  });

  test('lets an empty title fall back to the first line', async () => {
    await launchWithNotes([{title: 'Shop', lines: 'milk'}]);

    await setTitle('');

    expect(listNoteLabels()).toEqual(['milk']);
    expect(listRowLabels()).toEqual(['milk']);
  });

  test.each(['Shop', 'Shop '])(
    'does not count saving %j over "Shop" as an edit',
    async title => {
      const phone = await floatNotes([{title: 'Shop'}]);

      await setTitle(title);

      expect(getStoredNote(phone).updatedAt).toBe(SEED_TIMESTAMP);
    },
  );
});

test.each([
  ['New note', phone => sendCommand(phone, {type: 'newNote'})],
  ['Hide all', phone => sendCommand(phone, {type: 'hideAll'})],
  [
    'a refused share',
    phone => sendCommand(phone, {type: 'newNote', errorCode: 'empty'}),
  ],
  ['a revoked permission', phone => setOverlayPermission(phone, false)],
])(
  'a typed title is saved when %s closes its dialog',
  async (_, closeDialog) => {
    const phone = await floatNotes([{title: 'Shop'}]);
    await chooseMenuItem('Edit title');
    await fillField('Title', 'Weekend');

    await closeDialog(phone);

    expect(JSON.parse(phone.storedValues.get('note:seed0')).title).toBe(
      'Weekend',
    );
  },
);
