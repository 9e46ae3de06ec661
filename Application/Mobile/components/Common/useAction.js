import {useCallback, useRef, useState} from 'react';

/**
 * Runs one short action at a time for a screen. `run(name, work)` sets `busy` to the name until
 * `work` ends. Unless it was cancelled, a rejection becomes `failure`: {name, error, retry}.
 */
export default function useAction() {
  const [state, setState] = useState({});
  const running = useRef(false);

  const run = useCallback(async function attempt(name, work) {
    if (running.current) return;
    running.current = true;
    setState({busy: name});
    try {
      await work();
      setState({});
    } catch (error) {
      const failure = {name, error, retry: () => attempt(name, work)};
      setState(error.code === 'cancelled' ? {} : {failure});
    } finally {
      running.current = false;
    }
  }, []);

  return {...state, run};
}
