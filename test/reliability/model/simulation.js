import assert from 'node:assert/strict';
import {isDeepStrictEqual} from 'node:util';
import {startApp} from '../../../src';
import {FakePhone} from '../../fakes/phone';
import {getRecordsById} from '../headless_app';
import {assertRecovery, createCheckpoint, verifyCheckpoint} from './checkpoint';
import {NoteModel, pickContent} from './note_model';
import {SaveDeadlines} from './save_deadlines';
import {listNoteIds, readStoredContents} from './stored_notes';

/**
 * Runs the real store beside the model. Each storage call stays in flight
 * until `completeCall`, which verifies a restart before and after it.
 */
export class Simulation {
  phone = new FakePhone();
  model = new NoteModel();
  deadlines = new SaveDeadlines();
  store = null;
  pendingCalls = [];
  /** Whether each of the next calls fails. Calls beyond these succeed. */
  plannedFailures = [];
  hasCallFailed = false;
  trace = [];
  counts = {actions: 0, faultPoints: 0, failedCalls: 0, idleKills: 0};

  async startProcess() {
    const {storage, ...services} = this.phone.createServices();
    const holdCall = methodName => argument =>
      new Promise((resolve, reject) => {
        const runCall = () => storage[methodName](argument);
        this.pendingCalls.push({
          methodName,
          argument,
          runCall,
          resolve,
          reject,
        });
      });
    const heldStorage = Object.fromEntries(
      Object.keys(storage).map(name => [name, holdCall(name)]),
    );
    this.store = startApp({...services, storage: heldStorage});
    await this.completeCallsUntil(() => this.store.status !== 'loading');
    while (this.store.status === 'readFailed' && this.hasCallFailed) {
      await this.waitFor(this.store.hydrate());
    }
  }

  /** With `commitsCall`, the call in flight takes effect but never returns. */
  async restartProcess(commitsCall) {
    const [call] = this.pendingCalls.splice(0);
    if (call && commitsCall) {
      await call.runCall();
    }
    this.phone.killProcess();
    // clearAllTimers also resets the clock.
    const killTime = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(killTime);
    this.deadlines = new SaveDeadlines();

    const checkpoint = createCheckpoint('restart', this.phone, this.model);
    this.model.discardUnsavedChanges(this.readStoredContents());
    await this.startProcess();
    assertRecovery(this.store, checkpoint);
  }

  readStoredContents() {
    return readStoredContents(this.phone.storedValues);
  }

  advanceTime(durationMs = 0) {
    return jest.advanceTimersByTimeAsync(durationMs);
  }

  verifyFaultPoint(description) {
    this.counts.faultPoints += 1;
    return verifyCheckpoint(
      createCheckpoint(description, this.phone, this.model),
    );
  }

  /** Takes the newest call, so that writes that overlap commit out of order. */
  async completeCall() {
    const call = this.pendingCalls.pop();
    const fails = this.plannedFailures.shift() ?? false;
    this.hasCallFailed = fails;
    this.trace.push(`  ${call.methodName} ${fails ? 'fails' : 'succeeds'}`);

    await this.verifyFaultPoint(`kill before ${call.methodName}`);
    const result = fails ? null : await call.runCall();
    if (call.methodName === 'multiRemove') {
      for (const noteId of listNoteIds(call.argument)) {
        this.model.endDeletion(noteId, !fails);
      }
    }
    this.model.markContentsSaved(this.readStoredContents());
    await this.verifyFaultPoint(`kill after ${call.methodName}`);

    if (fails) {
      this.counts.failedCalls += 1;
      this.deadlines.clearDeadlines();
      call.reject(new Error('database or disk is full'));
    } else {
      call.resolve(result);
    }
    await this.advanceTime();
  }

  async completeCallsUntil(isDone) {
    await this.advanceTime();
    while (!isDone() && this.pendingCalls.length > 0) {
      await this.completeCall();
    }
  }

  async waitFor(promise) {
    let isSettled = false;
    promise.finally(() => {
      isSettled = true;
    });
    await this.completeCallsUntil(() => isSettled);
    assert(isSettled, 'promise is pending although no storage call is');
  }

  /** Throws unless the running store shows what the model predicts. */
  assertStoreMatchesModel() {
    const {model, store} = this;
    const contents = new Map(
      store.notes.listNotes().map(note => [note.id, pickContent(note)]),
    );
    expect(contents).toEqual(
      new Map(model.listExistingIds().map(id => [id, model.getContent(id)])),
    );
  }

  assertUnsavedNotesAreMarked() {
    const storedContents = this.readStoredContents();
    for (const noteId of this.model.listExistingIds()) {
      assert(
        this.store.notes.unsavedIds.has(noteId) ||
          isDeepStrictEqual(
            storedContents.get(noteId),
            this.model.getContent(noteId),
          ),
        `note ${noteId} is neither saved nor marked "Not saved"`,
      );
    }
  }

  /** With no call in flight, every change that is due must have been saved. */
  async checkIdleState() {
    const {deadlines, model, phone, store} = this;
    if (deadlines.hasPauseEnded()) {
      this.assertUnsavedNotesAreMarked();
    }
    const dueChangeNumber = deadlines.findLastDueChange();
    if (dueChangeNumber === null) {
      return;
    }
    model.markChangesSaved(dueChangeNumber);
    const isAllSaved = dueChangeNumber === model.changeCount;
    this.counts.idleKills += 1;
    await verifyCheckpoint({
      ...createCheckpoint('kill while idle', phone, model),
      // Covers the fields outside the model, such as frames and line ids.
      savedRecords: isAllSaved ? getRecordsById(store) : null,
    });
  }
}
