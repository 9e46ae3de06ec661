import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {about, openInterruptible, requireFile} from '../commandLine.js';
import {warnVideo} from '../warnVideo.js';

const USAGE = 'Usage: npm run -s engine -- warn --kmh SPEED [--fps N] [--early] VIDEO...';
const options = {
  kmh: {type: 'string'},
  fps: {type: 'string', default: '5'},
  early: {type: 'boolean'},
};

/** For each video, the seconds at which the slow-vehicle warning would alert. */
export default async function* warn(args) {
  const {values, positionals: paths} = parseArgs({args, options, allowPositionals: true});
  const [kmh, fps] = [values.kmh, values.fps].map(Number);
  if (paths.length === 0 || !values.kmh) throw new Error(USAGE);
  if (!(kmh >= 0 && kmh <= 400)) throw new Error('--kmh takes 0 to 400.');
  if (!(fps >= 3 && fps <= 15)) throw new Error('--fps takes 3 to 15.');
  await Promise.all(paths.map(requireFile));

  const engine = await openInterruptible({workers: 1});
  try {
    for (const file of paths) {
      const alerts = warnVideo(engine, resolve(file), {kmh, fps, early: values.early});
      yield {file, alerts: await about(file, alerts)};
    }
  } finally {
    await engine.close();
  }
}
