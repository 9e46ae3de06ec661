// Plays each labelled drive through the live path at 60 km/h. The full run repeats that with other
// pictures and frame rates, since a result that rests on exact pixels is luck.
import {warnVideo} from '../../engine/warnVideo.js';
import {ffmpeg, X264} from '../../measuring/ffmpeg.js';
import {labelledFiles} from '../../measuring/labelledFiles.js';
import {withEngine} from '../../measuring/withEngine.js';

const QUICK_SEC = 10;
const VARIANTS = {
  original: {},
  mirrored: {filter: 'scale=960:-2,hflip'},
  rescaled: {filter: 'scale=480:-2'},
  portrait: {filter: 'scale=640:-2,crop=360:ih,pad=360:640:0:-1'},
  uneven3: {fps: 3, unevenness: 0.6},
  uneven15: {fps: 15, unevenness: 0.6},
  early: {early: true},
};

const approachOf = ({events}) => events.find(({kind}) => kind === 'rapidApproach');
// Another kind of crash may or may not deserve an alert.
const isScored = clip => approachOf(clip) || clip.collisionSec === undefined;

function score(runs) {
  const result = {secondsLeft: {}, missed: [], quietSec: 0, falseAlerts: []};
  for (const {clip, alerts} of runs) {
    const approach = approachOf(clip);
    if (approach) {
      const left =
        (clip.collisionSec ?? approach.toSec) - alerts.find(sec => sec >= approach.fromSec);
      if (left > 0) result.secondsLeft[clip.file] = Math.round(10 * left) / 10;
      else result.missed.push(clip.file);
    } else result.quietSec += Math.round(clip.durationSec);
    const unfounded = alerts.filter(sec => !(sec >= approach?.fromSec));
    result.falseAlerts.push(...unfounded.map(sec => `${clip.file} at ${sec} s`));
  }
  return result;
}

export default async function warning({dir, quick, variants = Object.keys(VARIANTS)}) {
  const clips = labelledFiles(dir, 'drives').filter(
    clip => isScored(clip) && (!quick || clip.durationSec <= QUICK_SEC),
  );
  if (clips.length === 0) return null;
  return withEngine({workers: 1}, async (engine, scratch) => {
    const figures = {};
    for (const name of quick ? ['original'] : variants) {
      const {filter, ...options} = VARIANTS[name];
      const runs = [];
      for (const clip of clips) {
        const path = filter ? scratch(`${name}-${runs.length}.mp4`) : clip.path;
        if (filter) await ffmpeg('-i', clip.path, '-an', '-vf', filter, X264, path);
        runs.push({clip, alerts: await warnVideo(engine, path, {kmh: 60, ...options})});
      }
      figures[name] = score(runs);
    }
    return figures;
  });
}

// The earlier alert is meant to speak up in some lawful driving.
export const floors = figures =>
  Object.entries(figures).flatMap(([name, {missed, falseAlerts}]) => [
    ...missed.map(file => `${name}: no alert in time in ${file}`),
    ...(name === 'early' ? [] : falseAlerts.map(where => `${name}: false alert in ${where}`)),
  ]);
