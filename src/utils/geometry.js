import clamp from 'lodash/clamp';

// All lengths are in dp. A note's frame is its paper, without the shadow margin.
export const DEFAULT_NOTE_SIZE = {width: 240, height: 220};
export const TITLE_BAR_HEIGHT = 40;
export const RESIZE_HANDLE_SIZE = 32;
export const SHADOW_MARGIN = 8;

const MIN_NOTE_SIZE = {width: 120, height: 100};
const MIN_VISIBLE_LENGTH = 48;
const CASCADE_ORIGIN = {x: 24, y: 120};
const CASCADE_ROW_STEP = {x: 8, y: 44};
const CASCADE_COLUMN_STEP = 56;
const COVER_TOLERANCE = 4;

export function expandFrame({x, y, width, height}, margin) {
  return {
    x: x - margin,
    y: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

export function getNoteLimits(width, bounds) {
  return {
    minX: bounds.x + MIN_VISIBLE_LENGTH - width,
    maxX: bounds.x + bounds.width - MIN_VISIBLE_LENGTH,
    minY: bounds.y,
    maxY: bounds.y + bounds.height - MIN_VISIBLE_LENGTH,
    minWidth: MIN_NOTE_SIZE.width,
    maxWidth: bounds.width,
    minHeight: MIN_NOTE_SIZE.height,
    maxHeight: bounds.height,
  };
}

export function clampNoteFrame(frame, bounds) {
  const width = clamp(frame.width, MIN_NOTE_SIZE.width, bounds.width);
  const limits = getNoteLimits(width, bounds);
  return {
    x: clamp(frame.x, limits.minX, limits.maxX),
    y: clamp(frame.y, limits.minY, limits.maxY),
    width,
    height: clamp(frame.height, limits.minHeight, limits.maxHeight),
  };
}

/** Moves and, if necessary, shortens `frame` so that all of it is visible while typing. */
export function fitAboveKeyboard(frame, {bounds, screenSize, keyboardHeight}) {
  // Small overlay windows do not reliably learn the keyboard's height.
  const keyboardTop =
    screenSize.height - (keyboardHeight || screenSize.height / 2);
  const height = Math.min(
    frame.height,
    Math.max(keyboardTop - bounds.y, MIN_NOTE_SIZE.height),
  );
  return {
    x: clamp(frame.x, bounds.x, bounds.x + bounds.width - frame.width),
    y: Math.max(Math.min(frame.y, keyboardTop - height), bounds.y),
    width: frame.width,
    height,
  };
}

function coversTitleBar(frame, otherFrame) {
  const {x, y, width, height} = expandFrame(frame, COVER_TOLERANCE);
  return (
    x <= otherFrame.x &&
    x + width >= otherFrame.x + otherFrame.width &&
    y <= otherFrame.y &&
    y + height >= otherFrame.y + TITLE_BAR_HEIGHT
  );
}

/** Whether a note at `frame` would leave one of `otherFrames` without a visible title bar. */
export function hidesAnyFrame(frame, otherFrames) {
  return otherFrames.some(otherFrame => coversTitleBar(frame, otherFrame));
}

/** Returns the first position of the cascade at which a new note hides none of `frames`. */
export function findCascadePosition(frames, bounds) {
  const freeHeight = Math.max(bounds.height - DEFAULT_NOTE_SIZE.height, 0);
  const top = Math.min(CASCADE_ORIGIN.y, Math.floor(freeHeight / 4));
  const rowCount = Math.floor((freeHeight - top) / CASCADE_ROW_STEP.y) + 1;
  for (let index = 0; ; index += 1) {
    const row = index % rowCount;
    const left =
      CASCADE_ORIGIN.x + Math.floor(index / rowCount) * CASCADE_COLUMN_STEP;
    const position = {
      x: bounds.x + left + row * CASCADE_ROW_STEP.x,
      y: bounds.y + top + row * CASCADE_ROW_STEP.y,
    };
    const isTaken = frames.some(
      ({x, y}) => x === position.x && y === position.y,
    );
    if (
      !isTaken &&
      !hidesAnyFrame({...position, ...DEFAULT_NOTE_SIZE}, frames)
    ) {
      return position;
    }
  }
}

export function getInsets({screenSize, bounds}) {
  return {
    top: bounds.y,
    left: bounds.x,
    right: screenSize.width - bounds.x - bounds.width,
    bottom: screenSize.height - bounds.y - bounds.height,
  };
}
