import {useCamera} from '../camera/cameraControls';
import {useDevice} from '../controls';
import {useGimbal, useMotors} from '../gimbal/gimbalControls';
import {Choice, Group, Toggle} from './fields';

const LINKS = {
  connected: 'Connected',
  searching: 'Off or undocked',
  failed: 'Not responding',
  unsupported: 'Phone not supported',
};

function Play({scenario, kmh, children}) {
  const play = () => {
    useCamera.setState({feed: 'drive', scenario, frozen: false, fileChosenAt: Date.now()});
    if (kmh) useDevice.setState({kmh, gps: true});
  };
  return (
    <button type="button" onClick={play}>
      {children}
    </button>
  );
}

export default function GimbalControls() {
  const {pan, tilt, turning} = useMotors();
  return (
    <>
      <Group title="Slow-vehicle warning">
        <Play scenario="closing" kmh={40}>
          Close on a slow car (alerts)
        </Play>
        <Play scenario="hardBraking" kmh={72}>
          Car ahead brakes hard (alerts)
        </Play>
        <Play scenario="passingQueue" kmh={40}>
          Pass a queue (silent)
        </Play>
      </Group>
      <Group title="Gimbal">
        <Choice store={useGimbal} name="link" label="Gimbal" options={LINKS} />
        <Toggle store={useGimbal} name="reversed" label="Motors turn the other way" />
        <Play scenario="strolling">Show people to follow</Play>
        <p>
          Pan {pan}°, tilt {tilt}°, motors {turning ? 'turning' : 'stopped'}
        </p>
      </Group>
    </>
  );
}
