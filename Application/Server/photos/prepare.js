import {hashPhoto, PHOTO_MAX_SIDE} from '@kerbsight/rules';
import sharp from 'sharp';
import {ApiError} from '../errors.js';

const MAX_PIXELS = 64_000_000;
const THUMB_SIDE = 480;

// Checked first, so that strangers' bytes never reach the SVG, TIFF or HEIF decoders.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

const within = side => ({width: side, height: side, fit: 'inside', withoutEnlargement: true});

async function decode(bytes) {
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString('hex', 0, 12))) throw new ApiError('unreadablePhoto');
  const unreadable = cause => Promise.reject(new ApiError('unreadablePhoto', {cause}));
  // Some cameras write JPEGs that draw a harmless warning, so only errors and truncation fail.
  const image = sharp(bytes, {failOn: 'error', limitInputPixels: false});
  const {width, height} = await image.metadata().catch(unreadable);
  if (width * height > MAX_PIXELS) throw new ApiError('tooLarge');
  return image
    .autoOrient()
    .resize(within(PHOTO_MAX_SIDE))
    .flatten({background: 'white'})
    .toColourspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(unreadable);
}

/** An upload's hash, upright JPEG and thumbnail. Made from bare pixels, they hold no metadata. */
export async function preparePhoto(bytes) {
  const {data, info} = await decode(bytes);
  const {width, height, channels} = info;
  const pixels = () => sharp(data, {raw: {width, height, channels}});
  const encoding = Promise.all([
    pixels().jpeg({quality: 85}).toBuffer(),
    pixels().resize(within(THUMB_SIDE)).jpeg({quality: 75}).toBuffer(),
  ]);
  const pHash = hashPhoto({data, width, height, channels});
  const [full, thumb] = await encoding;
  return {files: {full, thumb}, pHash, width, height};
}
