import {noteEvent} from '../controls';
import {download} from './download';

export const sharing = {
  async share(...uris) {
    for (const uri of uris) await download('shared', uri);
  },

  async copyText(text) {
    noteEvent('copied', text);
    await navigator.clipboard.writeText(text);
  },
};
