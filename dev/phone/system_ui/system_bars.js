import Battery100Icon from 'react-native-heroicons/outline/Battery100Icon';
import WifiIcon from 'react-native-heroicons/outline/WifiIcon';
import {openApp} from '../../device/actions';

function BarContent({className}) {
  return (
    <div className={`bar-content ${className}`} aria-hidden>
      <span>9:41</span>
      <WifiIcon size={16} strokeWidth={2} />
      <Battery100Icon size={20} />
    </div>
  );
}

export function SystemBars({device, state}) {
  return (
    <>
      {/* Two blended layers keep the bars legible on any content. */}
      <BarContent className="inverted" />
      <BarContent className="desaturated" />
      <button
        className="status-bar"
        aria-label="Status bar"
        onClick={() => device.setState({isShadeOpen: !state.isShadeOpen})}
      />
      <button
        className="gesture-bar"
        aria-label="Gesture bar"
        onClick={() => openApp(device, 'home')}
      />
    </>
  );
}
