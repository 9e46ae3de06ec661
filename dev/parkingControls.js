import {createControls} from './controls';

export const useParking = createControls('parking', {
  platform: 'ios',
  amap: true,
  baidu: true,
  google: false,
});
