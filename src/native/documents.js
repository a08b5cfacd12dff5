import {AppState, NativeModules, Share} from 'react-native';
import {overlay} from './overlay';

const {PerchDocuments} = NativeModules;

/**
 * Share.share resolves when the share sheet opens. The sheet is gone once the
 * Activity regains focus or another app replaces it.
 */
function waitUntilShareSheetCloses() {
  return new Promise(resolve => {
    const subscriptions = [
      AppState.addEventListener('focus', finishWaiting),
      overlay.addListener('deviceStateChanged', ({isActivityVisible}) => {
        if (!isActivityVisible) {
          finishWaiting();
        }
      }),
    ];
    function finishWaiting() {
      subscriptions.forEach(subscription => subscription.remove());
      resolve();
    }
  });
}

async function shareText(text) {
  const {isActivityVisible} = await overlay.getDeviceState();
  if (isActivityVisible) {
    await Share.share({message: text});
    await waitUntilShareSheetCloses();
  } else {
    // Share.share rejects without an Activity.
    await PerchDocuments.shareText(text);
  }
}

/** The system file picker and share sheet. See docs/services.md. */
export const documents = {
  pickFile: (mimeTypes, maxBytes) =>
    PerchDocuments.pickFile(mimeTypes, maxBytes),
  saveFile: (sourcePath, fileName, mimeType) =>
    PerchDocuments.saveFile(sourcePath, fileName, mimeType),
  shareText,
};
