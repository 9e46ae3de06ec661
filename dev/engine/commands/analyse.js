import {resolve} from 'node:path';
import {analyseVideo} from '../analyseVideo.js';
import {about, openInterruptible, parseCommand, requireFile} from '../commandLine.js';

const USAGE = 'Usage: npm run -s engine -- analyse [--workers N] VIDEO...';

/** For each video, its plate chips and its solid-line and red-light events. */
export default async function* analyse(args) {
  const {workers, paths} = parseCommand(args);
  if (paths.length === 0) throw new Error(USAGE);
  await Promise.all(paths.map(requireFile));

  const engine = await openInterruptible({workers});
  try {
    for (const file of paths) {
      const {plates, findings} = await about(file, analyseVideo(engine, resolve(file)));
      const events = findings
        .filter(({kind}) => kind === 'lane' || kind === 'redLight')
        .map(({kind, fromSec, toSec, score}) => ({kind, fromSec, toSec, score}));
      yield {file, plates, events};
    }
  } finally {
    await engine.close();
  }
}
