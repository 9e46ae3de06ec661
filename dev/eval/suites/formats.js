// Exports every file of a `formats` folder with one solid mask, and checks what comes out.
import {existsSync} from 'node:fs';
import {readdir} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {carry, wholePicture} from '@kerbsight/engine/geometry.js';
import {withEngine} from '../../measuring/withEngine.js';
import {describeVideo, MASK, photoFaults, videoFaults} from '../formatChecks.js';

async function faultsOf({media}, source, scratch) {
  const {type, outputExtension, durationSec, ...size} = await media.probe(source);
  const box = carry(MASK, {x: 0, y: 0, w: 1, h: 1}, wholePicture(size));
  const tracks = [{id: 'box', manual: true, toSec: durationSec, samples: [{sec: 0, box}]}];
  const outputUri = scratch(`export.${outputExtension}`);
  await media.exportMasked(source, {tracks, style: 'solid', outputUri});
  return (type === 'photo' ? photoFaults : videoFaults)(source, outputUri);
}

/** A browser without an HEVC decoder is right to refuse such a file, if it names the codec. */
const isRightRefusal = async ({code, detail}, source) =>
  code === 'unsupportedCodec' &&
  detail.codec === 'HEVC' &&
  (await describeVideo(source)).codec === 'hevc';

export default async function formats({dir}) {
  const sources = basename(dir) === 'formats' ? dir : join(dir, 'formats');
  if (!existsSync(sources)) return null;
  const names = (await readdir(sources)).filter(name => !/\.(json|md)$/.test(name));
  const figures = {files: names.length, exported: 0, refusedAsHevc: 0, faults: []};
  await withEngine({workers: 1}, async (engine, scratch) => {
    for (const name of names) {
      try {
        const faults = await faultsOf(engine, join(sources, name), scratch);
        if (faults.length === 0) figures.exported++;
        figures.faults.push(...faults.map(fault => `${name}: ${fault}`));
      } catch (error) {
        if (await isRightRefusal(error, join(sources, name))) figures.refusedAsHevc++;
        else figures.faults.push(`${name}: ${error.message}`);
      }
    }
  });
  return figures;
}

export const floors = ({faults}) => faults;
