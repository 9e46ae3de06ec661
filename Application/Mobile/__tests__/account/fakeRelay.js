export const PRODUCTS = {month: 'vip.month', quarter: 'vip.quarter', year: 'vip.year'};

/** A native module whose functions resolve to `answers`, and whose one event `emit` sends. */
export function createFakeRelay(answers) {
  const listeners = new Set();
  return {
    ...Object.fromEntries(
      Object.entries(answers).map(([name, answer]) => [name, jest.fn().mockResolvedValue(answer)]),
    ),
    listeners,
    emit: event => listeners.forEach(listener => listener(event)),
    addListener(_name, listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
}
