import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {locate, partsOf, reelOf} from '../../tools/violations/reel';
import Filmstrip from '../Common/Player/Filmstrip';
import RangeField from '../Common/Player/RangeField';
import TransportBar from '../Common/Player/TransportBar';
import Stage from './Stage';

/** The player and handles of a `useTrim`. A `subject` that was recognised is marked on the rail. */
export default function TrimPlayer({trim, subject, size}) {
  const {t} = useTranslation();
  const {recording, lengthSec, range, setRange, limits, playback} = trim;
  const reel = useMemo(() => reelOf(recording), [recording]);

  function frameAt(reelSec) {
    const {part, sec} = locate(partsOf(reel, limits), reelSec);
    return {uri: part.recording.fileUri, sec};
  }

  return (
    <View style={styles.player}>
      <Stage playback={playback} size={size} />
      <TransportBar playback={playback} toSec={lengthSec} />
      <RangeField
        label={t('clip.trim.length', {seconds: (range.toSec - range.fromSec).toFixed(1)})}
        value={range}
        limits={limits}
        marked={subject.kind && subject}
        originSec={0}
        shortestSec={1}
        playback={playback}
        onChange={setRange}>
        <Filmstrip {...limits} locate={frameAt} />
      </RangeField>
    </View>
  );
}

const styles = StyleSheet.create({
  player: {gap: space.sm},
});
