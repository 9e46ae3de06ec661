import {overlap} from '../geometry.js';

export const byScore = (a, b) => b.score - a.score;

/** Groups detections of one thing. Groups, and the members of each, come best first. */
export function cluster(detections, isSame) {
  const groups = [];
  for (const detection of [...detections].sort(byScore)) {
    const group = groups.find(([best]) => isSame(best, detection));
    if (group) group.push(detection);
    else groups.push([detection]);
  }
  return groups;
}

/** The best member of a group, with the members' boxes averaged by score. */
export function blend(group) {
  const weights = group.map(({score}) => score ** 2);
  const total = weights.reduce((sum, weight) => sum + weight);
  const mean = key => group.reduce((sum, {box}, i) => sum + box[key] * weights[i], 0) / total;
  return {...group[0], box: {x: mean('x'), y: mean('y'), w: mean('w'), h: mean('h')}};
}

/** One detection for each set of the same kind whose boxes overlap by more than `limit`. */
export const mergeOverlapping = (detections, limit) =>
  cluster(detections, (a, b) => a.kind === b.kind && overlap(a.box, b.box) > limit).map(blend);
