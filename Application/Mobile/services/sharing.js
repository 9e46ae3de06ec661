import {setStringAsync} from 'expo-clipboard';
import {shareAsync} from 'expo-sharing';
import {files} from './files';

export const sharing = {
  /** Opens the share sheet with one file. Its extension gives its type. */
  share: async uri => shareAsync(await files.displayUri(uri)),
  copyText: text => setStringAsync(text),
};
