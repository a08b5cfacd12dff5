import {screen, within} from '@testing-library/react-native';
import {getActivity, restartApp} from '../helpers/app';
import {
  getDialog,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../helpers/controls';
import {getBackgroundColor, getLabel} from '../helpers/elements';
import {getScreenTitle, listRowLabels, openSettings} from '../helpers/manager';
import {
  chooseMenuItem,
  getLineStyle,
  getPaperFill,
  listMenuItems,
  openMenu,
} from '../helpers/note';
import {floatNotes, launchWithNotes} from '../helpers/seed';
import {
  changeDeviceState,
  getNotification,
  switchToOtherApp,
} from '../helpers/system';

const DAY = {background: '#F6F6F4', surface: '#FFFFFF'};
const NIGHT = {background: '#1D2530', surface: '#27303D'};

function getScreenBackground() {
  return getBackgroundColor(getActivity().getAllByRole('heading')[0]);
}

function getDialogBackground() {
  return getBackgroundColor(screen.getByText('Delete this note?'));
}

function chooseSetting(groupLabel, optionName) {
  return selectOption(optionName, within(screen.getByLabelText(groupLabel)));
}

describe('the theme', () => {
  test.each([
    ['System', false, DAY],
    ['System', true, NIGHT],
    ['Day', true, DAY],
    ['Night', false, NIGHT],
  ])(
    '%s, with system night mode %s, colors the screen, dialogs and the menu',
    async (optionName, isSystemNightMode, colors) => {
      const phone = await launchWithNotes(['milk'], {
        settings: {theme: optionName === 'Day' ? 'night' : 'day'},
        deviceState: {isSystemNightMode},
      });
      await openSettings();

      await chooseSetting('Theme', optionName);
      expect(getScreenBackground()).toBe(colors.background);
      expect(phone.preferences.isNightMode).toBe(colors === NIGHT);

      await switchToOtherApp(phone);
      await chooseMenuItem('Delete');
      expect(getDialogBackground()).toBe(colors.surface);
    },
  );

  test('follows the system while a dialog is open', async () => {
    const phone = await launchWithNotes(['milk']);
    await chooseMenuItem('Delete');

    await changeDeviceState(phone, {isSystemNightMode: true});

    expect(getDialogBackground()).toBe(NIGHT.surface);
    expect(getScreenBackground()).toBe(NIGHT.background);
  });

  test("does not change a note's paper or text", async () => {
    await floatNotes(['milk'], {settings: {theme: 'night'}});

    expect(getPaperFill('milk')).toBe('rgb(255, 241, 118)');
    expect(getLineStyle('milk').color).toBe('#1F2937');
  });
});

describe('the language', () => {
  test.each([
    ['en-GB', 'Notes'],
    ['de', 'Notizen'],
    ['de-AT', 'Notizen'],
    ['de-CH', 'Notizen'],
    ['fr-FR', 'Notes'],
  ])('of the system locale %s gives "%s"', async (locale, title) => {
    await launchWithNotes([], {deviceState: {locale}});

    expect(getScreenTitle()).toBe(title);
  });

  test('can be English on a German phone', async () => {
    await launchWithNotes([], {deviceState: {locale: 'de-DE'}});
    await openSettings();

    await selectOption('English');

    expect(getScreenTitle()).toBe('Settings');
  });

  test('reaches the windows, the menu and the notification at once', async () => {
    const phone = await launchWithNotes([
      '',
      {lines: 'tea', state: 'minimized'},
    ]);
    await openSettings();

    await selectOption('Deutsch');
    await switchToOtherApp(phone);
    await openMenu();

    expect(screen.getByText('Zum Schreiben tippen')).toBeVisible();
    expect(screen.getByLabelText('tea wieder öffnen')).toBeVisible();
    expect(listMenuItems()).toContain('Titel bearbeiten');
    expect(getNotification(phone)).toEqual({
      text: '1 offen · 1 minimiert',
      actions: ['Neue Notiz', 'Alle zeigen', 'Ausblenden'],
    });
  });

  test('follows the system while a dialog is open', async () => {
    const phone = await launchWithNotes(['']);
    await chooseMenuItem('Delete');

    await changeDeviceState(phone, {locale: 'de-DE'});

    expect(getDialog()).toEqual({
      title: 'Diese Notiz löschen?',
      message: '„Notiz, 10. Jan.“ wird von diesem Gerät entfernt.',
    });
    expect(listRowLabels()).toEqual(['Notiz, 10. Jan.']);
  });
});

test('every setting survives a force stop', async () => {
  const phone = await launchWithNotes();
  await openSettings();
  await toggleSwitch('Start when phone starts');
  await toggleSwitch('Show notification');
  await selectOption('Night');
  await selectOption('English');
  await selectOption('~~Eggs~~');

  await restartApp(phone);
  await openSettings();

  expect(
    screen.getAllByRole(/switch|radio/, {checked: true}).map(getLabel),
  ).toEqual(['Start when phone starts', 'Night', 'English', '~~Eggs~~']);
});

test.each([
  ['Manage fonts', 'Fonts'],
  ['Permissions', 'Permissions'],
  ['Help', 'Help'],
  ['About', 'About'],
])('the row %s opens its screen, and Back returns', async (name, title) => {
  await launchWithNotes();
  await openSettings();

  await pressButton(name);
  expect(getScreenTitle()).toBe(title);

  await pressButton('Back');
  expect(getScreenTitle()).toBe('Settings');
});

test('a help topic expands to its text', async () => {
  await launchWithNotes();
  await openSettings();
  await pressButton('Help');

  await pressButton('Shop with one hand');

  expect(screen.getByText(/Choose More, then Lock text/)).toBeVisible();
});
