export function createFakeClipboard(phone) {
  return {
    /** Android hides the clipboard from an app without input focus. */
    async readText() {
      const {focusedWindowId, isActivityVisible} = phone.deviceState;
      return focusedWindowId || isActivityVisible ? phone.clipboardText : '';
    },
    writeText(text) {
      phone.clipboardText = text;
    },
  };
}
