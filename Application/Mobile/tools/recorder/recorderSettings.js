import {createPersistedStore} from '../persistedStore';

/** The picture's bits a second at each of expo-camera's qualities. */
export const BITRATES = {'720p': 5e6, '1080p': 10e6, '2160p': 32e6};
const SOUND_BITRATE = 128e3;

export const CAPS_GB = [4, 16, 64];

/** `sensitivity` is 'off' or a key of IMPACT_G. A `capGb` of null leaves only the phone's limit. */
export const useRecorderSettings = createPersistedStore('recorder', {
  quality: '1080p',
  muted: false,
  autoStart: false,
  autoDim: false,
  sensitivity: 'medium',
  capGb: null,
});

export const bytesPerSec = quality => (BITRATES[quality] + SOUND_BITRATE) / 8;

export const capBytesOf = ({capGb}) => (capGb ?? Infinity) * 1e9;
