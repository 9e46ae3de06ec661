import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, radius, space} from '../../constants/theme';
import VideoSurface from '../Common/Player/VideoSurface';

const MAX_SHARE_OF_SCREEN = 0.42;

/** The video in a frame of its own shape, as far as the screen allows. `children` lie over it. */
export default function Stage({playback, size, children}) {
  const window = useWindowDimensions();
  const shape = size ? size.height / size.width : 9 / 16;
  const height = Math.min(
    shape * (window.width - 2 * space.lg),
    MAX_SHARE_OF_SCREEN * window.height,
  );
  return (
    <View style={[styles.stage, {height}]}>
      <VideoSurface playback={playback} />
      {!playback.failed && <View style={StyleSheet.absoluteFill}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {backgroundColor: colors.black, borderRadius: radius.lg, overflow: 'hidden'},
});
