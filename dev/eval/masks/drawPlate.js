import sharp from 'sharp';

const COLOURS = [
  ['#1040b0', '#ffffff'],
  ['#f4f4f0', '#101010'],
  ['#f0c020', '#101010'],
];
const LETTERS = 'ABCDEFGHJKLMNPRSTUVWXYZ';
const DIGITS = '0123456789';

/** The same `count` made-up numbers on every run. */
export function madeUpNumbers(count) {
  let state = 20240229;
  const pick = choices => choices[(state = (state * 48271) % 2147483647) % choices.length];
  const pattern = [LETTERS, LETTERS, LETTERS + DIGITS, DIGITS, DIGITS, DIGITS, LETTERS + DIGITS];
  return Array.from({length: count}, () => pattern.map(pick).join(''));
}

/** A sharp, square-on plate `w` pixels wide, as RGBA pixels and its box in them. */
export async function drawPlate(text, w, variant) {
  const [ground, ink] = COLOURS[variant % COLOURS.length];
  const [width, height] = [Math.round(1.6 * w), Math.round(0.8 * w)];
  const characters = [...text].map(
    (character, i) => `<text x="${(41 + 13 * i) / 0.6}" y="49">${character}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 160 80">
    <rect width="160" height="80" fill="#60646a"/><rect x="30" y="24" width="100" height="32" fill="${ground}"/>
    <g transform="scale(0.6 1)" fill="${ink}" font-family="sans-serif" font-weight="bold" font-size="26"
      text-anchor="middle">${characters.join('')}</g></svg>`;
  const data = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
  return {data, width, height, box: {x: 0.3 * w, y: 0.24 * w, w, h: 0.32 * w}};
}
