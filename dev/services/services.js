import {createClipboard} from './clipboard';
import {createDocuments} from './documents';
import {createFileSystem} from './file_system';
import {createFonts} from './fonts';
import {createMenu} from './menu';
import {createOverlay} from './overlay';
import {createStorage} from './storage';

/**
 * The services of docs/services.md for the browser. No factory uses its
 * arguments or the DOM before one of its methods is called.
 */
export function createBrowserServices(device, windowManager) {
  return {
    storage: createStorage(device),
    overlay: createOverlay(device, windowManager),
    fileSystem: createFileSystem(),
    documents: createDocuments(device),
    fonts: createFonts(),
    clipboard: createClipboard(device),
    Menu: createMenu(device),
  };
}
