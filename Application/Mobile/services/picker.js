import {launchImageLibraryAsync} from 'expo-image-picker';
import {files} from './files';

const MEDIA_TYPES = {video: 'videos', photo: 'images'};

/** The library never removes its copies, so they move to the folder that each launch empties. */
async function takeOver(asset) {
  const copyName = asset.uri.split('/').pop();
  const uri = files.tempUri(`picked/${copyName}`);
  await files.move(asset.uri, uri);
  return {uri, name: asset.fileName ?? copyName, type: asset.type === 'video' ? 'video' : 'photo'};
}

export const picker = {
  /** Resolves to temporary copies, as [{uri, name, type}]; to [] if the user cancels. */
  async pick({types, multiple = false}) {
    const {assets} = await launchImageLibraryAsync({
      mediaTypes: types.map(type => MEDIA_TYPES[type]),
      allowsMultipleSelection: multiple,
      preferredAssetRepresentationMode: 'current',
      shouldDownloadFromNetwork: true,
      quality: 1,
    });
    return Promise.all((assets ?? []).map(takeOver));
  },
};
