import {best} from '../numbers.js';

// Both lines of a double line are crossed in one move.
const SAME_EVENT_SEC = 1;
// Of the things that can be said for a vehicle, the last is the most worth telling.
const LAWFUL_REASONS = [
  'tooBrief',
  'unclear',
  'nothingSeen',
  'doubted',
  'notRed',
  'lawfulChange',
  'waitedAtRed',
];

export const isViolation = ({kind}) => kind !== 'none';

const isSameEvent = (a, b) =>
  (a.kind === 'redLight') === (b.kind === 'redLight') &&
  a.fromSec < b.toSec + SAME_EVENT_SEC &&
  b.fromSec < a.toSec + SAME_EVENT_SEC;

/** One vehicle's distinct violations in order of time, or else its one best finding of kind none. */
export function conclude(findings) {
  const checked = findings.map(({isDoubted, ...finding}) =>
    isDoubted ? {...finding, kind: 'none', reason: 'doubted', score: 0} : finding,
  );
  const violations = [];
  for (const finding of checked.filter(isViolation).sort((a, b) => b.score - a.score)) {
    if (!violations.some(other => isSameEvent(other, finding))) violations.push(finding);
  }
  if (violations.length > 0) return violations.sort((a, b) => a.sec - b.sec);
  return [best(checked, ({reason, score}) => LAWFUL_REASONS.indexOf(reason) + score)].filter(
    Boolean,
  );
}
