import {useDevice, watchControl} from '../controls';

export const network = {
  watch(onChange) {
    onChange(useDevice.getState().online);
    return watchControl(useDevice, 'online', onChange);
  },
};
