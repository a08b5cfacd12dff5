import {compareShallow, computed} from 'mobx';
import {getRoot, types} from 'mobx-state-tree';
import {joinLines} from '../utils/lines';
import {normalizeSearchText} from '../utils/search';

// List items are note ids and these headers, which no id can equal.
export const ON_SCREEN_HEADER = 'header:onScreen';
export const CLOSED_HEADER = 'header:closed';

// Keyed by record, so an edit normalizes that note alone.
const searchTexts = new WeakMap();

function getSearchText(note) {
  let searchText = searchTexts.get(note);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${note.title}\n${joinLines(note.lines)}`);
    searchTexts.set(note, searchText);
  }
  return searchText;
}

function prependHeader(header, noteIds) {
  return noteIds.length > 0 ? [header].concat(noteIds) : [];
}

/** The Manager's sections and search. */
export const NoteList = types
  .model('NoteList', {query: ''})
  .views(self => {
    // Compared by content, so that moving or raising a window leaves the list alone.
    const onScreenIds = computed(
      () =>
        new Set(
          getRoot(self)
            .notes.windowStates.map(({id}) => id)
            .sort(),
        ),
      {equals: compareShallow},
    );

    return {
      get normalizedQuery() {
        return normalizeSearchText(self.query.trim());
      },

      /** Parallel to notes.idsByRecency, and cached while a search is active. */
      get searchIndex() {
        return getRoot(self).notes.listNotes().map(getSearchText);
      },

      get matchingIds() {
        const {idsByRecency} = getRoot(self).notes;
        const query = self.normalizedQuery;
        if (query === '') {
          return idsByRecency;
        }
        const {searchIndex} = self;
        return idsByRecency.filter((_, index) =>
          searchIndex[index].includes(query),
        );
      },

      get items() {
        const onScreenIdSet = onScreenIds.get();
        const onScreen = [];
        const closed = [];
        for (const noteId of self.matchingIds) {
          (onScreenIdSet.has(noteId) ? onScreen : closed).push(noteId);
        }
        return prependHeader(ON_SCREEN_HEADER, onScreen).concat(
          prependHeader(CLOSED_HEADER, closed),
        );
      },
    };
  })
  .actions(self => ({
    setQuery(query) {
      self.query = query;
    },
  }));
