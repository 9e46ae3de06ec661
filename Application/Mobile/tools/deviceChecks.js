// The trials of the Device check. Each resolves to findings, [{name, grade, value?}], where the
// grade is pass, limited or fail.
import {codedError} from './codedError';

const PICTURES = 8;
// The slowest rate at which the warning and the gimbal work.
const MIN_PICTURES_PER_SEC = 3;
const CAMERA_TIMEOUT_MS = 20_000;

const finding = (name, good, otherwise, value) => ({name, grade: good ? 'pass' : otherwise, value});

async function need({permissions}, name) {
  if (!(await permissions.request(name))) throw codedError('refused');
}

async function codecs({engine}) {
  const can = await engine.run('deviceCheck', {part: 'codecs'});
  return [
    finding('decodesH264', can.decodesH264, 'fail'),
    finding('decodesHevc', can.decodesHevc, 'limited'),
    finding('encodes1080p', can.encodes1080p, 'fail'),
    finding('encodes4k', can.encodes4k, 'limited'),
  ];
}

async function models({engine}) {
  const {workers, ...times} = await engine.run('deviceCheck', {part: 'models'});
  return [
    {name: 'selfCheck', grade: 'pass'},
    {name: 'workers', grade: 'pass', value: String(workers)},
    ...Object.entries(times).map(([name, ms]) => ({name, grade: 'pass', value: `${ms} ms`})),
  ];
}

async function picturesPerSecond({files}, view) {
  const startedAt = Date.now();
  for (let taken = 0; taken < PICTURES; taken++) await files.remove((await view.takePicture()).uri);
  return (1000 * PICTURES) / (Date.now() - startedAt);
}

/** `openCamera` resolves to a camera view that is ready for small pictures. */
async function camera(services, {openCamera}) {
  await need(services, 'camera');
  const rate = await new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(codedError('timeout')), CAMERA_TIMEOUT_MS);
    openCamera()
      .then(view => picturesPerSecond(services, view))
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
  return [finding('pictureRate', rate >= MIN_PICTURES_PER_SEC, 'limited', rate.toFixed(1))];
}

async function gps(services) {
  await need(services, 'location');
  const {accuracyM, kmh} = await services.location.current();
  return [
    {name: 'position', grade: 'pass', value: `±${Math.round(accuracyM)} m`},
    finding('speed', kmh !== null, 'limited'),
  ];
}

export const DEVICE_CHECKS = {codecs, models, camera, gps};
