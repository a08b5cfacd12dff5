import mapValues from 'lodash/mapValues';
import {AppState} from 'react-native';
import {
  DEFAULT_STYLE,
  FONT_BYTES,
  createBackup,
  createBackupNote,
  encodeBackup,
} from '../../fixtures/records';
import {pickContent} from './note_model';

// Each action changes the store as its control does, and the model as the user
// expects. `choice` is a random integer that selects among the variants.

const WORDS = ['milk', 'Käse', '👍🏽', '"a\\b"', 'שלום', '[{', '\u2028.'];
const PAUSES_MS = [200, 499, 500, 1000, 2000, 5000];

function pickItem(items, choice) {
  return items[choice % items.length];
}

function joinTexts(lines) {
  return lines.map(line => line.text).join('\n');
}

/** The change count makes each word, and so each version of a note, unique. */
function createWord({model}, choice) {
  return `${pickItem(WORDS, choice)}${model.changeCount}`;
}

function expectImmediateSave({deadlines, model}) {
  deadlines.addImmediateChange(model.changeCount);
}

function expectDelayedSave({deadlines, model}) {
  deadlines.addContinuousChange(model.changeCount);
}

/** The store chooses the id of a new note. */
function addNewNoteToModel({model, store}, content) {
  const knownIds = model.listKnownIds();
  const {id} = store.notes
    .listNotes()
    .find(note => !knownIds.includes(note.id));
  model.setContent(id, content);
}

/** Replaces the editor's text by that of `lines`, with the caret at `caretIndex`. */
async function enterLines(simulation, noteId, lines, caretIndex) {
  const {editor, windows} = simulation.store;
  if (editor.session?.noteId !== noteId) {
    editor.startEditing(noteId, windows.openNote(noteId), 0);
    expectImmediateSave(simulation);
    await simulation.advanceTime();
  }
  editor.changeText(joinTexts(lines), caretIndex);
  simulation.model.editNote(noteId, {lines});
  expectDelayedSave(simulation);
}

function typeWord(simulation, choice, noteId) {
  const lines = [...simulation.model.getContent(noteId).lines];
  const index = choice % lines.length;
  const text = lines[index].text + createWord(simulation, choice);
  lines[index] = {...lines[index], text};
  const caretIndex = joinTexts(lines.slice(0, index + 1)).length;
  return enterLines(simulation, noteId, lines, caretIndex);
}

/** Types for 3 s without a pause that would trigger the debounced save. */
async function typeContinuously(simulation, choice, noteId) {
  for (let count = 0; count < 8; count += 1) {
    await typeWord(simulation, choice, noteId);
    await simulation.advanceTime(400);
  }
}

function typeLine(simulation, choice, noteId) {
  const lines = [...simulation.model.getContent(noteId).lines];
  const index = (choice % lines.length) + 1;
  const line = {text: createWord(simulation, choice), crossedOut: false};
  lines.splice(index, 0, line);
  const caretIndex = joinTexts(lines.slice(0, index + 1)).length;
  return enterLines(simulation, noteId, lines, caretIndex);
}

async function deleteFirstLine(simulation, choice, noteId) {
  const lines = simulation.model.getContent(noteId).lines.slice(1);
  if (lines.length > 0) {
    await enterLines(simulation, noteId, lines, 0);
  }
}

function crossOutLine(simulation, choice, noteId) {
  const {model, store} = simulation;
  const {lines} = model.getContent(noteId);
  const toggleLine = (line, index) =>
    index === choice % lines.length
      ? {...line, crossedOut: !line.crossedOut}
      : line;
  if (pickItem(lines, choice).text !== '') {
    store.history.transformLines(noteId, current => current.map(toggleLine));
    model.editNote(noteId, {lines: lines.map(toggleLine)});
    expectImmediateSave(simulation);
  }
}

/** Which step an undo reverts is outside the model; it must be an earlier text. */
function undoChange(simulation, choice, noteId) {
  const {model, store} = simulation;
  if (store.history.canUndo(noteId)) {
    store.history.undo(noteId);
    const {lines} = pickContent(store.notes.getNote(noteId));
    expect(model.getLineHistory(noteId)).toContainEqual(lines);
    model.editNote(noteId, {lines});
    expectImmediateSave(simulation);
  }
}

function editNote(simulation, noteId, changes) {
  simulation.store.notes.editNote(noteId, changes);
  simulation.model.editNote(noteId, changes);
  expectImmediateSave(simulation);
}

function changeStyle(simulation, choice, noteId) {
  const styleChanges = [
    {title: createWord(simulation, choice)},
    {paperColor: '#B3E5FC', bold: true},
    {fontId: null, italic: true},
  ];
  editNote(simulation, noteId, pickItem(styleChanges, choice));
}

function chooseCustomFont(simulation, choice, noteId) {
  const font = pickItem(simulation.store.fonts.customFonts, choice);
  if (font) {
    editNote(simulation, noteId, {fontId: font.id});
  }
}

function dragSlider(simulation, choice, noteId) {
  const changes = {fontSize: 10 + (choice % 23), transparency: choice % 81};
  simulation.store.notes.editNote(noteId, changes, {isContinuous: true});
  simulation.model.editNote(noteId, changes);
  expectDelayedSave(simulation);
}

function openNote(simulation, choice, noteId) {
  simulation.store.windows.openNote(noteId);
  expectImmediateSave(simulation);
}

/** Only an open note has the controls for `changeWindow`. */
function createWindowAction(changeWindow) {
  return (simulation, choice, noteId) => {
    if (simulation.store.notes.getNote(noteId).state === 'open') {
      changeWindow(simulation.store, noteId, choice);
      expectImmediateSave(simulation);
    }
  };
}

function duplicateNote(simulation, choice, noteId) {
  simulation.store.notes.duplicateNote(noteId);
  addNewNoteToModel(simulation, simulation.model.getContent(noteId));
  expectImmediateSave(simulation);
}

function deleteNote({model, store}, choice, noteId) {
  store.notes.deleteNote(noteId);
  model.startDeletion(noteId);
}

export function createNote(simulation) {
  simulation.store.windows.createNote();
  const lines = [{text: '', crossedOut: false}];
  addNewNoteToModel(simulation, {title: '', ...DEFAULT_STYLE, lines});
  expectImmediateSave(simulation);
}

/** The backup has the deleted notes, some existing ones and a new one. */
async function restoreBackup(simulation, choice) {
  const {model, phone, store} = simulation;
  const isNewer = choice % 2 === 0;
  const noteIds = [
    ...model.listKnownIds().filter(noteId => !model.getContent(noteId)),
    ...model.listExistingIds().slice(0, choice % 5),
    `restored-${model.changeCount}`,
  ];
  const notes = noteIds.map(noteId =>
    createBackupNote(noteId, {
      ...(isNewer && {updatedAt: new Date().toISOString()}),
      lines: [
        {text: createWord(simulation, choice), crossedOut: true},
        {text: noteId, crossedOut: false},
      ],
    }),
  );
  notes.forEach(note => model.restoreNote(note.id, pickContent(note), isNewer));
  expectImmediateSave(simulation);

  const restoration = store.backup.restoreBackup();
  const bytes = encodeBackup(createBackup(notes));
  phone.answerPicker({name: 'backup.json', bytes});
  // The progress dialog blocks other actions until the end.
  await simulation.waitFor(restoration);
  store.dialogs.dismissDialog();
}

async function addFont(simulation) {
  const {phone, store} = simulation;
  const addition = store.fonts.addFont();
  phone.answerPicker({name: 'Script.ttf', bytes: FONT_BYTES});
  await simulation.waitFor(addition);
  store.dialogs.dismissDialog();
}

function removeFont(simulation, choice) {
  const {model, store} = simulation;
  const font = pickItem(store.fonts.customFonts, choice);
  if (font) {
    store.fonts.removeFont(font.id);
    model
      .listExistingIds()
      .filter(noteId => model.getContent(noteId).fontId === font.id)
      .forEach(id => model.editNote(id, {fontId: DEFAULT_STYLE.fontId}));
    expectImmediateSave(simulation);
  }
}

function moveAppToBackground(simulation) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('background');
  expectImmediateSave(simulation);
}

/** Half of the choices stay with the note in edit mode. */
function createNoteAction(runAction) {
  return async (simulation, choice, noteChoice) => {
    const editedId = simulation.store.editor.session?.noteId;
    const noteId =
      editedId && noteChoice % 2 === 0
        ? editedId
        : pickItem(
            simulation.model.listExistingIds(),
            Math.floor(noteChoice / 2),
          );
    if (noteId) {
      await runAction(simulation, choice, noteId);
    }
  };
}

const NOTE_ACTIONS = {
  typeWord,
  typeLine,
  typeContinuously,
  deleteFirstLine,
  crossOutLine,
  undoChange,
  changeStyle,
  chooseCustomFont,
  dragSlider,
  openNote,
  minimizeNote: createWindowAction(({windows}, id) => windows.minimizeNote(id)),
  closeNote: createWindowAction(({windows}, id) => windows.closeNote(id)),
  moveNote: createWindowAction(({frames}, id, choice) =>
    frames.setNoteFrame(id, {x: choice, y: choice}),
  ),
  duplicateNote,
  deleteNote,
};

/** Functions of (simulation, choice, noteChoice), by name. */
export const USER_ACTIONS = {
  ...mapValues(NOTE_ACTIONS, createNoteAction),
  createNote,
  restoreBackup,
  addFont,
  removeFont,
  moveAppToBackground,
  passTime: (simulation, choice) =>
    simulation.advanceTime(pickItem(PAUSES_MS, choice)),
  restartProcess: (simulation, choice) =>
    simulation.restartProcess(choice % 2 === 0),
};
