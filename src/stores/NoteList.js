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

/** A section without notes has no header. */
function listItems(sections) {
  return sections.reduce(
    (items, {header, noteIds}) =>
      noteIds.length > 0 ? items.concat(header, noteIds) : items,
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
        new Set(
          getRoot(self)
            .notes.windowStates.map(({id}) => id)
            .sort(),
        ),
      {equals: compareShallow},
    );

    // Compared by content, because most keystrokes leave the results as they are.
    const items = computed(() => listItems(self.matchingSections), {
      equals: compareShallow,
    });

    return {
      get normalizedQuery() {
        return normalizeSearchText(self.query.trim());
      },

      get sections() {
        const onScreenIdSet = onScreenIds.get();
        const onScreen = [];
        const closed = [];
        for (const noteId of getRoot(self).notes.idsByRecency) {
          (onScreenIdSet.has(noteId) ? onScreen : closed).push(noteId);
        }
        return [
          {header: ON_SCREEN_HEADER, noteIds: onScreen},
          {header: CLOSED_HEADER, noteIds: closed},
        ];
      },

      /** The sections with the text of each note. Cached while a search is active. */
      get searchIndex() {
        const {records} = getRoot(self).notes;
        return self.sections.map(section => ({
          ...section,
          texts: records.getMany(section.noteIds).map(getSearchText),
        }));
      },

      get matchingSections() {
        const query = self.normalizedQuery;
        if (query === '') {
          return self.sections;
        }
        return self.searchIndex.map(({header, noteIds, texts}) => ({
          header,
          noteIds: noteIds.filter((_, index) => texts[index].includes(query)),
        }));
      },

      get items() {
        return items.get();
      },
    };
  })
  .actions(self => ({
    setQuery(query) {
      self.query = query;
    },
  }));
