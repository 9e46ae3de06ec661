// Checks that Expo's autolinking finds each of the app's own native modules on each platform that
// it names, and that the classes which it would register are declared in the module's source.
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const APP = path.join(import.meta.dirname, '../../Application/Mobile');
const CLI = require.resolve('expo/bin/autolinking');
const EXTENSIONS = {apple: '.swift', android: '.kt'};

const classesOf = linked => [
  ...(linked.modules ?? []).map(module => module.class),
  ...(linked.appDelegateSubscribers ?? []),
  ...(linked.projects ?? []).flatMap(({modules}) => modules.map(module => module.classifier)),
];

function isDeclared(qualifiedName, folder, extension) {
  const parts = qualifiedName.split('.');
  const wanted = [
    `class ${parts.pop()}\\b`,
    parts.length > 0 ? `package ${parts.join('.')}\\s` : '',
  ];
  return readdirSync(folder, {recursive: true})
    .filter(file => file.endsWith(extension))
    .map(file => readFileSync(path.join(folder, file), 'utf8'))
    .some(source => wanted.every(pattern => new RegExp(pattern).test(source)));
}

for (const [platform, extension] of Object.entries(EXTENSIONS)) {
  const command = [CLI, 'resolve', '--platform', platform, '--json'];
  const {modules} = JSON.parse(execFileSync(process.execPath, command, {cwd: APP}));
  for (const name of readdirSync(path.join(APP, 'modules'))) {
    const folder = path.join(APP, 'modules', name);
    if (!require(path.join(folder, 'expo-module.config.json')).platforms.includes(platform)) {
      continue;
    }
    const classes = classesOf(modules.find(({packageName}) => packageName === name) ?? {});
    const sound = classes.length > 0 && classes.every(each => isDeclared(each, folder, extension));
    console.log(`${platform} ${name}: ${sound ? 'linked' : 'NOT LINKED'} (${classes.join(', ')})`);
    if (!sound) process.exitCode = 1;
  }
}
