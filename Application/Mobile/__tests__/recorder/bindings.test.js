import {render} from '@testing-library/react-native';
import * as Battery from 'expo-battery';
import {CameraView} from 'expo-camera';
import {Accelerometer} from 'expo-sensors';
import {createRef} from 'react';
import {battery} from '../../services/battery';
import {camera} from '../../services/camera';
import {motion} from '../../services/motion';

jest.mock('../../services/files', () => ({files: {cacheUri: path => `file:///cache/${path}`}}));
jest.mock('expo-camera', () => ({
  CameraView: class extends require('react').Component {
    recordAsync = jest.fn(async () => ({uri: 'file:///cache/Camera/a.mov'}));
    stopRecording = jest.fn();
    takePictureAsync = jest.fn(async () => ({
      uri: 'a.jpg',
      width: 480,
      height: 640,
      format: 'jpg',
    }));
    render() {
      return null;
    }
  },
}));
jest.mock('expo-sensors', () => ({
  Accelerometer: {setUpdateInterval: jest.fn(), addListener: jest.fn(() => ({remove: jest.fn()}))},
}));
jest.mock('expo-battery', () => ({
  BatteryState: {UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3},
  getPowerStateAsync: jest.fn(),
  addBatteryStateListener: jest.fn(() => ({remove: jest.fn()})),
}));

function mountCamera(props) {
  const ref = createRef();
  const screen = render(<camera.View ref={ref} {...props} />);
  return {view: ref.current, native: screen.UNSAFE_getByType(CameraView).instance, screen};
}

describe('camera', () => {
  test('records H.264 segments of 3 minutes at the chosen quality', async () => {
    const {view, native} = mountCamera({mode: 'video', quality: '720p', bitrate: 5e6});
    expect(native.props).toMatchObject({
      mode: 'video',
      videoQuality: '720p',
      videoBitrate: 5e6,
      mute: false,
    });
    const {uri} = await view.record({maxSec: camera.segmentSec()});
    expect(uri.startsWith(camera.folder)).toBe(true);
    expect(native.recordAsync).toHaveBeenCalledWith({maxDuration: 180, codec: 'avc1'});
    view.stop();
    expect(native.stopRecording).toHaveBeenCalled();
  });

  test('takes small pictures silently, without the microphone', async () => {
    const {view, native} = mountCamera({mode: 'picture', small: true});
    expect(native.props).toMatchObject({pictureSize: '640x480', animateShutter: false, mute: true});
    expect(await view.takePicture()).toEqual({
      uri: 'a.jpg',
      width: 480,
      height: 640,
      at: expect.any(Number),
    });
    expect(native.takePictureAsync.mock.lastCall).toMatchObject([{shutterSound: false}]);
    expect(mountCamera({mode: 'picture'}).native.props.pictureSize).toBeUndefined();
  });

  test('reports a failed start, and refuses to record once it is gone', async () => {
    const onError = jest.fn();
    const {view, native, screen} = mountCamera({mode: 'video', onError});
    native.props.onMountError({message: 'in use'});
    expect(onError).toHaveBeenCalledWith(new Error('in use'));
    screen.unmount();
    expect(view.stop).not.toThrow();
    await expect(view.record({maxSec: 1})).rejects.toThrow();
  });
});

test('motion samples 50 times a second until it is stopped', () => {
  const onSample = jest.fn();
  const stop = motion.watch(onSample);
  Accelerometer.addListener.mock.lastCall[0]({x: 0, y: -1, z: 0.2, timestamp: 7});
  stop();
  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(20);
  expect(onSample).toHaveBeenCalledWith({x: 0, y: -1, z: 0.2});
  expect(Accelerometer.addListener.mock.results[0].value.remove).toHaveBeenCalled();
});

test('the battery is polled, and an unknown level is not an empty one', async () => {
  jest.useFakeTimers();
  const onChange = jest.fn();
  Battery.getPowerStateAsync
    .mockResolvedValueOnce({batteryLevel: -1, batteryState: 0})
    .mockResolvedValueOnce({batteryLevel: 0.03, batteryState: 1})
    .mockResolvedValue({batteryLevel: 0.03, batteryState: 2});
  const stop = battery.watch(onChange);
  await jest.advanceTimersByTimeAsync(20_000);
  await Battery.addBatteryStateListener.mock.lastCall[0]();
  stop();
  await jest.advanceTimersByTimeAsync(60_000);
  jest.useRealTimers();
  expect(onChange.mock.calls.flat()).toEqual([
    {level: null, charging: false},
    {level: 0.03, charging: false},
    {level: 0.03, charging: true},
  ]);
});
