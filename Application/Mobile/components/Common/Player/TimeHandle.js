import {clamp} from '@kerbsight/engine/geometry.js';
import {StyleSheet} from 'react-native';
import {target} from '../../../constants/theme';
import Draggable from '../Draggable';

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/**
 * A moment that can be dragged between `min` and `max`, and is read out as `text`. `x` is the left
 * edge of its touch area.
 */
export default function TimeHandle({label, sec, text, min, max, x, dpPerSec, onChange, children}) {
  const moveTo = next => onChange(clamp(next, min, max));
  return (
    <Draggable
      onGrab={() => sec}
      onDrag={(grabbedSec, dx) => moveTo(grabbedSec + dx / dpPerSec)}
      accessible
      // iOS lets VoiceOver move only this role, and not `slider`.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={Math.floor(min)}
      aria-valuemax={Math.ceil(max)}
      aria-valuenow={Math.round(sec)}
      aria-valuetext={text}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        moveTo(sec + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={[styles.handle, {left: x}]}>
      {children}
    </Draggable>
  );
}

const styles = StyleSheet.create({
  handle: {alignItems: 'center', bottom: 0, position: 'absolute', top: 0, width: target.normal},
});
