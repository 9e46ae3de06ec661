import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

/** A view's size and the `onLayout` that measures it. A hidden screen keeps its last size. */
export function useRoom() {
  const [room, setRoom] = useState(null);
  return [room, ({nativeEvent: {layout}}) => layout.width > 0 && setRoom(layout)];
}

/** The dp per pixel at which a picture just fits. */
export const scaleToFit = (size, room) =>
  Math.min(room.width / size.width, room.height / size.height);

/**
 * Fills its parent and centres the largest box of the picture's shape in it. `children` is a
 * function of the scale, in dp per pixel of the picture.
 */
export default function FittedPicture({size, children}) {
  const [room, onLayout] = useRoom();
  const scale = room && scaleToFit(size, room);
  return (
    <View style={styles.room} onLayout={onLayout}>
      {room && (
        <View style={{height: size.height * scale, width: size.width * scale}}>
          {children(scale)}
        </View>
      )}
    </View>
  );
}

/** The style that lays a view over `box` of the picture. */
export const placeBox = (box, scale) => ({
  position: 'absolute',
  left: box.x * scale,
  top: box.y * scale,
  width: box.w * scale,
  height: box.h * scale,
});

const styles = StyleSheet.create({
  room: {alignItems: 'center', alignSelf: 'stretch', flex: 1, justifyContent: 'center'},
});
