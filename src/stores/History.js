import {observable} from 'mobx';
import {getRoot, types} from 'mobx-state-tree';
import {hasSameItems} from '../utils/arrays';
import {appendLines} from '../utils/lines';

const MAX_STEP_COUNT = 100;
const MAX_NOTE_COUNT = 20;
const TYPING_PAUSE_MS = 1000;
const EMPTY_HISTORY = {undoSteps: [], redoSteps: []};

/**
 * Every change of a note's lines passes through here. A step is the whole array
 * of lines, which shares its unchanged lines with the neighboring steps.
 */
export const History = types
  .model('History')
  .volatile(() => ({histories: observable.map({}, {deep: false})}))
  .views(self => ({
    getHistory(noteId) {
      return self.histories.get(noteId) ?? EMPTY_HISTORY;
    },

    canUndo(noteId) {
      return self.getHistory(noteId).undoSteps.length > 0;
    },

    canRedo(noteId) {
      return self.getHistory(noteId).redoSteps.length > 0;
    },
  }))
  .actions(self => {
    let lastKeystroke = null;

    function getLines(noteId) {
      return getRoot(self).notes.getNote(noteId).lines;
    }

    function pushUndoStep(noteId) {
      const undoSteps = [
        ...self.getHistory(noteId).undoSteps,
        getLines(noteId),
      ].slice(-MAX_STEP_COUNT);
      // Reinserted, so that the first key is the least recently changed note.
      self.histories.delete(noteId);
      self.histories.set(noteId, {undoSteps, redoSteps: []});
      if (self.histories.size > MAX_NOTE_COUNT) {
        self.histories.delete(self.histories.keys().next().value);
      }
    }

    function replaceLines(noteId, lines) {
      const {editor, notes} = getRoot(self);
      const previousLines = getLines(noteId);
      self.endTypingGroup();
      notes.editNote(noteId, {lines});
      editor.followChange(noteId, previousLines);
    }

    function moveStep(noteId, sourceName, targetName) {
      const history = self.getHistory(noteId);
      const sourceSteps = history[sourceName];
      if (sourceSteps.length > 0) {
        self.histories.set(noteId, {
          [sourceName]: sourceSteps.slice(0, -1),
          [targetName]: [...history[targetName], getLines(noteId)],
        });
        replaceLines(noteId, sourceSteps[sourceSteps.length - 1]);
      }
    }

    return {
      /** A command: one undo step, saved at once. */
      changeLines(noteId, lines) {
        if (!hasSameItems(lines, getLines(noteId))) {
          pushUndoStep(noteId);
          replaceLines(noteId, lines);
        }
      },

      /** Applies a function of utils/checklist.js as one undo step. */
      transformLines(noteId, transform) {
        self.changeLines(noteId, transform(getLines(noteId)));
      },

      /** Appends `addedLines` as one undo step, and scrolls to the first. */
      addLines(noteId, addedLines) {
        self.changeLines(noteId, appendLines(getLines(noteId), addedLines));
        getRoot(self).scrolling.revealLine(noteId, addedLines[0].id);
      },

      /** A keystroke: it joins the previous step unless a pause lies between them. */
      typeLines(noteId, lines) {
        if (lines === getLines(noteId)) {
          return;
        }
        const time = Date.now();
        const continuesGroup =
          lastKeystroke?.noteId === noteId &&
          time - lastKeystroke.time < TYPING_PAUSE_MS;
        if (!continuesGroup) {
          pushUndoStep(noteId);
        }
        lastKeystroke = {noteId, time};
        getRoot(self).notes.editNote(noteId, {lines}, {isContinuous: true});
      },

      endTypingGroup() {
        lastKeystroke = null;
      },

      undo(noteId) {
        moveStep(noteId, 'undoSteps', 'redoSteps');
      },

      redo(noteId) {
        moveStep(noteId, 'redoSteps', 'undoSteps');
      },

      clearHistory(noteId) {
        self.histories.delete(noteId);
      },
    };
  });
