import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, target} from '../../constants/theme';
import {draggedBox, reshapedTrack} from '../../tools/blur/trackEdits';
import {placeBox} from '../Common/Player/FittedPicture';
import Draggable from '../Common/Draggable';
import {maskColor} from './maskColor';
import {trackName} from './trackName';

const CORNERS = [
  {x: 0, y: 0},
  {x: 1, y: 0},
  {x: 0, y: 1},
  {x: 1, y: 1},
];
const DOT = 12;

/** A track's mask on the paused frame: touch to select, drag to move, drag a corner to resize. */
export default function MaskBox({track, mask, sec, size, scale, zoom, review, onHold}) {
  const {t} = useTranslation();
  const selected = review.selected === track;
  const place = placeBox(mask, scale);
  const [reach, dot] = [target.normal / zoom, DOT / zoom];

  const dragOf = corner => ({
    onGrab() {
      onHold(true);
      review.select(track.id);
      return {track, mask};
    },
    onDrag(held, dx, dy) {
      const to = draggedBox(held.mask, corner, dx / (scale * zoom), dy / (scale * zoom), size);
      review.dispatch({
        type: 'replace',
        track: reshapedTrack(held.track, sec, held.mask, to),
        gesture: held,
      });
    },
    onRelease: () => onHold(false),
  });

  return (
    <>
      <Draggable
        accessible
        role="button"
        aria-label={t('blur.maskOf', {name: trackName(track)})}
        onAccessibilityTap={() => review.select(track.id)}
        style={[
          place,
          {borderColor: maskColor(track, selected), borderWidth: 2 / zoom},
          track.keep && styles.kept,
          selected && styles.front,
        ]}
        {...dragOf(null)}
      />
      {selected &&
        CORNERS.map(corner => (
          // A corner's touch area lies outside the box, so that a small box can still be moved.
          <Draggable
            key={`${corner.x}${corner.y}`}
            testID={`corner-${corner.x}${corner.y}`}
            style={[
              styles.corner,
              {
                height: reach,
                width: reach,
                left: place.left + (corner.x ? place.width - dot / 4 : dot / 4 - reach),
                top: place.top + (corner.y ? place.height - dot / 4 : dot / 4 - reach),
                paddingLeft: (1 - corner.x) * (reach - dot),
                paddingTop: (1 - corner.y) * (reach - dot),
              },
            ]}
            {...dragOf(corner)}>
            <View style={[styles.dot, {borderWidth: 1 / zoom, height: dot, width: dot}]} />
          </Draggable>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  kept: {borderStyle: 'dashed'},
  front: {zIndex: 1},
  corner: {position: 'absolute', zIndex: 2},
  dot: {backgroundColor: colors.text, borderColor: colors.accentFill, borderRadius: radius.pill},
});
