// Searches a whole frame for the plates whose vehicle is too near, dark or hidden to be recognised.
import {scaleFor} from '../detection/crop.js';
import {findPlates} from '../detection/findPlates.js';
import {byScore} from '../detection/merge.js';
import {clipTo, grow, shareInside, wholePicture} from '../geometry.js';

// Surveys take turns. `share` is the middle part of the picture, where the road ahead is.
const NEAR = {share: 1, size: 320};
const TURNS = [{share: 1, size: 736}, NEAR, {share: 0.45, size: 480}, {share: 1, size: 384}];
const MAX_ZOOM = 1.25;
const RIDERS = {minHeight: 120, count: 2, size: 192};
// Grass and asphalt are full of faint marks, so only the first survey of a shot follows up a few.
export const CLEAR_SCORE = 0.3;
const FAINT_COUNT = 4;

/** Below each near person who is on no known vehicle: from behind, a rider hides a scooter. */
function underRiders(objects, picture) {
  const vehicles = objects.filter(({kind}) => kind === 'vehicle');
  return objects
    .filter(({kind, box}) => kind === 'person' && box.h >= RIDERS.minHeight)
    .map(({box}) => clipTo({...box, y: box.y + box.h / 2}, picture))
    .filter(region => !vehicles.some(({box}) => shareInside(region, box) > 0.5))
    .sort((a, b) => b.w - a.w)
    .slice(0, RIDERS.count);
}

/** `finding` resolves to the survey's objects. `turn` counts the surveys since the shot began. */
export async function surveyPlates(picture, turn, finding) {
  const search = (region, size) =>
    findPlates(picture, {region, scale: Math.min(scaleFor(region, size), MAX_ZOOM)});
  const passes = turn ? [TURNS[turn % TURNS.length]] : [TURNS[0], NEAR];
  const underfoot = finding.then(objects => underRiders(objects, picture));
  const searchAll = regions => Promise.all(regions.map(region => search(region, RIDERS.size)));
  const [mounts, ...found] = await Promise.all([
    underfoot,
    turn % 2 ? underfoot.then(searchAll) : [],
    ...passes.map(({share, size}) => search(grow(wholePicture(picture), share), size)),
  ]);
  const ranked = found.flat(2).sort(byScore);
  const clearCount = ranked.filter(({score}) => score >= CLEAR_SCORE).length;
  return ranked
    .slice(0, clearCount + (turn ? 0 : FAINT_COUNT))
    .map(text => ({...text, underRider: mounts.some(mount => shareInside(text.box, mount) > 0.7)}));
}
