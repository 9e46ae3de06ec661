import {quotaMonth} from '@kerbsight/rules';
import {codedError} from '../tools/codedError';
import {addRecording, clips, isHeld, results} from '../tools/libraryStore';
import {savePlateScan} from '../tools/plateScans';
import {keptUses, useQuota} from '../tools/quotaStore';
import {bestView} from '../tools/violations/closeUp';
import {correctPlate} from '../tools/violations/plateEdits';
import {findVehicle, recogniseVehicle, verdictOf} from '../tools/violations/recognition';

const standing = box => [0, 5].map(sec => ({sec, box}));
const scan = {
  width: 1280,
  height: 720,
  tracks: [
    {id: 'car', kind: 'vehicle', samples: standing({x: 500, y: 300, w: 200, h: 150})},
    {
      id: 'plate',
      kind: 'plate',
      vehicleId: 'car',
      text: 'AB123',
      samples: standing({x: 570, y: 400, w: 60, h: 15}),
    },
  ],
};
const CROSSING = {kind: 'lane', reason: 'solidCrossing', score: 0.9, sec: 2, fromSec: 1, toSec: 3};

const texts = new Map();
const services = {
  engine: {run: jest.fn()},
  files: {
    readText: async uri => texts.get(uri),
    writeText: async (uri, text) => texts.set(uri, text),
  },
};
const used = () => keptUses(quotaMonth(new Date()));
const recognise = () =>
  recogniseVehicle(services, {clip: clips.get('drive'), scan, vehicle: findVehicle(scan, 'car')});
const correct = (text, from = scan) =>
  correctPlate(services, {recordingId: 'drive', scan: from, trackId: 'car'}, text);

beforeEach(async () => {
  const startedAt = new Date().toISOString();
  await addRecording({id: 'drive', fileUri: 'drive.mp4', startedAt, durationSec: 5, sizeBytes: 1});
  await savePlateScan(services, 'drive', scan);
  await results.remove(results.all().map(({id}) => id));
  useQuota.setState({ledgers: {}});
  services.engine.run.mockResolvedValue([[CROSSING]]);
});

test.each([
  ['nothingSeen', 'none', 1],
  ['doubted', 'unsure', 1],
  ['tooBrief', 'unsure', 0],
])('%s is shown as %s and costs %i', async (reason, verdict, cost) => {
  services.engine.run.mockResolvedValue([[{...CROSSING, kind: 'none', reason}]]);
  await recognise();
  expect(results.all().map(verdictOf)).toEqual([verdict]);
  expect(used()).toBe(cost);
});

test('a failed recognition stores nothing and gives back its use and its recording', async () => {
  services.engine.run.mockRejectedValue(codedError('pageKilled'));
  await expect(recognise()).rejects.toMatchObject({code: 'pageKilled'});
  expect([results.all(), used(), useQuota.getState().reserved]).toEqual([[], 0, 0]);
  expect(isHeld('drive')).toBe(false);
});

test('a number corrected while the vehicle is being judged goes on its result', async () => {
  services.engine.run.mockImplementation(() => correct('AB128').then(() => [[CROSSING]]));
  expect(await recognise()).toMatchObject([{plateText: 'AB128'}]);
});

test('a vehicle keeps its result when its plate turns out to be none', async () => {
  await recognise();
  const plateless = await correct('');
  const view = bestView(plateless, findVehicle(plateless, 'car'), {fromSec: 0, toSec: 5});
  expect(view.isPlate).toBe(false);
  await correct('CD456', plateless);
  expect(results.all()).toMatchObject([{plateText: 'CD456'}]);
});
