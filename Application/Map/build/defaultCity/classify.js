// OpenStreetMap tags, as the layers and kinds of the Protomaps Basemap schema.

/** highway → [kind, the first zoom that shows it] */
const ROADS = {
  motorway: ['highway', 9],
  trunk: ['highway', 9],
  primary: ['major_road', 9],
  secondary: ['major_road', 10],
  tertiary: ['minor_road', 11],
  residential: ['minor_road', 12],
  unclassified: ['minor_road', 12],
  living_street: ['minor_road', 13],
  service: ['minor_road', 14],
  pedestrian: ['path', 13],
  track: ['path', 14],
  footway: ['path', 15],
  path: ['path', 15],
};

const LAND_USES = {
  park: 'park',
  garden: 'park',
  recreation_ground: 'park',
  golf_course: 'golf_course',
  pitch: 'playground',
  playground: 'playground',
  grass: 'grass',
  forest: 'forest',
  wood: 'wood',
  cemetery: 'cemetery',
  beach: 'beach',
  sand: 'beach',
  industrial: 'industrial',
  hospital: 'hospital',
  school: 'school',
  university: 'university',
  aerodrome: 'aerodrome',
};

const WATERWAYS = {river: 'river', canal: 'stream', stream: 'stream'};

const PLACES = {
  city: {kind: 'locality', min_zoom: 9, population_rank: 12},
  suburb: {kind: 'neighbourhood', min_zoom: 12},
};

const named = ({name}) => name && {name};

function classifyRoad(tags) {
  const [type, link] = tags.highway.split(/_(link)$/);
  if (!ROADS[type]) return null;
  const [kind, zoom] = ROADS[type];
  return {
    layer: 'roads',
    kind,
    kind_detail: type,
    min_zoom: zoom,
    ...named(tags),
    ...(link && {is_link: true}),
    ...(tags.bridge === 'yes' && {is_bridge: true}),
    ...(tags.tunnel === 'yes' && {is_tunnel: true}),
    ...(tags.oneway === 'yes' && {oneway: 'yes'}),
  };
}

function classifyLine(tags) {
  if (tags.highway) return classifyRoad(tags);
  if (tags.railway === 'rail') return {layer: 'roads', kind: 'rail', min_zoom: 12};
  if (tags.aeroway === 'runway') return {layer: 'roads', kind_detail: 'runway', min_zoom: 10};
  const kind = WATERWAYS[tags.waterway];
  return kind && {layer: 'water', kind, min_zoom: 11, ...named(tags)};
}

function classifyArea({building, natural, waterway, leisure, landuse, amenity, aeroway}) {
  if (building) return {layer: 'buildings', kind: 'building', min_zoom: 14};
  if (natural === 'water' || waterway === 'riverbank') {
    return {layer: 'water', kind: 'water', min_zoom: 10};
  }
  const kind = LAND_USES[leisure ?? landuse ?? natural ?? amenity ?? aeroway];
  return kind && {layer: 'landuse', kind, min_zoom: 11};
}

const classifyPoint = tags =>
  PLACES[tags.place] && {layer: 'places', ...PLACES[tags.place], ...named(tags)};

const BY_SHAPE = {point: classifyPoint, line: classifyLine, area: classifyArea};

/** The `layer` and properties of a feature, or nothing for one that the map does not show. */
export const classify = (shape, tags) => BY_SHAPE[shape](tags);
