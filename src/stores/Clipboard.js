import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {MAX_BODY_LENGTH} from '../utils/limits';
import {appendLines, createLines, joinLines} from '../utils/lines';
import {normalizeLineEndings, truncateText} from '../utils/text';

export const Clipboard = types
  .model('Clipboard', {
    // Android returns the clipboard only to the focused window.
    readingSurfaceId: types.maybeNull(types.string),
  })
  .actions(self => {
    const {clipboard} = getEnv(self);

    function appendText(noteId, text) {
      const {history, notes, toasts} = getRoot(self);
      const {lines} = notes.getNote(noteId);
      const usedLength = joinLines(appendLines(lines, createLines(''))).length;
      const fittingText = truncateText(text, MAX_BODY_LENGTH - usedLength);
      if (fittingText !== '') {
        history.addLines(noteId, createLines(fittingText));
      }
      if (fittingText !== text) {
        toasts.showToast('toast.noteFull');
      }
    }

    return {
      copyText(text, surfaceId) {
        clipboard.writeText(text);
        getRoot(self).toasts.showToast('toast.copied', {}, surfaceId);
      },

      copyNote(noteId, surfaceId) {
        const {lines} = getRoot(self).notes.getNote(noteId);
        self.copyText(joinLines(lines), surfaceId);
      },

      copySelection() {
        const {editor} = getRoot(self);
        self.copyText(editor.getSelectedText(), editor.session.surfaceId);
      },

      cutSelection() {
        const {editor} = getRoot(self);
        clipboard.writeText(editor.getSelectedText());
        editor.replaceSelection('');
      },

      /** Replaces the selection in edit mode, and appends lines in view mode. */
      pasteText: flow(function* (noteId, surfaceId) {
        const {editor, notes, toasts, windows} = getRoot(self);
        self.readingSurfaceId = surfaceId;
        yield windows.focusSurface(surfaceId);
        const text = yield clipboard.readText().catch(() => '');
        self.readingSurfaceId = null;

        if (text === '') {
          toasts.showToast('toast.clipboardEmpty');
        } else if (editor.isEditing(noteId, surfaceId)) {
          editor.replaceSelection(text);
        } else if (notes.getNote(noteId)) {
          appendText(noteId, normalizeLineEndings(text));
        }
      }),
    };
  });
