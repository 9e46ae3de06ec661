import {useCallback, useEffect, useRef, useState} from 'react';
import {useServices} from '../../tools/ServicesContext';

// An estimate from less than this is mostly start-up time.
const MIN_ESTIMATE_MS = 1500;

/**
 * Runs one long job at a time for a screen, with the display kept awake; leaving cancels it.
 * `run(work)` calls `work({signal, onProgress})` and resolves to its result, or to undefined if it
 * failed (see `error`) or was cancelled.
 */
export default function useJob() {
  const {screen} = useServices();
  const [state, setState] = useState({running: false});
  const current = useRef(null);
  const cancel = useCallback(() => current.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback(
    async work => {
      current.current?.abort();
      const controller = new AbortController();
      current.current = controller;
      const show = next => current.current === controller && setState(next);
      let first;
      const onProgress = fraction => {
        first ??= {at: Date.now(), fraction};
        const [elapsedMs, done] = [Date.now() - first.at, fraction - first.fraction];
        const known = elapsedMs >= MIN_ESTIMATE_MS && done > 0;
        show({
          running: true,
          fraction,
          secondsLeft: known ? (elapsedMs * (1 - fraction)) / done / 1000 : undefined,
        });
      };
      show({running: true, fraction: 0});
      const letSleep = screen.keepAwake();
      try {
        const result = await work({signal: controller.signal, onProgress});
        show({running: false});
        return result;
      } catch (error) {
        show({running: false, error: controller.signal.aborted ? undefined : error});
        return undefined;
      } finally {
        letSleep();
      }
    },
    [screen],
  );

  return {...state, run, cancel};
}
