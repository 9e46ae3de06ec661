import {useState} from 'react';
import {createControls} from '../controls';
import AccountControls from './AccountControls';
import CameraControls from './CameraControls';
import DeviceControls from './DeviceControls';
import EventLog from './EventLog';
import {Choice, Group, Toggle} from './fields';
import GimbalControls from './GimbalControls';
import ParkingControls from './ParkingControls';
import './workbench.css';

const SIZES = {
  '360x640': '360 × 640',
  '390x780': '390 × 780',
  '430x932': '430 × 932',
};

const useFrame = createControls('frame', {size: '390x780', landscape: false});

/** The app in a phone-sized frame, beside the panel that plays the phone's hardware. */
export default function Workbench() {
  const {size, landscape} = useFrame();
  const [launches, setLaunches] = useState(0);
  const sides = size.split('x').map(Number);
  const [width, height] = landscape ? sides.reverse() : sides;
  return (
    <div className="workbench">
      <iframe
        key={launches}
        title="Kerbsight"
        name="app"
        src="/?app"
        allow="camera; microphone; clipboard-write"
        style={{width, height}}
      />
      <aside aria-label="Dev panel">
        <Group title="Frame">
          <Choice store={useFrame} name="size" label="Size" options={SIZES} />
          <Toggle store={useFrame} name="landscape" label="Landscape" />
          <button type="button" onClick={() => setLaunches(launches + 1)}>
            Kill and restart the app
          </button>
        </Group>
        <CameraControls />
        <DeviceControls />
        <GimbalControls />
        <AccountControls />
        <ParkingControls />
        <EventLog />
      </aside>
    </div>
  );
}
