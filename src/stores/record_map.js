import {createAtom} from 'mobx';

/**
 * An observable map from id to immutable record. Unlike the maps of MobX and MobX
 * State Tree, it creates no observable for a record until `get` asks for it: with
 * thousands of notes, those would dominate the load time and the heap.
 */
export function createRecordMap() {
  const records = new Map();
  const idsAtom = createAtom('ids');
  const allRecordsAtom = createAtom('allRecords');
  const recordAtoms = new Map();

  function observeRecord(id) {
    if (!recordAtoms.has(id)) {
      recordAtoms.set(id, createAtom(id));
    }
    recordAtoms.get(id).reportObserved();
  }

  function reportChange(id) {
    recordAtoms.get(id)?.reportChanged();
    allRecordsAtom.reportChanged();
  }

  return {
    get size() {
      idsAtom.reportObserved();
      return records.size;
    },

    has(id) {
      idsAtom.reportObserved();
      return records.has(id);
    },

    get(id) {
      observeRecord(id);
      return records.get(id);
    },

    /** For many `ids`: it observes the whole map instead of each record. */
    getMany(ids) {
      allRecordsAtom.reportObserved();
      return ids.map(id => records.get(id));
    },

    values() {
      allRecordsAtom.reportObserved();
      return records.values();
    },

    set(id, record) {
      const isAdded = !records.has(id);
      records.set(id, record);
      reportChange(id);
      if (isAdded) {
        idsAtom.reportChanged();
      }
    },

    delete(id) {
      records.delete(id);
      reportChange(id);
      idsAtom.reportChanged();
    },
  };
}
