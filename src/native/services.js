import AsyncStorage from '@react-native-async-storage/async-storage';
import {MenuView} from '@react-native-menu/menu';
import {clipboard} from './clipboard';
import {documents} from './documents';
import {fileSystem} from './file_system';
import {fonts} from './fonts';
import {overlay} from './overlay';

export function createAndroidServices() {
  return {
    storage: AsyncStorage,
    overlay,
    fileSystem,
    documents,
    fonts,
    clipboard,
    Menu: MenuView,
  };
}
