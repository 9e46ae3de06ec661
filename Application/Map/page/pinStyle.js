import {FONT, palette, PIN_TONES} from './palette.js';

export const PIN_SOURCES = {
  pins: {
    type: 'geojson',
    cluster: true,
    clusterRadius: 56,
    clusterMaxZoom: 16,
    clusterProperties: {anyFree: ['any', ['==', ['get', 'tone'], 'free']]},
  },
  chosen: {type: 'geojson'},
};

const isCluster = ['has', 'point_count'];
const image = kind => ['concat', `${kind}/`, ['get', 'tone']];

// A label gives way to any pin or label placed before it; a pin always shows.
const labels = (source, lift) => ({
  id: `${source}-labels`,
  type: 'symbol',
  source,
  filter: ['to-boolean', ['get', 'label']],
  layout: {
    'icon-image': [...image('label'), '/', ['get', 'label']],
    'icon-offset': [0, -lift],
    'icon-padding': 0,
    'icon-allow-overlap': source === 'chosen',
  },
});

const discs = (source, kind) => ({
  id: source,
  type: 'symbol',
  source,
  filter: ['!', isCluster],
  layout: {'icon-image': image(kind), 'icon-allow-overlap': true, 'icon-padding': 0},
});

export const PIN_LAYERS = [
  labels('pins', 28),
  {
    id: 'clusters',
    type: 'circle',
    source: 'pins',
    filter: isCluster,
    paint: {
      'circle-color': palette.ground,
      'circle-radius': ['step', ['get', 'point_count'], 15, 10, 17, 100, 21],
      'circle-stroke-width': 2.5,
      'circle-stroke-color': ['case', ['get', 'anyFree'], PIN_TONES.free.fill, palette.label],
    },
  },
  {
    id: 'cluster-counts',
    type: 'symbol',
    source: 'pins',
    filter: isCluster,
    layout: {
      'text-field': ['get', 'point_count_abbreviated'],
      'text-font': FONT,
      'text-size': 14,
      'text-padding': 9,
      'text-allow-overlap': true,
    },
    paint: {'text-color': palette.text, 'text-halo-color': palette.text, 'text-halo-width': 0.3},
  },
  discs('pins', 'pin'),
  labels('chosen', 35),
  discs('chosen', 'chosen'),
];
