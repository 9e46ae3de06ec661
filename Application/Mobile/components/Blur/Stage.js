import {centre, wholePicture} from '@kerbsight/engine/geometry.js';
import {boxAt} from '@kerbsight/engine/tracking/trackBoxes.js';
import {ReactNativeZoomableView} from '@openspacelabs/react-native-zoomable-view';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import {reviewedSec} from '../../tools/blur/reviewedFrame';
import FileImage from '../Common/FileImage';
import IconButton from '../Common/IconButton';
import {scaleToFit, useRoom} from '../Common/Player/FittedPicture';
import VideoSurface from '../Common/Player/VideoSurface';
import DrawLayer from './DrawLayer';
import MaskedFrame from './MaskedFrame';

const MAX_ZOOM = 8;
const BUTTON_ZOOM = 3;

function ZoomablePicture({room, source, playback, review, onDrawn}) {
  const {t} = useTranslation();
  const zoomable = useRef(null);
  const [zoom, setZoom] = useState(1);
  const [holding, setHolding] = useState(false);
  const scale = scaleToFit(source, room);
  const picture = {width: source.width * scale, height: source.height * scale};
  const zoomed = zoom > 1.05;

  function toggleZoom() {
    const sec = reviewedSec(playback.playhead.getState(), source);
    const {x, y} = centre((review.selected && boxAt(review.selected, sec)) ?? wholePicture(source));
    zoomable.current.zoomTo(zoomed ? 1 : BUTTON_ZOOM, {
      x: (room.width - picture.width) / 2 + x * scale,
      y: (room.height - picture.height) / 2 + y * scale,
    });
  }

  return (
    <>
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
          {source.type === 'video' ? (
            <VideoSurface playback={playback} />
          ) : (
            <FileImage uri={source.uri} draggable={false} style={StyleSheet.absoluteFill} />
          )}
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
    </>
  );
}

/** The picture under review, in all the room that the tools leave. `children` lie over it. */
export default function Stage({children, ...picture}) {
  const [room, onLayout] = useRoom();
  return (
    <View style={styles.stage} onLayout={onLayout}>
      <View style={StyleSheet.absoluteFill}>
        {room && <ZoomablePicture room={room} {...picture} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {backgroundColor: colors.black, flex: 1, minHeight: 120, userSelect: 'none'},
  zoom: {backgroundColor: colors.scrim, position: 'absolute', right: space.sm, top: space.sm},
});
