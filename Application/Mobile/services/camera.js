import {CameraView} from 'expo-camera';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {files} from './files';

const SEGMENT_SEC = 180;
// One of the few sizes that iOS accepts. Android takes the nearest that it has.
const SMALL_PICTURE = '640x480';

/**
 * `mode` is video or picture. `small` gives quick, silent pictures for live analysis; it is a prop
 * because the size is fixed when the camera opens. Changing a prop may end a running recording.
 */
function View({ref, mode, small, quality, bitrate, muted, onReady, onError, style}) {
  const view = useRef(null);
  // On Android a camera view that leaves unbinds every camera, so its successor comes a commit later.
  const [isFree, setIsFree] = useState(false);
  useEffect(() => setIsFree(true), []);

  useImperativeHandle(ref, () => ({
    /** Resolves to a JPEG in the cache, which the caller moves or removes. */
    async takePicture() {
      const at = Date.now();
      const {uri, width, height} = await view.current.takePictureAsync({
        quality: small ? 0.6 : 0.8,
        shutterSound: !small,
      });
      return {uri, width, height, at};
    },
    // iOS applies the bitrate only when the codec is named, and would otherwise choose HEVC.
    record: async ({maxSec}) => view.current.recordAsync({maxDuration: maxSec, codec: 'avc1'}),
    stop: () => view.current?.stopRecording(),
  }));

  if (!isFree) return null;
  return (
    <CameraView
      ref={view}
      mode={mode}
      mute={mode !== 'video' || Boolean(muted)}
      pictureSize={small ? SMALL_PICTURE : undefined}
      animateShutter={!small}
      // Or an iPhone that lies on its side, with its rotation locked, films sideways.
      responsiveOrientationWhenOrientationLocked={mode === 'video'}
      videoQuality={quality}
      videoBitrate={bitrate}
      onCameraReady={onReady}
      onMountError={({message}) => onError?.(new Error(message))}
      style={style}
    />
  );
}

export const camera = {
  View,
  /** Where expo-camera writes. It gives a video's address only once the file is finished. */
  folder: files.cacheUri('Camera'),
  segmentSec: () => SEGMENT_SEC,
};
