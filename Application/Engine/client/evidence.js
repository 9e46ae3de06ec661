import {EngineError} from '../errors.js';

const MAX_ENCODES = 4;
const RETRY_MARGIN = 0.9;
// Where on the progress bar each step ends.
const PROGRESS = {cut: 0.1, stamp: 0.88, stills: 0.95};

const nameOf = uri => uri.slice(uri.lastIndexOf('/') + 1);

/** The parts' captions on the timeline of the file that joins them. */
function joinCaptions(parts) {
  let offsetSec = 0;
  return parts.flatMap(({fromSec, toSec, captions}) => {
    const shift = offsetSec - fromSec;
    offsetSec += toSec - fromSec;
    return captions.map(caption => ({...caption, fromSec: caption.fromSec + shift}));
  });
}

/** An encoder may overshoot its bitrate; then the copy is made again, aiming that much lower. */
async function stampWithin(run, {maxBytes, ...params}) {
  let aim = maxBytes;
  for (let encodes = 0; encodes < MAX_ENCODES; encodes++) {
    const {bytes} = await run('stampCopy', {...params, maxBytes: aim});
    if (bytes <= maxBytes) return;
    aim *= (RETRY_MARGIN * maxBytes) / bytes;
  }
  throw new EngineError('doesNotFit');
}

/**
 * Writes the files of a report, each named `prefix` and its role.
 * - `parts`: `{uri, fromSec, toSec, captions: [{fromSec, lines}]}`, in order
 * - `stills`: `{role, name, uri, sec, crop?, lines}`
 * Resolves to `{role, uri, name, bytes, sha256}` for each file.
 */
export async function exportEvidence(
  client,
  {parts, stills, maxBytes, prefix},
  {onProgress, ...options} = {},
) {
  const runner = (from, to) => (name, params) =>
    client.run(name, params, {
      ...options,
      onProgress: share => onProgress?.(from + share * (to - from)),
    });

  const originals = await runner(0, PROGRESS.cut)('cutOriginal', {
    parts,
    prefix: `${prefix}-original`,
  });
  const files = originals.map(({uri}) => ({role: 'original', uri}));

  const unstamped = [...parts];
  const stampedBy = count =>
    PROGRESS.cut + ((PROGRESS.stamp - PROGRESS.cut) * count) / originals.length;
  for (const [index, {uri, partCount}] of originals.entries()) {
    const outputUri = prefix + uri.slice(prefix.length).replace('original', 'stamped');
    const captions = joinCaptions(unstamped.splice(0, partCount));
    await stampWithin(runner(stampedBy(index), stampedBy(index + 1)), {
      uri,
      outputUri,
      captions,
      maxBytes,
    });
    files.push({role: 'stamped', uri: outputUri});
  }

  for (const {role, name, ...still} of stills) {
    const outputUri = `${prefix}-${name}.jpg`;
    await client.run('stampStill', {...still, outputUri}, options);
    files.push({role, uri: outputUri});
  }
  onProgress?.(PROGRESS.stills);

  for (const file of files) {
    Object.assign(
      file,
      {name: nameOf(file.uri)},
      await client.run('hashFile', {uri: file.uri}, options),
    );
  }
  return files;
}
