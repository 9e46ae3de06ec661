import {createStore} from 'zustand';
import {shallow} from 'zustand/shallow';
import {hasRoom, makeRoom} from '../library/cleanUp';
import {openSegments} from '../library/filing';
import {reconcile} from '../library/reconcile';
import {startCapture} from './capture';
import {MOMENT_REACH_MS, openTrip} from './trip';

const TICK_MS = 1000;
const TICKS = {tidy: 5, retry: 2, cameraOpening: 10};
const EMPTY_BATTERY = 0.03;
const SHORT_SEGMENT_SEC = 30;
// A file that ends this much before its time was ended by the system, as it does for a call.
const EARLY_END_SEC = 2;
// A crash is several jolts.
const SAME_MOMENT_MS = 1500;
const WITHOUT_MICROPHONE = {muted: true, isMicrophoneBusy: true};

/**
 * The dashcam's state machine: idle → starting → recording ⇄ interrupted → stopping → idle. It is
 * `recording` only while the camera's file grows. `problem` is call, background, camera, stall,
 * battery or full. The screen shows a camera with the state's `setup`, afresh for each `cameraKey`.
 * `clock` is {now(), every(ms, run) → stop}; `announce(event)` tells the driver.
 */
export function createRecorder({services, clock, announce, capBytes, setup}) {
  const store = createStore(() => ({
    status: 'idle',
    problem: null,
    elapsedSec: 0,
    moment: null,
    room: null,
    cameraKey: 0,
    setup,
  }));
  const {getState: get, setState: set} = store;
  const phone = {active: true, isEmpty: false, charging: false};
  let wanted = setup;
  let camera = null;
  let capture = null;
  let run = null;
  let finished = false;

  // Whatever a full disk still refuses stays where it is, for the next try.
  const fileLeftovers = () => reconcile(services).catch(() => {});
  const isRunning = () => run !== null && get().status !== 'stopping';
  const obstacle = () =>
    (!phone.active && 'background') || (phone.isEmpty && !phone.charging && 'battery');

  function reopenCamera(changes) {
    camera = null;
    if (run) Object.assign(run, {waitTicks: TICKS.cameraOpening, hasNewSetup: false});
    set(({cameraKey}) => ({cameraKey: cameraKey + 1, setup: {...wanted, ...changes}}));
  }

  function interrupt(problem) {
    if (!isRunning()) return;
    if (get().status !== 'interrupted') announce(problem);
    if (get().status !== 'interrupted' || obstacle()) {
      set({status: 'interrupted', problem: obstacle() || problem});
    }
    camera = null;
    run.waitTicks = TICKS.retry;
    capture?.close();
  }

  function beginSegment() {
    if (!isRunning() || !run.trip || capture) return;
    if (obstacle()) interrupt(obstacle());
    if (!camera) return;
    // A weak charger may not keep an empty battery alive, and a busy microphone may soon be free.
    const isShort = phone.isEmpty || (get().problem && get().setup.isMicrophoneBusy);
    const maxSec = Math.min(services.camera.segmentSec(), isShort ? SHORT_SEGMENT_SEC : Infinity);
    run.trip.beginSegment();
    capture = startCapture({camera, maxSec, findFile: run.trip.findFile, onEnd: endSegment});
  }

  function endSegment({uri, failed}) {
    const {isClosing, maxSec} = capture;
    const isEarly = run.trip.endSegment(uri) < maxSec - EARLY_END_SEC;
    const isCallGoingOn = !uri && run.wasSilent && camera;
    capture = null;
    run.wasSilent = uri && get().setup.isMicrophoneBusy;
    run.falseStarts = uri ? 0 : run.falseStarts + 1;
    if (!isRunning()) run.onClosed();
    else if (isCallGoingOn) reopenCamera(WITHOUT_MICROPHONE);
    else if (failed) interrupt('camera');
    else if (isEarly && !isClosing) interrupt('call');
    else if (camera && !shallow(get().setup, wanted)) reopenCamera();
    else beginSegment();
    run.trip.save();
  }

  async function tidy(thisRun = run) {
    const openBytes = capture?.file?.size;
    const keepSince = thisRun.trip?.keepSince() ?? clock.now() - MOMENT_REACH_MS;
    // If clean-up itself fails, recording goes on for as long as the camera can write.
    const room = await makeRoom(services, {capBytes: capBytes(), openBytes, keepSince}).catch(
      () => null,
    );
    if (room) set({room});
    if (room && !hasRoom(room) && run === thisRun) stop('full');
    await thisRun.trip?.save();
  }

  async function watchCapture() {
    const isNew = !capture.file;
    const finding = await capture.check();
    if (finding === 'stalled') interrupt('stall');
    if (finding !== 'writing' || !capture || capture.isClosing) return;
    if (isNew) run.trip.save();
    if (get().status === 'interrupted') {
      announce(get().setup.muted === wanted.muted ? 'resumed' : 'resumedSilent');
    }
    set({status: 'recording', problem: null});
  }

  /** Takes up a new setup, at the cost of a gap. A phone that an impact has turned must film on. */
  function followSetup() {
    const {moment, setup: inUse} = get();
    if (!run.hasNewSetup || (moment && inUse.muted === wanted.muted)) return;
    run.hasNewSetup = false;
    if (!shallow(inUse, wanted)) capture.close();
  }

  function tick() {
    const {moment, status} = get();
    if (status !== 'interrupted') set({elapsedSec: run.trip.recordedSec()});
    if (moment && clock.now() - moment.at > MOMENT_REACH_MS) {
      // A finished file survives a dead phone, so the moment does not wait for its segment's end.
      set({moment: null});
      capture?.close();
    }
    if (capture) {
      followSetup();
      watchCapture();
    } else if (!obstacle() && --run.waitTicks <= 0) {
      // A call keeps the microphone, so a camera that will not start is tried without it.
      if (status === 'interrupted') reopenCamera(run.falseStarts % 2 === 1 && WITHOUT_MICROPHONE);
      else interrupt('camera');
    }
    if (isRunning() && ++run.ticks % TICKS.tidy === 0) tidy();
  }

  async function start() {
    if (run) return;
    const thisRun = {ticks: 0, falseStarts: 0, waitTicks: TICKS.cameraOpening};
    run = thisRun;
    if (get().problem && !camera) reopenCamera();
    set({status: 'starting', problem: null, elapsedSec: 0});
    await tidy();
    if (openSegments.all().length > 0) await fileLeftovers();
    const trip = await openTrip(services, clock);
    if (run !== thisRun || !isRunning()) return;
    run.trip = trip;
    run.stopTicking = clock.every(TICK_MS, tick);
    beginSegment();
  }

  async function finish() {
    const {trip, stopTicking} = run;
    if (capture) {
      await new Promise(resolve => {
        run.onClosed = resolve;
        capture.close();
      });
    }
    stopTicking?.();
    if ((await trip?.save()) === false) await tidy();
    if (trip && !trip.isFiled()) await fileLeftovers();
    run = null;
    if (!camera || !shallow(get().setup, wanted)) reopenCamera();
    set({status: 'idle', moment: null, elapsedSec: 0});
    return Boolean(trip?.hasRecordings());
  }

  /** Closes and files the last segment. Resolves to whether the last trip left any recording. */
  async function stop(problem = null) {
    if (isRunning()) {
      set({status: 'stopping', problem});
      if (problem) announce(problem);
      finished = finish();
    }
    return finished;
  }

  function changePhone(changes) {
    Object.assign(phone, changes);
    if (obstacle()) interrupt(obstacle());
  }

  return {
    store,
    start,
    stop,
    addFix: fix => run?.trip?.addFix(fix),
    setActive: active => changePhone({active}),
    setBattery: ({level, charging}) =>
      changePhone({isEmpty: (level ?? 1) <= EMPTY_BATTERY, charging}),

    /** `kind` is moment or impact. Resolves to whether the protection is stored already. */
    async saveMoment(kind) {
      const {moment, status} = get();
      const isRepeat = moment?.kind === kind;
      if (!isRunning() || !run.trip || (isRepeat && clock.now() - moment.at < SAME_MOMENT_MS)) {
        return false;
      }
      run.trip.addMoment(kind, {interrupted: status === 'interrupted'});
      set({moment: {kind, at: clock.now()}});
      if (kind === 'moment' || !isRepeat) announce(kind);
      return run.trip.save();
    },

    /** `next` is whatever the camera must be reopened for: {muted, quality, landscape}. */
    setSetup(next) {
      if (shallow(wanted, next)) return;
      wanted = next;
      if (capture) run.hasNewSetup = true;
      else reopenCamera();
    },

    /** `view` is the open camera, as {record, stop}, or null once it has left the screen. */
    setCamera(view) {
      camera = view;
      if (!run && (!view || get().problem === 'camera')) set({problem: null});
      beginSegment();
    },

    cameraFailed() {
      camera = null;
      if (run) interrupt('camera');
      else set({problem: 'camera'});
    },
  };
}
