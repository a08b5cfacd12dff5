import {AppState, NativeModules, Share} from 'react-native';
import {overlay} from './overlay';

const {PerchDocuments} = NativeModules;

/**
 * Share.share resolves when the sheet opens. This resolves when it is gone: the
 * Activity has paused and regained focus, or another app has replaced it.
 */
function shareFromActivity(text) {
  const subscriptions = [];
  return new Promise((resolve, reject) => {
    // A closing popup menu also returns the focus, before the sheet has opened.
    let hasPaused = false;
    subscriptions.push(
      AppState.addEventListener('change', appState => {
        hasPaused = hasPaused || appState === 'background';
      }),
      AppState.addEventListener('focus', () => {
        if (hasPaused) {
          resolve();
        }
      }),
      overlay.addListener('deviceStateChanged', ({isActivityVisible}) => {
        if (!isActivityVisible) {
          resolve();
        }
      }),
    );
    Share.share({message: text}).catch(reject);
  }).finally(() =>
    subscriptions.forEach(subscription => subscription.remove()),
  );
}

async function shareText(text) {
  const {isActivityVisible} = await overlay.getDeviceState();
  if (isActivityVisible) {
    await shareFromActivity(text);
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
