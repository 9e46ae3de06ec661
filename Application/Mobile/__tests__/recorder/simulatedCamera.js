export const BYTES_PER_SEC = 1e6;

/**
 * A camera that writes to a simulated disk and misbehaves as expo-camera can. A file's `take` is
 * {fromMs, toMs, playable}. An iPhone's MOV is playable as it grows, an MP4 only once it is closed.
 */
export function createCamera(phone) {
  let open = null;

  function end({failed}) {
    const {uri, file, resolve, reject} = open;
    open = null;
    file.take.playable ||= !failed && file.size > 0;
    if (failed) reject(new Error('The recording failed.'));
    else resolve({uri});
  }

  const refuses = muted => camera.fault === 'error' || (camera.fault === 'call' && !muted);

  const camera = {
    /** null, 'error', 'call', 'stall', or 'hang': a stall that does not answer `stop` either. */
    fault: null,

    view: ({muted}) => ({
      record: ({maxSec}) =>
        new Promise((resolve, reject) => {
          // On iOS, a second recording never settles.
          if (open) return phone.wrongs.push('Two recordings were asked for at once.');
          if (refuses(muted)) return reject(new Error('The camera is not available.'));
          const uri = `Camera/${phone.takes.length}.${phone.extension}`;
          const take = {fromMs: phone.now, toMs: phone.now, playable: false, muted};
          const file = {size: 0, modifiedAt: phone.now, take};
          phone.takes.push(take);
          phone.disk.set(uri, file);
          open = {uri, file, maxSec, resolve, reject};
        }),
      stop: () => open && camera.fault !== 'hang' && end({}),
    }),

    /** The view is unmounted or the app killed: the file stays as it is. */
    release() {
      open = null;
    },

    passSecond() {
      if (!open || ['stall', 'hang'].includes(camera.fault)) return;
      const {file, maxSec} = open;
      if (camera.fault === 'error' || phone.freeBytes() < BYTES_PER_SEC) return end({failed: true});
      if (refuses(file.take.muted)) return end({});
      Object.assign(file, {size: file.size + BYTES_PER_SEC, modifiedAt: phone.now});
      Object.assign(file.take, {toMs: file.take.toMs + 1000, playable: phone.extension === 'mov'});
      if (file.take.toMs - file.take.fromMs >= maxSec * 1000) end({});
    },
  };
  return camera;
}
