// Work on an MP4 or MOV that needs no codec. It runs in the app, on Hermes, without the page.
import {Conversion, Input, MP4, Mp4OutputFormat, Output, QTFF} from 'mediabunny';
import {EngineError} from '../errors.js';
import {fileSource, fileTarget} from '../media/rangedFiles.js';

const MAX_BUSY_MS = 12;

/** The phone's files answer at once, so a long copy would keep taps and timers waiting. */
function yielding(files) {
  let restedAt = Date.now();
  return {
    async writeBytes(uri, position, bytes) {
      await files.writeBytes(uri, position, bytes);
      if (Date.now() - restedAt < MAX_BUSY_MS) return;
      await new Promise(resolve => setTimeout(resolve));
      restedAt = Date.now();
    },
  };
}

export function createRemuxer(files) {
  async function withInput(uri, work) {
    const input = new Input({source: fileSource(files, uri), formats: [MP4, QTFF]});
    try {
      return await work(input);
    } finally {
      input.dispose();
    }
  }

  return {
    /** The seconds of picture that a file holds: 0 if it cannot be played. */
    measure: uri =>
      withInput(uri, async input => (await input.getPrimaryVideoTrack()).computeDuration()).catch(
        () => 0,
      ),

    /** Copies the packets, or those of a range, into a new MP4. */
    copyToMp4: (uri, {outputUri, fromSec = 0, toSec}) =>
      withInput(uri, async input => {
        const conversion = await Conversion.init({
          input,
          output: new Output({
            format: new Mp4OutputFormat({fastStart: false}),
            target: fileTarget(yielding(files), outputUri),
          }),
          copy: {mode: 'forced'},
          trim: {start: fromSec, end: toSec},
          tags: {},
          showWarnings: false,
        });
        if (conversion.discardedTracks.length > 0) {
          throw new EngineError('failed', {reason: 'a track cannot be copied'});
        }
        await conversion.execute();
      }),
  };
}
