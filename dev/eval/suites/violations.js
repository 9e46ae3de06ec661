// Judges every tracked vehicle of each labelled drive. The full run repeats the short drives
// mirrored, smaller and coarsely re-encoded, since a result that rests on exact pixels is luck.
import {basename} from 'node:path';
import {analyseVideo} from '../../engine/analyseVideo.js';
import {ffmpeg, X264} from '../../measuring/ffmpeg.js';
import {labelledFiles} from '../../measuring/labelledFiles.js';
import {withEngine} from '../../measuring/withEngine.js';
import {scoreRoadPhotos} from '../violations/roadPhotos.js';

const KINDS = {solidLineCrossing: 'lane', redLight: 'redLight'};
const LABEL_SLACK_SEC = 0.5;
const SHORT_SEC = 10;
const QUICK_SEC = 7.5;
const VARIANTS = {
  mirrored: ['-vf', 'hflip', '-crf', 20],
  rescaled: ['-vf', 'scale=trunc(iw/3)*2:-2', '-crf', 20],
  reencoded: ['-crf', 32],
};
// With so few labelled events, one lost track moves the share by a quarter.
const MIN_FOUND_SHARE = 0.5;

const violationsOf = ({events}) => events.filter(({kind, ego}) => KINDS[kind] && !ego);

/** Each accusation can answer for one labelled event; any other is false. */
function scoreEvents(runs) {
  const score = {labelled: 0, found: 0, missed: [], falseAccusations: []};
  for (const {clip, findings} of runs) {
    const accusations = findings.filter(({kind}) => kind !== 'none');
    const name = ({kind, fromSec}) => `${clip.file}: ${kind} at ${fromSec} s`;
    for (const label of violationsOf(clip)) {
      const index = accusations.findIndex(
        ({kind, sec}) =>
          kind === KINDS[label.kind] &&
          sec >= label.fromSec - LABEL_SLACK_SEC &&
          sec <= label.toSec + LABEL_SLACK_SEC,
      );
      score.labelled++;
      if (index < 0) score.missed.push(name(label));
      else score.found += accusations.splice(index, 1).length;
    }
    score.falseAccusations.push(...accusations.map(name));
  }
  return {clips: runs.length, verdicts: runs.flatMap(({findings}) => findings).length, ...score};
}

function scoreChips(runs) {
  const labelled = runs.flatMap(({clip}) => clip.plates).length;
  const missed = runs.flatMap(({clip, plates}) =>
    clip.plates.filter(text => !plates.includes(text)),
  );
  return {labelled, exact: labelled - missed.length, missed};
}

async function scoreDrives(clips, {engine, scratch, quick}) {
  const runs = [];
  for (const clip of clips) runs.push({clip, ...(await analyseVideo(engine, clip.path))});
  const figures = {chips: scoreChips(runs), events: scoreEvents(runs)};

  for (const [name, filter] of quick ? [] : Object.entries(VARIANTS)) {
    const changed = [];
    for (const clip of clips.filter(({durationSec}) => durationSec <= SHORT_SEC)) {
      const path = scratch(`${name}-${basename(clip.file)}`);
      await ffmpeg('-i', clip.path, '-an', X264, filter, path);
      changed.push({clip, ...(await analyseVideo(engine, path, ['vehicles']))});
    }
    figures[name] = scoreEvents(changed);
  }
  return figures;
}

export default async function violations({dir, quick}) {
  const clips = labelledFiles(dir, 'drives').filter(
    ({durationSec}) => !quick || durationSec <= QUICK_SEC,
  );
  const road = await scoreRoadPhotos(dir);
  if (clips.length === 0) return road ? {road} : null;
  return {
    ...(await withEngine({}, (engine, scratch) => scoreDrives(clips, {engine, scratch, quick}))),
    road,
  };
}

export function floors({events, road, ...figures}) {
  const isUnder = ({count, of}, share) => count < share * of;
  return [
    ...[events, ...Object.keys(VARIANTS).map(name => figures[name])]
      .flatMap(score => score?.falseAccusations ?? [])
      .map(text => `false accusation in ${text}`),
    events?.found < MIN_FOUND_SHARE * events?.labelled &&
      `only ${events.found} of ${events.labelled} events are found`,
    road && isUnder(road.lineEdgesFound, 0.6) && 'under 60% of lane lines are found',
    road && isUnder(road.redLampsRight, 0.6) && 'under 60% of red lamps are traffic lights',
  ].filter(Boolean);
}
