import {useDevice} from '../controls';
import {HOME_POSITION} from '../homePosition';

function readFix() {
  const {gps, location: allowed, position, kmh} = useDevice.getState();
  return gps && allowed
    ? {at: Date.now(), ...(position ?? HOME_POSITION), accuracyM: 5, kmh}
    : null;
}

export const location = {
  watch(onFix) {
    const report = () => readFix() && onFix(readFix());
    const timers = [setTimeout(report), setInterval(report, 1000)];
    return () => timers.forEach(clearTimeout);
  },

  current: async () => readFix() ?? Promise.reject(new Error('No position is available.')),
};
