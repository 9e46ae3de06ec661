import {BYTES_PER_SEC} from './simulatedCamera';
import {createPhone, recordingPhone} from './simulatedPhone';

const column = (phone, field) => phone.library().map(recording => recording[field]);
const minuteOf = startedAt => startedAt.slice(14, 19);

describe('segments', () => {
  test('last 3 minutes, follow each other at once and leave the cache', async () => {
    const phone = await recordingPhone();
    const takesAtMove = [];
    phone.beforeStep = name => name === 'move' && takesAtMove.push(phone.takes.length);
    await phone.pass(400);
    expect(phone.state()).toMatchObject({status: 'recording', elapsedSec: 400});
    expect(takesAtMove).toEqual([2, 3]);

    expect(await phone.recorder.stop()).toBe(true);
    expect(column(phone, 'durationSec')).toEqual([180, 180, 40]);
    expect(column(phone, 'startedAt').map(minuteOf)).toEqual(['00:00', '03:00', '06:00']);
    expect(await phone.services.files.list('Camera')).toEqual([]);
    expect(phone.spoken).toEqual([]);
    const [previous, middle, next] = phone.library();
    expect(phone.app.neighboursOf(middle)).toEqual({previous, next});
  });

  test('each keep their own track of speed and position', async () => {
    const phone = await recordingPhone({segmentSec: 10});
    await phone.pass(4);
    phone.recorder.addFix({kmh: 51.26, lat: 30.25, lng: 120.15});
    await phone.pass(8);
    phone.recorder.addFix({kmh: null, lat: 30.26, lng: 120.16});
    await phone.recorder.stop();
    const tracks = column(phone, 'id').map(id => phone.app.loadSpeedTrack(phone.services, id));
    expect(await Promise.all(tracks)).toEqual([
      [{t: 4, kmh: 51.3, lat: 30.25, lng: 120.15}],
      [{t: 2, kmh: null, lat: 30.26, lng: 120.16}],
    ]);
  });

  test('begin anew when the sound is muted', async () => {
    const phone = await recordingPhone();
    await phone.pass(10);
    phone.recorder.setSetup({muted: true});
    await phone.pass(10);
    expect(phone.takes.map(({muted}) => muted)).toEqual([false, true]);
    expect(phone.spoken).toEqual([]);
  });

  test('leave nothing behind when stopped before the first picture', async () => {
    const phone = await recordingPhone();
    expect(await phone.recorder.stop()).toBe(false);
    expect(phone.state().status).toBe('idle');
    await phone.launch();
    expect([...phone.disk.keys(), ...phone.records.keys()]).toEqual([]);
  });
});

describe('a saved moment', () => {
  test('protects 30 s either side, across segments, and leaves one marker', async () => {
    const phone = await recordingPhone({segmentSec: 20});
    await phone.pass(65);
    await phone.recorder.saveMoment('impact');
    await phone.recorder.saveMoment('impact');
    await phone.pass(50);
    await phone.recorder.stop();
    expect(column(phone, 'startedAt').map(minuteOf)).toEqual([
      '00:00',
      '00:20',
      '00:40',
      '01:00',
      '01:20',
      '01:38',
    ]);
    expect(column(phone, 'protected')).toEqual([false, true, true, true, true, false]);
    expect(column(phone, 'markers').flat()).toEqual([
      {kind: 'impact', sec: 5, at: '2027-01-08T08:01:05.000Z'},
    ]);
    expect(phone.spoken).toEqual(['impact']);
  });

  test('is not cut by a phone that the impact has turned', async () => {
    const phone = await recordingPhone();
    await phone.pass(10);
    await phone.recorder.saveMoment('impact');
    phone.recorder.setSetup({muted: false, landscape: true});
    await phone.pass(40);
    expect(column(phone, 'durationSec')).toEqual([43]);
    expect(phone.state().setup.landscape).toBe(true);
  });

  test('outlives a kill, and protects what is filmed after the restart', async () => {
    const phone = await recordingPhone({extension: 'mov'});
    await phone.pass(20);
    await phone.recorder.saveMoment('moment');
    await phone.pass(5);
    await phone.launch();
    await phone.record();
    await phone.pass(10);
    await phone.recorder.stop();
    expect(phone.library()).toMatchObject([
      {durationSec: 25, protected: true, recovered: true, markers: [{sec: 20}]},
      {durationSec: 10, protected: true},
    ]);
  });

  test('marks the last footage if the camera is down', async () => {
    const phone = await recordingPhone();
    await phone.pass(20);
    phone.recorder.setActive(false);
    await phone.pass(10);
    await phone.recorder.saveMoment('moment');
    expect(phone.library()).toMatchObject([{protected: true, markers: [{sec: 20}]}]);
  });
});

describe('clean-up', () => {
  test.each(['roomBytes', 'capBytes'])(
    'removes the oldest segments at the limit of %s',
    async limit => {
      const phone = await recordingPhone({[limit]: 500 * BYTES_PER_SEC});
      await phone.pass(800);
      expect(column(phone, 'startedAt').map(minuteOf)).toEqual(['06:00', '09:00']);
      expect(phone.state().status).toBe('recording');
    },
  );

  test('copies that were exported earlier make room before any recording does', async () => {
    const phone = await recordingPhone({segmentSec: 60, roomBytes: 400 * BYTES_PER_SEC});
    const copy = 'temp/exports/1/blurred.mp4';
    phone.disk.set(copy, {size: 200 * BYTES_PER_SEC});
    await phone.pass(180);
    expect(phone.disk.has(copy)).toBe(true);
    await phone.pass(130);
    expect(column(phone, 'durationSec')).toEqual([60, 60, 60, 60, 60]);
    expect(phone.disk.has(copy)).toBe(false);
  });

  test('spares what is protected, imported, flagged or in use, then stops and says so', async () => {
    const phone = await recordingPhone({segmentSec: 60, roomBytes: 280 * BYTES_PER_SEC});
    await phone.pass(245);
    const {recordings, clips, holdRecording} = phone.app;
    const ids = column(phone, 'id');
    await recordings.update(ids[0], {protected: true});
    await recordings.update(ids[1], {imported: true});
    await clips.put({...clips.get(ids[2]), id: 'cut', isViolation: true});
    holdRecording(ids[3]);
    await phone.pass(60);
    expect(column(phone, 'durationSec')).toEqual([60, 60, 60, 60, 40]);
    expect(phone.state()).toMatchObject({status: 'idle', problem: 'full'});
    expect(phone.spoken).toEqual(['full']);
    // A stop that the driver confirms only now must not say that nothing was recorded.
    expect(await phone.recorder.stop()).toBe(true);
  });

  test('runs before recording, which does not start without room', async () => {
    const phone = await recordingPhone({roomBytes: -1});
    expect(phone.state()).toMatchObject({status: 'idle', problem: 'full'});
    expect(phone.takes).toEqual([]);
  });
});

describe('interruptions', () => {
  const fault = name => (phone, isOn) => (phone.camera.fault = isOn ? name : null);

  test.each([
    ['background', (phone, isOn) => phone.recorder.setActive(!isOn)],
    ['battery', (phone, isOn) => phone.recorder.setBattery({level: 0.03, charging: !isOn})],
    ['camera', fault('error')],
    ['stall', fault('stall')],
    ['stall', fault('hang')],
  ])('%s closes the segment, is told once, and ends by itself', async (problem, setFault) => {
    const phone = await recordingPhone({extension: 'mov'});
    await phone.pass(50);
    setFault(phone, true);
    await phone.pass(60);
    expect(phone.state()).toMatchObject({status: 'interrupted', problem});
    expect(column(phone, 'durationSec')).toEqual([50]);

    setFault(phone, false);
    await phone.pass(15);
    expect(phone.state()).toMatchObject({status: 'recording', problem: null});
    expect(phone.spoken).toEqual([problem, 'resumed']);
  });

  test('a call is filmed without sound, which returns after it', async () => {
    const phone = await recordingPhone({segmentSec: 60});
    await phone.pass(20);
    phone.camera.fault = 'call';
    await phone.pass(80);
    phone.camera.fault = null;
    await phone.pass(30);
    expect(phone.takes.map(({muted}) => muted)).toEqual([false, true, true, false]);
    expect(phone.spoken).toEqual(['call', 'resumedSilent']);
  });

  test('a camera that writes nothing is never shown as recording, and can be stopped', async () => {
    const phone = createPhone();
    phone.camera.fault = 'hang';
    await phone.launch();
    const statuses = new Set();
    phone.recorder.store.subscribe(({status}) => statuses.add(status));
    await phone.record();
    await phone.pass(30);
    phone.recorder.stop();
    await phone.pass(10);
    expect([...statuses]).toEqual(['starting', 'interrupted', 'stopping', 'idle']);
  });
});
