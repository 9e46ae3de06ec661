import {boxContains, scaleBox} from '@kerbsight/rules/geo.js';
import {palette} from './palette.js';
import {visibleBox} from './view.js';

// The coast is loaded a little before the view leaves a city.
const REACH = 1.3;

const hidden = {visibility: 'none'};

export const WORLD_LAYERS = [
  {id: 'sea', type: 'background', layout: hidden, paint: {'background-color': palette.water}},
  {
    id: 'land',
    type: 'fill',
    source: 'land',
    'source-layer': 'land',
    layout: hidden,
    paint: {'fill-color': palette.land, 'fill-antialias': false},
  },
];

/**
 * Shows the world's land and sea, except where a city's tiles would cover all of it. There the page's
 * own colour is the land.
 */
export function showWorldBeyond(map, cities) {
  let wasCovered;
  const show = (id, on) => map.setLayoutProperty(id, 'visibility', on ? 'visible' : 'none');

  function review() {
    const {west, south, east, north} = scaleBox(visibleBox(map), REACH);
    const covered = cities.some(
      ({box}) =>
        boxContains(box, {lat: south, lng: west}) && boxContains(box, {lat: north, lng: east}),
    );
    if (covered === wasCovered) return;
    wasCovered = covered;
    show('land', !covered);
    if (covered) show('sea', false);
    map.setPaintProperty('earth', 'fill-opacity', covered ? 0 : 1);
  }

  // The sea waits for the land, or every place would first seem to lie in it.
  map.on('render', () => {
    const waits = !wasCovered && map.getLayoutProperty('sea', 'visibility') === 'none';
    if (waits && map.isSourceLoaded('land')) show('sea', true);
  });
  map.on('move', review);
  review();
}
