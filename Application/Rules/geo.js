const EARTH_RADIUS_METRES = 6371008.8;
const RADIANS = Math.PI / 180;

/** Great-circle distance between two WGS-84 positions. */
export function distanceMetres(a, b) {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

const wrapLongitude = lng => (Math.abs(lng) <= 180 ? lng : lng - Math.sign(lng) * 360);

function boxOfRadius({lat, lng}, latRadius, lngRadius) {
  return {
    west: lngRadius < 180 ? wrapLongitude(lng - lngRadius) : -180,
    south: Math.max(-90, lat - latRadius),
    east: lngRadius < 180 ? wrapLongitude(lng + lngRadius) : 180,
    north: Math.min(90, lat + latRadius),
  };
}

/** The box holding every position within `metres`. West > east means it crosses the antimeridian. */
export function boxAround(centre, metres) {
  const angle = metres / EARTH_RADIUS_METRES;
  const reachesPole = Math.abs(centre.lat) + angle / RADIANS >= 90;
  const lngRadius = reachesPole
    ? 180
    : Math.asin(Math.sin(angle) / Math.cos(centre.lat * RADIANS)) / RADIANS;
  return boxOfRadius(centre, angle / RADIANS, lngRadius);
}

/** The box with the same centre and each side multiplied by `factor`. */
export function scaleBox({west, south, east, north}, factor) {
  const width = east - west + (west > east ? 360 : 0);
  const centre = {lat: (south + north) / 2, lng: wrapLongitude(west + width / 2)};
  return boxOfRadius(centre, ((north - south) / 2) * factor, (width / 2) * factor);
}

export const boxContains = ({west, south, east, north}, {lat, lng}) =>
  lat >= south &&
  lat <= north &&
  (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east);
