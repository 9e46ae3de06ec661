// A camera on simulated motors, steered by the real controller from late pictures.
import {createGimbalController, DEFAULT_STEERING, STOPPED} from '../../live/gimbalController.js';
import {seededNoise} from './seededNoise.js';

const PICTURE = {width: 640, height: 480};
const STEP_SEC = 0.01;
const STEPS_PER_COMMAND = 5;

/**
 * Gives a trace of {sec, error, command} at each command; `error` is the first target's angle off
 * centre. `targetsAt(sec)` lists {pan, tilt, hidden?}. The controller is told nothing of `focal`, of
 * the motors' `lagSec`, or that exposure comes `shutterSec` after the picture's stated time.
 */
export function runRig(targetsAt, options = {}) {
  const {seconds = 8, fps = 3, delaySec = 0.4, lagSec = 0.08, shutterSec = 0} = options;
  const {focal = 512, jitterPixels = 0, wiring = 1, steering} = options;
  const noise = seededNoise(1);
  const controller = createGimbalController();
  const [aim, speed] = [{...STOPPED}, {...STOPPED}];
  const [pending, trace] = [[], []];
  let command = STOPPED;
  let taken = 0;

  function boxesOf({pan, tilt, hidden}) {
    const x = PICTURE.width / 2 + focal * Math.tan(pan - aim.pan) + jitterPixels * noise();
    const y = PICTURE.height / 2 + focal * Math.tan(tilt - aim.tilt) + jitterPixels * noise();
    const isSeen = !hidden && x > 0 && x < PICTURE.width && y > 0 && y < PICTURE.height;
    return isSeen ? [{x: x - 30, y: y - 30, w: 60, h: 60}] : [];
  }

  for (let step = 0; step * STEP_SEC <= seconds; step++) {
    const sec = step * STEP_SEC;
    const targets = targetsAt(sec);
    if (sec >= taken / fps) {
      taken++;
      pending.push({...PICTURE, sec: sec - shutterSec, boxes: targets.flatMap(boxesOf)});
    }
    if (sec >= pending[0]?.sec + delaySec) controller.see(pending.shift(), sec);
    if (step % STEPS_PER_COMMAND === 0) {
      command = controller.steer(sec, {...DEFAULT_STEERING, ...steering});
      const error = {pan: targets[0].pan - aim.pan, tilt: targets[0].tilt - aim.tilt};
      trace.push({sec, error, command});
    }
    for (const axis of ['pan', 'tilt']) {
      speed[axis] += ((wiring * command[axis] - speed[axis]) * STEP_SEC) / lagSec;
      aim[axis] += speed[axis] * STEP_SEC;
    }
  }
  return trace;
}
