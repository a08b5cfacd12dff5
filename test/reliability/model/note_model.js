import {isDeepStrictEqual} from 'node:util';

/** The fields of `note` that the model predicts; null for a missing note. */
export function pickContent(note) {
  if (!note) {
    return null;
  }
  const {title, paperColor, fontId, fontSize, bold, italic, transparency} =
    note;
  const lines = note.lines.map(({text, crossedOut}) => ({text, crossedOut}));
  return {
    title,
    paperColor,
    fontId,
    fontSize,
    bold,
    italic,
    transparency,
    lines,
  };
}

/**
 * The test oracle; it uses no code of the app. For each note it keeps the
 * versions that a restart may load: the last saved one and all later ones.
 * The content of a version is null while the note does not exist.
 */
export class NoteModel {
  versionsById = new Map();
  changes = [];
  pendingDeletions = [];

  get changeCount() {
    return this.changes.length;
  }

  /** Includes the ids of deleted notes. */
  listKnownIds() {
    return [...this.versionsById.keys()];
  }

  listExistingIds() {
    return this.listKnownIds().filter(noteId => this.getContent(noteId));
  }

  getContent(noteId) {
    return this.versionsById.get(noteId)?.at(-1).content ?? null;
  }

  getLineHistory(noteId) {
    return this.changes
      .filter(change => change.noteId === noteId && change.content)
      .map(change => change.content.lines);
  }

  /** Returns a Map from note id to the contents that a restart may load now. */
  getAllowedContents() {
    return new Map(
      Array.from(this.versionsById, ([noteId, versions]) => [
        noteId,
        versions.map(version => version.content),
      ]),
    );
  }

  setContent(noteId, content) {
    const versions = this.versionsById.get(noteId) ?? [
      {changeNumber: 0, content: null},
    ];
    this.changes.push({noteId, content});
    this.versionsById.set(noteId, [
      ...versions,
      {changeNumber: this.changeCount, content},
    ]);
  }

  editNote(noteId, changes) {
    this.setContent(noteId, {...this.getContent(noteId), ...changes});
  }

  /** A backup adds a missing note and replaces an older one. */
  restoreNote(noteId, content, isNewer) {
    if (isNewer || !this.getContent(noteId)) {
      this.setContent(noteId, content);
    }
    const deletion = this.findDeletion(noteId);
    if (deletion && isNewer) {
      deletion.contentOnFailure = content;
    }
  }

  startDeletion(noteId) {
    const contentOnFailure = this.getContent(noteId);
    this.setContent(noteId, null);
    const changeNumber = this.changeCount;
    this.pendingDeletions.push({noteId, changeNumber, contentOnFailure});
  }

  findDeletion(noteId) {
    return this.pendingDeletions.find(deletion => deletion.noteId === noteId);
  }

  /** A completed deletion is final. After a failed one, the note returns. */
  endDeletion(noteId, hasSucceeded) {
    const deletion = this.findDeletion(noteId);
    this.pendingDeletions = this.pendingDeletions.filter(
      other => other !== deletion,
    );
    if (hasSucceeded) {
      this.markNoteSaved(noteId, deletion.changeNumber);
    } else {
      this.setContent(noteId, deletion.contentOnFailure);
    }
  }

  markNoteSaved(noteId, changeNumber) {
    const versions = this.versionsById.get(noteId);
    const savedIndex = versions.findLastIndex(
      version => version.changeNumber <= changeNumber,
    );
    this.versionsById.set(noteId, versions.slice(Math.max(savedIndex, 0)));
  }

  /** Every change up to `changeNumber` must survive a restart from now on. */
  markChangesSaved(changeNumber) {
    for (const noteId of this.listKnownIds()) {
      this.markNoteSaved(noteId, changeNumber);
    }
  }

  /** A version that has reached storage must never give way to an earlier one. */
  markContentsSaved(storedContents) {
    for (const [noteId, versions] of this.versionsById) {
      const content = storedContents.get(noteId) ?? null;
      const storedVersion = versions.find(version =>
        isDeepStrictEqual(version.content, content),
      );
      if (storedVersion) {
        this.markNoteSaved(noteId, storedVersion.changeNumber);
      }
    }
  }

  /** The end of the process discards the versions that are not stored. */
  discardUnsavedChanges(storedContents) {
    this.pendingDeletions = [];
    for (const noteId of this.listKnownIds()) {
      this.setContent(noteId, storedContents.get(noteId) ?? null);
    }
    this.markChangesSaved(this.changeCount);
  }
}
