import assert from 'node:assert/strict';
import {isDeepStrictEqual} from 'node:util';
import {FakePhone} from '../../fakes/phone';
import {getRecordsById, startStore} from '../headless_app';
import {pickContent} from './note_model';

const MAX_OPEN_NOTES = 10;

/** What a process killed at this moment leaves, and what a restart may load. */
export function createCheckpoint(description, phone, model) {
  return {
    description,
    storedValues: new Map(phone.storedValues),
    files: new Map(phone.files),
    allowedContents: model.getAllowedContents(),
  };
}

function assertAllowedContents(records, {description, allowedContents}) {
  for (const noteId of new Set([
    ...Object.keys(records),
    ...allowedContents.keys(),
  ])) {
    const content = pickContent(records[noteId]);
    const allowed = allowedContents.get(noteId) ?? [];
    if (!allowed.some(other => isDeepStrictEqual(other, content))) {
      assert.fail(
        `${description}: note ${noteId} loaded as ${JSON.stringify(content)}, ` +
          `expected one of ${JSON.stringify(allowed)}`,
      );
    }
  }
}

/** Throws unless `store`, started on the data of `checkpoint`, lost nothing. */
export function assertRecovery(store, checkpoint) {
  const {description, files, savedRecords} = checkpoint;
  const records = getRecordsById(store);
  const openCount = Object.values(records).filter(
    note => note.state === 'open',
  ).length;

  assert.equal(store.status, 'ready', `${description}: hydration failed`);
  assert.equal(store.unreadableCount, 0, `${description}: unreadable values`);
  assertAllowedContents(records, checkpoint);
  assert(openCount <= MAX_OPEN_NOTES, `${description}: ${openCount} are open`);
  for (const {fileUri} of store.fonts.customFonts) {
    assert(files.has(fileUri), `${description}: ${fileUri} is missing`);
  }
  if (savedRecords) {
    expect(records).toEqual(savedRecords);
  }
}

/** Starts a new store on a copy of the data of `checkpoint` and checks it. */
export async function verifyCheckpoint(checkpoint) {
  const phone = new FakePhone();
  phone.storedValues = new Map(checkpoint.storedValues);
  phone.files = new Map(checkpoint.files);
  assertRecovery(await startStore(phone), checkpoint);
}
