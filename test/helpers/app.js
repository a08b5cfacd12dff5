import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {useLayoutEffect, useReducer} from 'react';
import {AppRegistry, View} from 'react-native';
import {startApp} from '../../src';
import {FakePhone} from '../fakes/phone';

const SHEET_LAYOUT = {
  nativeEvent: {layout: {x: 0, y: 0, width: 360, height: 728}},
};
// The sheet library mounts its content 300 ms after its first layout.
const SHEET_MOUNT_DELAY_MS = 300;

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 10, 9, 41),
    // Each MobX State Tree flow returns in a microtask, which needs no time to pass.
    doNotFake: ['queueMicrotask'],
  });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Runs promises, effects and the timers of the next `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then everything that follows from it without a delay. */
export async function performAction(action) {
  await act(async () => {
    action();
  });
  await advanceTime();
}

/** Gives a sheet that has just opened the layout that it waits for. */
export async function layOutSheet() {
  const [backdrop] = screen.getAllByLabelText(
    /^(Close sheet|Auswahl schließen)$/,
  );
  fireEvent(backdrop, 'layout', SHEET_LAYOUT);
  await advanceTime(SHEET_MOUNT_DELAY_MS);
}

/** Hosts the Activity and one surface per window, as Android does. */
function PhoneScreen({phone, surfaces}) {
  const [, renderAgain] = useReducer(count => count + 1, 0);
  useLayoutEffect(() => {
    phone.events.on('change', renderAgain);
    return () => phone.events.off('change', renderAgain);
  }, [phone]);

  return (
    <View>
      {phone.hasActivity && (
        <View
          testID="activity"
          aria-hidden={!phone.deviceState.isActivityVisible}>
          <surfaces.Perch />
        </View>
      )}
      {phone.descriptors.map(({id, isVisible, surfaceName, surfaceProps}) => {
        const Surface = surfaces[surfaceName];
        return (
          <View key={id} testID={id} aria-hidden={!isVisible}>
            <Surface {...surfaceProps} />
          </View>
        );
      })}
    </View>
  );
}

/** Starts a process on `phone` with no Activity, as a boot or a command does. */
export async function startProcess(phone, serviceOverrides = {}) {
  const surfaces = {};
  const spy = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, getComponent) => {
      surfaces[name] = getComponent();
    });
  const store = startApp({...phone.createServices(), ...serviceOverrides});
  spy.mockRestore();
  render(<PhoneScreen phone={phone} surfaces={surfaces} />);
  await advanceTime();
  return store;
}

/** Starts a process as the launcher icon does. */
export function launchApp(phone, serviceOverrides) {
  phone.showActivity();
  return startProcess(phone, serviceOverrides);
}

/** Ends the process without letting it save. */
export function forceStop(phone) {
  phone.killProcess();
  screen.unmount();
  jest.clearAllTimers();
}

export function restartApp(phone) {
  forceStop(phone);
  return launchApp(phone);
}

/** Installs the app on a new phone and continues to the Manager. */
export async function installApp(deviceState) {
  const phone = new FakePhone(deviceState);
  await launchApp(phone);
  await performAction(() =>
    fireEvent.press(screen.getByRole('button', {name: /^(Continue|Weiter)$/})),
  );
  return phone;
}

export function getActivity() {
  return within(screen.getByTestId('activity'));
}

/** Queries for the visible windows of a `kind` (note, bubble or dialog), back to front. */
export function listWindows(kind) {
  return screen.queryAllByTestId(new RegExp(`^${kind}`)).map(within);
}
