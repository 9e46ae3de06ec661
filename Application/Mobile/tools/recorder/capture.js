// Patience is counted in checks, one a second, so that time spent suspended is not held against
// the camera. iOS may write as seldom as every 10 s.
const STALLED_AFTER = 12;
const CLOSED_AFTER = 8;

/**
 * One call of the camera's `record`, and the watch on it. `findFile()` resolves to the file that it
 * is writing, if any. `onEnd({uri, failed})` is called exactly once, even if the camera never answers.
 */
export function startCapture({camera, maxSec, findFile, onEnd}) {
  let quietChecks = 0;
  let closingChecks = 0;
  let hasEnded = false;

  function end(uri) {
    if (hasEnded) return;
    hasEnded = true;
    onEnd({uri: uri ?? capture.file?.uri, failed: !uri});
  }

  const capture = {
    maxSec,
    file: null,
    isClosing: false,

    close() {
      capture.isClosing = true;
      camera.stop();
    },

    /** Resolves to 'writing' if the file has grown, to 'stalled' if it has long ceased to, or null. */
    async check() {
      if (capture.isClosing) {
        // A stop that comes before the camera has begun is ignored, so it is repeated.
        camera.stop();
        if (++closingChecks >= CLOSED_AFTER) end();
        return null;
      }
      const file = await findFile().catch(() => null);
      if (hasEnded || capture.isClosing) return null;
      if (file?.size > 0 && (file.uri !== capture.file?.uri || file.size > capture.file.size)) {
        capture.file = file;
        quietChecks = 0;
        return 'writing';
      }
      return ++quietChecks >= STALLED_AFTER ? 'stalled' : null;
    },
  };

  camera.record({maxSec}).then(
    result => end(result?.uri),
    () => end(),
  );
  return capture;
}
