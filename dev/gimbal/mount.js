// Motors that pan a window over the camera's feed. They stop at the feed's edges.
import {clamp} from '@kerbsight/engine/geometry.js';
import {STOPPED} from '@kerbsight/engine/live/gimbalController.js';
import {useMotors} from './gimbalControls';

const ZOOM = 1.8;
// The window stands for a phone's view, whose focal length is this share of its longer side.
const FOCAL_PER_SIDE = 0.8;
const TRAVEL = (1 - 1 / ZOOM) / 2;
const READOUT_MS = 200;

export function createMount() {
  const aim = {...STOPPED};
  let speed = STOPPED;
  let feed = {pan: 1, tilt: 1};
  let [movedAt, shownAt] = [Date.now(), 0];

  /** The share of the feed that the window crosses for each radian. */
  const gearing = axis => (FOCAL_PER_SIDE * Math.max(feed.pan, feed.tilt)) / (ZOOM * feed[axis]);

  function move() {
    const seconds = (Date.now() - movedAt) / 1000;
    movedAt = Date.now();
    for (const axis of ['pan', 'tilt']) {
      const endStop = TRAVEL / gearing(axis);
      aim[axis] = clamp(aim[axis] + speed[axis] * seconds, -endStop, endStop);
    }
  }

  function show() {
    const turning = speed.pan !== 0 || speed.tilt !== 0;
    if (turning && useMotors.getState().turning && Date.now() - shownAt < READOUT_MS) return;
    shownAt = Date.now();
    const degrees = angle => Math.round((angle * 180) / Math.PI) || 0;
    useMotors.setState({pan: degrees(aim.pan), tilt: degrees(aim.tilt), turning});
  }

  show();
  return {
    setSpeed(next) {
      move();
      speed = next;
      show();
    },

    readWindow({width, height}) {
      feed = {pan: width, tilt: height};
      move();
      return {x: 0.5 + aim.pan * gearing('pan'), y: 0.5 + aim.tilt * gearing('tilt'), zoom: ZOOM};
    },
  };
}
