// A window and the surface that it hosts share one id.

export const ACTIVITY_SURFACE_ID = 'activity';
export const DIALOG_WINDOW_ID = 'dialog';

export function getNoteWindowId(noteId) {
  return `note:${noteId}`;
}

export function getBubbleWindowId(noteId) {
  return `bubble:${noteId}`;
}

export function parseWindowId(windowId) {
  const [kind, noteId] = windowId.split(':');
  return {kind, noteId};
}
