// A city's areas and ways, from tiles in the Protomaps Basemap schema.
import {palette} from './palette.js';

export const ofKind = (...kinds) => ['match', ['get', 'kind'], kinds, true, false];
const ofDetail = (...details) => ['match', ['get', 'kind_detail'], details, true, false];

const isArea = ['==', ['geometry-type'], 'Polygon'];
const isLine = ['==', ['geometry-type'], 'LineString'];
const isTunnel = ['has', 'is_tunnel'];
const isLink = ['has', 'is_link'];
const isService = ofDetail('service');
const except = (filter, ...others) => ['all', filter, ['!', ['any', ...others]]];
const isMotorway = except(ofKind('highway'), isTunnel, isLink);

const GREENS = [
  ...['park', 'national_park', 'protected_area', 'nature_reserve', 'forest', 'wood', 'scrub'],
  ...['grass', 'grassland', 'village_green', 'allotments', 'playground', 'golf_course', 'zoo'],
  'cemetery',
];
const SITES = ['hospital', 'school', 'university', 'college', 'industrial', 'aerodrome'];

const area = (id, from, filter, colour) => ({
  id,
  type: 'fill',
  source: 'streets',
  'source-layer': from,
  filter,
  paint: {'fill-color': colour, 'fill-antialias': false},
});

/** `widths` gives the pixels at some zoom levels; the way is not drawn below the first. */
function way(id, from, filter, colour, widths) {
  const stops = Object.entries(widths).flatMap(([zoom, width]) => [Number(zoom), width]);
  return {
    id,
    type: 'line',
    source: 'streets',
    'source-layer': from,
    minzoom: stops[0],
    filter,
    paint: {
      'line-color': colour,
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], ...stops],
    },
  };
}

const road = (id, ...rest) => way(id, 'roads', ...rest);

export const STREET_LAYERS = [
  area('earth', 'earth', isArea, palette.land),
  area('greens', 'landuse', ofKind(...GREENS), palette.green),
  area('sites', 'landuse', ofKind(...SITES), palette.site),
  area('sands', 'landuse', ofKind('sand', 'beach'), palette.sand),
  area('waters', 'water', isArea, palette.water),
  area('paving', 'landuse', ofKind('pedestrian', 'dam', 'pier'), palette.site),
  area('buildings', 'buildings', isArea, palette.building),
  way('rivers', 'water', isLine, palette.water, {9: 0.5, 18: 8}),
  road('paths', ofKind('path', 'other', 'rail'), palette.path, {12: 0.4, 14: 0.6, 20: 10}),
  road('lanes', isService, palette.path, {13: 0, 18: 8}),
  road('tunnels', except(isTunnel, ofKind('path', 'other', 'rail')), palette.path, {12: 1, 18: 11}),
  road(
    'streets',
    except(['any', ofKind('minor_road'), ofDetail('runway', 'taxiway')], isTunnel, isService),
    palette.street,
    {11: 0, 13: 0.7, 15: 2, 18: 11},
  ),
  road('links', except(isLink, isTunnel), palette.avenue, {13: 0.5, 18: 11}),
  road('avenues', except(ofKind('major_road'), isTunnel, isLink), palette.avenue, {
    6: 0,
    12: 1.6,
    15: 3,
    18: 13,
  }),
  road('motorway-edges', isMotorway, palette.land, {13: 3.5, 15: 7, 18: 19}),
  road('motorways', isMotorway, palette.motorway, {6: 1.1, 12: 1.6, 15: 5, 18: 15}),
];
