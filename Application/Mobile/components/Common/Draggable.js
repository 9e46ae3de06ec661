import {useRef} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

/**
 * A view that reports drags in dp of the screen, whatever zoom it lies under. `onDrag` and
 * `onRelease` also get what `onGrab` returned.
 */
export default function Draggable({onGrab, onDrag, onRelease, ...view}) {
  const grab = useRef(null);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(4)
    .onBegin(event => {
      grab.current = {x: event.absoluteX, y: event.absoluteY, held: onGrab(event)};
    })
    .onUpdate(({absoluteX, absoluteY}) =>
      onDrag(grab.current.held, absoluteX - grab.current.x, absoluteY - grab.current.y),
    )
    .onFinalize(() => {
      if (grab.current) onRelease?.(grab.current.held);
      grab.current = null;
    });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
