// A scan loses a vehicle as it gets small, often just before it shows whether it stops or drives
// on. One that is lost past a stop line under a red light is followed a little further.
import followBox from '../jobs/followBox.js';
import {boxAt} from '../tracking/trackBoxes.js';
import {judgeVehicle} from './judge/judgeVehicle.js';
import {redThroughout} from './judge/redLight.js';
import {best} from './numbers.js';
import {buildScene, pathOf} from './scene/buildScene.js';
import {readAgainstStopLine} from './scene/stopReadings.js';
import {lookTimes, scaleBox} from './view.js';

const FOLLOW_SEC = 2;
const MIN_PROGRESS_M = 4;

function isLostUnderRed({stopLines, signals}, path) {
  const last = path.at(-1);
  const isPassing = readings =>
    readings.some(({clearM, isOnOurWay}) => clearM < 0 && isOnOurWay) &&
    readings.at(-1).pastM > Math.max(0, readings[0].pastM + MIN_PROGRESS_M);
  return (
    !last.isCutAtSide &&
    Boolean(redThroughout(signals, last.sec - 1, last.sec)) &&
    stopLines.some(line => isPassing(readAgainstStopLine(path, line)))
  );
}

/** The red-light findings that come from following the vehicle beyond the end of `scene`. */
export async function followOn({uri, video, observer}, scene, tracks, job) {
  const track = best(tracks, ({toSec}) => toSec);
  const path = track ? pathOf(scene, track.id) : [];
  if (path.length === 0 || !isLostUnderRed(scene, path)) return [];

  const {sec, box, label} = path.at(-1);
  const {view} = scene;
  const toSec = Math.min(video.durationSec, sec + FOLLOW_SEC);
  const start = {uri, box: scaleBox(box, 1 / view.scale), sec, fromSec: sec, toSec};
  const samples = await followBox(start, {...job, progress() {}});
  const later = (await observer.observe(lookTimes(sec, samples.at(-1).sec).slice(1))).map(
    frame => ({
      ...frame,
      vehicles: [
        {id: track.id, label, box: scaleBox(boxAt({samples}, frame.sec), view.scale)},
        ...frame.vehicles,
      ],
    }),
  );
  return judgeVehicle(buildScene([...scene.frames, ...later], view), [{...track, toSec}]).filter(
    finding => finding.kind === 'redLight' && finding.sec <= track.toSec,
  );
}
