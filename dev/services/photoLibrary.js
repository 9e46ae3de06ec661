import {useDevice} from '../controls';
import {download} from './download';

export const photoLibrary = {
  requestAccess: async () => useDevice.getState().photos,
  save: uri => download('saved', uri),
};
