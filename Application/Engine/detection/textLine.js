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

/** A line with its ends and sides moved out by the given lengths; negative ones move them in. */
export const extend = (line, {left = 0, right = 0, top = 0, bottom = 0}) => ({
  ...line,
  ...pointOn(line, (right - left) / 2, (bottom - top) / 2),
  length: line.length + left + right,
  height: line.height + top + bottom,
});

/** The first line, extended to hold the second. */
export function enclose(line, other) {
  const {along, across} = offsetFrom(line, other);
  const longer = (other.length - line.length) / 2;
  const taller = (other.height - line.height) / 2;
  return extend(line, {
    left: Math.max(0, longer - along),
    right: Math.max(0, longer + along),
    top: Math.max(0, taller - across),
    bottom: Math.max(0, taller + across),
  });
}

const heightRatio = (a, b) => Math.min(a.height / b.height, b.height / a.height);

/** Whether `other` carries on the line, past an emblem or a wide space. */
function continues(line, other) {
  const {along, across} = offsetFrom(line, other);
  const gap = Math.abs(along) - (line.length + other.length) / 2;
  return (
    heightRatio(line, other) > 0.65 &&
    Math.abs(across) < 0.35 * line.height &&
    gap < 0.7 * line.height &&
    line.length + other.length + gap < 7 * line.height
  );
}

/** Whether two lines could be the rows of one plate. */
export function areRows(line, other) {
  const {along, across} = offsetFrom(line, other);
  const pitch = Math.abs(across) / ((line.height + other.height) / 2);
  const length = Math.max(line.length, other.length);
  return (
    heightRatio(line, other) > 0.5 &&
    pitch > 0.5 &&
    pitch < 1.35 &&
    Math.abs(along) < 0.3 * length &&
    length < 2.6 * (line.height + other.height)
  );
}

/** Joins each {line, score} to a longer one where `belongs(longer, shorter)`. */
export function joinLines(texts, belongs = continues) {
  const joined = [];
  for (const text of [...texts].sort((a, b) => b.line.length - a.line.length)) {
    const host = joined.find(({line}) => belongs(line, text.line));
    if (host) {
      Object.assign(host, {
        line: enclose(host.line, text.line),
        score: Math.max(host.score, text.score),
      });
    } else joined.push({...text});
  }
  return joined;
}

/** The part of the picture, twice as long as high, that holds the whole plate of a rough line. */
export function surroundings(rough) {
  const length = 1.8 * Math.max(rough.length, 2.6 * rough.height);
  return {...rough, length, height: length / 2};
}
