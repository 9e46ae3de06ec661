import {clamp} from '@kerbsight/engine/geometry.js';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {target} from '../../../constants/theme';
import {formatMoment} from '../../../tools/format';

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** A moment that can be dragged between `min` and `max`. `x` is the left edge of its touch area. */
export default function TimeHandle({label, sec, min, max, x, dpPerSec, onChange, style, children}) {
  const grabbedAt = useRef(0);
  const moveTo = next => onChange(clamp(next, min, max));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(() => {
      grabbedAt.current = sec;
    })
    .onUpdate(({translationX}) => moveTo(grabbedAt.current + translationX / dpPerSec));
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={Math.floor(min)}
        aria-valuemax={Math.ceil(max)}
        aria-valuenow={Math.round(sec)}
        aria-valuetext={formatMoment(sec)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          moveTo(sec + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={[styles.handle, {left: x}, style]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {alignItems: 'center', bottom: 0, position: 'absolute', top: 0, width: target.normal},
});
