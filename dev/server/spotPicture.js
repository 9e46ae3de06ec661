import sharp from 'sharp';

const SKIES = [
  ['#5FA8EC', '#D9ECFB'],
  ['#3A4C86', '#F4B58A'],
  ['#9AA9B8', '#E6EAEE'],
];
const WALLS = ['#E8D9C0', '#C9785B', '#F1EFE9', '#7C8CA0', '#D9B36C', '#55606E', '#A9BFA8'];
const PAINTS = ['#C8372D', '#F4F4F2', '#1F2A38', '#2D6BC4', '#9AA3AB', '#E2B33C'];
const KERB = 400;

function randomFrom(seed) {
  let step = seed * 1000;
  const between = (low, high) => low + Math.abs((Math.sin(++step) * 43758.5453) % 1) * (high - low);
  return {between, pick: list => list[Math.floor(between(0, list.length))]};
}

const rect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const circle = (x, y, radius, fill) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const placed = (x, y, ...parts) => `<g transform="translate(${x} ${y})">${parts.join('')}</g>`;

function buildings({between, pick}) {
  const parts = [];
  for (let x = between(-120, 0); x < 800;) {
    const [bays, floors] = [Math.round(between(2, 5)), Math.round(between(2, 6))];
    parts.push(rect(x, KERB - floors * 56 - 20, bays * 44 + 16, floors * 56 + 20, pick(WALLS)));
    for (let i = 0; i < bays * floors; i++) {
      const y = KERB - 56 * (Math.floor(i / bays) + 1);
      parts.push(rect(x + 18 + (i % bays) * 44, y, 24, 34, '#2B3A4E', 2));
    }
    x += bays * 44 + between(16, 70);
  }
  return parts.join('');
}

const tree = x =>
  placed(x, KERB, rect(-7, -110, 14, 125, '#5B4332'), circle(0, -150, 66, '#35703F'));

const sign = x =>
  placed(
    x,
    KERB - 190,
    rect(-3, 0, 6, 210, '#C9CED4'),
    rect(-35, -35, 70, 70, 'white', 10),
    rect(-31, -31, 62, 62, '#1558C0', 8),
    '<path d="M-10 20V-17H4a11 11 0 0 1 0 22H-10" fill="none" stroke="white" stroke-width="8"/>',
  );

const car = (x, paint) =>
  placed(
    x,
    KERB + 85,
    `<path d="M0 0V-34L36-44L64-76H140L172-44L200-36V0Z" fill="${paint}" stroke="${paint}"
      stroke-width="10" stroke-linejoin="round"/>`,
    '<path d="M48-45L69-70H99V-45ZM106-45V-70H136L160-45Z" fill="#A9C9E2"/>',
    ...[44, 158].flatMap(wheel => [circle(wheel, 4, 22, '#14181D'), circle(wheel, 4, 10, '#AAB')]),
  );

function street(random) {
  const {between, pick} = random;
  const [high, low] = pick(SKIES);
  const firstBay = between(-200, 0);
  const bays = [0, 1, 2, 3].map(bay => firstBay + bay * 270);
  const scene = placed(
    0,
    between(-110, 50),
    buildings(random),
    rect(0, KERB, 800, 34, '#B4B6B5'),
    rect(0, KERB + 34, 800, 400, '#454A52'),
    rect(0, KERB + 130, 800, 6, '#EEE'),
    tree(between(40, 760)),
    sign(between(80, 720)),
    ...bays.map(x => `<path d="M${x} ${KERB + 34}l-26 100" stroke="#EEE" stroke-width="6"/>`),
    ...bays.filter(() => between(0, 1) < 0.6).map(x => car(x + 22, pick(PAINTS))),
  );
  return `<linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${high}"/>
    <stop offset="1" stop-color="${low}"/></linearGradient>${rect(0, 0, 800, 600, 'url(#sky)')}${scene}`;
}

/** A JPEG of a made-up street with parking bays. Each seed draws another street. */
export function drawSpotPicture(seed, width = 800) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600"
    width="${width}" height="${width * 0.75}">${street(randomFrom(seed))}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 88}).toBuffer();
}
