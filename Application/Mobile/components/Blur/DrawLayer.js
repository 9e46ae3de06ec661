import {clipTo, union} from '@kerbsight/engine/geometry.js';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/theme';
import {placeBox} from '../Common/Player/FittedPicture';
import Draggable from '../Common/Draggable';

// A tap, or a drag too thin to be meant, gives a box of this many dp.
const TAPPED = {w: 64, h: 40};
const MIN_DRAWN_DP = 6;

/** Covers the picture while the user draws a new box on it. */
export default function DrawLayer({size, scale, zoom, onDrawn}) {
  const [box, setBox] = useState(null);
  const pixels = dp => dp / (scale * zoom);

  function release({start, drawn}) {
    const [w, h] = [pixels(TAPPED.w), pixels(TAPPED.h)];
    const meant = drawn && Math.min(drawn.w, drawn.h) >= pixels(MIN_DRAWN_DP);
    onDrawn(meant ? drawn : clipTo({x: start.x - w / 2, y: start.y - h / 2, w, h}, size));
  }

  return (
    <Draggable
      testID="draw-layer"
      style={styles.layer}
      onGrab={({x, y}) => ({start: {x: x / scale, y: y / scale, w: 0, h: 0}})}
      onDrag={(held, dx, dy) => {
        const {start} = held;
        held.drawn = clipTo(
          union(start, {...start, x: start.x + pixels(dx), y: start.y + pixels(dy)}),
          size,
        );
        setBox(held.drawn);
      }}
      onRelease={release}>
      {box && <View style={[placeBox(box, scale), styles.box, {borderWidth: 2 / zoom}]} />}
    </Draggable>
  );
}

const styles = StyleSheet.create({
  layer: {bottom: 0, left: 0, position: 'absolute', right: 0, top: 0, zIndex: 3},
  box: {backgroundColor: colors.scrim, borderColor: colors.text},
});
