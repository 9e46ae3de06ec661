// The first pass over a video: from its frames to the tracks of what is in them.
import {findObjects} from '../detection/findObjects.js';
import {clamp} from '../geometry.js';
import {createFaceWatcher} from './faceWatcher.js';
import {createObjectWatcher} from './objectWatcher.js';
import {createPlateWatcher} from './plateWatcher.js';
import {settlePlates} from './settlePlates.js';
import {stopsOf} from './stops.js';

// At a third of its size, a vehicle near enough for its plate to be read is still found. Every
// other survey is coarser, which is enough to keep hold of it.
const objectSurveyOf = ({width, height}, turn) => ({
  size: clamp(Math.max(width, height) / (turn % 2 ? 5 : 3), 416, 960),
  minScore: 0.25,
});
// The rest of the progress bar is for reading the plates that are still in view at the end.
const FRAMES_SHARE = 0.97;

export async function scanTracks(video, {find, fromSec = 0, toSec}, job) {
  const wants = (...kinds) => kinds.some(kind => find.includes(kind)) || null;
  const vehicles = wants('plates', 'vehicles') && createObjectWatcher('vehicle', video);
  const persons = wants('persons') && createObjectWatcher('person', video);
  const plates = wants('plates') && createPlateWatcher(vehicles.tracker, video, job);
  const faces = wants('faces') && createFaceWatcher();
  const trackers = [vehicles, persons, plates, faces].filter(Boolean).map(({tracker}) => tracker);

  let turn;
  const survey = (picture, {startsShot}) =>
    job.stage('survey', async () => {
      turn = startsShot ? 0 : turn + 1;
      const finding = findObjects(picture, objectSurveyOf(video, turn));
      const [objects, texts, heads] = await Promise.all([
        finding,
        plates?.survey(picture, turn, finding),
        faces?.survey(picture, turn, finding),
      ]);
      return {objects, texts, heads};
    });

  const lengthSec = Math.min(toSec ?? Infinity, video.durationSec) - fromSec;
  for await (const stop of stopsOf(video, {fromSec, toSec}, survey)) {
    const frame = stop.frames.at(-1);
    await job.stage('follow', () => {
      for (const each of stop.frames) trackers.forEach(tracker => tracker.advance(each));
    });
    const found = await stop.survey;
    if (found) [vehicles, persons].forEach(watcher => watcher?.observe(found.objects));
    await job.stage('look', () =>
      Promise.all([
        plates?.inspect(stop.picture, frame, found?.texts),
        faces?.inspect(stop.picture, found?.heads),
      ]),
    );
    job.signal.throwIfAborted();
    job.progress((FRAMES_SHARE * (frame.sec - fromSec)) / lengthSec);
  }

  trackers.forEach(tracker => tracker.endAll());
  const plateFragments = (await plates?.finish()) ?? [];
  return [
    ...settlePlates(plateFragments, vehicles?.finish() ?? [], video),
    ...[faces, persons].flatMap(watcher => watcher?.finish() ?? []),
  ];
}
