import {launchImageLibraryAsync} from 'expo-image-picker';

const MEDIA_TYPES = {video: 'videos', photo: 'images'};

export const picker = {
  /** Resolves to copies in the cache, as [{uri, name, type}]; to [] if the user cancels. */
  async pick({types, multiple = false}) {
    const {assets} = await launchImageLibraryAsync({
      mediaTypes: types.map(type => MEDIA_TYPES[type]),
      allowsMultipleSelection: multiple,
      preferredAssetRepresentationMode: 'current',
      shouldDownloadFromNetwork: true,
      quality: 1,
    });
    return (assets ?? []).map(({uri, fileName, type}) => ({
      uri,
      name: fileName ?? uri.split('/').pop(),
      type: type === 'video' ? 'video' : 'photo',
    }));
  },
};
