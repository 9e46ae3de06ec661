import {send} from './bridge.js';
import {createHostFiles} from './hostFiles.js';

const PROGRESS_INTERVAL_MS = 100;

/** What a job is given besides its parameters. */
export function createJobContext(id, signal) {
  const stages = new Map();
  let reportedAt = -Infinity;

  return {
    signal,
    files: createHostFiles(id),

    progress(fraction) {
      const now = performance.now();
      if (fraction < 1 && now - reportedAt < PROGRESS_INTERVAL_MS) return;
      reportedAt = now;
      send({type: 'progress', id, fraction: Math.min(1, Math.max(0, fraction))});
    },

    /** Runs `work` and counts its time under `name`. Overlapping runs of one stage count once. */
    async stage(name, work) {
      if (!stages.has(name)) stages.set(name, {ms: 0, running: 0, since: 0});
      const stage = stages.get(name);
      if (stage.running++ === 0) stage.since = performance.now();
      try {
        return await work();
      } finally {
        if (--stage.running === 0) stage.ms += performance.now() - stage.since;
      }
    },

    /** Seconds by stage. */
    timings: () =>
      Object.fromEntries([...stages].map(([name, {ms}]) => [name, Math.round(ms) / 1000])),
  };
}
