import {setStringAsync} from 'expo-clipboard';
import Share from 'react-native-share';
import {files} from './files';

export const sharing = {
  /** Opens one share sheet with the files. Their extensions give their types. */
  async share(...uris) {
    const urls = await Promise.all(uris.map(files.displayUri));
    if (urls.includes(null)) throw new Error('A file to share is missing.');
    // Fewer Android apps accept a list, even a list of one.
    await Share.open({...(urls.length > 1 ? {urls} : {url: urls[0]}), failOnCancel: false});
  },

  copyText: text => setStringAsync(text),
};
