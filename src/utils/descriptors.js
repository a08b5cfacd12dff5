import {BUBBLE_SIZE, getBubbleLimits} from './bubble_layout';
import {
  RESIZE_HANDLE_SIZE,
  SHADOW_MARGIN,
  TITLE_BAR_HEIGHT,
  expandFrame,
  getNoteLimits,
} from './geometry';
import {
  DIALOG_WINDOW_ID,
  getBubbleWindowId,
  getNoteWindowId,
} from './surface_ids';

/** Converts the limits of a paper to those of the window around it. */
function expandLimits(limits) {
  return {
    minX: limits.minX - SHADOW_MARGIN,
    maxX: limits.maxX - SHADOW_MARGIN,
    minY: limits.minY - SHADOW_MARGIN,
    maxY: limits.maxY - SHADOW_MARGIN,
    minWidth: limits.minWidth + 2 * SHADOW_MARGIN,
    maxWidth: limits.maxWidth + 2 * SHADOW_MARGIN,
    minHeight: limits.minHeight + 2 * SHADOW_MARGIN,
    maxHeight: limits.maxHeight + 2 * SHADOW_MARGIN,
  };
}

export function createNoteDescriptor(noteId, frame, bounds) {
  const windowFrame = expandFrame(frame, SHADOW_MARGIN);
  const handleSize = RESIZE_HANDLE_SIZE + SHADOW_MARGIN;
  return {
    id: getNoteWindowId(noteId),
    kind: 'note',
    surfaceName: 'NoteWindow',
    surfaceProps: {noteId},
    frame: windowFrame,
    dragRegion: {
      x: 0,
      y: 0,
      width: windowFrame.width,
      height: SHADOW_MARGIN + TITLE_BAR_HEIGHT,
    },
    resizeRegion: {
      x: windowFrame.width - handleSize,
      y: windowFrame.height - handleSize,
      width: handleSize,
      height: handleSize,
    },
    limits: expandLimits(getNoteLimits(frame.width, bounds)),
  };
}

export function createBubbleDescriptor(noteId, frame, bounds) {
  const windowSize = BUBBLE_SIZE + 2 * SHADOW_MARGIN;
  return {
    id: getBubbleWindowId(noteId),
    kind: 'bubble',
    surfaceName: 'BubbleWindow',
    surfaceProps: {noteId},
    frame: expandFrame(frame, SHADOW_MARGIN),
    dragRegion: {x: 0, y: 0, width: windowSize, height: windowSize},
    resizeRegion: null,
    limits: expandLimits(getBubbleLimits(bounds)),
  };
}

export function createDialogDescriptor(screenSize) {
  return {
    id: DIALOG_WINDOW_ID,
    kind: 'dialog',
    surfaceName: 'DialogWindow',
    surfaceProps: {},
    frame: {x: 0, y: 0, ...screenSize},
    dragRegion: null,
    resizeRegion: null,
    limits: null,
  };
}
