import {createControls} from '../controls';
import {opfsUri} from '../services/opfs';

/** Where the panel leaves the video that the `file` feed plays. */
export const FEED_FILE_URI = opfsUri('panel/feed');

export const useCamera = createControls('camera', {
  feed: 'drive',
  scenario: 'cruise',
  fileChosenAt: null,
  frozen: false,
  fps: 20,
  pictureMs: 300,
  segmentSec: 180,
  extension: 'mp4',
  fault: 'none',
  impacts: 0,
  batteryPercent: 80,
  charging: false,
});
