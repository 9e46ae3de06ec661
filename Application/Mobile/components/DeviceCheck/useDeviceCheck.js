import {useRef, useState} from 'react';
import {DEVICE_CHECKS} from '../../tools/deviceChecks';
import {useServices} from '../../tools/ServicesContext';
import useJob from '../Common/useJob';

/**
 * Runs the checks in turn. `outcomes` holds {findings} or {error} by check, and {} while one runs.
 * `cameraProps` is set while a camera view is wanted.
 */
export default function useDeviceCheck() {
  const services = useServices();
  const {run, running} = useJob();
  const [outcomes, setOutcomes] = useState({});
  const [cameraProps, setCameraProps] = useState(null);
  const ref = useRef(null);

  const openCamera = () =>
    new Promise((resolve, onError) =>
      setCameraProps({ref, onReady: () => resolve(ref.current), onError}),
    );

  const start = () =>
    run(async ({signal}) => {
      const done = {};
      for (const [name, check] of Object.entries(DEVICE_CHECKS)) {
        if (signal.aborted) return;
        setOutcomes({...done, [name]: {}});
        done[name] = await check(services, {openCamera}).then(
          findings => ({findings}),
          error => ({error}),
        );
        setCameraProps(null);
      }
      setOutcomes(done);
    });

  return {outcomes, running, cameraProps, start};
}
