import {openApp} from '../../device/actions';

const PERMISSION_LABELS = {
  canDrawOverlays: 'Allow display over other apps',
  canPostNotifications: 'Allow notifications',
};

/** Stands for every system settings screen that Perch opens. */
export function SettingsApp({device, state}) {
  return (
    <section className="app settings-app" aria-label="System settings">
      <h1>App info: Perch</h1>
      {Object.entries(PERMISSION_LABELS).map(([key, label]) => (
        <label key={key}>
          {label}
          <input
            type="checkbox"
            checked={state[key]}
            onChange={() => device.setState({[key]: !state[key]})}
          />
        </label>
      ))}
      <button className="text-button" onClick={() => openApp(device, 'perch')}>
        Back to Perch
      </button>
    </section>
  );
}
