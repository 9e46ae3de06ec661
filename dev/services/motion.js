import {useCamera} from '../camera/cameraControls';
import {watchControl} from '../controls';

const AT_REST = {x: 0, y: -1, z: 0};
const CRASH = [0, 2, 5, 5, 4, 0].map(z => ({...AT_REST, z}));

export const motion = {
  watch: onSample => watchControl(useCamera, 'impacts', () => CRASH.forEach(g => onSample(g))),
};
