import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

/**
 * Lies over the camera's view, which crops its picture to fill the screen. `children` is a function
 * of the scale, in dp per pixel of a picture of `size`.
 */
export default function PictureLayer({size, children}) {
  const [room, setRoom] = useState(null);
  const scale = room && size && Math.max(room.width / size.width, room.height / size.height);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.room]}
      onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setRoom(layout)}>
      {scale ? (
        <View style={[styles.picture, {height: size.height * scale, width: size.width * scale}]}>
          {children(scale)}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  picture: {flexShrink: 0},
});
