import {useDevice} from '../controls';
import {Amount, Group, Toggle} from './fields';

export default function DeviceControls() {
  return (
    <>
      <Group title="Phone">
        <Amount store={useDevice} name="kmh" label="Speed (km/h)" min={0} max={250} step={5} />
        <Toggle store={useDevice} name="gps" label="GPS fix" />
        <Toggle store={useDevice} name="online" label="Network" />
        <Toggle store={useDevice} name="active" label="App in front" />
        <Amount store={useDevice} name="freeGb" label="Free space (GB)" min={0} step={0.5} />
      </Group>
      <Group title="Permissions">
        <Toggle store={useDevice} name="camera" label="Camera" />
        <Toggle store={useDevice} name="microphone" label="Microphone" />
        <Toggle store={useDevice} name="location" label="Location" />
        <Toggle store={useDevice} name="photos" label="Add to photos" />
      </Group>
    </>
  );
}
