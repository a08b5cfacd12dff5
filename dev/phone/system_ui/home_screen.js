import CakeIcon from 'react-native-heroicons/outline/CakeIcon';
import {openApp} from '../../device/actions';
import appIconUrl from './app_icon.svg';

export function HomeScreen({device}) {
  return (
    <div className="app home-screen">
      <time>9:41</time>
      <nav>
        <button onClick={() => openApp(device, 'perch')}>
          <img className="launcher-icon" src={appIconUrl} alt="" />
          Perch
        </button>
        <button onClick={() => openApp(device, 'recipes')}>
          <span className="launcher-icon">
            <CakeIcon size={28} />
          </span>
          Recipes
        </button>
      </nav>
    </div>
  );
}
