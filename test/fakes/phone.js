import {EventEmitter} from 'node:events';
import {createFakeClipboard} from './clipboard';
import {createFakeDocuments} from './documents';
import {createFakeFileSystem} from './file_system';
import {createFakeFonts} from './fonts';
import {FakeMenu} from './menu';
import {createFakeOverlay} from './overlay';
import {createFakeStorage} from './storage';

export const PORTRAIT = {
  screenSize: {width: 360, height: 760},
  bounds: {x: 0, y: 32, width: 360, height: 704},
};

export const LANDSCAPE = {
  screenSize: {width: 760, height: 360},
  bounds: {x: 0, y: 32, width: 760, height: 304},
};

const STATE_WITHOUT_PROCESS = {
  focusedWindowId: null,
  isActivityVisible: false,
  isProxyActivityOpen: false,
  isServiceRunning: false,
};

const COMMAND_EVENTS = {
  newNote: 'noteRequested',
  showAll: 'showAll',
  hideAll: 'hideAll',
};

/** The Android side of the fakes. It outlives the app's processes. */
export class FakePhone {
  storedValues = new Map();
  files = new Map();
  clipboardText = '';
  preferences = null;
  sharedTexts = [];
  savedFiles = [];
  pickRequests = [];
  openedSystemScreens = [];
  renderingRequestCount = 0;
  processId = 0;
  cacheFileCount = 0;
  /** Emits the overlay events, and `change` for the test renderer. */
  events = new EventEmitter();
  interceptStorageCall = (methodName, runCall) => runCall();

  constructor(deviceState = {}) {
    this.deviceState = {
      ...PORTRAIT,
      keyboardHeight: 0,
      locale: 'en-US',
      isSystemNightMode: false,
      uses24HourClock: true,
      canDrawOverlays: true,
      canPostNotifications: true,
      isScreenOn: true,
      ...deviceState,
    };
    this.killProcess();
  }

  /** The services of the current process. After a kill, their calls never settle. */
  createServices() {
    const {processId} = this;
    const bindToProcess = service =>
      new Proxy(service, {
        get: (target, name) =>
          this.processId === processId || typeof target[name] !== 'function'
            ? target[name]
            : () => new Promise(() => {}),
      });
    const storage = createFakeStorage(this.storedValues, (...call) =>
      this.interceptStorageCall(...call),
    );
    return {
      storage: bindToProcess(storage),
      overlay: bindToProcess(createFakeOverlay(this)),
      fileSystem: bindToProcess(createFakeFileSystem(this.files)),
      documents: bindToProcess(createFakeDocuments(this)),
      fonts: bindToProcess(createFakeFonts(this)),
      clipboard: bindToProcess(createFakeClipboard(this)),
      Menu: FakeMenu,
    };
  }

  killProcess() {
    this.processId += 1;
    this.events.removeAllListeners();
    this.deviceState = {...this.deviceState, ...STATE_WITHOUT_PROCESS};
    this.hasActivity = false;
    this.descriptors = [];
    this.commandQueue = [];
    this.counts = null;
    this.registeredFamilies = new Set();
  }

  setDeviceState(changes) {
    this.deviceState = {...this.deviceState, ...changes};
    this.events.emit('deviceStateChanged', this.deviceState);
    this.events.emit('change');
  }

  showActivity() {
    this.hasActivity = true;
    this.setDeviceState({isActivityVisible: true});
  }

  queueCommand(command) {
    this.commandQueue.push(command);
    this.events.emit(COMMAND_EVENTS[command.type]);
  }

  /** Copies a picked or shared file as the documents module does. */
  copyToCache({name, bytes}, maxBytes) {
    this.cacheFileCount += 1;
    const path = `/cache/picked-${this.cacheFileCount}`;
    const copiedBytes = bytes.subarray(0, maxBytes + 1);
    this.files.set(path, copiedBytes);
    return {path, name, size: copiedBytes.length};
  }
}
