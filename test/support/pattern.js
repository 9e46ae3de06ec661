// A test picture that shows any turn, mirror or shift: four coloured quarters, with a chequered
// "secret" in the first.
import sharp from 'sharp';

// Tests write new pictures to the same paths.
sharp.cache(false);

const COLOURS = {
  red: [200, 40, 40],
  green: [40, 170, 70],
  blue: [40, 70, 200],
  yellow: [220, 200, 50],
};
const QUARTERS = Object.values(COLOURS);
const COLOUR_LEVELS = 16;

/** What `quartersOf` gives for an upright pattern. */
export const UPRIGHT = Object.keys(COLOURS);

export const secretBox = ({width, height}) => ({
  x: 0.22 * width,
  y: 0.22 * height,
  w: 0.18 * width,
  h: 0.14 * height,
});

export const secretTrack = (size, fields) => ({
  id: 'secret',
  kind: 'plate',
  samples: [{sec: 0, box: secretBox(size)}],
  toSec: 3600,
  ...fields,
});

/** The upright pattern, as a sharp image. */
export function pattern({width, height}) {
  const data = Buffer.alloc(3 * width * height);
  const box = secretBox({width, height});
  const square = box.h / 4;
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const isSecret = x >= box.x && x < box.x + box.w && y >= box.y && y < box.y + box.h;
      const shade = 255 * ((Math.floor(x / square) + Math.floor(y / square)) % 2);
      const colour = QUARTERS[2 * (y >= height / 2) + (x >= width / 2)];
      for (let i = 0; i < 3; i++) data[at++] = isSecret ? shade : colour[i];
    }
  }
  return sharp(data, {raw: {width, height, channels: 3}});
}

/** A photo's RGB pixels as they are stored, with no orientation applied. */
export async function readPicture(input) {
  const {data, info} = await sharp(input).removeAlpha().raw().toBuffer({resolveWithObject: true});
  return {data, width: info.width, height: info.height};
}

export function colourAt({data, width}, x, y) {
  const at = 3 * (Math.floor(y) * width + Math.floor(x));
  return [...data.subarray(at, at + 3)];
}

/** The name of each quarter's colour, or its levels if it is none of the four. */
export function quartersOf(picture) {
  return [
    [1, 1],
    [9, 1],
    [1, 9],
    [9, 9],
  ].map(([x, y]) => {
    const found = colourAt(picture, (x * picture.width) / 10, (y * picture.height) / 10);
    const isNear = name =>
      COLOURS[name].every((level, i) => Math.abs(level - found[i]) <= COLOUR_LEVELS);
    return UPRIGHT.find(isNear) ?? found.join();
  });
}

/** Whether any of the secret's black-to-white edges is left. */
export function showsSecret(picture) {
  const {x, y, w, h} = secretBox(picture);
  const green = (column, row) => colourAt(picture, column, row)[1];
  for (let row = y; row < y + h; row++) {
    for (let column = x; column < x + w - 3; column++) {
      if (Math.abs(green(column, row) - green(column + 3, row)) > 100) return true;
    }
  }
  return false;
}
