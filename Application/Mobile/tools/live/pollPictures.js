// The camera has no frame stream, so live features take one small picture after another.

const LEAST_GAP_MS = 66;
const CAMERA_PATIENCE_MS = 3000;
const STALLED_MS = 1500;
const ENGINE_START_MS = 20_000;
// Pictures are too slow to judge when two of the last five gaps are longer than this.
const SLOW_GAP_MS = 700;
const JUDGED_GAPS = 5;

const wait = ms => new Promise(resolve => setTimeout(resolve, ms));

const isTooSlow = times =>
  times.filter((at, index) => at - times[index - 1] > SLOW_GAP_MS).length > 1;

/**
 * Gives the newest picture to `analyse(picture, signal)` whenever that is free, drops the others,
 * and deletes every one. `onPace` hears 'live', 'slow' or 'stalled'. A camera that fails or hangs
 * is reported to `onCameraFault`, and needs opening again. Returns the way to stop.
 */
export function pollPictures({files}, camera, {analyse, onPace, onCameraFault}) {
  const stopping = new AbortController();
  const {signal} = stopping;
  let waiting = null;
  let isBusy = false;
  let times = null;
  let stallTimer = setTimeout(() => onPace('stalled'), ENGINE_START_MS);
  let cameraTimer;

  // What cannot be deleted now goes with removeStrayPictures.
  const discard = picture => picture && files.remove(picture.uri).catch(() => {});

  function notePace(at) {
    // The first picture also waits for the models to load, so it says nothing of the pace.
    times = times ? [...times.slice(-JUDGED_GAPS), at] : [];
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => onPace('stalled'), STALLED_MS);
    onPace(isTooSlow(times) ? 'slow' : 'live');
  }

  async function work() {
    isBusy = true;
    while (waiting) {
      const picture = waiting;
      waiting = null;
      await analyse(picture, signal).then(
        () => signal.aborted || notePace(picture.at),
        () => signal.aborted || onPace('stalled'),
      );
      discard(picture);
    }
    isBusy = false;
  }

  function offer(picture) {
    if (signal.aborted) return discard(picture);
    discard(waiting);
    waiting = picture;
    return isBusy || work();
  }

  async function capture() {
    while (!signal.aborted) {
      const rest = wait(LEAST_GAP_MS);
      cameraTimer = setTimeout(onCameraFault, CAMERA_PATIENCE_MS);
      offer(await camera.takePicture().finally(() => clearTimeout(cameraTimer)));
      await rest;
    }
  }

  capture().catch(() => signal.aborted || onCameraFault());
  return () => {
    stopping.abort();
    [stallTimer, cameraTimer].forEach(timer => clearTimeout(timer));
    discard(waiting);
    waiting = null;
  };
}

/** Deletes the pictures that a killed app left in the camera's folder. */
export async function removeStrayPictures({files, camera}) {
  const strays = (await files.list(camera.folder)).filter(({name}) => /\.jpe?g$/i.test(name));
  await Promise.allSettled(strays.map(({uri}) => files.remove(uri)));
}
