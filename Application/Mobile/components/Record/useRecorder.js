import i18next from 'i18next';
import {useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {createRecorder} from '../../tools/recorder/createRecorder';
import {createImpactDetector} from '../../tools/recorder/impact';
import {capBytesOf, useRecorderSettings} from '../../tools/recorder/recorderSettings';
import {useServices} from '../../tools/ServicesContext';

const clock = {
  now: Date.now,
  every(ms, run) {
    const timer = setInterval(run, ms);
    return () => clearInterval(timer);
  },
};

/** A recorder for as long as the screen lives, fed with the phone's sensors and the settings. */
export default function useRecorder({fix, landscape}) {
  const services = useServices();
  const {muted, quality, sensitivity} = useRecorderSettings();
  const setup = useMemo(() => ({muted, quality, landscape}), [muted, quality, landscape]);
  const [recorder] = useState(() =>
    createRecorder({
      services,
      clock,
      setup,
      capBytes: () => capBytesOf(useRecorderSettings.getState()),
      announce: event => services.speech.say(i18next.t(`record.spoken.${event}`), i18next.language),
    }),
  );
  const state = useStore(recorder.store);
  const running = state.status !== 'idle';

  useEffect(() => {
    const stops = [
      services.lifecycle.watch(recorder.setActive),
      services.battery.watch(recorder.setBattery),
    ];
    if (useRecorderSettings.getState().autoStart) recorder.start();
    return () => {
      stops.forEach(stop => stop());
      recorder.stop();
    };
  }, [services, recorder]);

  useEffect(() => recorder.setSetup(setup), [recorder, setup]);

  useEffect(() => {
    if (fix && !fix.stale) recorder.addFix(fix);
  }, [recorder, fix]);

  useEffect(() => {
    if (!running || sensitivity === 'off') return undefined;
    return services.motion.watch(
      createImpactDetector(sensitivity, () => recorder.saveMoment('impact')),
    );
  }, [services, recorder, running, sensitivity]);

  return {...recorder, ...state, running};
}
