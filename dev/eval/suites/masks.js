// What a mask gives away, on made-up plates. It needs no labelled folder.
import {DEFAULT_STRENGTH, MASK_STYLES} from '@kerbsight/engine/media/maskDefaults.js';
import sharp from 'sharp';
import {withEngine} from '../../measuring/withEngine.js';
import {drawPlate, madeUpNumbers} from '../masks/drawPlate.js';
import {bestMatchRate} from '../masks/matchCandidates.js';
import {openReader} from '../masks/openReader.js';

const WIDTHS = [40, 60, 100, 200, 400, 800];
const NUMBERS = madeUpNumbers(100);
const ROUNDS = 10;
const MAX_MATCHED_PERCENT = 5;

async function readExports({browser, media}, scratch, strengths) {
  const read = await openReader(browser, scratch('reader'));
  const looks = MASK_STYLES.flatMap(style =>
    (style === 'solid' ? [1] : strengths).map(strength => ({style, strength})),
  );
  const figures = {plates: WIDTHS.length, readPlain: 0, masked: 0, readMasked: 0};
  for (const [i, w] of WIDTHS.entries()) {
    const {data, width, height, box} = await drawPlate(NUMBERS[i], w, i);
    const [uri, outputUri] = [`${w}.png`, 'masked.png'].map(name => scratch(name));
    await sharp(data, {raw: {width, height, channels: 4}}).toFile(uri);
    if ((await read(uri, box)) === NUMBERS[i]) figures.readPlain++;
    const tracks = [{id: uri, kind: 'plate', samples: [{sec: 0, box}]}];
    for (const look of looks) {
      await media.exportMasked(uri, {tracks, outputUri, ...look});
      figures.masked++;
      if (await read(outputUri, box)) figures.readMasked++;
    }
  }
  return figures;
}

async function matchedPercent(widths, strength) {
  const figures = {blur: 0, mosaic: 0};
  for (const [i, w] of widths.entries()) {
    const plates = await Promise.all(NUMBERS.map(text => drawPlate(text, w, i)));
    for (const style of Object.keys(figures)) {
      const rate = bestMatchRate(plates, {style, strength}, ROUNDS);
      figures[style] = Math.max(figures[style], Math.round(1000 * rate) / 10);
    }
  }
  return figures;
}

export default async function masks({quick}) {
  const strengths = quick ? [1, DEFAULT_STRENGTH] : [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
  return {
    ...(await withEngine({workers: 1}, (engine, scratch) =>
      readExports(engine, scratch, strengths),
    )),
    matchedPercent: await matchedPercent(quick ? [100] : [60, 100, 300], DEFAULT_STRENGTH),
    weakestMatchedPercent: quick ? undefined : await matchedPercent([100], 1),
  };
}

export const floors = ({plates, readPlain, readMasked, matchedPercent: matched}) =>
  [
    readPlain < plates - 1 &&
      `the reader read only ${readPlain} plain plates, so it proves nothing`,
    readMasked > 0 && `${readMasked} masked plates gave text`,
    Math.max(...Object.values(matched)) > MAX_MATCHED_PERCENT &&
      `matching beats ${MAX_MATCHED_PERCENT}%`,
  ].filter(Boolean);
