/**
 * The page's device, as this process sees it. After a force stop the process
 * receives no event and changes no state, so the app cannot react by flushing.
 */
export function connectDevice() {
  const {device} = window.parent;
  const {processId} = device.getState();
  const subscriptions = [];
  const isAlive = () => device.getState().processId === processId;

  window.addEventListener('pagehide', () =>
    subscriptions.forEach(subscription => subscription.remove()),
  );

  return {
    getState: device.getState,
    emit: device.emit,
    setState(changes) {
      if (isAlive()) {
        device.setState(changes);
      }
    },
    addListener(eventName, listener) {
      const subscription = device.addListener(eventName, payload => {
        if (isAlive()) {
          listener(payload);
        }
      });
      subscriptions.push(subscription);
      return subscription;
    },
  };
}
