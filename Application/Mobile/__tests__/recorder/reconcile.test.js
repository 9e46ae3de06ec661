import {recordingPhone} from './simulatedPhone';

async function phoneWithTwoRecordings(options) {
  const phone = await recordingPhone({segmentSec: 60, ...options});
  await phone.pass(100);
  await phone.recorder.stop();
  return phone;
}

const findings = phone => phone.app.useFindings.getState();

test('a library in order is left as it is', async () => {
  const phone = await phoneWithTwoRecordings();
  const before = [new Map(phone.records), new Map(phone.disk)];
  await phone.launch();
  expect([phone.records, phone.disk]).toEqual(before);
  expect(findings(phone)).toEqual({recovered: 0, missing: 0, unplayable: []});
});

test('a record without its file goes, with all that hangs on it, and is reported', async () => {
  const phone = await phoneWithTwoRecordings();
  const [lost, kept] = phone.library();
  phone.disk.delete(lost.fileUri);
  await phone.launch();
  expect(phone.library()).toEqual([kept]);
  expect([...phone.records.keys(), ...phone.disk.keys()].join()).not.toContain(lost.id);
  expect(findings(phone).missing).toBe(1);
});

test.each(['{"id":', 'null', '{"formatVersion":1,"fileUri":7}'])(
  'a record damaged into %s is rebuilt from its file',
  async text => {
    const phone = await phoneWithTwoRecordings();
    const [{id, startedAt}, other] = phone.library();
    phone.records.set(`recording:${id}`, text).set(`clip:${other.id}`, text);
    await phone.launch();
    expect(phone.library()).toMatchObject([
      {id, startedAt, durationSec: 60, protected: true},
      other,
    ]);
    expect(phone.app.clips.get(other.id)).toMatchObject({startSec: 0, endSec: 40});
  },
);

test.each([{markers: 'x'}, {markers: [null]}, {plates: [7]}, {name: {}}])(
  'so is one with %j',
  async damage => {
    const phone = await phoneWithTwoRecordings();
    const [first] = phone.library();
    phone.records.set(
      `recording:${first.id}`,
      JSON.stringify({formatVersion: 1, ...first, ...damage}),
    );
    await phone.launch();
    expect(phone.library()[0]).toMatchObject({id: first.id, recovered: true, markers: []});
  },
);

test('an unknown video is adopted without a time, and an unknown file is kept and reported', async () => {
  const phone = await phoneWithTwoRecordings();
  phone.disk.set('recordings/holiday.mp4', {
    size: 9,
    take: {fromMs: 0, toMs: 9000, playable: true},
  });
  phone.disk.set('recordings/notes.txt', {size: 5});
  await phone.launch();
  await phone.launch();
  const adopted = phone.library().filter(({name}) => name === 'holiday.mp4');
  expect(adopted.map(recording => phone.app.recordedAt(recording))).toEqual([null]);
  expect(findings(phone).unplayable).toMatchObject([{name: 'notes.txt'}]);
});

test('an MP4 that a kill left unfinished stays until the user deletes it', async () => {
  const phone = await recordingPhone();
  await phone.pass(40);
  await phone.launch();
  expect(findings(phone).unplayable).toMatchObject([{size: 40e6}]);
  await phone.app.deleteUnplayable(phone.services);
  await phone.launch();
  expect([...phone.records.keys(), ...phone.disk.keys()]).toEqual([]);
});

test('a MOV gives way to its MP4 only if the copy is whole', async () => {
  const phone = await phoneWithTwoRecordings({extension: 'mov'});
  const {app, services} = phone;
  const [first, second] = phone.library();
  await app.remuxRecording(services, first);
  const cutShort = {...services, remuxer: {...services.remuxer, measure: async () => 10}};
  await expect(app.remuxRecording(cutShort, second)).rejects.toThrow('shorter');

  const uris = [first.fileUri.replace('.mov', '.mp4'), second.fileUri];
  expect(phone.library().map(({fileUri}) => fileUri)).toEqual(uris);
  expect([...phone.disk.keys()].filter(uri => !uri.endsWith('.json')).sort()).toEqual(uris);
});
