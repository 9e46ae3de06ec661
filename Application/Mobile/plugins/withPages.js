const {execSync} = require('node:child_process');
const {cpSync, rmSync} = require('node:fs');
const {dirname, join} = require('node:path');
const {IOSConfig, withDangerousMod, withXcodeProject} = require('expo/config-plugins');

const PAGES = ['engine', 'map'];
// Expo runs plugins in development mode, which the pages' bundler must not inherit.
const BUILD_ENV = {...process.env, NODE_ENV: 'production'};

function copyPages(folder) {
  rmSync(folder, {recursive: true, force: true});
  for (const page of PAGES) {
    const cwd = dirname(require.resolve(`@kerbsight/${page}/package.json`));
    execSync('npm run -s build', {cwd, stdio: 'inherit', env: BUILD_ENV});
    cpSync(join(cwd, 'dist', page), join(folder, page), {recursive: true, dereference: true});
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

/** Builds the engine and map pages and bundles them where services/PageHost.js loads them from. */
module.exports = config => withIosPages(withAndroidPages(config));
