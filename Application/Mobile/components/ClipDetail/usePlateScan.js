import {useEffect, useState} from 'react';
import {scanning} from '../../tools/library/chores';
import {recordings} from '../../tools/libraryStore';
import {ensurePlateScan} from '../../tools/plateScans';
import {useServices} from '../../tools/ServicesContext';
import useJob from '../Common/useJob';

/** A recording's plate scan: stored, being made in the background, or made now. */
export default function usePlateScan({id, fileUri, plateCount}) {
  const services = useServices();
  const {run, error, fraction} = useJob();
  const [scan, setScan] = useState(null);
  const [attempts, setAttempts] = useState(0);

  // Starting our own scan would throw away what the background one has done.
  const backgroundFraction = scanning.use(chore =>
    chore.activeId === id ? (chore.fraction ?? 0) : null,
  );
  const [waiting, setWaiting] = useState(backgroundFraction !== null);
  if (waiting && backgroundFraction === null) setWaiting(false);

  useEffect(() => {
    if (waiting) return;
    run(options => ensurePlateScan(services, recordings.get(id), options)).then(
      found => found && setScan(found),
    );
  }, [services, run, id, fileUri, waiting, attempts]);

  return {
    scan,
    setScan,
    error,
    isScanning: !scan && !error && plateCount === null,
    fraction: (waiting ? backgroundFraction : fraction) ?? 0,
    retry: () => setAttempts(attempts + 1),
  };
}
