import {types} from 'mobx-state-tree';

/** Where the body of each note is scrolled to. Kept in memory only. */
export const Scrolling = types
  .model('Scrolling')
  .volatile(() => ({
    // Not observable: an offset is read only when a list or an input mounts.
    offsets: new Map(),
    // {noteId, lineId} of a line that the note's list has yet to scroll to.
    request: null,
  }))
  .views(self => ({
    getOffset(noteId, surfaceId) {
      return self.offsets.get(`${surfaceId}/${noteId}`) ?? 0;
    },

    getRequestedLineId(noteId) {
      return self.request?.noteId === noteId ? self.request.lineId : null;
    },
  }))
  .actions(self => ({
    setOffset(noteId, surfaceId, offset) {
      self.offsets.set(`${surfaceId}/${noteId}`, offset);
    },

    revealLine(noteId, lineId) {
      self.request = {noteId, lineId};
    },

    clearRequest() {
      self.request = null;
    },
  }));
