import {clamp} from '@kerbsight/engine/geometry.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import {colors, space, tones} from '../../../constants/theme';
import {formatMoment} from '../../../tools/format';
import AppText from '../AppText';
import IconButton from '../IconButton';
import {CompactText} from '../textSize';
import {usePlayhead} from './usePlayback';

function Clock({playback, fromSec, toSec}) {
  return (
    <AppText variant="caption" numeric style={styles.clock}>
      <Text style={styles.now}>{formatMoment(usePlayhead(playback) - fromSec)}</Text>
      {` / ${formatMoment(toSec - fromSec)}`}
    </AppText>
  );
}

/** Play, the time and, given `fps`, a step each way. */
export default function TransportBar({playback, fromSec = 0, toSec, fps}) {
  const {t} = useTranslation();
  const step = frames =>
    playback.show(clamp(playback.playhead.getState() + frames / fps, fromSec, toSec));
  return (
    <View style={styles.controls}>
      <IconButton
        icon={playback.playing ? 'pause' : 'play'}
        label={t(playback.playing ? 'common.player.pause' : 'common.player.play')}
        color={tones.accent.color}
        disabled={playback.failed}
        onPress={playback.playing ? playback.pause : playback.play}
        style={styles.play}
      />
      <CompactText>
        <Clock playback={playback} fromSec={fromSec} toSec={toSec} />
      </CompactText>
      {fps > 0 && (
        <>
          <IconButton
            icon="backward-step"
            label={t('common.player.previousFrame')}
            onPress={() => step(-1)}
          />
          <IconButton
            icon="forward-step"
            label={t('common.player.nextFrame')}
            onPress={() => step(1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {alignItems: 'center', flexDirection: 'row', gap: space.sm},
  play: {backgroundColor: tones.accent.ground, borderColor: tones.accent.ground},
  clock: {flex: 1},
  now: {color: colors.text},
});
