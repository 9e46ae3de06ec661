import {PIN_LAYERS, PIN_SOURCES} from './pinStyle.js';

// Half of a 44 px touch target, less half of a pin.
const TAP_SLACK = 8;
const TAPPED_LAYERS = ['chosen', 'chosen-labels', 'pins', 'pins-labels', 'clusters'];

const collection = points => ({
  type: 'FeatureCollection',
  features: points.map(({lat, lng, ...properties}) => ({
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [lng, lat]},
    properties,
  })),
});

/** Keeps the map's pins. A tap opens a cluster, or calls `onTap` with a pin's id or with null. */
export function managePins(map, onTap) {
  let pins = [];
  let chosenId = null;

  // A source is made with its first pins, so that its tiles are not laid out empty first.
  function show(source, points) {
    const data = collection(points);
    if (map.getSource(source)) {
      map.getSource(source).setData(data);
    } else if (points.length > 0) {
      map.addSource(source, {...PIN_SOURCES[source], data});
      const above = map.getLayer('chosen-labels')?.id;
      for (const layer of PIN_LAYERS) if (layer.source === source) map.addLayer(layer, above);
    }
  }

  const showChosen = () =>
    show(
      'chosen',
      pins.filter(pin => pin.id === chosenId || pin.tone === 'new'),
    );

  function hitsAt(point) {
    const around = [-TAP_SLACK, TAP_SLACK].map(slack => [point.x + slack, point.y + slack]);
    const layers = TAPPED_LAYERS.filter(id => map.getLayer(id));
    const distance = hit => map.project(hit.geometry.coordinates).dist(point);
    return map.queryRenderedFeatures(around, {layers}).sort((a, b) => distance(a) - distance(b));
  }

  async function openCluster({properties, geometry}) {
    const zoom = await map.getSource('pins').getClusterExpansionZoom(properties.cluster_id);
    map.easeTo({center: geometry.coordinates, zoom: zoom + 0.5}, {byUser: true});
  }

  map.on('click', ({point}) => {
    const hits = hitsAt(point);
    if (hits[0]?.properties.cluster) return openCluster(hits[0]);
    const ids = [...new Set(hits.map(hit => hit.properties.id).filter(Boolean))];
    if (!ids.includes(chosenId)) return onTap(ids[0] ?? null);
    // Further taps step through pins that lie on top of each other.
    return onTap(ids.sort()[(ids.indexOf(chosenId) + 1) % ids.length]);
  });

  return {
    pins(message) {
      pins = message.pins;
      show(
        'pins',
        pins.filter(pin => pin.tone !== 'new'),
      );
      showChosen();
    },
    select({id}) {
      chosenId = id;
      showChosen();
    },
  };
}
