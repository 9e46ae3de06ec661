import {useEffect, useState} from 'react';
import {useRecorderSettings} from '../../tools/recorder/recorderSettings';
import {useServices} from '../../tools/ServicesContext';
import useIsInFront from '../Common/Live/useIsInFront';

export const AUTO_DIM_SEC = 15;

/** Whether the screen is dimmed, and the way to change it. Any trouble brightens it. */
export default function useDimming({status, problem}) {
  const {screen} = useServices();
  const autoDim = useRecorderSettings(settings => settings.autoDim);
  const [wanted, setWanted] = useState(false);
  // The brightness would outlast this screen's time in front, and on iOS the app's.
  const dimmed = useIsInFront() && wanted && !problem;

  useEffect(() => {
    if (!autoDim || wanted || status !== 'recording') return undefined;
    const timer = setTimeout(() => setWanted(true), AUTO_DIM_SEC * 1000);
    return () => clearTimeout(timer);
  }, [autoDim, wanted, status]);

  useEffect(() => {
    if (!dimmed) return undefined;
    screen.setDimmed(true);
    return () => {
      screen.setDimmed(false);
    };
  }, [screen, dimmed]);

  return [dimmed, setWanted];
}
