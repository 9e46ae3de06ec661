export const sum = values => values.reduce((total, value) => total + value, 0);

export const median = values => [...values].sort((a, b) => a - b)[values.length >> 1];

/** The share of `items` that pass `test`; 0 for none. */
export const shareOf = (items, test) => items.filter(test).length / (items.length || 1);

/** The item with the highest score, or undefined if there are none. */
export function best(items, scoreOf) {
  let winner;
  let highest = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > highest) [winner, highest] = [item, score];
  }
  return winner;
}

export const between = (items, fromSec, toSec) =>
  items.filter(({sec}) => sec >= fromSec && sec <= toSec);

export const lengthSec = items => (items.length ? items.at(-1).sec - items[0].sec : 0);

/** Cuts `items` into runs, starting a new one wherever `isBreak(previous, next)` holds. */
export function splitWhere(items, isBreak) {
  const runs = [];
  items.forEach((item, index) => {
    if (index === 0 || isBreak(items[index - 1], item)) runs.push([]);
    runs.at(-1).push(item);
  });
  return runs;
}

/**
 * Strings the things seen at each step (a row, a frame) into chains, closest pairs first.
 * `distance(chain, thing)` is under 1 for a match; `isOpen(chain, step)` says whether it may go on.
 */
export function linkChains(steps, {distance, isOpen}) {
  const chains = [];
  let open = [];
  steps.forEach((things, step) => {
    open = open.filter(chain => isOpen(chain, step));
    const pairs = [];
    for (const chain of open) {
      for (const thing of things) {
        const gap = distance(chain, thing);
        if (gap < 1) pairs.push({chain, thing, gap});
      }
    }
    const taken = new Set();
    for (const {chain, thing} of pairs.sort((a, b) => a.gap - b.gap)) {
      if (taken.has(chain) || taken.has(thing)) continue;
      taken.add(chain).add(thing);
      chain.push(thing);
    }
    const fresh = things.filter(thing => !taken.has(thing)).map(thing => [thing]);
    chains.push(...fresh);
    open.push(...fresh);
  });
  return chains;
}
