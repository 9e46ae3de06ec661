import {useEffect, useState} from 'react';
import {useRecorderSettings} from '../../tools/recorder/recorderSettings';
import {useServices} from '../../tools/ServicesContext';

export const AUTO_DIM_SEC = 15;

/** Whether the screen is dimmed, and the way to change it. Any trouble brightens it. */
export default function useDimming({status, problem}) {
  const {screen, lifecycle} = useServices();
  const autoDim = useRecorderSettings(settings => settings.autoDim);
  const [wanted, setWanted] = useState(false);
  const [active, setActive] = useState(true);
  // On iOS the brightness outlasts the app's time in front.
  const dimmed = wanted && active && !problem;

  useEffect(() => lifecycle.watch(setActive), [lifecycle]);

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
