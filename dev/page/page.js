import {useState} from 'react';
import {createRoot} from 'react-dom/client';
import {openApp} from '../device/actions';
import {storageTable} from '../device/database';
import {createDevice} from '../device/device';
import {useDeviceState} from '../device/use_device_state';
import {resetDevice} from '../samples/load';
import {ControlPanel} from './control_panel';
import {PhoneFrame} from './phone_frame';
import './page.css';

function Page({device}) {
  const state = useDeviceState(device);
  const [isActionPending, setIsActionPending] = useState(false);

  async function runAction(action) {
    setIsActionPending(true);
    try {
      await action(device);
    } finally {
      setIsActionPending(false);
    }
  }

  return (
    <main aria-busy={isActionPending || !state.isPhoneLoaded}>
      <PhoneFrame state={state} />
      <ControlPanel state={state} runAction={runAction} />
    </main>
  );
}

// The phone's iframe connects through this global.
window.device = createDevice();
// The driver calls these.
window.automation = {
  resetDevice: setup => resetDevice(window.device, setup),
  readStoredValues: async () =>
    storageTable.getValues(await storageTable.getKeys()),
};
openApp(window.device, 'perch');
createRoot(document.getElementById('root')).render(
  <Page device={window.device} />,
);
