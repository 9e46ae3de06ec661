// Turns sightings of a target into angular velocity. Pure, with time passed in; it also runs on
// Hermes. Angles are radians, with pan positive to the right and tilt positive downwards.
//
// A picture is old by the time it has been read, and steering by it would swing past the target. So
// the controller adds up its own commands to know where the camera pointed at the capture, places
// the target in the world, and steers by where both are now.
import {area, centre, clamp, overlap} from '../geometry.js';

export const SENSITIVITY = {min: 1, max: 10};
/** `axes` is both, pan or tilt. */
export const DEFAULT_STEERING = {sensitivity: 5, axes: 'both', invertPan: false, invertTilt: false};
export const STOPPED = {pan: 0, tilt: 0};
const DEAD_ZONE = 0.02;
/** A target counts as lost when no picture has shown it for this long. */
export const LOST_SEC = 0.9;

// About 64° across the picture's longer side. The loop tolerates a lens a quarter off either way.
const FOCAL_PER_SIDE = 0.8;
// A target too tall for the picture is framed from its top, with this share of the picture above it.
const HEADROOM = 0.1;
// The target's own speed is averaged over this long. Shorter keeps up with turns better, and takes
// more of the motors' lag for the target's motion.
const SPEED_MEMORY_SEC = 0.8;
// While the camera turns this fast to catch up, the target's speed is learnt at half the rate.
const CATCH_UP_SPEED = 0.12;
const LEAST_TARGET_SPEED = 0.02;
const LEAST_COMMAND = 0.005;
// A sighting this far from where the target should be is something else.
const SAME_TARGET_ANGLE = 0.2;
const ANGLE_PER_SIZE_CHANGE = 0.15;
// How long to wait for a lost target before taking another.
const FORGET_SEC = 3;
const MAX_PICTURE_AGE_SEC = 2;

const gainOf = sensitivity => 1.1 + 0.19 * sensitivity;
export const topSpeedOf = sensitivity => 0.4 + 0.1 * sensitivity;

const perAxis = valueOf => ({pan: valueOf('pan'), tilt: valueOf('tilt')});
const beyond = (value, zone) => value - clamp(value, -zone, zone);
const lowest = (items, costOf) => [...items].sort((a, b) => costOf(a) - costOf(b))[0];

/**
 * Give `see` each analysed picture and call `steer` many times a second, sending what it returns to
 * the motors. Call `halt` whenever the motors are stopped from outside.
 */
export function createGimbalController() {
  let moves = [{sec: 0, aim: STOPPED, speed: STOPPED}];
  let sightings = [];
  let target = null;

  function aimAt(sec) {
    const move = moves.findLast(each => each.sec <= sec) ?? moves[0];
    return perAxis(axis => move.aim[axis] + move.speed[axis] * Math.max(0, sec - move.sec));
  }

  function turn(sec, speed) {
    const aim = aimAt(sec);
    const isNeeded = (_, index) => !(sec - moves[index + 1]?.sec > MAX_PICTURE_AGE_SEC + LOST_SEC);
    moves = [...moves.filter(isNeeded), {sec, aim, speed}];
  }

  const isLost = nowSec => !target || Math.abs(nowSec - target.readSec) > LOST_SEC;

  function bearingAt(sec) {
    const aheadSec = Math.min(sec - target.sec, LOST_SEC);
    return perAxis(axis => target.bearing[axis] + target.speed[axis] * aheadSec);
  }

  function sightingsIn({sec, width, height, boxes}, readSec) {
    const focal = FOCAL_PER_SIDE * Math.max(width, height);
    const aim = aimAt(sec);
    return boxes.map(box => {
      const {x} = centre(box);
      const y = box.y + Math.min(box.h / 2, (0.5 - HEADROOM) * height);
      const off = {pan: Math.atan2(x - width / 2, focal), tilt: Math.atan2(y - height / 2, focal)};
      const size = Math.sqrt(area(box)) / focal;
      return {sec, readSec, box, size, aim, off, bearing: perAxis(axis => aim[axis] + off[axis])};
    });
  }

  function mismatch({sec, bearing, size}) {
    const expected = bearingAt(sec);
    const apart = Math.hypot(bearing.pan - expected.pan, bearing.tilt - expected.tilt);
    return apart + ANGLE_PER_SIZE_CHANGE * Math.abs(Math.log(size / target.size));
  }

  function speedAfter({sec, bearing, aim}) {
    const seconds = sec - target.sec;
    if (!(seconds > 0 && seconds <= LOST_SEC)) return STOPPED;
    return perAxis(axis => {
      const before = target.speed[axis];
      const catchingUp = (aim[axis] - target.aim[axis]) / seconds - before;
      const trust =
        -Math.expm1(-seconds / SPEED_MEMORY_SEC) / (1 + (catchingUp / CATCH_UP_SPEED) ** 2);
      return before + trust * ((bearing[axis] - target.bearing[axis]) / seconds - before);
    });
  }

  function adopt(sighting, isChosen) {
    target = sighting ? {...sighting, speed: STOPPED, isChosen} : null;
  }

  return {
    isLost,

    /** The target's box in the latest picture, or null. */
    targetBox: () => (sightings.some(({box}) => box === target?.box) ? target.box : null),

    /** Takes a picture, {sec, width, height, boxes}, that was captured at `sec` and read by `nowSec`. */
    see(picture, nowSec) {
      sightings = sightingsIn(picture, nowSec);
      if (nowSec - picture.sec > MAX_PICTURE_AGE_SEC) return;
      const nearest = target && lowest(sightings, mismatch);
      if (nearest && mismatch(nearest) < SAME_TARGET_ANGLE + target.size / 2) {
        target = {...target, ...nearest, speed: speedAfter(nearest)};
      } else if (!target || (!target.isChosen && nowSec - target.readSec > FORGET_SEC)) {
        adopt(
          lowest(sightings, ({off, size}) => Math.hypot(off.pan, off.tilt) - 2 * size),
          false,
        );
      }
    },

    /** Follows one box of the latest picture, and never moves on to another by itself. */
    choose: box =>
      adopt(
        lowest(sightings, sighting => -overlap(sighting.box, box)),
        true,
      ),

    /** Lets go of the target. The next picture gives a new one. */
    forget: () => adopt(null),

    halt: nowSec => turn(nowSec, STOPPED),

    /** The motors' {pan, tilt}, in radians a second. The settings are those of DEFAULT_STEERING. */
    steer(nowSec, {sensitivity, axes, invertPan, invertTilt}) {
      const top = topSpeedOf(sensitivity);
      const speed = perAxis(axis => {
        if (isLost(nowSec) || !['both', axis].includes(axes)) return 0;
        const error = bearingAt(nowSec)[axis] - aimAt(nowSec)[axis];
        const wanted =
          gainOf(sensitivity) * beyond(error, DEAD_ZONE) +
          beyond(target.speed[axis], LEAST_TARGET_SPEED);
        return Math.abs(wanted) < LEAST_COMMAND ? 0 : clamp(wanted, -top, top);
      });
      turn(nowSec, speed);
      // Inverting is for a mount that turns the other way, so the camera still moves by `speed`.
      const isInverted = {pan: invertPan, tilt: invertTilt};
      return perAxis(axis => (isInverted[axis] ? 0 - speed[axis] : speed[axis]));
    },
  };
}
