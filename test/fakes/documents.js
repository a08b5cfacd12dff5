/** The picker and share sheet. `phone.answerPicker` completes an open picker. */
export function createFakeDocuments(phone) {
  async function waitForAnswer() {
    phone.setDeviceState({isProxyActivityOpen: true});
    const answer = await new Promise(resolve => {
      phone.answerPicker = resolve;
    });
    phone.setDeviceState({isProxyActivityOpen: false});
    if (answer?.errorCode) {
      throw Object.assign(new Error('picker failed'), {code: answer.errorCode});
    }
    return answer;
  }

  return {
    /** The answer is {name, bytes}, {errorCode}, or null to cancel. */
    async pickFile(mimeTypes, maxBytes) {
      phone.pickRequests.push({mimeTypes, maxBytes});
      const file = await waitForAnswer();
      return file && phone.copyToCache(file, maxBytes);
    },

    /** The answer is true, {errorCode}, or null to cancel. */
    async saveFile(sourcePath, fileName, mimeType) {
      if (!(await waitForAnswer())) {
        return false;
      }
      const bytes = phone.files.get(sourcePath);
      phone.savedFiles.push({name: fileName, mimeType, bytes});
      return true;
    },

    async shareText(text) {
      phone.sharedTexts.push(text);
    },
  };
}
