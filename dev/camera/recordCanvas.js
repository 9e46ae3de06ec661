import {watchControl} from '../controls';
import {files} from '../services/files';
import {useCamera} from './cameraControls';

export const CAMERA_FOLDER = files.cacheUri('Camera');

const CHUNK_MS = 500;
const BITS_PER_SEC = 3e6;

/** A low hum, in place of the microphone. */
function openSound() {
  const context = new AudioContext();
  const output = context.createMediaStreamDestination();
  const hum = new OscillatorNode(context, {frequency: 70});
  hum.connect(new GainNode(context, {gain: 0.03})).connect(output);
  hum.start();
  return {tracks: output.stream.getAudioTracks(), close: () => context.close()};
}

/**
 * Records into a file that grows in the cache, as a phone's camera does, and plays the panel's
 * faults: an `error` fails it, a `call` takes the microphone, and a `stall` stops the writing.
 */
export function recordCanvas(canvas, {maxSec, muted}) {
  const {extension, fault: faultAtStart} = useCamera.getState();
  const endsRecording = fault => fault === 'error' || (fault === 'call' && !muted);
  if (endsRecording(faultAtStart)) throw new Error('The camera is not available.');

  const uri = `${CAMERA_FOLDER}/${crypto.randomUUID()}.${extension}`;
  const sound = muted ? null : openSound();
  const tracks = [...canvas.captureStream().getTracks(), ...(sound?.tracks ?? [])];
  const recorder = new MediaRecorder(new MediaStream(tracks), {
    mimeType: `video/mp4;codecs=avc1.42E01F${muted ? '' : ',opus'}`,
    videoBitsPerSecond: BITS_PER_SEC,
    videoKeyFrameIntervalDuration: 1000,
  });
  const stop = () => recorder.stop();
  let stalled = faultAtStart === 'stall';
  let failure = null;
  let size = 0;
  let written = Promise.resolve();

  function fail(error) {
    failure = error;
    stop();
  }

  async function append(data) {
    await files.writeBytes(uri, size, new Uint8Array(await data.arrayBuffer()));
    size += data.size;
  }

  recorder.onerror = event => fail(event.error);
  recorder.ondataavailable = ({data}) => {
    if (!stalled) written = written.then(() => failure ?? append(data)).catch(fail);
  };
  const timer = setTimeout(stop, maxSec * 1000);
  const stopWatching = watchControl(useCamera, 'fault', fault => {
    stalled ||= fault === 'stall';
    if (fault === 'error') fail(new Error('The camera failed.'));
    else if (endsRecording(fault)) stop();
  });

  async function finish() {
    await new Promise(resolve => {
      recorder.onstop = resolve;
    });
    clearTimeout(timer);
    stopWatching();
    tracks.forEach(track => track.stop());
    sound?.close();
    await written;
    if (failure) throw failure;
    return {uri};
  }

  recorder.start(CHUNK_MS);
  return {stop, done: finish()};
}
