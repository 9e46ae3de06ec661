import {FEED_FILE_URI, useCamera} from '../camera/cameraControls';
import {SCENARIOS} from '../drive/scenarios';
import {writeWhole} from '../services/opfs';
import {Amount, Choice, Group, Toggle, Trigger} from './fields';

const FEEDS = {drive: 'Simulated drive', file: 'Video file', webcam: 'Webcam'};
const FAULTS = {none: 'None', error: 'Camera error', stall: 'Stall', call: 'Phone call'};
const EXTENSIONS = {mp4: '.mp4 (Android)', mov: '.mov (iOS)'};
const SCENARIO_LABELS = Object.fromEntries(
  Object.entries(SCENARIOS).map(([name, {label}]) => [name, label]),
);

async function chooseFile({target}) {
  if (target.files.length === 0) return;
  await writeWhole(FEED_FILE_URI, target.files[0]);
  useCamera.setState({fileChosenAt: Date.now()});
}

export default function CameraControls() {
  const feed = useCamera(values => values.feed);
  return (
    <>
      <Group title="Camera">
        <Choice store={useCamera} name="feed" label="Feed" options={FEEDS} />
        {feed === 'drive' && (
          <Choice store={useCamera} name="scenario" label="Scenario" options={SCENARIO_LABELS} />
        )}
        {feed === 'file' && (
          <input type="file" accept="video/*" aria-label="Video file" onChange={chooseFile} />
        )}
        <Toggle store={useCamera} name="frozen" label="Freeze the picture" />
        <Amount store={useCamera} name="fps" label="Frames a second" min={5} max={30} step={5} />
        <Amount store={useCamera} name="pictureMs" label="Picture time (ms)" min={0} step={50} />
        <Choice store={useCamera} name="fault" label="Fault" options={FAULTS} />
      </Group>
      <Group title="Recorder">
        <Amount store={useCamera} name="segmentSec" label="Segment (s)" min={2} max={180} />
        <Choice store={useCamera} name="extension" label="Files" options={EXTENSIONS} />
        <Amount store={useCamera} name="batteryPercent" label="Battery (%)" min={0} max={100} />
        <Toggle store={useCamera} name="charging" label="Charging" />
        <Trigger store={useCamera} name="impacts" label="Impact" />
      </Group>
    </>
  );
}
