const TYPING_PAUSE_MS = 500;
const MAX_SAVE_DELAY_MS = 2000;

/** When the app must have started to save each change of the model. */
export class SaveDeadlines {
  deadlines = [];
  pauseEndTime = 0;

  addImmediateChange(changeNumber) {
    this.deadlines.push({changeNumber, time: Date.now()});
  }

  /** Typing and dragging a slider are due after a pause, or 2 s at the latest. */
  addContinuousChange(changeNumber) {
    this.deadlines.push({changeNumber, time: Date.now() + MAX_SAVE_DELAY_MS});
    this.pauseEndTime = Date.now() + TYPING_PAUSE_MS;
  }

  /** After a failed write, the app owes no save until the next change or flush. */
  clearDeadlines() {
    this.deadlines = [];
  }

  hasPauseEnded() {
    return Date.now() >= this.pauseEndTime;
  }

  /** Returns the number of the last change that is due, or null. */
  findLastDueChange() {
    const deadline = this.deadlines.findLast(
      ({time}) => this.hasPauseEnded() || time <= Date.now(),
    );
    return deadline?.changeNumber ?? null;
  }
}
