// A line of text is a turned rectangle, {x, y, length, height, angle}: its centre, its size along
// and across the writing, and the writing's slope in radians.

/** The point that lies `along` and `across` from a line's centre. */
export function pointOn({x, y, angle}, along, across) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {x: x + along * cos - across * sin, y: y + along * sin + across * cos};
}

/** Where a point lies from a line's centre; the inverse of `pointOn`. */
export function offsetFrom(line, {x, y}) {
  const [cos, sin] = [Math.cos(line.angle), Math.sin(line.angle)];
  const [dx, dy] = [x - line.x, y - line.y];
  return {along: dx * cos + dy * sin, across: dy * cos - dx * sin};
}

/** The upright box around a line. */
export function boxAround({x, y, length, height, angle}) {
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const w = length * cos + height * sin;
  const h = length * sin + height * cos;
  return {x: x - w / 2, y: y - h / 2, w, h};
}
