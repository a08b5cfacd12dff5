/** Data that the app refuses. `code` selects the message that the user sees. */
export class InputError extends Error {
  constructor(code, message, messageValues = {}) {
    super(message);
    this.name = 'InputError';
    this.code = code;
    this.messageValues = messageValues;
  }
}
