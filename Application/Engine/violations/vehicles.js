// The vehicles of a scan as a user thinks of them: one each, however many tracks it took.
// The app's chips and the measuring commands both ask here.
import {overlap} from '../geometry.js';
import {boxAt, trackSpan} from '../tracking/trackBoxes.js';
import {best, shareOf, splitWhere} from './numbers.js';
import {lookTimes, MIN_JUDGED_LOOKS, viewOf} from './view.js';

const SAME_VEHICLE_OVERLAP = 0.5;
// One vehicle passing behind another shares its box too, but only for a moment.
const MIN_TWIN_SEC = 0.8;
const MIN_JUDGED_WIDTH = 24;

/** Spans that touch or overlap, joined and in order. */
function mergeSpans(spans) {
  const merged = [];
  for (const span of [...spans].sort((a, b) => a.fromSec - b.fromSec)) {
    const last = merged.at(-1);
    if (last && span.fromSec <= last.toSec) last.toSec = Math.max(last.toSec, span.toSec);
    else merged.push({...span});
  }
  return merged;
}

/** The track, limited to a range; none of it if it lies outside. */
function within(track, {fromSec = 0, toSec = Infinity}) {
  const own = trackSpan(track);
  const span = {fromSec: Math.max(fromSec, own.fromSec), toSec: Math.min(toSec, own.toSec)};
  return span.fromSec <= span.toSec ? [{...track, ...span}] : [];
}

/** A track that carries two numbers in turn has slid to another vehicle. Each keeps its own part. */
function partCarrying(track, text, plates) {
  const carried = plates.filter(({vehicleId}) => vehicleId === track.id);
  const turns = splitWhere(carried, (a, b) => a.text !== b.text);
  return turns.flatMap((turn, index) =>
    turn[0].text === text
      ? within(track, {
          fromSec: index > 0 ? turn[0].fromSec : 0,
          toSec: index < turns.length - 1 ? Math.max(...turn.map(({toSec}) => toSec)) : Infinity,
        })
      : [],
  );
}

function areTwins(a, b) {
  if (Math.min(a.toSec, b.toSec) - Math.max(a.fromSec, b.fromSec) < MIN_TWIN_SEC) return false;
  const shared = lookTimes(Math.max(a.fromSec, b.fromSec), Math.min(a.toSec, b.toSec));
  return shareOf(shared, sec => overlap(boxAt(a, sec), boxAt(b, sec)) > SAME_VEHICLE_OVERLAP) > 0.8;
}

function vehicleOf({own, read}, numberless, range) {
  const unread = numberless.filter(({vehicleId}) => own.some(({id}) => id === vehicleId));
  const plate = best(read, ({confidence}) => confidence ?? 0);
  const [tracks, plates] = [own, read].map(list => list.flatMap(track => within(track, range)));
  return {
    id: (plate ?? own[0]).id,
    trackIds: [...read, ...own, ...unread].map(({id}) => id),
    text: plate?.text,
    plate,
    plates,
    unread,
    tracks,
    spans: mergeSpans([...tracks, ...plates].map(trackSpan)),
  };
}

/**
 * `{id, trackIds, text?, plate?, plates, unread, tracks, spans}` for each vehicle in view during
 * `range`, those with a number first. `plate` is the surest of its `plates`, `unread` are those
 * without a number, and `tracks` are its own.
 */
export function listVehicles(scan, range = {}) {
  const all = scan.tracks.flatMap(track => within(track, {})).sort((a, b) => a.fromSec - b.fromSec);
  const plates = all.filter(({text}) => text);
  const tracks = all.filter(({kind}) => kind === 'vehicle');
  const groups = [...new Set(plates.map(({text}) => text))].map(text => ({
    own: tracks.flatMap(track => partCarrying(track, text, plates)),
    read: plates.filter(plate => plate.text === text),
  }));
  for (const track of tracks.filter(({id}) => !plates.some(({vehicleId}) => vehicleId === id))) {
    const group = groups.find(({own}) => own.some(other => areTwins(track, other)));
    if (group) group.own.push(track);
    else groups.push({own: [track], read: []});
  }
  const numberless = all.filter(({kind, text}) => kind === 'plate' && !text);
  return groups
    .map(group => vehicleOf(group, numberless, range))
    .filter(({spans}) => spans.length > 0);
}

/** The vehicle's box, or failing that its plate's, or null while it is out of view. */
export const vehicleBoxAt = ({tracks, plates}, sec) =>
  [...tracks, ...plates].reduce((box, track) => box ?? boxAt(track, sec), null);

/** Whether the vehicle is near enough, for long enough, for anything to be said about it. */
export function canBeJudged({tracks, spans}, size) {
  const leastWidth = MIN_JUDGED_WIDTH / viewOf(size).scale;
  const looks = spans
    .flatMap(({fromSec, toSec}) => lookTimes(fromSec, toSec))
    .filter(sec => tracks.some(track => boxAt(track, sec)?.w >= leastWidth));
  return looks.length >= MIN_JUDGED_LOOKS;
}
