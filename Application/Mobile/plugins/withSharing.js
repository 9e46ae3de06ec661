const {mkdirSync, writeFileSync} = require('node:fs');
const {join} = require('node:path');
const {withDangerousMod} = require('expo/config-plugins');

const SHARED_FOLDERS = `<paths>
  <cache-path name="temp" path="temp/" />
  <files-path name="recordings" path="recordings/" />
</paths>
`;

/**
 * Names the folders that Android may share files from. react-native-share's own list lacks the
 * recordings, and an app's resource replaces a library's of the same name.
 */
module.exports = config =>
  withDangerousMod(config, [
    'android',
    mod => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, {recursive: true});
      writeFileSync(join(folder, 'share_download_paths.xml'), SHARED_FOLDERS);
      return mod;
    },
  ]);
