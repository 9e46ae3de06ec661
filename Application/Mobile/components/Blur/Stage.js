import {centre} from '@kerbsight/engine/geometry.js';
import {boxAt} from '@kerbsight/engine/tracking/trackBoxes.js';
import {ReactNativeZoomableView} from '@openspacelabs/react-native-zoomable-view';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import IconButton from '../Common/IconButton';
import VideoSurface from '../Common/Player/VideoSurface';
import DrawLayer from './DrawLayer';
import MaskedFrame from './MaskedFrame';

const MAX_ZOOM = 8;
const BUTTON_ZOOM = 3;
// The picture's greatest share of the window's height; a video leaves room for its timeline.
const HEIGHT_SHARE = {video: 0.34, photo: 0.48};

/** The picture under review: zoomable, with its masks on top. */
export default function Stage({source, playback, review, onDrawn}) {
  const {t} = useTranslation();
  const window = useWindowDimensions();
  const zoomable = useRef(null);
  const [zoom, setZoom] = useState(1);
  const [holding, setHolding] = useState(false);
  const scale = Math.min(
    window.width / source.width,
    (window.height * HEIGHT_SHARE[source.type]) / source.height,
  );
  const picture = {width: source.width * scale, height: source.height * scale};
  const zoomed = zoom > 1.05;

  function toggleZoom() {
    const box = review.selected && boxAt(review.selected, playback.playhead.getState());
    const {x, y} = box ? centre(box) : {x: source.width / 2, y: source.height / 2};
    zoomable.current.zoomTo(zoomed ? 1 : BUTTON_ZOOM, {
      x: (window.width - picture.width) / 2 + x * scale,
      y: y * scale,
    });
  }

  return (
    <View style={[styles.stage, {height: picture.height}]}>
      <ReactNativeZoomableView
        ref={zoomable}
        minZoom={1}
        maxZoom={MAX_ZOOM}
        zoomStep={BUTTON_ZOOM - 1}
        contentWidth={picture.width}
        contentHeight={picture.height}
        panEnabled={!holding && !review.drawing}
        disablePanOnInitialZoom
        // Blocking would cancel the drag of a box on Android.
        onShouldBlockNativeResponder={() => false}
        visualTouchFeedbackEnabled={false}
        onTransform={({zoomLevel}) => setZoom(zoomLevel)}>
        <View testID="picture" style={picture}>
          {source.type === 'video' && <VideoSurface playback={playback} />}
          <MaskedFrame
            source={source}
            playback={playback}
            review={review}
            scale={scale}
            zoom={zoom}
            onHold={setHolding}
          />
          {review.drawing && (
            <DrawLayer size={source} scale={scale} zoom={zoom} onDrawn={onDrawn} />
          )}
        </View>
      </ReactNativeZoomableView>
      <IconButton
        icon={zoomed ? 'magnifying-glass-minus' : 'magnifying-glass-plus'}
        label={t(zoomed ? 'blur.zoomOut' : 'blur.zoomIn')}
        onPress={toggleZoom}
        style={styles.zoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {backgroundColor: colors.black, minHeight: 120, userSelect: 'none'},
  zoom: {backgroundColor: colors.scrim, position: 'absolute', right: space.sm, top: space.sm},
});
