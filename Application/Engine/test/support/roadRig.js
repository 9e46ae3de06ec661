// The real watcher and alert rule, on grey pictures of a road and with a detector whose boxes jitter.
import {clipTo, contains, intersection, pad, shareInside, union} from '../../geometry.js';
import {judgeFrame, UNWATCHED} from '../../live/alert.js';
import {createRoadWatcher} from '../../live/roadWatcher.js';
import {sceneFrame, SIZE} from './greyScene.js';
import {seededNoise} from './seededNoise.js';

const FOCAL = 512;
const CAMERA_HEIGHT = 1.3;
const CAR = {width: 1.8, height: 1.5, length: 4.3};
const LEAST_DETECTED_PIXELS = 18;
const BOX_JITTER = 0.06;

function boxOf(
  {x, z, width = CAR.width, height = CAR.height, length = CAR.length},
  {radius, aheadX},
) {
  const faceAt = depth => ({
    x: aheadX + (FOCAL * (x - width / 2 + depth ** 2 / (2 * radius))) / depth,
    y: SIZE.height / 2 + (FOCAL * (CAMERA_HEIGHT - height)) / depth,
    w: (FOCAL * width) / depth,
    h: (FOCAL * height) / depth,
  });
  return union(faceAt(z), faceAt(z + length));
}

function paintLane({levels: [grey], scale}, view, objects) {
  for (let row = grey.height / 2 + 6; row < grey.height; row++) {
    const y = row / scale;
    const z = (FOCAL * CAMERA_HEIGHT) / (y - SIZE.height / 2);
    const lines = [-1.75, 1.75].map(x => boxOf({x, z, width: 0.2, length: 0}, view));
    for (let column = 0; column < grey.width; column++) {
      const x = column / scale;
      if (objects.some(({box}) => contains(box, {x, y}))) continue;
      grey.data[row * grey.width + column] = lines.some(line => x > line.x && x < line.x + line.w)
        ? 230
        : 80;
    }
  }
}

/**
 * Resolves to {alerts, leadIds}. `vehiclesAt(sec)` lists {x, z, width?, height?, length?, label?}, in metres
 * from the camera along the road. `radius` bends the road, `askew` turns the mount by that many
 * pixels, `painted` draws our lane's lines, and `coverAt(sec)` may give a box that hides what is behind it.
 */
export async function driveRig(vehiclesAt, options = {}) {
  const {seconds = 6, fps = 5, radius = Infinity, askew = 0, seed = 1, early, coverAt} = options;
  const noise = seededNoise(seed);
  const watcher = createRoadWatcher(SIZE);
  const [alerts, leadIds] = [[], new Set()];
  let state = UNWATCHED;
  for (let sec = 0; sec < seconds; sec += (1 + 0.4 * noise()) / fps) {
    const steering = 3 * Math.sin(1.7 * sec + seed);
    const view = {radius, aheadX: SIZE.width / 2 + askew + steering};
    const vehicles = vehiclesAt(sec)
      .map((vehicle, index) => ({...vehicle, seed: index + 2, box: boxOf(vehicle, view)}))
      .filter(({z}) => z > 2 && z < 90)
      .sort((a, b) => b.z - a.z);
    const cover = coverAt?.(sec);
    const objects = cover ? [...vehicles, {box: cover, seed: 99}] : vehicles;
    const isInSight = ({box}, index) =>
      objects.slice(index + 1).every(nearer => shareInside(box, nearer.box) < 0.6);
    const jittered = box => pad(box, BOX_JITTER * box.w * noise(), BOX_JITTER * box.h * noise());
    const findObjects = async ({region, size}) =>
      vehicles
        .filter(isInSight)
        .map(({box, label = 'car'}) => ({
          kind: 'vehicle',
          label,
          box: clipTo(intersection(jittered(box), region), SIZE),
        }))
        .filter(({box}) => (Math.sqrt(box.w * box.h) * size) / region.w > LEAST_DETECTED_PIXELS);
    const frame = sceneFrame(sec, {objects, pan: {x: steering, y: 0}});
    if (options.painted) paintLane(frame, view, objects);
    const lead = await watcher.step(frame, findObjects);
    state = judgeFrame(state, {sec, lead, fix: {sec, kmh: 50}, early});
    if (state.alert) alerts.push(sec);
    if (lead) leadIds.add(lead.id);
  }
  return {alerts, leadIds: [...leadIds]};
}

/** Cars `x` metres to our side and `spacing` apart, which we close on at `speed` metres a second. */
export const rowOfCars =
  ({x, speed, spacing = 7, first = 12}) =>
  sec =>
    Array.from({length: 30}, (_, index) => ({x, z: first + spacing * index - speed * sec}));
