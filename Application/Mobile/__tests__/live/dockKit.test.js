import {createDockKitGimbal} from '../../modules/gimbal/dockKit';
import {createFakeRelay} from '../account/fakeRelay';

const settle = () => new Promise(resolve => setTimeout(resolve));

function watching() {
  const native = createFakeRelay({
    startWatching: null,
    stopWatching: null,
    setSystemTrackingEnabled: null,
    setAngularVelocity: null,
  });
  const gimbal = createDockKitGimbal(native);
  const states = [];
  return {native, gimbal, states, stop: gimbal.watch(change => states.push(change))};
}

test.each([
  [null, false],
  ['iPhone12,1', false],
  ['iPad14,1', false],
  ['arm64', false],
  ['iPhone13,2', true],
  ['iPhone18,1', true],
])('model %s is supported: %s', (model, supported) => {
  expect(createDockKitGimbal(model && {getModelId: () => model}).isSupported()).toBe(supported);
});

test('docking turns the system’s own tracking off before it counts as connected', async () => {
  const {native, states, stop} = watching();
  native.emit({docked: true, name: 'Stand'});
  expect(native.setSystemTrackingEnabled).toHaveBeenCalledWith(false);
  expect(states).toEqual([]);
  await settle();
  expect(states).toEqual([{state: 'connected', name: 'Stand'}]);
  stop();
  expect([native.listeners.size, native.stopWatching.mock.calls.length]).toEqual([0, 1]);
});

test('an undocking overtakes a docking that has not finished', async () => {
  const {native, states} = watching();
  native.emit({docked: true});
  native.emit({docked: false});
  await settle();
  expect(states).toEqual([{state: 'searching'}]);
});

test('DockKit’s errors become states', async () => {
  const {native, states} = watching();
  native.emit({error: 'notSupported'});
  native.emit({error: 'cameraTCCMissing'});
  native.setSystemTrackingEnabled.mockRejectedValue(new Error('notConnected'));
  native.emit({docked: true});
  await settle();
  expect(states.map(({state}) => state)).toEqual(['unsupported', 'failed', 'failed']);
});

test('speeds go out as pitch and yaw, one at a time, and a stop follows even a failure', async () => {
  const {native, gimbal} = watching();
  native.setAngularVelocity.mockRejectedValueOnce(new Error('busy'));
  gimbal.setVelocity({pan: 0.3, tilt: -0.1});
  gimbal.setVelocity({pan: 0.2, tilt: 0});
  await gimbal.setVelocity({pan: 0, tilt: 0});
  expect(native.setAngularVelocity.mock.calls).toEqual([
    [-0.1, 0.3],
    [0, 0],
  ]);
  native.setAngularVelocity.mockRejectedValueOnce(new Error('notConnected'));
  await expect(gimbal.setVelocity({pan: 1, tilt: 0})).rejects.toThrow('notConnected');
});
