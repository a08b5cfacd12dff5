import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {formatSharedText} from '../utils/crossout_markers';
import {InputError} from '../utils/errors';
import {MAX_BODY_LENGTH, MAX_TEXT_FILE_BYTES} from '../utils/limits';
import {appendLines, joinLines} from '../utils/lines';
import {ACTIVITY_SURFACE_ID, DIALOG_WINDOW_ID} from '../utils/surface_ids';
import {createTitle, isBlank, splitFileName} from '../utils/text';
import {parseText, parseTextFile} from '../utils/text_import';
import {consumeFile} from './picked_file';

// Some providers report text files as application/octet-stream.
const TEXT_MIME_TYPES = ['text/*', 'application/octet-stream'];

/** Moves text out of and into notes: share, import and the share target. */
export const Sharing = types
  .model('Sharing', {isShareSheetOpen: false})
  .actions(self => {
    const {documents, fileSystem} = getEnv(self);

    function readTextFile(file) {
      return consumeFile(fileSystem, file, async ({name, path}) => ({
        title: createTitle(splitFileName(name).baseName),
        lines: parseTextFile(await fileSystem.readBytes(path)),
      }));
    }

    /** Resolves {title, lines}, or null if the user cancels. */
    async function pickTextFile() {
      const file = await documents.pickFile(
        TEXT_MIME_TYPES,
        MAX_TEXT_FILE_BYTES,
      );
      return file && readTextFile(file);
    }

    async function readSharedContent({text, title, file, errorCode}) {
      if (errorCode) {
        throw new InputError(errorCode, `share was refused: ${errorCode}`);
      }
      return file
        ? readTextFile(file)
        : {title: createTitle(title ?? ''), lines: parseText(text)};
    }

    function appendImportedLines(noteId, importedLines) {
      const {history, notes} = getRoot(self);
      const lines = appendLines(notes.getNote(noteId).lines, importedLines);
      if (joinLines(lines).length > MAX_BODY_LENGTH) {
        throw new InputError(
          'exceedsCapacity',
          `body would exceed ${MAX_BODY_LENGTH}`,
        );
      }
      history.addLines(noteId, importedLines);
    }

    return {
      shareNote: flow(function* (noteId, surfaceId) {
        const {notes, settings, toasts} = getRoot(self);
        const note = notes.getNote(noteId);
        const text = formatSharedText(note, settings.shareCrossoutStyle);
        if (isBlank(text)) {
          toasts.showToast('toast.nothingToShare', {}, surfaceId);
          return;
        }
        self.isShareSheetOpen = true;
        try {
          yield documents.shareText(text);
        } catch (error) {
          getRoot(self).dialogs.showError('share', error, surfaceId);
        } finally {
          self.isShareSheetOpen = false;
        }
      }),

      importAsNewNote: flow(function* () {
        try {
          const content = yield pickTextFile();
          if (content) {
            getRoot(self).windows.openNewNote(content);
          }
        } catch (error) {
          getRoot(self).dialogs.showError('import', error, ACTIVITY_SURFACE_ID);
        }
      }),

      importIntoNote: flow(function* (noteId, surfaceId) {
        const {dialogs, editor} = getRoot(self);
        editor.stopEditing();
        try {
          const content = yield pickTextFile();
          if (content) {
            appendImportedLines(noteId, content.lines);
          }
        } catch (error) {
          dialogs.showError('import', error, surfaceId);
        }
      }),

      /** Creates a note from what another app shared. */
      receiveContent: flow(function* (command) {
        const {dialogs, windows} = getRoot(self);
        try {
          windows.openNewNote(yield readSharedContent(command));
        } catch (error) {
          dialogs.showError(
            command.file ? 'import' : 'receive',
            error,
            DIALOG_WINDOW_ID,
          );
        }
      }),
    };
  });
