// Tracks faces, and drops the tracks that later looks do not bear out.
import {confirmFace} from '../detection/findFaces.js';
import {cluster} from '../detection/merge.js';
import {grow, overlap, shareInside} from '../geometry.js';
import {widenWhereUnsure} from './path.js';
import {samplesOf} from './samples.js';
import {surveyFaces} from './surveyFaces.js';
import {boxOf, createTracker, isHeld, secSeen} from './tracker.js';

const SMALL_GREY_PIXELS = 34;
const UNSEEN_SEC = 2.5;
const RULES = {
  // A small head has too few pixels to outweigh its background, so its shoulders help.
  regionOf: (box, {scale}) =>
    box.h * scale < SMALL_GREY_PIXELS
      ? {...box, y: box.y + 0.2 * box.h, h: 2.4 * box.h}
      : grow(box, 1.1),
  minWidth: 8,
  lostSec: 0.5,
  // A head that turns away or bows is still masked, as long as its pixels hold.
  patience: track =>
    track.path.at(-1).sec - secSeen(track) > UNSEEN_SEC ? 0 : 2 + track.evidence / 2,
  coverBoth: true,
  matchParts: true,
};
const SAME_FACE = 0.3;
const CLEAR_SCORE = 0.6;
// A face is expected where its track is, so a fainter one will do.
const TRACKED_SCORE = 0.25;
const EVIDENCE = {clear: 4, doubtful: 1, perClearNeighbour: 0.5, perLook: 0.45, enough: 4};
const FLUKE_DENIALS = 4;
const MAX_NEIGHBOURS = 3;

const isSame = (a, b) => overlap(a.box, b.box) > SAME_FACE;

const isClear = ({score}) => score >= CLEAR_SCORE;

/** A coarse pass draws a small face several times too large, and a fine one takes an ear for a face. */
const isEcho = (one, faces) =>
  faces
    .filter(face => face !== one && isClear(face))
    .some(({box}) =>
      box.w < 0.7 * one.box.w
        ? shareInside(box, one.box) > 0.8
        : !isClear(one) && shareInside(one.box, grow(box, 1.4)) > 0.8,
    );

/** On an empty road a doubtful face is mostly a wheel. In a crowd it is mostly a face. */
const evidenceOf = (face, clearCount) =>
  isClear(face)
    ? EVIDENCE.clear
    : EVIDENCE.doubtful + EVIDENCE.perClearNeighbour * Math.min(MAX_NEIGHBOURS, clearCount);

const isBorneOut = ({evidence, looks, sightings, denials}) =>
  (sightings > 1 || denials < FLUKE_DENIALS) &&
  evidence >= Math.min(EVIDENCE.enough, EVIDENCE.perLook * (looks + 1.5));

export function createFaceWatcher() {
  const finished = [];

  const tracker = createTracker(RULES, track => {
    if (!isBorneOut(track)) return;
    const samples = samplesOf(widenWhereUnsure(track));
    finished.push({id: `face-${finished.length + 1}`, kind: 'face', samples});
  });

  async function inspect(picture, surveyed) {
    const due = tracker.tracks().filter(track => surveyed || (!isHeld(track) && isBorneOut(track)));
    const unseen = due.map(boxOf).filter(box => !surveyed?.some(face => isSame(face, {box})));
    const seen = await Promise.all(
      unseen.map(box => confirmFace(picture(), box, {minScore: TRACKED_SCORE})),
    );
    const faces = [...(surveyed ?? []), ...seen].filter(face => face?.box.w >= RULES.minWidth);
    const found = cluster(
      faces.filter(face => !isEcho(face, faces)),
      isSame,
    ).map(([best]) => best);
    const clearCount = found.filter(isClear).length;
    tracker
      .observe(found, track => due.includes(track))
      .forEach((track, index) => {
        track.evidence = (track.evidence ?? 0) + evidenceOf(found[index], clearCount);
      });
  }

  return {tracker, survey: surveyFaces, inspect, finish: () => finished};
}
