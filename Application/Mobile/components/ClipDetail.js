import {StyleSheet, View} from 'react-native';
import {colors, radius} from '../constants/theme';
import {formatDate, formatTime} from '../tools/format';
import {clips, recordings} from '../tools/libraryStore';
import PlayerControls from './Common/Player/PlayerControls';
import Timeline from './Common/Player/Timeline';
import usePlayback from './Common/Player/usePlayback';
import VideoSurface from './Common/Player/VideoSurface';
import Screen from './Common/Screen';

export default function ClipDetail({route}) {
  const clip = clips.get(route.params.clipId);
  const recording = recordings.get(clip.recordingId);
  const range = {fromSec: clip.startSec, toSec: clip.endSec};
  const playback = usePlayback(recording.fileUri, range);
  return (
    <Screen kicker={formatDate(recording.startedAt)} title={formatTime(recording.startedAt)}>
      <View style={styles.stage}>
        <VideoSurface playback={playback} />
      </View>
      <PlayerControls playback={playback} {...range} />
      <Timeline playback={playback} {...range} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: {
    aspectRatio: 16 / 9,
    backgroundColor: colors.black,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
});
