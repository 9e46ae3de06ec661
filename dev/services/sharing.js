import {noteEvent} from '../controls';
import {download} from './download';

export const sharing = {
  share: uri => download('shared', uri),

  async copyText(text) {
    noteEvent('copied', text);
    await navigator.clipboard.writeText(text);
  },
};
