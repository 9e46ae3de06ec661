import {FONT, palette, PIN_TONES} from './palette.js';

const PIXEL_RATIO = Math.ceil(window.devicePixelRatio);
const font = (weight, size) => `${weight} ${size}px ${FONT.join()}`;

function paint(width, height, draw) {
  const canvas = new OffscreenCanvas(width * PIXEL_RATIO, height * PIXEL_RATIO);
  const context = canvas.getContext('2d', {willReadFrequently: true});
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  Object.assign(context, {textAlign: 'center', textBaseline: 'middle', lineJoin: 'round'});
  draw(context);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

const pill = ({text, width, height, fill, edge, ink, type}) =>
  paint(width, height, context => {
    context.roundRect(1, 1, width - 2, height - 2, height / 2);
    Object.assign(context, {fillStyle: fill, strokeStyle: edge, lineWidth: 1.5, font: type});
    context.fill();
    context.stroke();
    context.fillStyle = ink;
    context.fillText(text, width / 2, height / 2 + 1);
  });

const disc = (tone, size, edge) =>
  pill({
    ...PIN_TONES[tone],
    text: 'P',
    width: size,
    height: size,
    edge,
    type: font(800, size * 0.56),
  });

function label(tone, text) {
  const type = font(700, 12);
  const ruler = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), {font: type});
  const width = 2 * Math.ceil(ruler.measureText(text).width / 2) + 18;
  const ink = PIN_TONES[tone].fill;
  return pill({text, width, height: 24, fill: palette.ground, edge: palette.street, ink, type});
}

const oneWayArrow = () =>
  paint(8, 12, context => {
    Object.assign(context, {strokeStyle: palette.label, lineWidth: 1.2, globalAlpha: 0.6});
    context.stroke(new Path2D('M4 11V1M1 4l3-3 3 3'));
  });

const PAINTERS = {
  arrow: oneWayArrow,
  pin: tone => disc(tone, 28, palette.ground),
  chosen: tone => disc(tone, 40, palette.text),
  label,
};

/** Paints each image when the style first asks for it, by a name such as `label/free/2 h`. */
export function paintImagesOnDemand(map) {
  map.setMissingStyleImageResolver(name => {
    const [kind, tone, ...text] = name.split('/');
    if (!map.hasImage(name)) {
      map.addImage(name, PAINTERS[kind](tone, text.join('/')), {pixelRatio: PIXEL_RATIO});
    }
  });
}
