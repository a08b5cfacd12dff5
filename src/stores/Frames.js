import {getRoot, types} from 'mobx-state-tree';
import {snapToEdge} from '../utils/bubble_layout';
import {SHADOW_MARGIN, clampNoteFrame, expandFrame} from '../utils/geometry';
import {parseWindowId} from '../utils/surface_ids';

const STEP_LENGTH = 56;

/** Moves and resizes notes and bubbles, after a gesture or a screen reader action. */
export const Frames = types.model('Frames').actions(self => ({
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
    const {device, layout, notes} = getRoot(self);
    const position = snapToEdge({x, y: Math.round(y)}, device.bounds);
    notes.updateNote(noteId, layout.findFreeBubblePosition(noteId, position));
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
    const {notes, windows} = getRoot(self);
    const state = notes.getNote(noteId)?.state;
    const {x, y, width, height} = expandFrame(frame, -SHADOW_MARGIN);
    if (kind === 'bubble' && state === 'minimized' && gesture === 'move') {
      self.moveBubble(noteId, {x, y});
    } else if (kind === 'note' && state === 'open') {
      if (gesture === 'move') {
        self.setNoteFrame(noteId, {x, y});
      } else if (gesture === 'resize') {
        self.setNoteFrame(noteId, {width, height});
      }
      return windows.raiseNote(noteId);
    }
    // The descriptors can be unchanged although the gesture moved the window.
    return windows.sendWindows();
  },
}));
