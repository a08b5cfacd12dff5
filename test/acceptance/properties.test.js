import fc from 'fast-check';
import {createStore} from '../../src/stores/Root';
import {
  moveCrossedOutDown,
  removeCrossedOut,
  toggleLine,
  uncheckAll,
} from '../../src/utils/checklist';
import {joinLines} from '../../src/utils/lines';
import {ACTIVITY_SURFACE_ID} from '../../src/utils/surface_ids';
import {createFile} from '../helpers/files';
import {createPhone} from '../helpers/seed';
import {listStoredNotes} from '../helpers/stored_data';

// These drive the store without screens, so that they can run many cases.

const PARAMETERS = {seed: 20270110, numRuns: 100};

const wordArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b', ' ', 'ä', '🍞'),
  maxLength: 4,
});
const textArbitrary = fc
  .array(wordArbitrary, {minLength: 1, maxLength: 3})
  .map(words => words.join('\n'));

function createLinesArbitrary(lineTextArbitrary) {
  const lineArbitrary = fc.record({
    text: lineTextArbitrary,
    crossedOut: fc.boolean(),
  });
  return fc
    .array(lineArbitrary, {minLength: 1, maxLength: 6})
    .map(lines => lines.map((line, index) => ({...line, id: `line${index}`})));
}

async function hydrateStore(phone) {
  phone.showActivity();
  const store = createStore(phone.createServices());
  await store.hydrate();
  return store;
}

/** Starts `openPicker`, answers the picker and waits for the end of the action. */
async function runWithPicker(phone, openPicker, answer) {
  const pendingAction = openPicker();
  await jest.advanceTimersByTimeAsync(0);
  phone.answerPicker(answer);
  await pendingAction;
}

describe('undo', () => {
  const EDITS = {
    async replaceText({store, noteId}, {position, length, text}) {
      const {editor} = store;
      if (!editor.session) {
        await editor.startEditing(noteId, ACTIVITY_SURFACE_ID, 0);
      }
      const characters = [...joinLines(editor.lines)];
      const start = position % (characters.length + 1);
      const head = characters.slice(0, start).join('') + text;
      const tail = characters.slice(start + length).join('');
      editor.changeText(head + tail, head.length);
    },
    pauseTyping: () => jest.advanceTimersByTimeAsync(2000),
    stopEditing: ({store}) => store.editor.stopEditing(),
    pasteText({phone, store, noteId}, {text}) {
      phone.clipboardText = text;
      return store.clipboard.pasteText(noteId, ACTIVITY_SURFACE_ID);
    },
    importText: ({phone, store, noteId}, {text}) =>
      runWithPicker(
        phone,
        () => store.sharing.importIntoNote(noteId, ACTIVITY_SURFACE_ID),
        createFile('List.txt', `✓ ${text}`),
      ),
    toggleLine: ({store, noteId}, {position}) =>
      store.history.transformLines(noteId, lines =>
        toggleLine(lines, lines[position % lines.length].id),
      ),
    runListCommand: ({store, noteId}, {listCommand}) =>
      store.history.transformLines(noteId, listCommand),
    undo: ({store, noteId}) => store.history.undo(noteId),
    redo: ({store, noteId}) => store.history.redo(noteId),
  };

  const editArbitrary = fc.record({
    name: fc.constantFrom('replaceText', 'replaceText', ...Object.keys(EDITS)),
    position: fc.nat(40),
    length: fc.nat(6),
    text: textArbitrary,
    listCommand: fc.constantFrom(
      uncheckAll,
      removeCrossedOut,
      moveCrossedOutDown,
    ),
  });

  test('undoing any edits returns the original lines and flags, and redoing the edited ones', () =>
    fc.assert(
      fc.asyncProperty(
        createLinesArbitrary(wordArbitrary),
        fc.array(editArbitrary, {maxLength: 30, size: 'max'}),
        async (lines, edits) => {
          const phone = createPhone();
          const store = await hydrateStore(phone);
          const noteId = store.notes.addNote({lines});
          for (const edit of edits) {
            await EDITS[edit.name]({phone, store, noteId}, edit);
          }
          const editedLines = store.notes.getNote(noteId).lines;

          let undoCount = 0;
          for (; store.history.canUndo(noteId); undoCount += 1) {
            store.history.undo(noteId);
          }
          expect(store.notes.getNote(noteId).lines).toEqual(lines);

          for (; undoCount > 0; undoCount -= 1) {
            store.history.redo(noteId);
          }
          expect(store.notes.getNote(noteId).lines).toEqual(editedLines);
        },
      ),
      PARAMETERS,
    ));

  test('the history is bounded', async () => {
    const store = await hydrateStore(createPhone([{id: 'a', lines: 'milk'}]));
    const context = {store, noteId: 'a'};

    for (let index = 0; index < 150; index += 1) {
      EDITS.toggleLine(context, {position: 0});
    }
    for (let index = 0; index < 100; index += 1) {
      EDITS.undo(context);
    }

    expect(store.history.canUndo('a')).toBe(false);
  });
});

describe('backup', () => {
  // Includes NUL, half of a surrogate pair and the cross-out markers.
  const lineTextArbitrary = fc.string({
    unit: fc.oneof(
      fc.constantFrom('"', '\\', '\0', '\uFEFF', '\uD83C', '✓ ', '~~', ' '),
      fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
    ),
    maxLength: 6,
  });
  const noteArbitrary = fc.record({
    title: lineTextArbitrary,
    lines: createLinesArbitrary(lineTextArbitrary),
    paperColor: fc.stringMatching(/^#[0-9A-F]{6}$/),
    fontId: fc.constantFrom(null, 'patrick-hand', 'caveat', 'serif'),
    fontSize: fc.integer({min: 10, max: 32}),
    bold: fc.boolean(),
    italic: fc.boolean(),
    transparency: fc.integer({min: 0, max: 80}),
  });

  function listNotesById(phone) {
    return Object.fromEntries(
      listStoredNotes(phone).map(note => [note.id, note]),
    );
  }

  test('restored into an empty app, once or twice, it gives the same content and styles', () =>
    fc.assert(
      fc.asyncProperty(fc.array(noteArbitrary, {maxLength: 5}), async notes => {
        const oldPhone = createPhone();
        const oldStore = await hydrateStore(oldPhone);
        notes.forEach(note => oldStore.notes.addNote(note));
        await runWithPicker(oldPhone, oldStore.backup.saveBackup, true);
        const [file] = oldPhone.savedFiles;
        expect(listStoredNotes(oldPhone)).toHaveLength(notes.length);
        const newPhone = createPhone();
        const newStore = await hydrateStore(newPhone);

        await runWithPicker(newPhone, newStore.backup.restoreBackup, file);
        expect(listNotesById(newPhone)).toEqual(listNotesById(oldPhone));

        await runWithPicker(newPhone, newStore.backup.restoreBackup, file);
        expect(listNotesById(newPhone)).toEqual(listNotesById(oldPhone));
      }),
      PARAMETERS,
    ));
});
