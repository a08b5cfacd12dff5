import {when} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {layOutBubbles, snapToEdge} from '../utils/bubble_layout';
import {
  SHADOW_MARGIN,
  clampNoteFrame,
  expandFrame,
  findCascadePosition,
  hidesAnyFrame,
} from '../utils/geometry';
import {MAX_OPEN_NOTES} from '../utils/limits';
import {
  ACTIVITY_SURFACE_ID,
  getNoteWindowId,
  parseWindowId,
} from '../utils/surface_ids';

const FOCUS_TIMEOUT_MS = 1000;
const STEP_LENGTH = 56;

/** Opens, arranges and closes the windows of notes. */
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

    /** Stores the free position, so that the bubble stays when a neighbor leaves. */
    function findFreeBubblePosition(noteId, preferredPosition) {
      const {device, layout} = getRoot(self);
      const bubbles = [
        ...layout.minimizedNotes.filter(({id}) => id !== noteId),
        {...preferredPosition, id: noteId},
      ];
      return layOutBubbles(bubbles, device.bounds).get(noteId);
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
        dialogs.dismissDialog();
        if (!device.canDrawOverlays) {
          navigation.showEditor(noteId);
          return ACTIVITY_SURFACE_ID;
        }
        navigation.showManager();
        floatNote(noteId);
        return getNoteWindowId(noteId);
      },

      createNote() {
        const {editor, noteList, notes} = getRoot(self);
        const noteId = notes.addNote({});
        noteList.setQuery('');
        return editor.startEditing(noteId, self.openNote(noteId), 0);
      },

      minimizeNote(noteId) {
        const {notes} = getRoot(self);
        notes.updateNote(noteId, {
          ...findFreeBubblePosition(noteId, notes.getNote(noteId)),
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
        dialogs.dismissDialog();
        navigation.showManager();
      },

      hideAll() {
        getRoot(self).dialogs.dismissDialog();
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

      /** `changes` holds a position, a size or both. */
      setNoteFrame(noteId, changes) {
        const {device, notes} = getRoot(self);
        const note = notes.getNote(noteId);
        const frame = clampNoteFrame({...note, ...changes}, device.bounds);
        const roundedChanges = Object.keys(changes).map(name => [
          name,
          Math.round(frame[name]),
        ]);
        notes.updateNote(noteId, Object.fromEntries(roundedChanges));
      },

      moveBubble(noteId, {x, y}) {
        const {device, notes} = getRoot(self);
        const position = snapToEdge({x, y: Math.round(y)}, device.bounds);
        notes.updateNote(noteId, findFreeBubblePosition(noteId, position));
      },

      /** `step` gives -1 or 1 for one field of the frame. For screen readers. */
      stepNoteFrame(noteId, step) {
        const {device, notes} = getRoot(self);
        const frame = clampNoteFrame(notes.getNote(noteId), device.bounds);
        const [[name, direction]] = Object.entries(step);
        self.setNoteFrame(noteId, {
          [name]: frame[name] + direction * STEP_LENGTH,
        });
      },

      stepBubble(noteId, {y = 0, switchesSide = false}) {
        const {device, layout} = getRoot(self);
        const {bubbleX, bubbleY} = layout.bubblePositions.get(noteId);
        self.moveBubble(noteId, {
          x: switchesSide ? device.screenSize.width - bubbleX : bubbleX,
          y: bubbleY + y * STEP_LENGTH,
        });
      },

      endGesture({id, gesture, frame}) {
        const {kind, noteId} = parseWindowId(id);
        const state = getRoot(self).notes.getNote(noteId)?.state;
        const {x, y, width, height} = expandFrame(frame, -SHADOW_MARGIN);
        if (kind === 'bubble' && state === 'minimized' && gesture === 'move') {
          self.moveBubble(noteId, {x, y});
        } else if (kind === 'note' && state === 'open') {
          if (gesture === 'move') {
            self.setNoteFrame(noteId, {x, y});
          } else if (gesture === 'resize') {
            self.setNoteFrame(noteId, {width, height});
          }
          return self.raiseNote(noteId);
        }
        // The descriptors can be unchanged although the gesture moved the window.
        return self.sendWindows();
      },

      sendWindows: flow(function* () {
        const {device, layout} = getRoot(self);
        const isApplied = yield overlay.setWindows(layout.descriptors);
        if (!isApplied) {
          yield device.recheckOverlayPermission();
        }
      }),
    };
  });
