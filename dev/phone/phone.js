import {createRoot} from 'react-dom/client';
import {startApp} from '../../src';
import {observeState, waitUntil} from '../device/device';
import {
  GESTURE_BAR_HEIGHT,
  STATUS_BAR_HEIGHT,
  selectKeyboardHeight,
} from '../device/selectors';
import {createBrowserServices} from '../services/services';
import {hostActivity} from './activity';
import {installBackHandling} from './back';
import {connectDevice} from './connection';
import {installInputHandling} from './input';
import {installPlatformApis} from './platform_apis';
import {SystemUi} from './system_ui/system_ui';
import {installTextStyles} from './text_styles';
import {createWindowManager} from './window_manager';
import './phone.css';

const device = connectDevice();

function setCssVariables(state) {
  const {style} = document.documentElement;
  style.setProperty('--status-bar-height', `${STATUS_BAR_HEIGHT}px`);
  style.setProperty('--gesture-bar-height', `${GESTURE_BAR_HEIGHT}px`);
  style.setProperty('--keyboard-height', `${selectKeyboardHeight(state)}px`);
  style.setProperty('--font-scale', state.fontScale);
}

observeState(device, setCssVariables);
installPlatformApis(device);
installBackHandling(device);
installInputHandling(device);
installTextStyles();
createRoot(document.getElementById('system-ui')).render(
  <SystemUi device={device} />,
);

waitUntil(device, state => state.isProcessRunning).then(() => {
  startApp(createBrowserServices(device, createWindowManager(device)));
  hostActivity(device);
});
device.setState({isPhoneLoaded: true});
