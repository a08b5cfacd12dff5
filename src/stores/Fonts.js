import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {nanoid} from 'nanoid/non-secure';
import {FONTS_KEY} from '../storage/keys';
import {InputError} from '../utils/errors';
import {
  BUILT_IN_FONTS,
  INITIAL_FONT_ID,
  assertFontNameAndSize,
  assertFontSignature,
} from '../utils/fonts';
import {MAX_FONT_FILE_BYTES} from '../utils/limits';
import {ACTIVITY_SURFACE_ID} from '../utils/surface_ids';
import {createTitle, splitFileName} from '../utils/text';
import {consumeFile, deleteFileIgnoringErrors} from './picked_file';

const FONT_ID_LENGTH = 12;
const FILE_PREFIX = 'font-';

export const Fonts = types
  .model('Fonts')
  .volatile(() => ({customFonts: []}))
  .views(self => ({
    get allFonts() {
      return [...BUILT_IN_FONTS, ...self.customFonts];
    },

    findFont(fontId) {
      return self.allFonts.find(font => font.id === fontId);
    },

    /** A missing font falls back to the default font. */
    resolveFont(fontId) {
      return (
        self.findFont(fontId) ??
        self.findFont(getRoot(self).settings.defaultFontId) ??
        self.findFont(INITIAL_FONT_ID)
      );
    },

    listNotesUsingFont(fontId) {
      const notes = getRoot(self).notes.listNotes();
      return notes.filter(note => note.fontId === fontId);
    },
  }))
  .actions(self => {
    const {autosave, documents, fileSystem, fonts} = getEnv(self);

    /** Resolves true once the records, and all other pending changes, are saved. */
    function saveCustomFonts(customFonts) {
      self.customFonts = customFonts;
      autosave.stageValue(FONTS_KEY, customFonts);
      return autosave.flush();
    }

    /** A process that dies between a file operation and a save leaves such files. */
    async function deleteOrphanedFiles() {
      const directory = fileSystem.documentDirectory;
      const fileNames = await fileSystem.listFileNames(directory);
      const orphanedPaths = fileNames
        .filter(fileName => fileName.startsWith(FILE_PREFIX))
        .map(fileName => `${directory}/${fileName}`)
        .filter(path => !self.customFonts.some(font => font.fileUri === path));
      await Promise.all(orphanedPaths.map(path => fileSystem.deleteFile(path)));
    }

    /** Validates, copies and registers a picked file. Resolves its record. */
    async function installFont(file) {
      assertFontNameAndSize(file);
      assertFontSignature(await fileSystem.readBytes(file.path));
      const id = nanoid(FONT_ID_LENGTH);
      const {baseName, extension} = splitFileName(file.name);
      // React Native caches typefaces by family, so each import needs a new one.
      const family = FILE_PREFIX + id;
      const fileUri = `${fileSystem.documentDirectory}/${family}.${extension}`;
      try {
        await fileSystem.copyFile(file.path, fileUri);
        if (!(await fonts.registerFont(family, fileUri))) {
          throw new InputError('invalid', `${file.name} does not load`);
        }
      } catch (error) {
        await deleteFileIgnoringErrors(fileSystem, fileUri);
        throw error;
      }
      const addedAt = new Date().toISOString();
      return {id, displayName: createTitle(baseName), fileUri, family, addedAt};
    }

    return {
      /** `records` is null if the stored value is missing or unreadable. */
      load: flow(function* (records, areRecordsComplete) {
        self.customFonts = records ?? [];
        yield Promise.all(
          self.allFonts
            .filter(font => font.fileUri)
            .map(font => fonts.registerFont(font.family, font.fileUri)),
        );
        if (areRecordsComplete) {
          deleteOrphanedFiles().catch(() => {});
        }
      }),

      addFont: flow(function* () {
        try {
          const file = yield documents.pickFile(['*/*'], MAX_FONT_FILE_BYTES);
          if (!file) {
            return;
          }
          const font = yield consumeFile(fileSystem, file, installFont);
          const previousFonts = self.customFonts;
          if (!(yield saveCustomFonts([...previousFonts, font]))) {
            yield saveCustomFonts(previousFonts);
            yield deleteFileIgnoringErrors(fileSystem, font.fileUri);
            throw new InputError('notSaved', `${FONTS_KEY} was not saved`);
          }
        } catch (error) {
          getRoot(self).dialogs.showError('font', error, ACTIVITY_SURFACE_ID);
        }
      }),

      removeFont: flow(function* (fontId) {
        const {notes, settings} = getRoot(self);
        const {fileUri} = self.findFont(fontId);
        if (settings.defaultFontId === fontId) {
          settings.updateSettings({defaultFontId: INITIAL_FONT_ID});
        }
        notes.putNotes(
          self
            .listNotesUsingFont(fontId)
            .map(note => ({...note, fontId: settings.defaultFontId})),
        );
        const otherFonts = self.customFonts.filter(font => font.id !== fontId);
        if (yield saveCustomFonts(otherFonts)) {
          yield deleteFileIgnoringErrors(fileSystem, fileUri);
        }
      }),
    };
  });
