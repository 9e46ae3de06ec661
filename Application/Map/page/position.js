import {Marker} from 'maplibre-gl';

/** Shows the user as an element over the map, so that a new fix does not draw the map again. */
export function managePosition(map) {
  const element = Object.assign(document.createElement('div'), {
    id: 'position',
    ariaHidden: 'true',
  });
  const marker = new Marker({element});
  return {
    position: ({position}) => (position ? marker.setLngLat(position).addTo(map) : marker.remove()),
  };
}
