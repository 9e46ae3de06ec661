import {VideoView} from 'expo-video';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import {CompactText} from '../textSize';

/** The moving picture alone; it fills its parent. */
export default function VideoSurface({playback}) {
  const {t} = useTranslation();
  if (playback.failed) {
    return (
      <View style={[styles.video, styles.failed]}>
        <Icon name="video-slash" size={26} color={colors.secondary} />
        <CompactText>
          <AppText variant="label" centred role="alert">
            {t('common.player.failed')}
          </AppText>
        </CompactText>
      </View>
    );
  }
  return (
    <VideoView
      player={playback.player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default surface can be neither zoomed nor clipped.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: {height: '100%', width: '100%'},
  failed: {alignItems: 'center', gap: space.md, justifyContent: 'center', padding: space.sm},
});
