import {useDevice} from '../controls';
import {download} from './download';

export const photoLibrary = {
  requestAccess: async () => useDevice.getState().photos,

  async save(uri) {
    await download('saved', uri);
    return `download:${uri.split('/').pop()}`;
  },
};
