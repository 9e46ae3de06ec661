// Builds everything that goes onto a phone, short of compiling it, and checks what is inside.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {buildModels} from '@kerbsight/engine/models/build/buildModels.js';
import {buildPages} from '../scripts/buildPages.js';
import {spawnExpo} from '../scripts/expo.js';

const MOBILE = fileURLToPath(new URL('../../Application/Mobile', import.meta.url));
const PAGE_FOLDERS = {ios: 'ios/Kerbsight/pages', android: 'android/app/src/main/assets/pages'};
const NOT_SHIPPED = /(^|\/)(dev|test|__tests__)\//;
// Chromium and Node have these, so no other test fails on them. Hermes and React Native do not.
const NOT_ON_PHONES = [
  /\.(toSorted|throwIfAborted)\(/,
  /\b((Object|Map)\.groupBy|Array\.fromAsync|signal\.reason)\b/,
  /\.(keys|values|entries)\(\)\s*\.(?!next\()\w+\(/,
  /\bIntl\.(Segmenter|ListFormat|RelativeTimeFormat|DisplayNames|Locale)\b/,
];

async function expo(...args) {
  const [exitCode] = await once(
    spawnExpo(args, {cwd: MOBILE, stdio: ['ignore', 'ignore', 'inherit']}),
    'exit',
  );
  assert.equal(exitCode, 0, `expo ${args[0]} failed`);
}

function checkScript(exported, platform) {
  const folder = join(exported, '_expo/static/js', platform);
  const map = readdirSync(folder).find(file => file.endsWith('.map'));
  const {sources, sourcesContent} = JSON.parse(readFileSync(join(folder, map)));
  const own = sources.filter(source => !source.includes('node_modules'));
  for (const source of own) {
    for (const pattern of NOT_ON_PHONES) {
      const [use] = sourcesContent[sources.indexOf(source)].match(pattern) ?? [];
      assert.ok(!use, `${source} uses ${use}, which a phone lacks`);
    }
  }
  assert.deepEqual(
    own.filter(source => NOT_SHIPPED.test(source)),
    [],
  );
  for (const needed of [
    'Engine/client/engineClient.js',
    'services/camera.js',
    'services/PageHost.js',
  ]) {
    assert.ok(
      own.some(source => source.endsWith(needed)),
      `${platform} lacks ${needed}`,
    );
  }
}

function checkPages(platform, models) {
  const files = readdirSync(join(MOBILE, PAGE_FOLDERS[platform]), {recursive: true});
  for (const needed of ['engine/index.html', 'map/index.html', 'ort-wasm', ...models]) {
    assert.ok(
      files.some(file => file.includes(needed)),
      `${platform} lacks ${needed}`,
    );
  }
}

const exported = mkdtempSync(join(tmpdir(), 'kerbsight-'));
try {
  buildPages();
  // Hermes's compiler ships for x86 alone.
  const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
  await expo(
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    exported,
    ...bytecode,
  );
  await expo('prebuild', '--no-install', '--clean');
  for (const platform of Object.keys(PAGE_FOLDERS)) {
    checkScript(exported, platform);
    checkPages(platform, Object.keys(await buildModels()));
  }
  assert.match(
    readFileSync(join(MOBILE, 'ios/Kerbsight.xcodeproj/project.pbxproj'), 'utf8'),
    /pages in Resources/,
  );
  // Xcode 27 builds an app that stops at launch without it.
  assert.match(
    readFileSync(join(MOBILE, 'ios/Kerbsight/Info.plist'), 'utf8'),
    /UIApplicationSceneManifest/,
  );
  console.log(
    'The iOS and Android bundles hold the engine, its models and the map, and nothing from dev/ or tests.',
  );
} finally {
  rmSync(exported, {recursive: true});
}
