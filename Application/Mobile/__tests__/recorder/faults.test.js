import fc from 'fast-check';
import {BYTES_PER_SEC} from './simulatedCamera';
import {createPhone} from './simulatedPhone';

const HOUR_SEC = 3600;

/** A driver who restarts whatever has stopped, and remembers each moment that the app stored. */
function createDriver(phone) {
  const moments = [];
  let remuxing = null;
  return {
    moments,

    async driveOneSecond() {
      if (!phone.isAlive()) await phone.launch();
      if (phone.state().status === 'idle') await phone.record();
      const {app, services} = phone;
      const mov = app.recordings.all().find(({fileUri}) => fileUri.endsWith('.mov'));
      if (mov && remuxing !== app) {
        remuxing = app;
        app
          .remuxRecording(services, mov)
          .catch(error => error.code === 'diskFull' || phone.wrongs.push(error))
          .finally(() => (remuxing = null));
      }
      await phone.pass(1);
    },

    saveMoment() {
      const at = phone.now;
      phone.recorder.saveMoment('moment').then(isStored => isStored && moments.push(at));
    },
  };
}

/** Launches once more on a healthy phone, and lists whatever footage was lost or left at risk. */
async function findLosses(phone, moments) {
  Object.assign(phone, {beforeStep: () => {}, isDiskFull: false});
  await phone.launch();
  const takeOf = uri => phone.disk.get(uri)?.take;
  const filed = new Map(phone.library().map(recording => [takeOf(recording.fileUri), recording]));
  const reported = phone.app.useFindings.getState().unplayable.map(({uri}) => takeOf(uri));
  const losses = [...phone.wrongs];
  if (filed.has(undefined) || filed.size !== phone.library().length) {
    losses.push('records and files disagree');
  }
  for (const take of phone.takes.filter(({fromMs, toMs}) => toMs > fromMs)) {
    const isMoment = moments.some(at => take.fromMs <= at + 30_000 && take.toMs >= at - 30_000);
    const wasCleanedUp = take.playable && take.removed?.freeBytes <= 1e9 + 180 * BYTES_PER_SEC;
    const isSafe = take.playable
      ? isMoment
        ? filed.get(take)?.protected
        : filed.has(take) || wasCleanedUp
      : reported.includes(take);
    if (!isSafe) losses.push({...take, isMoment});
  }
  return losses;
}

const FAULTS = {
  'a kill': phone => phone.kill(),
  'a full disk': phone => (phone.isDiskFull = true),
  'a camera error': phone => (phone.camera.fault = 'error'),
};

function heal(phone) {
  phone.isDiskFull = false;
  phone.camera.fault = null;
}

describe.each(['mp4', 'mov'])('with a camera that writes %s', extension => {
  test.each(Object.keys(FAULTS))(
    '%s at any one step of a trip loses nothing',
    async fault => {
      const stepsTried = new Set();
      for (let target = 0, steps = Infinity; target < steps; target++) {
        const phone = createPhone({extension, segmentSec: 20, roomBytes: 50 * BYTES_PER_SEC});
        const driver = createDriver(phone);
        let healAt = Infinity;
        let count = 0;
        phone.beforeStep = name => {
          // The look at the camera's folder, once a second, changes nothing.
          if (name === 'list' || count++ !== target) return;
          stepsTried.add(name);
          FAULTS[fault](phone);
          healAt = phone.now + 3000;
        };
        for (let second = 0; second < 65; second++) {
          await driver.driveOneSecond();
          if (second === 57) driver.saveMoment();
          if (phone.now >= healAt) heal(phone);
        }
        if (healAt === Infinity) steps = count;
        expect({target, losses: await findLosses(phone, driver.moments)}).toEqual({
          target,
          losses: [],
        });
      }
      expect([...stepsTried]).toEqual(
        expect.arrayContaining(['move', 'setItem', 'writeText', 'remove', 'multiRemove']),
      );
    },
    300_000,
  );

  test('8 hours of kills, full disks and camera faults lose no protected or finished segment', async () => {
    const draws = fc.sample(fc.noBias(fc.nat(1e6)), {seed: 4, numRuns: 200_003});
    let drawn = 0;
    const oneIn = odds => draws[drawn++ % draws.length] < 1e6 / odds;
    const phone = createPhone({extension, roomBytes: 4 * HOUR_SEC * BYTES_PER_SEC});
    const driver = createDriver(phone);
    const injected = {'a kill': 0, 'a full disk': 0, 'a camera error': 0};
    phone.beforeStep = name => {
      const isWrite = ['move', 'remove', 'multiRemove', 'copyToMp4', 'measure'].includes(name);
      for (const [fault, inject] of Object.entries(FAULTS)) {
        if (!oneIn(isWrite ? 150 : 2000)) continue;
        injected[fault]++;
        inject(phone);
      }
    };

    for (let second = 0; second < 8 * HOUR_SEC; second++) {
      await driver.driveOneSecond();
      if (oneIn(900)) driver.saveMoment();
      if (oneIn(1000)) phone.camera.fault = ['call', 'stall', 'hang'][second % 3];
      if (oneIn(15)) heal(phone);
    }

    expect(await findLosses(phone, driver.moments)).toEqual([]);
    const filmedSec = phone.takes.reduce((sum, {fromMs, toMs}) => sum + (toMs - fromMs) / 1000, 0);
    expect(filmedSec).toBeGreaterThan(7 * HOUR_SEC);
    expect(Math.min(...Object.values(injected))).toBeGreaterThan(20);
    expect(driver.moments.length).toBeGreaterThan(15);
    expect(phone.takes.filter(take => take.playable && take.removed).length).toBeGreaterThan(50);
  }, 300_000);
});
