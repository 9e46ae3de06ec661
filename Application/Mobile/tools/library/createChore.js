import {create} from 'zustand';

// After giving way to the user's job, a chore waits to see whether another follows.
const YIELD_MS = 10_000;

/**
 * Background work on one record at a time. `due()` lists the records that need it, most urgent
 * first, and `work(services, record, {signal, onProgress, background})` does it. `use` is a zustand
 * hook over {activeId, fraction, failed}; what failed is tried again at the next launch.
 * A change in any of `tables` wakes it, and it starts nothing while the chore `after` has work.
 */
export function createChore({tables, due, work, after}) {
  const use = create(() => ({activeId: null, fraction: 0, failed: {}}));
  const pauses = new Set();
  let services = null;
  let running = null;
  let timer = null;

  const next = () => due().find(({id}) => !use.getState().failed[id]);

  function wake(delayMs = 0) {
    if (running && !due().some(({id}) => id === use.getState().activeId)) running.abort();
    if (services && !running) timer ??= setTimeout(runNext, delayMs);
  }

  async function runNext() {
    timer = null;
    const record = pauses.size === 0 && !after?.next() && next();
    if (!record) return;
    running = new AbortController();
    const {signal} = running;
    const onProgress = fraction => use.setState({fraction});
    let delayMs = 0;
    use.setState({activeId: record.id, fraction: 0});
    try {
      await work(services, record, {signal, onProgress, background: true});
    } catch (error) {
      if (error.code === 'cancelled') delayMs = signal.aborted ? 0 : YIELD_MS;
      else use.setState(({failed}) => ({failed: {...failed, [record.id]: error}}));
    }
    running = null;
    use.setState({activeId: null});
    wake(delayMs);
  }

  return {
    use,
    next,

    /** Returns the way to stop. */
    start(appServices) {
      services = appServices;
      const stops = tables.map(table => table.use.subscribe(() => wake()));
      wake();
      return () => {
        services = null;
        stops.forEach(stop => stop());
        clearTimeout(timer);
        timer = null;
        running?.abort();
      };
    },

    /** Cancels what is running and starts nothing more. Returns the way to go on. */
    pause() {
      const pause = {};
      pauses.add(pause);
      running?.abort();
      return () => {
        pauses.delete(pause);
        wake();
      };
    },
  };
}
