import {clamp} from '@kerbsight/engine/geometry.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../constants/theme';
import {formatMoment} from '../../../tools/format';
import AppText from '../AppText';
import IconButton from '../IconButton';
import {usePlayhead} from './usePlayback';

function Clock({playback, fromSec, toSec}) {
  return (
    <AppText variant="caption" numeric style={styles.clock}>
      <AppText variant="caption" color={colors.text}>
        {formatMoment(usePlayhead(playback) - fromSec)}
      </AppText>
      {` / ${formatMoment(toSec - fromSec)}`}
    </AppText>
  );
}

/** Play, the time and, given `fps`, a step each way. `children` are further buttons. */
export default function PlayerControls({playback, fromSec = 0, toSec, fps, children}) {
  const {t} = useTranslation();
  const step = frames => {
    playback.pause();
    playback.seek(clamp(playback.playhead.getState() + frames / fps, fromSec, toSec));
  };
  return (
    <View style={styles.controls}>
      <IconButton
        active
        icon={playback.playing ? 'pause' : 'play'}
        label={t(playback.playing ? 'common.player.pause' : 'common.player.play')}
        onPress={playback.playing ? playback.pause : playback.play}
      />
      <Clock playback={playback} fromSec={fromSec} toSec={toSec} />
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {alignItems: 'center', flexDirection: 'row', gap: space.sm},
  clock: {flex: 1},
});
