import Clipboard from '@react-native-clipboard/clipboard';
import {readFile} from '@dr.pogodin/react-native-fs';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import without from 'lodash/without';
import {AppState, DeviceEventEmitter, NativeModules, Share} from 'react-native';
import {selectDeviceState} from '../../dev/device/selectors';
import {OVERLAY_EVENTS as BROWSER_EVENTS} from '../../dev/services/overlay';
import {createBrowserServices} from '../../dev/services/services';
import en from '../../src/i18n/en.json';
import {createStore} from '../../src/stores/Root';
import {connectDevice} from '../../src/stores/device_sync';
import {OVERLAY_EVENTS as FAKE_EVENTS} from '../fakes/overlay';
import {FakePhone} from '../fakes/phone';
import {
  listCaptures,
  listModules,
  listRuleViolations,
  parseModule,
  readKotlinSource,
} from '../helpers/kotlin';

// The native halves of these libraries do not exist in Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({getString: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({readFile: jest.fn()}));

const SERVICE_NAMES_BY_MODULE = {
  PerchDocuments: 'documents',
  PerchFonts: 'fonts',
  PerchOverlay: 'overlay',
};

const kotlinModules = listModules();

// The adapters read NativeModules on import, so the modules must exist first.
for (const {name, methods} of kotlinModules) {
  NativeModules[name] = Object.fromEntries(
    methods.map(method => [method.name, jest.fn()]),
  );
}
const androidServices =
  require('../../src/native/services').createAndroidServices();

const SUBSTITUTES = [
  ['fake', new FakePhone().createServices()],
  ['browser', createBrowserServices()],
];

function getParameterCounts(service) {
  const methods = pickBy(service, member => typeof member === 'function');
  return mapValues(methods, method => method.length);
}

const sortNames = names => [...names].sort();
const listKeys = object => sortNames(Object.keys(object));

function setActivityVisible(isActivityVisible) {
  NativeModules.PerchOverlay.getDeviceState.mockResolvedValue({
    isActivityVisible,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  setActivityVisible(false);
});

describe('the Kotlin modules', () => {
  test('are those that the adapters read', () => {
    expect(sortNames(kotlinModules.map(({name}) => name))).toEqual(
      listKeys(SERVICE_NAMES_BY_MODULE),
    );
  });

  describe.each(kotlinModules)('$name', kotlinModule => {
    const adapter = androidServices[SERVICE_NAMES_BY_MODULE[kotlinModule.name]];

    test('has the methods and parameter counts of its adapter', () => {
      const kotlinCounts = Object.fromEntries(
        kotlinModule.methods.map(({name, argumentCount}) => [
          name,
          argumentCount,
        ]),
      );

      // addListener subscribes through DeviceEventEmitter.
      expect(omit(getParameterCounts(adapter), 'addListener')).toEqual(
        kotlinCounts,
      );
    });

    test.each(kotlinModule.methods)(
      '$name receives the arguments of its adapter, in order',
      async ({name, argumentCount}) => {
        const values = Array.from({length: argumentCount}, (_, index) => index);

        await adapter[name](...values);

        expect(NativeModules[kotlinModule.name][name].mock.calls).toEqual([
          values,
        ]);
      },
    );

    test('takes a Promise in every method but requestRendering', () => {
      const namesWithoutPromise = kotlinModule.methods
        .filter(({parameterTypes}) => !parameterTypes.includes('Promise'))
        .map(({name}) => name);

      expect(without(namesWithoutPromise, 'requestRendering')).toEqual([]);
    });

    test('follows the rules for @ReactMethod', () => {
      expect(listRuleViolations(kotlinModule)).toEqual([]);
    });
  });

  test.each([
    ['fun run() = start()', 'run does not return Unit from a block body'],
    ['fun run(): Boolean {}', 'run does not return Unit from a block body'],
    ['fun run() {} @ReactMethod fun run(id: Int) {}', 'run is overloaded'],
    ['fun run(size: Long?) {}', 'run has a Long parameter'],
    [
      'fun run(promise: Promise, id: Int) {}',
      'run does not take its Promise last',
    ],
  ])('the rule check reports "%s"', (declaration, violation) => {
    const kotlinModule = parseModule(`@ReactMethod ${declaration}`);

    expect(listRuleViolations(kotlinModule)).toEqual([violation]);
  });
});

describe.each(SUBSTITUTES)('the %s services', (_, services) => {
  test("have the names of Android's", () => {
    expect(listKeys(services)).toEqual(listKeys(androidServices));
  });

  test.each(['overlay', 'documents', 'fonts', 'fileSystem', 'clipboard'])(
    "%s has the members and parameter counts of Android's",
    name => {
      expect(listKeys(services[name])).toEqual(listKeys(androidServices[name]));
      expect(getParameterCounts(services[name])).toEqual(
        getParameterCounts(androidServices[name]),
      );
    },
  );

  test('storage has the four methods of AsyncStorage that the app uses', () => {
    const counts = {getAllKeys: 0, multiGet: 1, multiSet: 1, multiRemove: 1};

    expect(getParameterCounts(services.storage)).toEqual(counts);
    expect(listKeys(androidServices.storage)).toEqual(
      expect.arrayContaining(listKeys(counts)),
    );
  });
});

describe('the events that Kotlin emits', () => {
  const kotlinEvents = sortNames(
    listCaptures(
      readKotlinSource('react/EventEmitter.kt'),
      /^\s+[A-Z_]+\("(\w+)"\)/gm,
    ),
  );

  test.each([
    ['fake', FAKE_EVENTS],
    ['browser', BROWSER_EVENTS],
  ])('are those of the %s overlay', (_, eventNames) => {
    expect(sortNames(eventNames)).toEqual(kotlinEvents);
  });

  test('are those that the store listens to', () => {
    const phone = new FakePhone();

    connectDevice(createStore(phone.createServices()));

    expect(sortNames(phone.events.eventNames())).toEqual(kotlinEvents);
  });

  test('reach a listener of the adapter until it is removed', () => {
    const listener = jest.fn();
    const subscription = androidServices.overlay.addListener(
      'showAll',
      listener,
    );

    DeviceEventEmitter.emit('showAll', 1);
    subscription.remove();
    DeviceEventEmitter.emit('showAll', 2);

    expect(listener.mock.calls).toEqual([[1]]);
  });
});

describe('the device state fields that Kotlin reports', () => {
  const kotlinFields = sortNames(
    listCaptures(
      readKotlinSource('device/DeviceStateMonitor.kt'),
      /^\s+"(\w+)" to /gm,
    ),
  );

  test.each([
    ['fake', new FakePhone().deviceState],
    ['browser', selectDeviceState({screenName: 'phone'})],
  ])('are those of the %s overlay', (_, deviceState) => {
    expect(listKeys(deviceState)).toEqual(kotlinFields);
  });

  test('all exist in the store', () => {
    const {device} = createStore(new FakePhone().createServices());

    expect(kotlinFields.filter(field => !(field in device))).toEqual([]);
  });
});

test('the notification labels that Kotlin reads are those of the translations', () => {
  const source = readKotlinSource('service/NotificationLabel.kt');

  expect(sortNames(listCaptures(source, /^\s+[A-Z_]+\("(\w+)",/gm))).toEqual(
    listKeys(en.notification),
  );
});

describe('the share adapter', () => {
  /** Resolves to a mock that is called once the share has finished. */
  async function startShare() {
    const onFinished = jest.fn();
    androidServices.documents.shareText('milk').then(onFinished);
    await waitForPromises();
    return onFinished;
  }

  function waitForPromises() {
    return new Promise(setImmediate);
  }

  function emitAppStateEvent(eventName, value) {
    AppState.addEventListener.mock.calls
      .filter(([name]) => name === eventName)
      .forEach(([, listener]) => listener(value));
  }

  function pauseAndFocusActivity() {
    emitAppStateEvent('change', 'background');
    emitAppStateEvent('focus');
  }

  function stopActivity() {
    DeviceEventEmitter.emit('deviceStateChanged', {isActivityVisible: false});
  }

  beforeEach(() => jest.spyOn(Share, 'share').mockResolvedValue({}));

  afterEach(() => {
    stopActivity();
    return waitForPromises();
  });

  test('uses the documents module without an Activity', async () => {
    await startShare();

    expect(NativeModules.PerchDocuments.shareText).toHaveBeenCalledWith('milk');
    expect(Share.share).not.toHaveBeenCalled();
  });

  test("uses React Native's Share while the Activity is visible", async () => {
    setActivityVisible(true);

    await startShare();

    expect(Share.share).toHaveBeenCalledWith({message: 'milk'});
    expect(NativeModules.PerchDocuments.shareText).not.toHaveBeenCalled();
  });

  test.each([
    ['the paused Activity regains the focus', pauseAndFocusActivity],
    ['another app replaces the Activity', stopActivity],
  ])('finishes only when %s', async (_, closeShareSheet) => {
    setActivityVisible(true);
    const onFinished = await startShare();
    DeviceEventEmitter.emit('deviceStateChanged', {isActivityVisible: true});
    await waitForPromises();
    expect(onFinished).not.toHaveBeenCalled();

    closeShareSheet();
    await waitForPromises();

    expect(onFinished).toHaveBeenCalled();
    expect(DeviceEventEmitter.listenerCount('deviceStateChanged')).toBe(0);
  });

  test('does not finish when a closing menu returns the focus', async () => {
    setActivityVisible(true);
    const onFinished = await startShare();

    emitAppStateEvent('focus');
    await waitForPromises();

    expect(onFinished).not.toHaveBeenCalled();
  });

  test('rejects when Share does', async () => {
    setActivityVisible(true);
    Share.share.mockRejectedValue(new Error('no Activity'));

    await expect(androidServices.documents.shareText('milk')).rejects.toThrow(
      'no Activity',
    );
  });
});

test.each([
  ['milk', 'milk'],
  ['null', ''],
  ['null and void', 'null and void'],
])('the clipboard adapter reads the clip %j as %j', async (clip, text) => {
  Clipboard.getString.mockResolvedValue(clip);

  expect(await androidServices.clipboard.readText()).toBe(text);
});

test('the file adapter returns bytes that are not UTF-8 unchanged', async () => {
  readFile.mockResolvedValue('S+RzZQ==');

  const bytes = await androidServices.fileSystem.readBytes('/cache/file');

  expect(readFile).toHaveBeenCalledWith('/cache/file', 'base64');
  expect([...bytes]).toEqual([0x4b, 0xe4, 0x73, 0x65]);
});
