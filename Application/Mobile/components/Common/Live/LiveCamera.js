import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {pollPictures} from '../../../tools/live/pollPictures';
import {useServices} from '../../../tools/ServicesContext';
import useIsInFront from './useIsInFront';

const OPENING_PATIENCE_MS = 8000;
const REOPEN_MS = 1500;

function after(ms, run) {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
}

function OpenCamera({onPicture, onPace, onReopen}) {
  const services = useServices();
  const view = useRef(null);
  const [state, setState] = useState('opening');
  const analyse = useEffectEvent(onPicture);
  const report = useEffectEvent(onPace);
  const reopen = useEffectEvent(onReopen);

  useEffect(() => {
    if (state === 'opening') return after(OPENING_PATIENCE_MS, () => setState('failed'));
    if (state === 'failed') {
      report('noCamera');
      return after(REOPEN_MS, () => reopen());
    }
    return pollPictures(
      services,
      {takePicture: async () => view.current.takePicture()},
      {
        analyse: (picture, signal) => analyse(picture, signal),
        onPace: pace => report(pace),
        onCameraFault: () => setState('failed'),
      },
    );
  }, [services, state]);

  return (
    <services.camera.View
      ref={view}
      mode="picture"
      small
      onReady={() => setState('open')}
      onError={() => setState('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * The camera's view while the screen is in front. Its pictures go to `onPicture(picture, signal)`,
 * and `onPace` hears starting, live, slow, stalled or noCamera. A failed camera is opened again.
 */
export default function LiveCamera(props) {
  const [openings, setOpenings] = useState(0);
  const isInFront = useIsInFront();
  const startOver = useEffectEvent(() => props.onPace('starting'));
  useEffect(() => {
    if (!isInFront) startOver();
  }, [isInFront]);
  return (
    isInFront && <OpenCamera key={openings} {...props} onReopen={() => setOpenings(openings + 1)} />
  );
}
