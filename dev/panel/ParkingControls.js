import {useDevice} from '../controls';
import {HOME_POSITION} from '../homePosition';
import {useParking} from '../parkingControls';
import {Choice, Group, Toggle} from './fields';

const PLACES = {
  'Montevideo, centre': HOME_POSITION,
  'Montevideo, Pocitos': {lat: -34.9105, lng: -56.1503},
  Hangzhou: {lat: 30.2575, lng: 120.1675},
};

export default function ParkingControls() {
  const position = useDevice(device => device.position);
  return (
    <Group title="Parking">
      <label>
        Position
        <select
          aria-label="Position"
          value={
            Object.keys(PLACES).find(
              name => PLACES[name].lat === (position ?? HOME_POSITION).lat,
            ) ?? ''
          }
          onChange={event => useDevice.setState({position: PLACES[event.target.value]})}>
          {Object.keys(PLACES).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <Choice
        store={useParking}
        name="platform"
        label="Map links for"
        options={{ios: 'iOS', android: 'Android'}}
      />
      <Toggle store={useParking} name="amap" label="Amap installed" />
      <Toggle store={useParking} name="baidu" label="Baidu Maps installed" />
      <Toggle store={useParking} name="google" label="Google Maps installed" />
    </Group>
  );
}
