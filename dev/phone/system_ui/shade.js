import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import {enqueueCommand, openApp} from '../../device/actions';
import appIconUrl from './app_icon.svg';

const ACTION_COMMANDS = ['newNote', 'showAll', 'hideAll'];

function formatCounts(labels, {open, minimized}) {
  return open + minimized === 0
    ? labels.noNotes
    : labels.counts.replace('{open}', open).replace('{minimized}', minimized);
}

function PerchNotification({device, state}) {
  const labels = state.preferences.notificationLabels;
  const isPermissionMissing = !state.isServiceRunning || !state.canDrawOverlays;
  return (
    <section className="notification" aria-label="Perch notification">
      <button className="summary" onClick={() => openApp(device, 'perch')}>
        <img src={appIconUrl} alt="" />
        <small>Perch</small>
        {isPermissionMissing
          ? labels.permissionMissing
          : formatCounts(labels, state.counts)}
      </button>
      {isPermissionMissing ? (
        <button
          className="text-button"
          onClick={() => openApp(device, 'settings')}>
          {labels.grantPermission}
        </button>
      ) : (
        ACTION_COMMANDS.map(type => (
          <button
            key={type}
            className="text-button"
            onClick={() => enqueueCommand(device, {type})}>
            {labels[type]}
          </button>
        ))
      )}
    </section>
  );
}

export function Shade({device, state}) {
  const hasNotification =
    state.canPostNotifications &&
    state.preferences !== null &&
    (state.isServiceRunning || state.isPermissionNotificationPosted);
  return (
    <div
      className="shade"
      role="dialog"
      aria-label="Notification shade"
      onClick={() => device.setState({isShadeOpen: false})}>
      <button
        className="tile"
        aria-label="Quick Settings tile"
        onClick={() => enqueueCommand(device, {type: 'newNote'})}>
        <PencilSquareIcon size={20} />
        {state.locale.startsWith('de') ? 'Neue Notiz' : 'New note'}
      </button>
      {hasNotification ? (
        <PerchNotification device={device} state={state} />
      ) : (
        <p>No notifications</p>
      )}
    </div>
  );
}
