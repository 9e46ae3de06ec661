// Scores what the heuristics observe in single labelled photos: lane paint and signal lamps.
import {centre, contains, pad} from '@kerbsight/engine/geometry.js';
import {observeFrame} from '@kerbsight/engine/violations/observe/observeFrame.js';
import {strokeAt} from '@kerbsight/engine/violations/observe/strokes.js';
import {buildScene} from '@kerbsight/engine/violations/scene/buildScene.js';
import {findSignals} from '@kerbsight/engine/violations/scene/signals.js';
import {scaleBox, viewOf} from '@kerbsight/engine/violations/view.js';
import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import sharp from 'sharp';

// Labels trace the edges of the paint, and strokes its middle.
const LINE_SLACK = 8;
// A line that spans fewer rows is too far off, or too far aside, for anyone to be judged on it.
const MIN_LINE_ROWS = 60;

const tally = (items, test) => ({count: items.filter(test).length, of: items.length});

function runsAlong(stroke, points) {
  const y = (stroke.from + stroke.to) / 2;
  return points.slice(1).some(([x1, y1], index) => {
    const [x0, y0] = points[index];
    const share = (y - y0) / (y1 - y0);
    const slack = stroke.width / 2 + LINE_SLACK * Math.hypot(1, stroke.slope);
    return (
      share >= 0 && share <= 1 && Math.abs(x0 + share * (x1 - x0) - strokeAt(stroke, y)) <= slack
    );
  });
}

async function observePhoto(photo) {
  const view = viewOf(photo);
  const data = await sharp(photo.path)
    .resize(view.width, view.height)
    .ensureAlpha()
    .raw()
    .toBuffer();
  const labels = kind =>
    photo.objects
      .filter(object => object.kind === kind)
      .map(object => ({
        ...object,
        box: scaleBox(object.box, view.scale),
        points: object.points?.map(point => point.map(value => value * view.scale)),
      }));
  const [frame] = buildScene(
    [{sec: 0, ...observeFrame({...view, data}, labels('vehicle'))}],
    view,
  ).frames;
  const strokes = frame.lines.flatMap(line => line.strokes);
  const lights = labels('trafficLight').filter(
    ({colour}) => colour === 'red' || colour === 'green',
  );
  const isOn = (lamp, light) =>
    lamp.colour === light.colour && contains(pad(light.box, 3), centre(lamp.box));
  const asLamp = light => ({
    ...light,
    label: light,
    box: pad({...centre(light.box), w: 0, h: 0}, 2),
  });
  return {
    lines: labels('lane')
      .filter(({direction, box}) => direction === 'along' && box.h >= MIN_LINE_ROWS)
      .map(({points}) => strokes.some(stroke => runsAlong(stroke, points))),
    lights: findSignals({...frame, lamps: lights.map(asLamp)}, view).map(({colour, label}) => ({
      colour,
      isMatched: frame.lamps.some(lamp => isOn(lamp, label)),
    })),
    lamps: findSignals(frame, view).map(lamp => ({
      colour: lamp.colour,
      isMatched: lights.some(light => isOn(lamp, light)),
    })),
  };
}

function labelledRoads(folder) {
  const file = join(folder, 'labels.json');
  const photos = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [];
  const hasLanes = photos.some(({objects}) => objects?.some(({kind}) => kind === 'lane'));
  return hasLanes ? photos.map(photo => ({...photo, path: join(folder, photo.file)})) : [];
}

export async function scoreRoadPhotos(dir) {
  const seen = [];
  for (const photo of [join(dir, 'road'), dir].flatMap(labelledRoads)) {
    seen.push(await observePhoto(photo));
  }
  if (seen.length === 0) return undefined;
  const matched = (list, wanted) =>
    tally(
      seen.flatMap(photo => photo[list]).filter(({colour}) => colour === wanted),
      ({isMatched}) => isMatched,
    );
  return {
    photos: seen.length,
    lineEdgesFound: tally(
      seen.flatMap(({lines}) => lines),
      Boolean,
    ),
    redLightsFound: matched('lights', 'red'),
    redLampsRight: matched('lamps', 'red'),
    greenLightsFound: matched('lights', 'green'),
  };
}
