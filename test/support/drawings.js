// Plates, signs and faces, drawn as SVG. Provinces are strokes, so no Chinese font is needed.
const PROVINCE_STROKES = {
  川: 'M9 2V50Q9 76 2 88M24 6V80M41 0V90',
  云: 'M7 8H38M0 36H45M20 36Q14 64 6 82L38 76M31 56L42 88',
  吉: 'M0 16H45M22 0V40M5 40H40M8 90V58H37V90M8 84H37',
};
const PAINTS = {
  blue: ['#1546b4', '#fff'],
  yellow: ['#f2c214', '#111'],
  green: ['#8fe0a0', '#111'],
  white: ['#f0f0ec', '#111'],
};

export const lettering = (text, {x, y, w, h, ink}) =>
  `<text x="${x}" y="${y + h}" font-size="${h / 0.72}" font-family="sans-serif" fill="${ink}"
    stroke="${ink}" stroke-width="${h / 30}" textLength="${w}" lengthAdjust="spacingAndGlyphs">${text}</text>`;

const province = (character, {x, y, w, h, ink}) =>
  `<path d="${PROVINCE_STROKES[character]}" transform="translate(${x} ${y}) scale(${w / 45} ${h / 90})"
    fill="none" stroke="${ink}" stroke-width="7"/>`;

/** A plate 440 wide, about the origin. Its text may start with 川, 云 or 吉. */
export function plate(text, colour) {
  const [ground, ink] = PAINTS[colour];
  const row = {y: -45, h: 90, ink};
  const writing = PROVINCE_STROKES[text[0]]
    ? province(text[0], {...row, x: -205, w: 45}) +
      lettering(text[1], {...row, x: -150, w: 50}) +
      lettering(text.slice(2), {...row, x: -80, w: 288})
    : lettering(text, {...row, x: -200, w: 400});
  return `<rect x="-220" y="-70" width="440" height="140" rx="10" fill="${ground}"/>${writing}`;
}

/** The first two characters stand above the rest, as on lorries and motorcycles. */
export function twoRowPlate(text, colour) {
  const [ground, ink] = PAINTS[colour];
  const upper = PROVINCE_STROKES[text[0]]
    ? province(text[0], {x: -110, y: -95, w: 80, h: 60, ink}) +
      lettering(text[1], {x: 30, y: -95, w: 80, h: 60, ink})
    : lettering(text.slice(0, 2), {x: -80, y: -98, w: 160, h: 76, ink});
  const lower = lettering(text.slice(2), {x: -195, y: -8, w: 390, h: 104, ink});
  return `<rect x="-220" y="-110" width="440" height="220" rx="10" fill="${ground}"/>${upper}${lower}`;
}

/** Writes a 960 × 640 JPEG with the drawing's origin at its centre. */
export async function writeDrawing(browser, path, drawing, transform = 'scale(0.45)') {
  const page = await browser.newPage({viewport: {width: 960, height: 640}});
  await page.setContent(`<body style="margin: 0; background: linear-gradient(#5d6672, #23272d)">
    <svg style="display: block" viewBox="-480 -320 960 640"><g transform="${transform}">${drawing}</g></svg>`);
  await page.screenshot({path, quality: 85});
  await page.close();
  return path;
}

const eye = x => `<ellipse cx="${x}" cy="52" rx="10" ry="5" fill="#eee6de" stroke="#5a3a2c"/>
  <circle cx="${x}" cy="52" r="5" fill="#2e2019"/>
  <path d="M${x - 13} 41q13 -8 26 0" fill="none" stroke="#2e2019" stroke-width="4"/>`;

/** Head and shoulders, with the face filling the box. */
export const portrait = ({x, y, w, h}) =>
  `<g transform="translate(${x} ${y}) scale(${w / 100} ${h / 130})" style="filter: blur(1px)">
    <path d="M-40 220q0 -70 90 -76q90 6 90 76Z" fill="#2b7f78"/>
    <rect x="28" y="110" width="44" height="42" rx="14" fill="#b98666"/>
    <ellipse cx="50" cy="38" rx="57" ry="58" fill="#2e2019"/>
    <ellipse cx="50" cy="66" rx="49" ry="63" fill="#d9a582"/>
    ${eye(29)}${eye(71)}
    <path d="M46 56L39 82q11 8 22 0L54 56" fill="#cf9773"/>
    <path d="M39 83q11 6 22 0" fill="none" stroke="#8a5a44" stroke-width="3"/>
    <path d="M32 100q18 -6 36 0q-18 14 -36 0" fill="#9c4f48"/>
  </g>`;
