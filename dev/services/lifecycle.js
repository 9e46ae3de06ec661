import {useDevice} from '../controls';

// On a phone, granting a permission means a trip to Settings and back to the front.
const RETURNS = ['camera', 'microphone', 'location'];

export const lifecycle = {
  isActive: () => useDevice.getState().active,

  watch: onChange =>
    useDevice.subscribe((now, before) => {
      if (['active', ...RETURNS].some(key => now[key] !== before[key])) onChange(now.active);
    }),
};
