import {screen, within} from '@testing-library/react-native';
import {pressButton} from '../helpers/controls';
import {typeText} from '../helpers/keyboard';
import {getRow, listRowLabels, searchNotes, tapRow} from '../helpers/manager';
import {tapLine} from '../helpers/note';
import {launchWithNotes} from '../helpers/seed';
import {pressBack} from '../helpers/system';
import {listNoteLabels} from '../helpers/windows';

const NOTES = [
  {title: 'Einkauf', lines: 'Milch / Brot / [x]Äpfel', state: 'closed'},
  {title: 'Café', lines: 'Hauptstraße 5', state: 'closed'},
  {title: 'Code', lines: 'a.*b (c) [d]', state: 'closed'},
];

describe('search', () => {
  test.each([
    ['EINK', ['Einkauf']],
    ['brot', ['Einkauf']],
    ['apfel', ['Einkauf']],
    ['A\u0308pfel', ['Einkauf']],
    ['cafe', ['Café']],
    ['strasse', ['Café']],
    [' brot ', ['Einkauf']],
    ['.*', ['Code']],
    ['(c', ['Code']],
    ['au', ['Einkauf', 'Café']],
    ['  ', ['Einkauf', 'Café', 'Code']],
  ])('for %j finds %j', async (query, expectedLabels) => {
    await launchWithNotes(NOTES);

    await searchNotes(query);

    expect(listRowLabels()).toEqual(expectedLabels);
  });

  test('shows the matching line in the row', async () => {
    await launchWithNotes(NOTES);

    await searchNotes('apfel');

    expect(within(getRow('Einkauf')).getByText('Äpfel')).toBeVisible();
    expect(within(getRow('Einkauf')).queryByText(/Milch/)).toBeNull();
  });

  test('has a no-results state', async () => {
    await launchWithNotes(NOTES);

    await searchNotes('\\');

    expect(screen.getByText('No notes found')).toBeVisible();
    expect(screen.queryByText('No notes yet')).toBeNull();
  });

  test.each([
    ['its button', () => pressButton('Clear search')],
    ['Back', pressBack],
  ])('is cleared by %s', async (_, clearSearch) => {
    const phone = await launchWithNotes(NOTES);
    await searchNotes('zebra');

    await clearSearch(phone);

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
    expect(listRowLabels()).toHaveLength(NOTES.length);
  });

  test('floats a result that is tapped', async () => {
    await launchWithNotes(NOTES);
    await searchNotes('brot');

    await tapRow('Einkauf');

    expect(listNoteLabels()).toEqual(['Einkauf']);
  });

  test('finds text that was just typed', async () => {
    await launchWithNotes(['milk']);
    await searchNotes('milk');
    await tapRow('milk');
    await tapLine('milk');
    await typeText('\nzebra');

    await searchNotes('zebra');

    expect(listRowLabels()).toEqual(['milk']);
  });

  test('is cleared by New Note, so that the note is listed', async () => {
    await launchWithNotes(NOTES);
    await searchNotes('zebra');

    await pressButton('New Note');

    expect(listRowLabels()).toContain('Note, Jan 10');
  });
});
