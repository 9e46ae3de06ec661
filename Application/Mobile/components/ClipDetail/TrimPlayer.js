import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import PlayerControls from '../Common/Player/PlayerControls';
import RangeField from '../Common/Player/RangeField';
import Stage from './Stage';

/** The player and handles of a `useTrim`. */
export default function TrimPlayer({trim: {range, limits, shown, playback, change}, size}) {
  const {t} = useTranslation();
  return (
    <View style={styles.player}>
      <Stage playback={playback} size={size} />
      <PlayerControls playback={playback} {...shown} />
      <RangeField
        label={t('clip.trim.length', {seconds: (range.toSec - range.fromSec).toFixed(1)})}
        value={range}
        min={limits.fromSec}
        max={limits.toSec}
        shortestSec={1}
        onChange={change}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  player: {gap: space.sm},
});
