import {useCallback, useSyncExternalStore} from 'react';

export function useDeviceState(device) {
  const subscribe = useCallback(
    listener => device.addListener('change', listener).remove,
    [device],
  );
  return useSyncExternalStore(subscribe, device.getState);
}
