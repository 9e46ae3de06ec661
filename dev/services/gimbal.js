import {STOPPED} from '@kerbsight/engine/live/gimbalController.js';
import {steerFeed} from '../camera/feedWindow';
import {watchControl} from '../controls';
import {useGimbal} from '../gimbal/gimbalControls';
import {createMount} from '../gimbal/mount';

const PAIRING_MS = 600;

let mount = null;

export const gimbal = {
  isSupported: () => useGimbal.getState().link !== 'unsupported',

  watch(onChange) {
    mount = createMount();
    const report = state => {
      if (state !== 'connected') mount.setSpeed(STOPPED);
      onChange({state, name: state === 'connected' ? 'Stand-in' : undefined});
    };
    const timer = setTimeout(() => report(useGimbal.getState().link), PAIRING_MS);
    const stops = [steerFeed(mount.readWindow), watchControl(useGimbal, 'link', report)];
    return () => {
      clearTimeout(timer);
      stops.forEach(stop => stop());
    };
  },

  async setVelocity({pan, tilt}) {
    const {link, reversed} = useGimbal.getState();
    if (link !== 'connected') throw new Error('No gimbal is docked.');
    mount.setSpeed(reversed ? {pan: -pan, tilt: -tilt} : {pan, tilt});
  },
};
