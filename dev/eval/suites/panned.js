// Does video find what a photo does? Pans a window over labelled photos, scans the result with the
// video defaults, and scores every frame beside the photo's own detections in the same window.
import {shareInside, wholePicture} from '@kerbsight/engine/geometry.js';
import {boxAt} from '@kerbsight/engine/tracking/trackBoxes.js';
import {ffmpeg, X264} from '../../measuring/ffmpeg.js';
import {labelledFiles} from '../../measuring/labelledFiles.js';
import {withEngine} from '../../measuring/withEngine.js';
import {scoreFaces, scorePlates} from '../scoring.js';

const FPS = 30;
const FRAMES = 45;
const WINDOW_SHARE = 0.8;
const SETS = {
  plates: {score: scorePlates, every: 4, quickEvery: 20},
  faces: {score: scoreFaces, every: 2, quickEvery: 10},
};
const MAX_POINTS_BEHIND = 5;

const even = value => 2 * Math.floor(value / 2);

/** The part of the photo on each frame: from its top left corner to its bottom right. */
function windowsOver({width, height}) {
  const [w, h] = [width, height].map(side => even(side * WINDOW_SHARE));
  const at = (room, frame) => even((room * frame) / (FRAMES - 1));
  return Array.from({length: FRAMES}, (_, n) => ({
    x: at(width - w, n),
    y: at(height - h, n),
    w,
    h,
  }));
}

function filmPan(photo, output) {
  const [{w, h}] = windowsOver(photo);
  const at = room => `2*floor(${room}*n/${FRAMES - 1}/2)`;
  const crop = `crop=${w}:${h}:${at(photo.width - w)}:${at(photo.height - h)}`;
  const filters = `loop=${FRAMES}:1,${crop},format=yuv420p`;
  return ffmpeg(['-r', FPS, '-i', photo.path], ['-vf', filters, '-frames:v', FRAMES], X264, output);
}

/** Each frame as a labelled photo, with the labels that are wholly in view. */
function framesOf(photo, scan) {
  const isVideo = scan.durationSec > 0;
  return windowsOver(photo).map(({x, y, w, h}, frame) => {
    const size = {width: w, height: h};
    const moved = ({box, ...rest}) => ({...rest, box: {...box, x: box.x - x, y: box.y - y}});
    const inView = ({box}) => shareInside(box, wholePicture(size));
    const detections = scan.tracks
      .filter(({kind}) => kind !== 'vehicle')
      .map(track => ({text: track.text, box: boxAt(track, isVideo ? frame / FPS : 0)}))
      .filter(({box}) => box)
      .map(found => (isVideo ? found : moved(found)));
    const objects = photo.objects.map(moved).filter(label => inView(label) > 0.99);
    return {...size, objects, detections: detections.filter(inView)};
  });
}

async function measure(photos, find, {detector}, film) {
  const [asPhoto, asVideo] = [[], []];
  for (const photo of photos) {
    await filmPan(photo, film);
    asPhoto.push(...framesOf(photo, await detector.scanPhoto(photo.path, {find: [find]})));
    asVideo.push(...framesOf(photo, await detector.scanVideo(film, {find: [find]})));
  }
  const {score} = SETS[find];
  return {photos: photos.length, photo: score(asPhoto), video: score(asVideo)};
}

export default async function panned({dir, quick}) {
  const samples = Object.entries(SETS)
    .map(([find, {every, quickEvery}]) => ({
      find,
      photos: labelledFiles(dir, find).filter((_, n) => n % (quick ? quickEvery : every) === 0),
    }))
    .filter(({photos}) => photos.length);
  if (!samples.length) return null;
  return withEngine({}, async (engine, scratch) => {
    const figures = {};
    for (const {find, photos} of samples) {
      figures[find] = await measure(photos, find, engine, scratch('pan.mp4'));
    }
    return figures;
  });
}

export const floors = ({plates, faces}) =>
  [
    [plates, 'found'],
    [faces, 'coveredFrom40px'],
  ]
    .filter(([set, name]) => set && set.video[name] < set.photo[name] - MAX_POINTS_BEHIND)
    .map(
      ([set, name]) => `${name} is ${set.video[name]} in video and ${set.photo[name]} in photos`,
    );
