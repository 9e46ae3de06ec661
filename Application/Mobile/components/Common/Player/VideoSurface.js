import {VideoView} from 'expo-video';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import StateView from '../StateView';

/** The moving picture alone; it fills its parent. */
export default function VideoSurface({playback}) {
  const {t} = useTranslation();
  if (playback.failed) {
    return <StateView icon="video-slash" tone="danger" title={t('common.player.failed')} />;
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
});
