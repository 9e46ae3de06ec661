// Follows a hand-drawn box from the frame it was drawn on, backwards and forwards, by its pixels.
import {grow} from '../geometry.js';
import {openVideo} from '../media/openVideo.js';
import {createFollower} from '../tracking/follower.js';
import {isGone} from '../tracking/path.js';
import {RULES as PLATE_RULES} from '../tracking/plateWatcher.js';
import {samplesOf} from '../tracking/samples.js';
import {snapshotsOf} from '../tracking/snapshots.js';

// A box as flat as a plate holds too few rows to judge its size by, so it takes in its surroundings.
const FLAT_ASPECT = 2.5;
const RULES = {
  regionOf: box => (box.w > FLAT_ASPECT * box.h ? PLATE_RULES.regionOf(box) : grow(box, 1.15)),
  minWidth: 4,
};
// Video only decodes forwards, so going back takes a stretch at a time. Each second costs 9 MB.
const STRETCH_SEC = 6;

async function* greyFrames(video, range) {
  for await (const {grey, close} of snapshotsOf(video, range)) {
    close();
    yield grey;
  }
}

async function* greyFramesBackwards(video, {fromSec, toSec}) {
  let earliestSec = toSec;
  for (let endSec = toSec; endSec > fromSec; endSec -= STRETCH_SEC) {
    const stretch = [];
    const range = {fromSec: Math.max(fromSec, endSec - STRETCH_SEC), toSec: endSec};
    for await (const frame of greyFrames(video, range)) {
      if (frame.sec < earliestSec) stretch.unshift(frame);
    }
    earliestSec = stretch.at(-1)?.sec ?? earliestSec;
    yield* stretch;
  }
}

/** Resolves to the samples of the box's track. */
export default async function followBox({uri, box, sec, fromSec = 0, toSec}, job) {
  const video = await openVideo(uri, job);
  const endSec = Math.min(toSec ?? Infinity, video.durationSec);
  let doneSec = 0;

  async function follow(start, frames) {
    const follower = createFollower(start, box, RULES);
    const path = [];
    for await (const frame of frames) {
      if (frame.sec > Math.max(sec, endSec)) break;
      doneSec += Math.abs(frame.sec - (path.at(-1) ?? start).sec);
      job.progress(doneSec / (endSec - fromSec));
      path.push(follower.step(frame));
      if (isGone(path.at(-1).box, frame, RULES)) break;
    }
    return path;
  }

  try {
    const onwards = greyFrames(video, {fromSec: sec});
    const {value: start} = await onwards.next();
    const after = await follow(start, onwards);
    const before = await follow(start, greyFramesBackwards(video, {fromSec, toSec: start.sec}));
    return samplesOf([...before.reverse(), {sec: start.sec, box}, ...after]);
  } finally {
    video.close();
  }
}
