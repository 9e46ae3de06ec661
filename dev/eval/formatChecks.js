// Compares an export with its source through ffmpeg and sharp, which share no code with the engine.
// Each check resolves to the list of what is wrong.
import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import sharp from 'sharp';

/** The solid mask that the suite asks for, in shares of the upright picture. */
export const MASK = {x: 0.15, y: 0.15, w: 0.2, h: 0.2};

const SIDE = 40;
const MAX_MEAN_LEVELS = 4;
const PRIVATE_BYTES =
  /Exif\0|ns\.adobe\.com|hdrgm|MPF\0[IM]{2}|com\.(apple|android)\.|\xa9xyz\0|loci\0/;
const PLAIN_TAGS = ['major_brand', 'minor_version', 'compatible_brands'];

const run = async (program, args) =>
  (
    await promisify(execFile)(program, ['-v', 'error', ...args], {
      encoding: 'buffer',
      maxBuffer: 2 ** 28,
    })
  ).stdout;

const ffprobe = async (file, ...args) =>
  JSON.parse(await run('ffprobe', ['-of', 'json', ...args, file]));

export async function describeVideo(file) {
  const {streams, format} = await ffprobe(file, '-show_streams', '-show_format');
  const picture = streams.find(stream => stream.codec_type === 'video');
  const rotation = picture.side_data_list?.find(data => 'rotation' in data)?.rotation ?? 0;
  const [across, down] = picture.sample_aspect_ratio?.split(':').map(Number) ?? [1, 1];
  const sides = [
    picture.width * Math.max(1, across / down),
    picture.height * Math.max(1, down / across),
  ].map(side => 2 * Math.ceil(Math.round(side) / 2));
  return {
    codec: picture.codec_name,
    isHdr: ['smpte2084', 'arib-std-b67'].includes(picture.color_transfer),
    matrix: picture.color_space,
    rotation,
    size: (rotation % 180 ? sides.reverse() : sides).join('x'),
    hasSound: streams.some(stream => stream.codec_type === 'audio'),
    extras: [
      ...Object.keys(format.tags ?? {}).filter(tag => !PLAIN_TAGS.includes(tag)),
      ...streams
        .filter(stream => stream !== picture && stream.codec_type !== 'audio')
        .map(() => 'track'),
    ],
  };
}

/** Each frame's time, counted from the start of the sound, so that a shift between them shows. */
async function frameTimes(file) {
  const {frames} = await ffprobe(
    file,
    '-show_entries',
    'frame=media_type,best_effort_timestamp_time',
  );
  const timesOf = type =>
    frames
      .filter(frame => frame.media_type === type)
      .map(frame => Number(frame.best_effort_timestamp_time));
  const start = timesOf('audio')[0] ?? 0;
  return timesOf('video').map(time => time - start);
}

const soundOf = file => run('ffmpeg', ['-i', file, '-map', '0:a:0', '-f', 's16le', '-']);

/** Untagged video is read with one matrix on both sides, since every player guesses it anew. */
function smallFrames(file, {matrix}) {
  const scale = `scale=${SIDE}:${SIDE}:flags=area:in_color_matrix=${matrix ? 'auto' : 'bt601'}`;
  return run('ffmpeg', [
    '-i',
    file,
    '-vf',
    scale,
    '-fps_mode',
    'passthrough',
    '-pix_fmt',
    'rgb24',
    '-f',
    'rawvideo',
    '-',
  ]);
}

function pixelFaults(before, after) {
  let [sum, count, isMasked] = [0, 0, true];
  after.forEach((level, i) => {
    const [x, y] = [i / 3, i / 3 / SIDE].map(index => (Math.floor(index) % SIDE) / SIDE);
    const distance = Math.max(Math.abs(x - MASK.x - MASK.w / 2), Math.abs(y - MASK.y - MASK.h / 2));
    if (distance < 0.3 * MASK.w && level > 45) isMasked = false;
    if (before && distance > MASK.w) [sum, count] = [sum + Math.abs(level - before[i]), count + 1];
  });
  return [
    !isMasked && 'the mask is missing',
    sum > MAX_MEAN_LEVELS * count && `the picture differs by ${(sum / count).toFixed(1)} levels`,
  ];
}

const metadataFault = async file =>
  PRIVATE_BYTES.test(await readFile(file, 'latin1')) && 'it holds metadata';

export async function videoFaults(source, output) {
  const both = read => Promise.all([source, output].map(read));
  const [was, is] = await both(describeVideo);
  const [timesWere, times] = await both(frameTimes);
  const [soundWas, sound] = was.hasSound && is.hasSound ? await both(soundOf) : [];
  const [before, after] = await both(file => smallFrames(file, was));
  return [
    is.size !== was.size && `it is ${is.size}, not ${was.size}`,
    is.rotation !== 0 && 'it is not stored upright',
    times.length !== timesWere.length && `it has ${times.length} frames, not ${timesWere.length}`,
    times.some((time, i) => Math.abs(time - timesWere[i]) > 0.001) && 'its timestamps differ',
    is.hasSound !== was.hasSound && 'its sound is missing',
    sound && !sound.equals(soundWas) && 'its sound differs',
    is.extras.length > 0 && `it holds ${is.extras.join(', ')}`,
    await metadataFault(output),
    ...pixelFaults(was.isHdr ? null : before, after),
  ].filter(Boolean);
}

const smallPhoto = file =>
  sharp(file)
    .autoOrient()
    .flatten({background: 'white'})
    .resize(SIDE, SIDE, {fit: 'fill', kernel: 'linear'})
    .toColourspace('srgb')
    .raw()
    .toBuffer();

export async function photoFaults(source, output) {
  const [was, is] = await Promise.all(
    [source, output].map(file => sharp(file, {unlimited: true}).metadata()),
  );
  const [size, sizeWas] = [is, was.autoOrient].map(({width, height}) => `${width}x${height}`);
  // sharp reads a HEIC's size but not its pixels.
  const before = was.compression === 'hevc' ? null : await smallPhoto(source);
  return [
    size !== sizeWas && `it is ${size}, not ${sizeWas}`,
    await metadataFault(output),
    ...pixelFaults(before, await smallPhoto(output)),
  ].filter(Boolean);
}
