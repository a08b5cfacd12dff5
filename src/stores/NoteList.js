import {computed} from 'mobx';
import {getRoot, types} from 'mobx-state-tree';
import {hasSameItems} from '../utils/arrays';
import {
  createSearch,
  findMatchingLine,
  normalizeSearchText,
} from '../utils/search';

// List items are note ids and these headers, which no id can equal.
export const ON_SCREEN_HEADER = 'header:onScreen';
export const CLOSED_HEADER = 'header:closed';

const HEADERS = [ON_SCREEN_HEADER, CLOSED_HEADER];

/** A section without notes has no header. */
function listItems(sections) {
  return sections.reduce(
    (items, noteIds, index) =>
      noteIds.length > 0 ? items.concat(HEADERS[index], noteIds) : items,
    [],
  );
}

/** The Manager's sections and search. */
export const NoteList = types
  .model('NoteList', {query: ''})
  .views(self => {
    // Compared by content, so that moving or raising a window leaves the list alone.
    const onScreenIds = computed(
      () =>
        getRoot(self)
          .notes.windowStates.map(({id}) => id)
          .sort(),
      {equals: hasSameItems},
    );

    // Most keystrokes in the search field return the same arrays of ids.
    const matchingSections = computed(
      () =>
        self.normalizedQuery === ''
          ? self.sections
          : self.sectionSearches.map(findIds => findIds(self.normalizedQuery)),
      {equals: hasSameItems},
    );

    // An edit during a search rebuilds those arrays, mostly with the same ids.
    const items = computed(() => listItems(matchingSections.get()), {
      equals: hasSameItems,
    });

    return {
      get normalizedQuery() {
        return normalizeSearchText(self.query.trim());
      },

      /** The note ids under each of HEADERS. */
      get sections() {
        const onScreenIdSet = new Set(onScreenIds.get());
        const onScreen = [];
        const closed = [];
        for (const noteId of getRoot(self).notes.idsByRecency) {
          (onScreenIdSet.has(noteId) ? onScreen : closed).push(noteId);
        }
        return [onScreen, closed];
      },

      /** Cached while a search is active and no note changes. */
      get sectionSearches() {
        const {records} = getRoot(self).notes;
        return self.sections.map(noteIds =>
          createSearch(records.getMany(noteIds)),
        );
      },

      get items() {
        return items.get();
      },
    };
  })
  .actions(self => ({
    setQuery(query) {
      self.query = query;
      getRoot(self).navigation.setSearching(query !== '');
    },

    /** Opens the note of a row, scrolled to the line that matches the query. */
    openRow(noteId) {
      const {notes, scrolling, windows} = getRoot(self);
      const line =
        self.normalizedQuery &&
        findMatchingLine(notes.getNote(noteId), self.normalizedQuery);
      if (line) {
        scrolling.revealLine(noteId, line.id);
      }
      windows.openNote(noteId);
    },
  }));
