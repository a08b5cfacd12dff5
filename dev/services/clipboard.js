import {selectInputSurfaceId} from '../device/selectors';

/** The phone's own clipboard. It is separate from the computer's. */
export function createClipboard(device) {
  return {
    async readText() {
      const state = device.getState();
      return selectInputSurfaceId(state) ? state.clipboardText : '';
    },
    writeText: text => device.setState({clipboardText: text}),
  };
}
