import {types} from 'mobx-state-tree';

/** Connects the store with the Activity's navigator, which may not exist yet. */
export const Navigation = types
  .model('Navigation')
  .volatile(() => ({
    // Null while the navigator is unmounted.
    routeName: null,
    // {editorNoteId}: return to the Manager, then open that note unless it is null.
    request: null,
    // Notes would cover the results. Opening a note ends this but keeps the query.
    isSearching: false,
  }))
  .views(self => ({
    get isOnManager() {
      return self.routeName === null || self.routeName === 'Manager';
    },
  }))
  .actions(self => ({
    setRouteName(routeName) {
      self.routeName = routeName;
    },

    setSearching(isSearching) {
      self.isSearching = isSearching;
    },

    showManager() {
      self.isSearching = false;
      if (!self.isOnManager || self.request) {
        self.request = {editorNoteId: null};
      }
      if (!self.isOnManager) {
        // Ahead of the navigator, so that the notes are visible at once.
        self.routeName = 'Manager';
      }
    },

    showEditor(noteId) {
      self.isSearching = false;
      self.request = {editorNoteId: noteId};
    },

    clearRequest() {
      self.request = null;
    },
  }));
