import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {
  assertBackupSize,
  parseBackup,
  serializeBackup,
} from '../storage/backup_format';
import {formatIsoDate} from '../utils/dates';
import {InputError} from '../utils/errors';
import {INITIAL_FONT_ID} from '../utils/fonts';
import {MAX_BACKUP_FILE_BYTES} from '../utils/limits';
import {ACTIVITY_SURFACE_ID} from '../utils/surface_ids';
import {consumeFile, deleteFileIgnoringErrors} from './picked_file';

export const Backup = types
  // From 0 to 1.
  .model('Backup', {restoreProgress: 0})
  .actions(self => {
    const {autosave, documents, fileSystem} = getEnv(self);

    async function readBackup({path, size}) {
      assertBackupSize(size);
      return parseBackup(await fileSystem.readBytes(path));
    }

    /** Stages the backup's settings, and its notes that are new or newer. */
    function mergeBackup(backup) {
      const {fonts, history, notes, settings} = getRoot(self);
      const fontIds = new Set(fonts.allFonts.map(font => font.id));
      const defaultFontId = fontIds.has(backup.settings.defaultFontId)
        ? backup.settings.defaultFontId
        : INITIAL_FONT_ID;
      const editTimes = new Map(
        notes.listNotes().map(note => [note.id, note.updatedAt]),
      );
      const addedNotes = backup.notes.filter(note => !editTimes.has(note.id));
      const updatedNotes = backup.notes.filter(
        note => note.updatedAt > editTimes.get(note.id),
      );

      updatedNotes.forEach(note => history.clearHistory(note.id));
      notes.putNotes(
        [...addedNotes, ...updatedNotes].map(note =>
          fontIds.has(note.fontId) ? note : {...note, fontId: defaultFontId},
        ),
      );
      // Continuous, so that the caller's flush is the one that reports progress.
      settings.updateSettings(
        {...backup.settings, defaultFontId},
        {isContinuous: true},
      );
      return {
        added: addedNotes.length,
        updated: updatedNotes.length,
        skipped: backup.notes.length - addedNotes.length - updatedNotes.length,
      };
    }

    return {
      saveBackup: flow(function* () {
        const {dialogs, notes, settings, toasts} = getRoot(self);
        const fileName = `perch-backup-${formatIsoDate(new Date())}.json`;
        const path = `${fileSystem.cacheDirectory}/${fileName}`;
        try {
          const allNotes = notes.listNotes();
          yield fileSystem.writeText(path, serializeBackup(allNotes, settings));
          if (yield documents.saveFile(path, fileName, 'application/json')) {
            const values = {count: allNotes.length};
            toasts.showToast('toast.backupSaved', values, ACTIVITY_SURFACE_ID);
          }
        } catch (error) {
          dialogs.showError('backup', error, ACTIVITY_SURFACE_ID);
        } finally {
          yield deleteFileIgnoringErrors(fileSystem, path);
        }
      }),

      restoreBackup: flow(function* () {
        const {dialogs} = getRoot(self);
        try {
          const file = yield documents.pickFile(['*/*'], MAX_BACKUP_FILE_BYTES);
          if (!file) {
            return;
          }
          self.restoreProgress = 0;
          dialogs.openDialog('restoreProgress', {}, ACTIVITY_SURFACE_ID);
          const backup = yield consumeFile(fileSystem, file, readBackup);
          // A deletion that is still queued would remove a restored note.
          yield autosave.flush();
          const counts = mergeBackup(backup);
          if (!(yield autosave.flush(self.setRestoreProgress))) {
            throw new InputError('notSaved', 'restored notes were not saved');
          }
          dialogs.showMessage(
            'restore.resultTitle',
            'restore.resultMessage',
            counts,
            ACTIVITY_SURFACE_ID,
          );
        } catch (error) {
          dialogs.showError('restore', error, ACTIVITY_SURFACE_ID);
        }
      }),

      setRestoreProgress(progress) {
        self.restoreProgress = progress;
      },
    };
  });
