import {boxContains} from '@kerbsight/rules/geo.js';
import {LngLat} from 'maplibre-gl';

const FIT = {padding: 72, maxZoom: 16.5};
const SAME_METRES = 0.3;

const wrapped = lng => new LngLat(lng, 0).wrap().lng;

export function visibleBox(map) {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return east - west >= 360
    ? {west: -180, south, east: 180, north}
    : {west: wrapped(west), south, east: wrapped(east), north};
}

/** Moves the camera for the host, and calls `onMove` wherever it comes to rest. */
export function manageView(map, cities, onMove) {
  let byUser = false;
  function report() {
    const {lat, lng} = map.getCenter().wrap();
    const [centre, box] = [{lat, lng}, visibleBox(map)];
    const hasStreets = cities.some(
      city => boxContains(city.box, centre) || boxContains(box, city.centre),
    );
    onMove({centre, zoom: map.getZoom(), box, hasStreets, byUser});
    byUser = false;
  }
  map.on('move', event => (byUser ||= Boolean(event.originalEvent ?? event.byUser)));
  map.on('moveend', report);
  report();

  return {
    view({centre = map.getCenter(), zoom = map.getZoom(), jump, lift = 0}) {
      const there = zoom === map.getZoom() && map.getCenter().distanceTo(centre) < SAME_METRES;
      if (there && !lift && !map.isMoving()) return;
      // Gliding to somewhere off the screen would load every tile on the way.
      const animate = !jump && map.getBounds().contains(centre);
      map.easeTo({center: centre, zoom, animate, offset: [0, -lift]});
    },
    fit({box: {west, south, east, north}}) {
      map.fitBounds([west, south, east, north], {...FIT, animate: false});
    },
    zoom: ({steps}) => map.zoomTo(map.getZoom() + steps, {duration: 250}),
  };
}
