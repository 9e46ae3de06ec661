// A city's names. Those of countries and regions are disputed, as borders are, and a driver needs
// none of them. The page has no glyph files: labels use the system's font.
import {FONT, palette} from './palette.js';
import {ofKind} from './streetStyle.js';

const NAME_KEYS = {zh: 'name:zh-Hans', en: 'name:en'};

const PARKS = ['park', 'garden', 'forest', 'beach', 'peak', 'zoo'];
const LANDMARKS = [
  ...['aerodrome', 'station', 'ferry_terminal', 'marina', 'fuel', 'hospital', 'stadium'],
  ...['university', 'school', 'library', 'post_office', 'townhall', 'building', 'mall'],
  ...['supermarket', 'restaurant', 'fast_food', 'cafe', 'attraction', 'museum', 'theatre'],
];

const ALONG = {'symbol-placement': 'line'};
const SPACED = {'text-letter-spacing': 0.1};
const isDue = ['>=', ['zoom'], ['get', 'min_zoom']];
const growing = (...stops) => ({'text-size': ['interpolate', ['linear'], ['zoom'], ...stops]});

const symbols = (id, from, minzoom, filter, layout) => ({
  id,
  type: 'symbol',
  source: 'streets',
  'source-layer': from,
  minzoom,
  filter,
  layout,
});

/** Where labels collide, that of the later layer stays. */
export function labelLayers(language) {
  const names = (id, from, minzoom, filter, colour, layout) => ({
    ...symbols(`${id}-names`, from, minzoom, filter, {
      'text-field': ['coalesce', ['get', NAME_KEYS[language]], ['get', 'name']],
      'text-font': FONT,
      'text-size': 12,
      'text-max-width': 8,
      ...layout,
    }),
    paint: {'text-color': colour, 'text-halo-color': palette.land, 'text-halo-width': 1},
  });
  const {label, brightLabel, greenLabel, waterLabel} = palette;
  return [
    names('house', 'buildings', 18, ofKind('address'), label, {
      'text-field': ['get', 'addr_housenumber'],
    }),
    symbols('one-way', 'roads', 16, ['==', ['get', 'oneway'], 'yes'], {
      ...ALONG,
      'icon-image': 'arrow',
      'icon-rotate': 90,
      'symbol-spacing': 100,
    }),
    names('river', 'water', 13, ofKind('river', 'stream'), waterLabel, {...ALONG, ...SPACED}),
    names('water', 'water', 0, ['==', ['geometry-type'], 'Point'], waterLabel, SPACED),
    names('landmark', 'pois', 12, ['all', ofKind(...LANDMARKS), isDue], label, {'text-size': 11}),
    names('park', 'pois', 12, ['all', ofKind(...PARKS), isDue], greenLabel, {'text-size': 11}),
    // Side streets are where people park, so they are named early.
    names('street', 'roads', 14, ofKind('minor_road', 'other', 'path'), label, ALONG),
    names('avenue', 'roads', 11, ofKind('highway', 'major_road'), brightLabel, ALONG),
    {
      ...names('quarter', 'places', 12, ofKind('neighbourhood', 'macrohood'), label, {
        ...SPACED,
        ...growing(12, 10, 15, 15),
        'text-padding': 18,
        'text-transform': 'uppercase',
      }),
      maxzoom: 16,
    },
    {
      ...names('town', 'places', 0, ofKind('locality'), brightLabel, {
        'symbol-sort-key': ['get', 'min_zoom'],
        'text-size': ['step', ['number', ['get', 'population_rank'], 0], 12, 10, 18],
        'text-padding': 10,
      }),
      maxzoom: 14,
    },
  ];
}
