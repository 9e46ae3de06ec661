import {t} from 'i18next';
import {notify} from '../notify';
import {pauseEngineChores, remuxing, scanning, thumbnailing} from './chores';
import {reconcile} from './reconcile';

const SPARE_BATTERY_BELOW = 0.2;

/** Gives a function that holds a pause for as long as it was last called with true. */
function switchFor(pause) {
  let resume = null;
  return paused => {
    if (paused === Boolean(resume)) return;
    resume?.();
    resume = paused ? pause() : null;
  };
}

/** Recovers what a kill left behind and starts the background work. Returns the way to stop. */
export function startLibrary(services) {
  const {battery, lifecycle} = services;
  const setHidden = switchFor(pauseEngineChores);
  const setDrained = switchFor(scanning.pause);
  reconcile(services).catch(() => notify(t('videos.recoveryFailed'), 'warning'));
  const stops = [
    lifecycle.watch(active => setHidden(!active)),
    battery.watch(({level, charging}) =>
      setDrained(!charging && (level ?? 1) < SPARE_BATTERY_BELOW),
    ),
    ...[remuxing, thumbnailing, scanning].map(chore => chore.start(services)),
  ];
  return () => {
    stops.forEach(stop => stop());
    setHidden(false);
    setDrained(false);
  };
}
