import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';

import { useObservableValue } from '../useObservableValue';
import { deviceControls } from './deviceControls';

export function SystemBars() {
  const isOnline = useObservableValue(deviceControls.isOnline);
  return (
    <>
      <div className="status-bar" aria-hidden>
        {isOnline ? <Wifi size={18} /> : <Plane size={18} />}
        <BatteryFull size={24} />
      </div>
      <div className="home-bar" />
    </>
  );
}
