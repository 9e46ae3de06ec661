import {Input, MATROSKA, MP4, MPEG_TS, QTFF, WEBM} from 'mediabunny';
import {EngineError} from '../errors.js';
import {checkVideoLength, checkVideoSize} from './limits.js';
import {editedEndSec, findMovieBox} from './mp4Boxes.js';
import {fileSource} from './rangedFiles.js';
import {sniffFile} from './sniffFile.js';

const FORMATS = [MP4, QTFF, WEBM, MATROSKA, MPEG_TS];
const CODEC_NAMES = {
  avc: 'H.264',
  prores: 'ProRes',
  mp4v: 'MPEG-4 Visual',
  jpeg: 'Motion JPEG',
  s263: 'H.263',
  samr: 'AMR',
  sawb: 'AMR-WB',
  ima4: 'ADPCM',
  ms: 'ADPCM',
};
const PACKETS_FOR_FRAME_RATE = 120;
// A stated length may exceed the packets' by this much before the file counts as cut off.
const LENGTH_SLACK_SEC = 1;

/** The name by which people know a track's codec. */
export async function codecName(track) {
  const id = String((await track.getCodec()) ?? (await track.getInternalCodecId())).replace(
    /[^ -~]/g,
    '',
  );
  return CODEC_NAMES[id] ?? id.toUpperCase();
}

const isShorterThanStated = async input =>
  (await input.getDurationFromMetadata()) - (await input.computeDuration()) > LENGTH_SLACK_SEC;

async function describe(input, file, read) {
  const movie = file.isMp4 && (await findMovieBox(read, file.size));
  if (movie === null) throw new EngineError('truncatedFile');
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new EngineError('unreadableFile');

  const size = {width: await track.getDisplayWidth(), height: await track.getDisplayHeight()};
  checkVideoSize(size);
  // A transport stream's clock starts anywhere, and players count from there.
  const originSec = (await input.getFormat()) === MPEG_TS ? await input.getFirstTimestamp() : 0;
  const {averagePacketRate: fps} = await track.computePacketStats(PACKETS_FOR_FRAME_RATE);
  const storedSec = (await track.computeDuration()) - originSec;
  const endOf = async ({id}) => (movie ? editedEndSec(read, movie, id) : Infinity);
  const shownSec = await endOf(track);
  const durationSec = shownSec < storedSec - 0.5 / fps ? shownSec : storedSec;
  checkVideoLength(durationSec);
  if (!(durationSec > 0) || (!movie && (await isShorterThanStated(input)))) {
    throw new EngineError('truncatedFile');
  }

  const codec = await codecName(track);
  if (!(await track.canDecode())) throw new EngineError('unsupportedCodec', {codec});
  const bitrate = (8 * file.size) / storedSec;
  return {...size, durationSec, originSec, endOf, fps, codec, bitrate, input, track};
}

/** Opens a video without decoding it, or refuses it with the reason. The caller disposes `input`. */
export async function readContainer(uri, job) {
  const file = await sniffFile(uri, job);
  if (file.photoFormat) throw new EngineError('unreadableFile');
  const input = new Input({source: fileSource(job.files, uri), formats: FORMATS});
  try {
    return await describe(input, file, (start, end) => job.files.readBytes(uri, start, end));
  } catch (error) {
    input.dispose();
    throw error instanceof EngineError ? error : new EngineError('unreadableFile');
  }
}
