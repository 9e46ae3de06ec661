import {chromium} from '@playwright/test';
import {createHash, randomUUID} from 'node:crypto';
import {existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {SCENARIOS} from '../../dev/drive/scenarios.js';
import {launchOptions} from './chromium.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const DRIVE = join(ROOT, 'dev/drive');
const RENDERER = 'test/support/renderDrive.js';
// Never contacted: every request is answered from the checkout. WebCodecs needs a secure origin.
const ORIGIN = 'http://localhost';
const PAGE = `<script type="importmap">
  {"imports": {"mediabunny": "/node_modules/mediabunny/dist/bundles/mediabunny.mjs"}}
</script>`;

async function render(name, options) {
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    await page.route('**', route => {
      const {pathname} = new URL(route.request().url());
      return route.fulfill(
        /\.m?js$/.test(pathname)
          ? {path: join(ROOT, pathname)}
          : {contentType: 'text/html', body: PAGE},
      );
    });
    await page.goto(ORIGIN);
    const call = `import('/${RENDERER}').then(module => module.${name}(${JSON.stringify(options)}))`;
    return Buffer.from(await page.evaluate(call), 'base64');
  } finally {
    await browser.close();
  }
}

async function cached(name, extension, options) {
  const hash = createHash('sha256').update(JSON.stringify(options));
  const sources = [join(ROOT, RENDERER), ...readdirSync(DRIVE).map(file => join(DRIVE, file))];
  sources.forEach(source => hash.update(readFileSync(source)));
  const path = join(
    ROOT,
    '.cache/drives',
    hash.digest('hex').slice(0, 16),
    `${options.scenario}.${extension}`,
  );
  if (!existsSync(path)) {
    const draft = `${path}.${randomUUID()}`;
    mkdirSync(dirname(path), {recursive: true});
    writeFileSync(draft, await render(name, options));
    renameSync(draft, path);
  }
  return path;
}

/** The path of a silent H.264 video of a scenario. `container` is mp4 or mov. */
export const driveVideo = ({
  scenario = 'cruise',
  seconds = Math.min(10, SCENARIOS[scenario].durationSec),
  width = 1280,
  height = 720,
  fps = 15,
  container = 'mp4',
} = {}) => cached('renderVideo', container, {scenario, seconds, width, height, fps, container});

/** The path of a JPEG of one moment of a scenario. */
export const drivePhoto = ({scenario = 'cruise', sec = 0, width = 1280, height = 720} = {}) =>
  cached('renderPhoto', 'jpg', {scenario, sec, width, height});
