import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, radius, space} from '../../constants/theme';
import VideoSurface from '../Common/Player/VideoSurface';
import {CompactText} from '../Common/textSize';

const MAX_SHARE_OF_SCREEN = 0.42;
// On a small phone, the controls and the plates still need to be in sight.
const REST_OF_SCREEN_DP = 440;

/** The video in a frame of its own shape, as far as the screen allows. `children` lie over it. */
export default function Stage({playback, size, children}) {
  const window = useWindowDimensions();
  const shape = size ? size.height / size.width : 9 / 16;
  const height = Math.min(
    shape * (window.width - 2 * space.lg),
    MAX_SHARE_OF_SCREEN * window.height,
    window.height - REST_OF_SCREEN_DP,
  );
  return (
    <View style={[styles.stage, {height}]}>
      <VideoSurface playback={playback} />
      {!playback.failed && (
        <View style={StyleSheet.absoluteFill}>
          <CompactText>{children}</CompactText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    backgroundColor: colors.black,
    borderRadius: radius.lg,
    minHeight: 120,
    overflow: 'hidden',
  },
});
