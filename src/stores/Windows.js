import {when} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {snapToEdge} from '../utils/bubble_layout';
import {findCascadePosition, hidesAnyFrame} from '../utils/geometry';
import {MAX_OPEN_NOTES} from '../utils/limits';
import {
  ACTIVITY_SURFACE_ID,
  getNoteWindowId,
  parseWindowId,
} from '../utils/surface_ids';

const FOCUS_TIMEOUT_MS = 1000;

/** Opens, raises, minimizes and closes the windows of notes. */
export const Windows = types
  .model('Windows', {areAllHidden: false})
  .actions(self => {
    const {overlay} = getEnv(self);

    function getNextZOrder() {
      const {windowStates} = getRoot(self).notes;
      return (windowStates[windowStates.length - 1]?.zOrder ?? 0) + 1;
    }

    function getOpeningPosition(note) {
      const {device, layout} = getRoot(self);
      if (note.state !== 'closed') {
        return {};
      }
      if (note.zOrder > 0 && !hidesAnyFrame(note, layout.openNotes)) {
        return {};
      }
      const position = findCascadePosition(layout.openNotes, device.bounds);
      const rightEdge = {x: device.screenSize.width, y: position.y};
      return {...position, ...snapToEdge(rightEdge, device.bounds)};
    }

    function floatNote(noteId) {
      const {localization, notes, toasts} = getRoot(self);
      self.areAllHidden = false;
      notes.updateNote(noteId, {
        ...getOpeningPosition(notes.getNote(noteId)),
        state: 'open',
        zOrder: getNextZOrder(),
      });
      for (const minimizedId of self.minimizeExcessNotes()) {
        const label = localization.getNoteLabel(notes.getNote(minimizedId));
        toasts.showToast('toast.minimized', {label}, getNoteWindowId(noteId));
      }
    }

    return {
      /** Makes a note visible, as a window or else full screen. Returns its surface id. */
      openNote(noteId) {
        const {device, dialogs, editor, navigation} = getRoot(self);
        editor.stopEditing();
        dialogs.saveAndDismissDialog();
        if (!device.canDrawOverlays) {
          navigation.showEditor(noteId);
          return ACTIVITY_SURFACE_ID;
        }
        navigation.showManager();
        floatNote(noteId);
        return getNoteWindowId(noteId);
      },

      /** Adds a note and opens it. Returns {noteId, surfaceId}. */
      openNewNote(content) {
        const {noteList, notes} = getRoot(self);
        const noteId = notes.addNote(content);
        noteList.setQuery('');
        return {noteId, surfaceId: self.openNote(noteId)};
      },

      createNote() {
        const {noteId, surfaceId} = self.openNewNote({});
        return getRoot(self).editor.startEditing(noteId, surfaceId, 0);
      },

      minimizeNote(noteId) {
        const {layout, notes} = getRoot(self);
        notes.updateNote(noteId, {
          ...layout.findFreeBubblePosition(noteId, notes.getNote(noteId)),
          state: 'minimized',
        });
      },

      /** Minimizes the least recently used notes above the limit; returns their ids. */
      minimizeExcessNotes() {
        const {openNotes} = getRoot(self).layout;
        const noteIds = openNotes.slice(0, -MAX_OPEN_NOTES).map(({id}) => id);
        noteIds.forEach(self.minimizeNote);
        return noteIds;
      },

      closeNote(noteId) {
        getRoot(self).notes.updateNote(noteId, {state: 'closed'});
      },

      showAll() {
        const {dialogs, layout, navigation, notes} = getRoot(self);
        const freeCount = MAX_OPEN_NOTES - layout.openNotes.length;
        const mostRecentFirst = [...layout.minimizedNotes].reverse();
        for (const {id} of mostRecentFirst.slice(0, freeCount)) {
          notes.updateNote(id, {state: 'open'});
        }
        self.areAllHidden = false;
        if (notes.windowStates.length > 0) {
          dialogs.saveAndDismissDialog();
          navigation.showManager();
        }
      },

      hideAll() {
        getRoot(self).dialogs.saveAndDismissDialog();
        self.areAllHidden = true;
      },

      /** Resolves once the window is attached on top; only then can it show a menu. */
      raiseNote(noteId) {
        const {notes} = getRoot(self);
        const {windowStates} = notes;
        if (windowStates[windowStates.length - 1].id !== noteId) {
          notes.updateNote(noteId, {zOrder: getNextZOrder()});
        }
        return self.sendWindows();
      },

      /** Raises a focusable window and waits for its focus. The Activity needs neither. */
      focusSurface: flow(function* (surfaceId) {
        if (surfaceId === ACTIVITY_SURFACE_ID) {
          return;
        }
        const {device} = getRoot(self);
        yield self.raiseNote(parseWindowId(surfaceId).noteId);
        // The shade or the lock screen can withhold focus; continue without it.
        yield when(() => device.focusedWindowId === surfaceId, {
          timeout: FOCUS_TIMEOUT_MS,
        }).catch(() => {});
      }),

      sendWindows: flow(function* () {
        const {device, layout} = getRoot(self);
        const isApplied = yield overlay.setWindows(layout.descriptors);
        if (!isApplied) {
          yield device.recheckOverlayPermission();
        }
      }),
    };
  });
