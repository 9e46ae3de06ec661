import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {BITRATES} from '../../tools/recorder/recorderSettings';
import {useServices} from '../../tools/ServicesContext';

/** Shows the camera that the recorder asks for, and hands it over once it is open. */
export default function Viewfinder({recorder: {cameraKey, setup, setCamera, cameraFailed}}) {
  const {camera} = useServices();
  const view = useRef(null);
  useEffect(() => () => setCamera(null), [setCamera]);
  return (
    <camera.View
      key={cameraKey}
      ref={view}
      mode="video"
      quality={setup.quality}
      bitrate={BITRATES[setup.quality]}
      muted={setup.muted}
      onReady={() => setCamera(view.current)}
      onError={cameraFailed}
      style={StyleSheet.absoluteFill}
    />
  );
}
