import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {MAX_BODY_LENGTH} from '../utils/limits';
import {applyTextChange, joinLines, replaceTextRange} from '../utils/lines';
import {normalizeLineEndings, truncateText} from '../utils/text';
import {findTextChange} from '../utils/text_change';

/** The edit mode. One note at a time is edited, in one surface. */
export const Editor = types
  .model('Editor')
  .volatile(() => ({
    // {noteId, surfaceId}, or null in view mode.
    session: null,
    // The keyboard opens only for an input that mounts in a focused window.
    isInputReady: false,
    selection: {start: 0, end: 0},
    // A selection that the input has yet to adopt.
    requestedSelection: null,
  }))
  .views(self => ({
    get lines() {
      return getRoot(self).notes.getNote(self.session.noteId).lines;
    },

    get hasSelection() {
      return self.selection.start !== self.selection.end;
    },

    isEditing(noteId, surfaceId) {
      return (
        self.session?.noteId === noteId &&
        self.session.surfaceId === surfaceId &&
        self.isInputReady
      );
    },

    getSelectedText() {
      return joinLines(self.lines).slice(
        self.selection.start,
        self.selection.end,
      );
    },
  }))
  .actions(self => {
    /** Applies as much of the change's inserted text as fits. */
    function applyLimitedChange({start, end, insertedText}) {
      const {history, toasts} = getRoot(self);
      const keptLength = joinLines(self.lines).length - (end - start);
      const text = normalizeLineEndings(insertedText);
      const fittingText = truncateText(text, MAX_BODY_LENGTH - keptLength);
      history.changeLines(
        self.session.noteId,
        replaceTextRange(self.lines, {start, end, insertedText: fittingText}),
      );
      self.requestSelection(start + fittingText.length);
      if (fittingText !== text) {
        toasts.showToast('toast.noteFull');
      }
    }

    return {
      startEditing: flow(function* (noteId, surfaceId, caretIndex) {
        const {notes, windows} = getRoot(self);
        self.stopEditing();
        if (notes.getNote(noteId).locked) {
          return;
        }
        const session = {noteId, surfaceId};
        self.session = session;
        self.requestSelection(caretIndex);
        yield windows.focusSurface(surfaceId);
        if (self.session === session) {
          self.isInputReady = true;
        }
      }),

      stopEditing() {
        if (self.session) {
          self.session = null;
          self.isInputReady = false;
          getRoot(self).history.endTypingGroup();
          getEnv(self).autosave.flush();
        }
      },

      stopEditingIn(surfaceId) {
        if (self.session?.surfaceId === surfaceId) {
          self.stopEditing();
        }
      },

      /** The input's text became `text`, with the caret at `caretIndex`. */
      changeText(text, caretIndex) {
        if (!self.session) {
          // A keyboard can deliver its last change after edit mode has ended.
          return;
        }
        if (text.length > MAX_BODY_LENGTH || text.includes('\r')) {
          const previousText = joinLines(self.lines);
          applyLimitedChange(findTextChange(previousText, text, caretIndex));
          return;
        }
        const {history} = getRoot(self);
        if (self.hasSelection) {
          history.endTypingGroup();
        }
        const lines = applyTextChange(self.lines, text, caretIndex);
        history.typeLines(self.session.noteId, lines);
        self.selection = {start: caretIndex, end: caretIndex};
      },

      replaceSelection(insertedText) {
        // The input reports its selection asynchronously, so it can be outdated.
        const {length} = joinLines(self.lines);
        applyLimitedChange({
          start: Math.min(self.selection.start, length),
          end: Math.min(self.selection.end, length),
          insertedText,
        });
      },

      selectAll() {
        self.requestSelection(0, joinLines(self.lines).length);
      },

      /** Moves the caret to the end of a change that did not come from the input. */
      followChange(noteId, previousLines) {
        if (self.session?.noteId === noteId) {
          const {start, insertedText} = findTextChange(
            joinLines(previousLines),
            joinLines(self.lines),
            self.selection.end,
          );
          self.requestSelection(start + insertedText.length);
        }
      },

      setSelection(selection) {
        self.selection = selection;
      },

      requestSelection(start, end = start) {
        self.selection = {start, end};
        self.requestedSelection = self.selection;
      },

      clearRequestedSelection() {
        self.requestedSelection = null;
      },

      setLocked(noteId, locked) {
        self.stopEditing();
        getRoot(self).notes.updateNote(noteId, {locked});
      },
    };
  });
