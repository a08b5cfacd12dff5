import {useDeviceState} from '../../device/use_device_state';
import {HomeScreen} from './home_screen';
import {Keyboard} from './keyboard';
import {PopupMenu} from './popup_menu';
import {RecipeApp} from './recipe_app';
import {SettingsApp} from './settings_app';
import {Shade} from './shade';
import {Sheet} from './sheet';
import {SystemBars} from './system_bars';
import './system_ui.css';
import './apps.css';

const APPS = {home: HomeScreen, recipes: RecipeApp, settings: SettingsApp};

/** Everything on the phone's screen that Perch does not draw. */
export function SystemUi({device}) {
  const state = useDeviceState(device);
  const App = APPS[state.foregroundApp];
  return (
    <div className={state.isSystemNightMode ? 'system night' : 'system day'}>
      {App ? <App device={device} state={state} /> : <div className="app" />}
      {state.sheet && <Sheet device={device} sheet={state.sheet} />}
      {state.keyboardSurfaceId && <Keyboard />}
      {state.menu && (
        <PopupMenu
          device={device}
          menu={state.menu}
          isNightMode={state.preferences?.isNightMode}
        />
      )}
      {state.isShadeOpen && <Shade device={device} state={state} />}
      <SystemBars device={device} state={state} />
    </div>
  );
}
