import {openVideo} from '../media/openVideo.js';
import {writeAnnotatedStill} from '../violations/annotate.js';
import {followOn} from '../violations/followOn.js';
import {conclude, isViolation} from '../violations/judge/conclude.js';
import {judgeVehicle} from '../violations/judge/judgeVehicle.js';
import {createObserver} from '../violations/observe/observeVideo.js';
import {buildScene} from '../violations/scene/buildScene.js';
import {holdsUp} from '../violations/secondLook.js';
import {leadInOf, windowsOf} from '../violations/windows.js';

const FRAMES_SHARE = 0.95;

/** Each vehicle's findings from all of its windows, before they are checked and merged. */
async function judgeWindows(video, {uri, tracks, vehicles}, job) {
  const windows = vehicles
    .flatMap(vehicle => vehicle.spans.flatMap(windowsOf).map(secs => ({vehicle, secs})))
    .sort((a, b) => a.secs[0] - b.secs[0]);
  const planned = [...new Set(windows.flatMap(({secs}) => secs))].sort((a, b) => a - b);
  let done = 0;
  const onSeen = () => job.progress(FRAMES_SHARE * Math.min(1, ++done / planned.length));
  const observer = createObserver(video, {tracks, planned, onSeen}, job);
  const findings = new Map(vehicles.map(vehicle => [vehicle, []]));
  try {
    for (const {vehicle, secs} of windows) {
      const observations = await observer.observe(secs);
      observations.unshift(...(await observer.observe(leadInOf(observations))));
      const scene = await job.stage('judge', () => buildScene(observations, observer.view));
      const found = await job.stage('judge', () => judgeVehicle(scene, vehicle.tracks));
      if (!found.some(({kind}) => kind === 'redLight')) {
        found.push(...(await followOn({uri, video, observer}, scene, vehicle.tracks, job)));
      }
      findings.get(vehicle).push(...found);
      // Lets a cancel or the watchdog's ping through between vehicles.
      await new Promise(resolve => setTimeout(resolve));
      job.signal.throwIfAborted();
    }
    return [...findings.values()];
  } finally {
    observer.close();
  }
}

/**
 * What each of `vehicles` did, as a list of findings each. `tracks` are all the scan's vehicle
 * tracks. With `stillPrefix`, every finding gets an annotated JPEG, named in its `stillUri`.
 */
export default async function recognise({stillPrefix, ...params}, job) {
  const video = await openVideo(params.uri, job);
  try {
    const verdicts = [];
    for (const findings of await judgeWindows(video, params, job)) {
      for (const finding of findings.filter(isViolation)) {
        finding.isDoubted = !(await job.stage('secondLook', () => holdsUp(video, finding)));
      }
      verdicts.push(conclude(findings));
    }
    for (const [index, finding] of stillPrefix ? verdicts.flat().entries() : []) {
      finding.stillUri = `${stillPrefix}-${index + 1}.jpg`;
      await job.stage('still', () => writeAnnotatedStill(video, finding, finding.stillUri, job));
    }
    job.progress(1);
    return verdicts;
  } finally {
    video.close();
  }
}
