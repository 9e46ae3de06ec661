import {createImpactDetector} from '../../tools/recorder/impact';

/** Counts the impacts in forward jolts, on a phone that leans back in its holder. */
function countImpacts(sensitivity, jolts) {
  const onImpact = jest.fn();
  const feed = createImpactDetector(sensitivity, onImpact);
  [0, 0, ...jolts, 0].forEach(g => feed({x: 0, y: -0.94, z: -0.34 + g}));
  return onImpact.mock.calls.length;
}

test.each([
  ['a collision', [2, 6, 8, 5, 2], [1, 1, 1]],
  ['a shunt in traffic', [1, 2.2, 2.4, 1], [0, 1, 1]],
  ['a pothole', [1, 1.2], [0, 0, 1]],
  ['firm braking', Array(150).fill(0.7), [0, 0, 0]],
  ['a tap on the screen', [4], [0, 0, 0]],
])('%s counts at the right sensitivities', (_name, jolts, expected) => {
  expect(['low', 'medium', 'high'].map(level => countImpacts(level, jolts))).toEqual(expected);
});
