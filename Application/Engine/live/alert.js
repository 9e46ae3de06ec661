// Whether to warn of the vehicle ahead. Pure, with time passed in; it also runs on Hermes.

export const MIN_KMH = 20;
export const MAX_FIX_AGE_SEC = 3;
/** The lead's height must grow by more than this share a second, for STEADY_SEC. */
export const ALERT_GROWTH = 0.15;
const STEADY_SEC = 1.5;
const QUIET_SEC = 5;
/** After a longer gap between two sightings, the timer starts again. */
export const MAX_GAP_SEC = 0.9;

// A rate is taken over this long. Longer rides out more jitter, and notices a change later.
const RATE_SEC = 0.5;
// The earlier alert wants growth to rise this much from each RATE_SEC to the next. A car 30 m ahead
// gives 0.05 when it brakes at 0.3 g; closing at a constant speed gives 0.01.
const SHARP_RISE = 0.03;
// Braking makes growth rise evenly. A wiper's smear makes it jump.
const MAX_RISE_RATIO = 2.5;
const KEPT_SEC = STEADY_SEC + RATE_SEC + MAX_GAP_SEC;
const ROUNDING_SEC = 1e-3;

export const UNWATCHED = {leadId: null, samples: [], growth: 0, alert: false, alertSec: -Infinity};

/** Why alerts are suspended ('noFix', 'noSpeed' or 'slow'), or null. `fix` is {sec, kmh} or null. */
export function suspension(fix, sec) {
  if (!fix || sec - fix.sec > MAX_FIX_AGE_SEC) return 'noFix';
  if (fix.kmh === null) return 'noSpeed';
  return fix.kmh < MIN_KMH ? 'slow' : null;
}

function heightAt(samples, sec) {
  const next = samples.findIndex(sample => sample.sec >= sec);
  if (next === 0) return samples[0].height;
  const [a, b] = [samples[next - 1], samples[next]];
  return a.height * (b.height / a.height) ** ((sec - a.sec) / (b.sec - a.sec));
}

/** The rate of growth around `agoSec` before the last sample: one over the time to collision. */
function growthAround(samples, agoSec) {
  const now = samples.at(-1).sec;
  const from = Math.max(samples[0].sec, now - agoSec - RATE_SEC / 2);
  const to = Math.min(now, now - agoSec + RATE_SEC / 2);
  if (to - from < RATE_SEC / 3) return 0;
  return Math.log(heightAt(samples, to) / heightAt(samples, from)) / (to - from);
}

function growsSteadily(samples) {
  for (let agoSec = 0; agoSec <= STEADY_SEC; agoSec += RATE_SEC / 2) {
    if (growthAround(samples, agoSec) <= ALERT_GROWTH) return false;
  }
  return true;
}

function growsEverFaster(samples) {
  const [last, middle, first] = [0.5, 1.5, 2.5].map(ago => growthAround(samples, ago * RATE_SEC));
  const [rise, earlierRise] = [last - middle, middle - first];
  const isRising = Math.min(rise, earlierRise) > SHARP_RISE && rise < MAX_RISE_RATIO * earlierRise;
  const byNow = last + rise / 2;
  return isRising && first > 0 && byNow > ALERT_GROWTH;
}

function withSighting({leadId, samples}, lead, sec) {
  if (lead?.id !== leadId) return lead?.height ? [{sec, height: lead.height}] : [];
  if (!lead.height) return samples;
  const gapSec = sec - samples.at(-1)?.sec;
  const kept = gapSec > 0 && gapSec <= MAX_GAP_SEC ? samples : [];
  return [...kept.filter(sample => sec - sample.sec <= KEPT_SEC), {sec, height: lead.height}];
}

/**
 * The state after one more frame, starting from UNWATCHED. Its `alert` is true for the one frame
 * that raises an alert, and its `growth` is the lead's present share a second.
 * @param sec when the frame was captured
 * @param lead {id, height, isOnCourse} or null; `height` is null while it is hidden
 * @param early also alert on sharply accelerating growth
 */
export function judgeFrame(state, {sec, lead, fix, early = false}) {
  const samples = withSighting(state, lead, sec);
  const alert = Boolean(
    lead?.height &&
    lead.isOnCourse &&
    !suspension(fix, sec) &&
    // A clock that was set back must not silence the warning until it has caught up.
    Math.abs(sec - state.alertSec) >= QUIET_SEC &&
    sec - samples[0].sec >= STEADY_SEC - ROUNDING_SEC &&
    (growsSteadily(samples) || (early && growsEverFaster(samples))),
  );
  return {
    leadId: lead?.id ?? null,
    samples,
    growth: samples.length > 0 ? growthAround(samples, RATE_SEC / 2) : 0,
    alert,
    alertSec: alert ? sec : state.alertSec,
  };
}
