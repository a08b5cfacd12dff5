import {useSyncExternalStore} from 'react';
import {selectScreenSize} from '../device/selectors';

// The room that the bezel, the margins and the control panel need.
const RESERVED_WIDTH = 500;
const RESERVED_HEIGHT = 56;
const MIN_SCALE = 0.4;

function subscribeToResize(listener) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

function computeScale({width, height}) {
  const fittingScale = Math.min(
    (window.innerWidth - RESERVED_WIDTH) / width,
    (window.innerHeight - RESERVED_HEIGHT) / height,
  );
  return Math.max(MIN_SCALE, Math.min(1, fittingScale));
}

/** The iframe is one CSS pixel per dp, scaled down only to fit the page. */
export function PhoneFrame({state}) {
  const size = selectScreenSize(state);
  const scale = useSyncExternalStore(subscribeToResize, () =>
    computeScale(size),
  );
  return (
    <div
      className="phone"
      style={{width: size.width * scale, height: size.height * scale}}>
      <iframe
        key={state.processId}
        title="Phone"
        src="/phone.html"
        style={{...size, scale: String(scale)}}
      />
    </div>
  );
}
