// Blurs each drive that has labelled plates, then reads every frame of the export.
// A leak is a frame on which a labelled plate, or four of its characters in a row, is still read.
import {plateKey} from '@kerbsight/engine/detection/plateGrammar.js';
import {boxAt, trackSpan} from '@kerbsight/engine/tracking/trackBoxes.js';
import {mkdir, readdir, readFile, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {ffmpeg} from '../../measuring/ffmpeg.js';
import {labelledFiles} from '../../measuring/labelledFiles.js';
import {openModelPage} from '../../measuring/openModelPage.js';
import {withEngine} from '../../measuring/withEngine.js';

const READER = join(import.meta.dirname, '../frameReaderPage.js');
const FRAMES_AT_ONCE = 3;
const TELLING_RUN = 4;
const QUICK = {maxSeconds: 9, clips: 3, framesPerClip: 40};
// The same reading of the original shows that the check can see a leak.
const CONTROL_FRAMES = {full: 10, quick: 4};
const BEYOND_TRACK_SEC = 1;
const MIN_NAMED_SHARE = 0.7;

function givesAway(text, plate) {
  const key = plateKey(plate);
  const starts = Array.from({length: key.length - TELLING_RUN + 1}, (_, start) => start);
  return starts.some(start => plateKey(text).includes(key.slice(start, start + TELLING_RUN)));
}

const textsIn = ({tracks}) => tracks.flatMap(({text}) => text ?? []);

/** Where the scan's listed plates are, and where each began or ended a moment away. */
const plateBoxesAt = ({tracks}, sec) =>
  tracks
    .filter(({text}) => text)
    .flatMap(track => {
      const {fromSec, toSec} = trackSpan(track);
      const span = {fromSec: fromSec - BEYOND_TRACK_SEC, toSec: toSec + BEYOND_TRACK_SEC};
      return boxAt({...track, ...span}, sec) ?? [];
    });

/** Reads every `step`th frame. Resolves to how many were read, and those that show a plate. */
async function readFrames(reader, video, {plates, boxesOn, step, folder}) {
  await mkdir(folder);
  const select = ['-vf', `select=not(mod(n\\,${step}))`, '-fps_mode', 'passthrough'];
  await ffmpeg('-i', video, select, '-q:v', 1, '-qmin', 1, join(folder, '%06d.jpg'));
  const files = (await readdir(folder)).sort();
  const showing = [];
  const queue = files.entries();
  async function readQueued() {
    for (const [index, file] of queue) {
      const base64 = await readFile(join(folder, file), 'base64');
      const boxes = boxesOn(index * step);
      const texts = await reader.evaluate(frame => window.readFrame(...frame), [base64, boxes]);
      const text = texts.find(read => plates.some(plate => givesAway(read, plate)));
      if (text) showing.push({frame: index * step, text});
    }
  }
  await Promise.all(Array.from({length: FRAMES_AT_ONCE}, readQueued));
  await rm(folder, {recursive: true});
  return {count: files.length, showing};
}

async function measure({file, path, plates}, {detector, media}, {scratch, quick, reader}) {
  const scan = await detector.scanVideo(path, {find: ['plates']});
  const outputUri = scratch('blurred.mp4');
  const {frames} = await media.exportMasked(path, {tracks: scan.tracks, outputUri});
  const read = (video, count) =>
    readFrames(reader, video, {
      plates,
      boxesOn: frame => plateBoxesAt(scan, (frame * scan.durationSec) / frames),
      step: Math.ceil(frames / count),
      folder: scratch('frames'),
    });
  const blurred = await read(outputUri, quick ? QUICK.framesPerClip : frames);
  const control = await read(path, CONTROL_FRAMES[quick ? 'quick' : 'full']);
  const texts = [...new Set(textsIn(scan))];
  const isAmong = list => text => list.some(other => plateKey(other) === plateKey(text));
  return {
    blurred,
    control,
    leaks: blurred.showing.map(leak => ({file, ...leak})),
    unnamed: plates.filter(plate => !isAmong(texts)(plate)),
    otherTexts: texts.filter(text => !isAmong(plates)(text)),
  };
}

export default async function leaks({dir, quick}) {
  const labelled = labelledFiles(dir, 'drives').filter(({plates}) => plates.length);
  const short = labelled.filter(({durationSec}) => durationSec <= QUICK.maxSeconds);
  const clips = quick ? short.slice(0, QUICK.clips) : labelled;
  if (!clips.length) return null;
  const results = [];
  await withEngine({}, async (engine, scratch) => {
    const reader = await openModelPage(engine.browser, READER, scratch('reader'));
    for (const clip of clips) results.push(await measure(clip, engine, {scratch, quick, reader}));
  });
  const total = count => results.reduce((sum, result) => sum + count(result), 0);
  const plates = clips.flatMap(clip => clip.plates).length;
  const unnamed = results.flatMap(result => result.unnamed);
  return {
    clips: clips.length,
    framesRead: total(({blurred}) => blurred.count),
    leaks: results.flatMap(result => result.leaks),
    originalFramesRead: total(({control}) => control.count),
    originalFramesShowing: total(({control}) => control.showing.length),
    plates,
    namedExactly: plates - unnamed.length,
    unnamed,
    otherTexts: results.flatMap(result => result.otherTexts),
  };
}

export const floors = figures =>
  [
    figures.leaks.length > 0 && `${figures.leaks.length} blurred frames show a labelled plate`,
    figures.originalFramesShowing === 0 && 'no plate was read in the originals either',
    figures.namedExactly < MIN_NAMED_SHARE * figures.plates &&
      `only ${figures.namedExactly} of ${figures.plates} plates are named exactly`,
  ].filter(Boolean);
