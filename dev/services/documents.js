import {waitUntil} from '../device/device';
import {CACHE_DIRECTORY, readBytes, writeBytes} from './file_system';

const OBJECT_URL_LIFETIME_MS = 60000;

async function copyToCache(file, maxBytes) {
  const path = `${CACHE_DIRECTORY}/picked_${crypto.randomUUID()}`;
  const bytes = new Uint8Array(await file.slice(0, maxBytes + 1).arrayBuffer());
  await writeBytes(path, bytes);
  return {path, name: file.name, size: bytes.length};
}

export function createDocuments(device) {
  /** Resolves when the sheet, which stands for the proxy Activity, closes. */
  function showSheet(sheet) {
    device.setState({sheet});
    return waitUntil(device, state => state.sheet !== sheet);
  }

  function closeSheet() {
    device.setState({sheet: null});
  }

  return {
    async pickFile(mimeTypes, maxBytes) {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: mimeTypes.join(','),
        hidden: true,
        onchange: closeSheet,
        oncancel: closeSheet,
      });
      document.body.append(input);
      input.click();
      await showSheet({title: 'Choose a file', buttonLabel: 'Cancel'});
      input.remove();
      const [file] = input.files;
      if (file && device.getState().isPickedFileUnreadable) {
        const message = 'Simulated failure: isPickedFileUnreadable is true';
        throw Object.assign(new Error(message), {code: 'unreadable'});
      }
      return file ? copyToCache(file, maxBytes) : null;
    },
    async saveFile(sourcePath, fileName, mimeType) {
      const blob = new Blob([await readBytes(sourcePath)], {type: mimeType});
      const href = URL.createObjectURL(blob);
      Object.assign(document.createElement('a'), {
        href,
        download: fileName,
      }).click();
      setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
      return true;
    },
    shareText: text =>
      showSheet({title: 'Sharing text', text, buttonLabel: 'Close'}),
  };
}
