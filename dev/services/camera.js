import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useCamera} from '../camera/cameraControls';
import {aimElsewhere, applyFeedWindow} from '../camera/feedWindow';
import {openFeed} from '../camera/openFeed';
import {photograph} from '../camera/photograph';
import {CAMERA_FOLDER, recordCanvas} from '../camera/recordCanvas';

/** A phone's camera opens only once its view is on screen, so it never holds up the first paint. */
const onScreen = element =>
  new Promise(resolve => {
    const observer = new IntersectionObserver(() => resolve(observer.disconnect()));
    observer.observe(element);
  });

function CameraView({ref, mode, small, muted, onReady, onError, style}) {
  const {feed, scenario, fileChosenAt} = useCamera();
  const {width, height} = useWindowDimensions();
  const canvas = useRef(null);
  const paint = useRef(null);
  const recording = useRef(null);
  // A video keeps the orientation that its camera was opened in.
  const uprightAtFirst = useRef(height > width);
  const upright = mode === 'video' ? uprightAtFirst.current : height > width;
  const handheld = feed === 'drive' && mode === 'picture' && !small;
  const report = useEffectEvent(error => (error ? onError?.(error) : onReady?.()));

  useEffect(() => {
    let timer;
    let isOpen = true;
    const opening = onScreen(canvas.current).then(() => openFeed({feed, scenario, upright}));
    const show = source => {
      if (!isOpen) return;
      if (useCamera.getState().fault === 'error') throw new Error('The camera failed.');
      Object.assign(canvas.current, {width: source.width, height: source.height});
      const ctx = canvas.current.getContext('2d', {alpha: false, willReadFrequently: true});
      paint.current = () => {
        clearTimeout(timer);
        timer = setTimeout(paint.current, 1000 / Math.max(1, useCamera.getState().fps));
        applyFeedWindow(ctx, {handheld});
        source.draw(ctx, useCamera.getState());
      };
      paint.current();
      report();
    };
    opening.then(show).catch(error => isOpen && report(error));
    return () => {
      isOpen = false;
      paint.current = null;
      clearTimeout(timer);
      recording.current?.stop();
      opening.then(
        source => source.close(),
        () => {},
      );
    };
  }, [feed, scenario, fileChosenAt, upright, handheld]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!paint.current) throw new Error('The camera is not ready.');
      paint.current();
      if (handheld && !useCamera.getState().frozen) aimElsewhere();
      return photograph(canvas.current, {small});
    },
    async record({maxSec}) {
      recording.current = recordCanvas(canvas.current, {maxSec, muted});
      return recording.current.done;
    },
    stop: () => recording.current?.stop(),
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvas}
        style={{position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'}}
      />
    </View>
  );
}

export const camera = {
  View: CameraView,
  folder: CAMERA_FOLDER,
  segmentSec: () => Math.max(2, useCamera.getState().segmentSec),
};
