import {copyPackets, describeStreams} from '../evidence/copyPackets.js';
import {readContainer} from '../media/readContainer.js';
import {splitWhere, sum} from '../violations/numbers.js';

const lengthOf = parts => sum(parts.map(({fromSec, toSec}) => toSec - fromSec));

/**
 * Copies `parts` ({uri, fromSec, toSec}) into one file, or into several where the camera's format
 * changed between them. Resolves to `{uri, partCount}` for each; their names start with `prefix`.
 */
export default async function cutOriginal({parts, prefix}, job) {
  const opened = [];
  try {
    for (const part of parts) {
      opened.push({...part, video: await readContainer(part.uri, job)});
      opened.at(-1).streams = await describeStreams(opened.at(-1).video);
    }
    const groups = splitWhere(opened, (a, b) => a.streams.signature !== b.streams.signature);
    const files = [];
    for (const [index, group] of groups.entries()) {
      const number = groups.length > 1 ? `-${index + 1}` : '';
      const uri = `${prefix}${number}.${group[0].streams.sound?.isPcm ? 'mov' : 'mp4'}`;
      const doneSec = lengthOf(groups.slice(0, index).flat());
      await copyPackets(
        group,
        {uri, onSec: sec => job.progress((doneSec + sec) / lengthOf(parts))},
        job,
      );
      files.push({uri, partCount: group.length});
    }
    return files;
  } finally {
    opened.forEach(({video}) => video.input.dispose());
  }
}
