import {pad} from '@kerbsight/engine/geometry.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, target} from '../../constants/theme';
import PictureLayer from '../Common/Live/PictureLayer';
import {placeBox} from '../Common/Player/FittedPicture';
import Touchable from '../Common/Touchable';

function thumbSized(box, scale) {
  const margin = side => Math.max(0, target.normal / scale - side) / 2;
  return pad(box, margin(box.w), margin(box.h));
}

/** Outlines all that could be followed, numbered from the left. A tap chooses one. */
export default function Targets({kind, picture, targetBox, onChoose}) {
  const {t} = useTranslation();
  return (
    <PictureLayer size={picture}>
      {scale =>
        [...picture.boxes]
          .sort((a, b) => a.x - b.x)
          .map((box, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-checked={box === targetBox}
              aria-label={`${t(`gimbal.kind.${kind}`)} ${index + 1}`}
              onPress={() => onChoose(box)}
              style={[styles.reach, placeBox(thumbSized(box, scale), scale)]}>
              <View
                style={[
                  styles.outline,
                  box === targetBox && styles.chosen,
                  {height: box.h * scale, width: box.w * scale},
                ]}
              />
            </Touchable>
          ))
      }
    </PictureLayer>
  );
}

const styles = StyleSheet.create({
  reach: {alignItems: 'center', justifyContent: 'center'},
  outline: {
    borderColor: colors.text,
    borderRadius: radius.sm,
    borderStyle: 'dashed',
    borderWidth: 2,
  },
  chosen: {borderColor: colors.accent, borderStyle: 'solid', borderWidth: 4},
});
