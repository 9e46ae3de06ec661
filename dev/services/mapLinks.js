import {noteEvent} from '../controls';
import {useParking} from '../parkingControls';

const APP_OF_SCHEME = {
  iosamap: 'amap',
  androidamap: 'amap',
  baidumap: 'baidu',
  comgooglemaps: 'google',
};

export const mapLinks = {
  platform: () => useParking.getState().platform,
  canOpen: async url => useParking.getState()[APP_OF_SCHEME[url.split(':')[0]]] ?? true,
  open: async url => noteEvent('opened', url),
};
