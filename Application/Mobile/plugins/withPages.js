const {cpSync, existsSync, rmSync} = require('node:fs');
const {dirname, join} = require('node:path');
const {IOSConfig, withDangerousMod, withXcodeProject} = require('expo/config-plugins');

const PAGES = ['engine', 'map'];

function copyPages(folder) {
  rmSync(folder, {recursive: true, force: true});
  for (const page of PAGES) {
    const built = join(dirname(require.resolve(`@kerbsight/${page}/package.json`)), 'dist', page);
    if (!existsSync(built)) throw new Error(`The ${page} page is not built. Run "npm run build".`);
    cpSync(built, join(folder, page), {recursive: true, dereference: true});
  }
}

const withAndroidPages = config =>
  withDangerousMod(config, [
    'android',
    mod => {
      copyPages(join(mod.modRequest.platformProjectRoot, 'app/src/main/assets/pages'));
      return mod;
    },
  ]);

const withIosPages = config =>
  withXcodeProject(config, mod => {
    const {platformProjectRoot, projectName} = mod.modRequest;
    const filepath = `${projectName}/pages`;
    copyPages(join(platformProjectRoot, filepath));
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: projectName,
      project: mod.modResults,
      isBuildFile: true,
    });
    // As a folder reference, Xcode copies it with its layout intact.
    Object.values(mod.modResults.pbxFileReferenceSection())
      .filter(reference => reference.path?.includes(filepath))
      .forEach(reference => Object.assign(reference, {lastKnownFileType: 'folder'}));
    return mod;
  });

/** Bundles the built engine and map pages, where services/PageHost.js loads them from. */
module.exports = config => withIosPages(withAndroidPages(config));
