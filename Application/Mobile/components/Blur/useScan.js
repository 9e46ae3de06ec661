import {useCallback, useEffect, useState} from 'react';
import {findMasks, openSource} from '../../tools/blur/findMasks';
import {holdRecording} from '../../tools/libraryStore';
import {useServices} from '../../tools/ServicesContext';
import useJob from '../Common/useJob';

/** Opens and scans the chosen file. `scan` is {source, tracks} once that has succeeded. */
export default function useScan(choice, find) {
  const services = useServices();
  const job = useJob();
  const {run} = job;
  const [scan, setScan] = useState();

  const start = useCallback(async () => {
    setScan(
      await run(async options => {
        const source = await openSource(services, choice, options);
        return {source, tracks: await findMasks(services, source, find, options)};
      }),
    );
  }, [run, services, choice, find]);

  useEffect(() => {
    start();
  }, [start]);

  // A recording is safe from clean-up while it is open. A picked file is the picker's own copy.
  useEffect(() => {
    if (choice.recordingId) return holdRecording(choice.recordingId);
    return () => {
      services.files.remove(choice.uri);
    };
  }, [services, choice]);

  return {job, scan, retry: start};
}
