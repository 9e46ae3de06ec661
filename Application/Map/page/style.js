import {DARK, layers} from '@protomaps/basemaps';
import {palette} from './palette.js';

export const FONT = ['Roboto', 'system-ui'];

// The first pattern that matches a key of the Protomaps flavour gives its colour.
const COLOURS = [
  [/halo|casing|^earth/, palette.land],
  [/^(background|water)/, palette.water],
  [/^ocean_label/, palette.waterLabel],
  [/^(city_label|roads_label_major)/, palette.brightLabel],
  [/label/, palette.label],
  [/^(park|wood|scrub|zoo)/, palette.green],
  [/^(sand|beach)/, palette.sand],
  [/^buildings/, palette.building],
  [/^tunnel|other|service|pier/, palette.path],
  [/minor|runway|railway/, palette.street],
  [/major|link/, palette.avenue],
  [/highway/, palette.motorway],
  [/./, palette.site],
];

const recolour = (colours, choose) =>
  Object.fromEntries(Object.keys(colours).map(key => [key, choose(key)]));

const FLAVOUR = {
  ...recolour(DARK, key => COLOURS.find(([pattern]) => pattern.test(key))[1]),
  landcover: recolour(DARK.landcover, () => palette.land),
  pois: recolour(DARK.pois, key => (key === 'green' ? palette.greenLabel : palette.label)),
};

// Borders and the names of countries and regions are disputed, and a driver needs none of them.
const LEFT_OUT = /^(boundaries|places_country|places_region|roads_shields)/;

// Side streets are where people park, so they are named a zoom level sooner. The city's own
// name would crowd them out.
const CHANGES = {roads_labels_minor: {minzoom: 14}, places_locality: {maxzoom: 14}};

/** The page has no sprite sheet or glyph files: labels use the system's font and go without icons. */
function withoutAssets(layer) {
  if (!layer.layout?.['text-field']) return layer;
  const {'icon-image': _icon, ...layout} = layer.layout;
  return {...layer, ...CHANGES[layer.id], layout: {...layout, 'text-font': FONT}};
}

export function mapStyle(sources, language) {
  const [background, ...streets] = layers('streets', FLAVOUR, {
    lang: language === 'zh' ? 'zh-Hans' : 'en',
  });
  const land = {
    id: 'land',
    type: 'fill',
    source: 'land',
    'source-layer': 'land',
    paint: {'fill-color': palette.land},
  };
  return {
    version: 8,
    sources,
    layers: [background, land, ...streets.filter(({id}) => !LEFT_OUT.test(id)).map(withoutAssets)],
  };
}
