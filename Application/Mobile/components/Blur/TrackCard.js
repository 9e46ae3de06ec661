import {grow} from '@kerbsight/engine/geometry.js';
import {boxAt, trackSpan} from '@kerbsight/engine/tracking/trackBoxes.js';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, surface} from '../../constants/theme';
import AppText from '../Common/AppText';
import FileImage from '../Common/FileImage';
import Icon from '../Common/Icon';
import useStill from '../Common/Player/useStill';
import Touchable from '../Common/Touchable';
import {trackName} from './trackName';

const CARD_WIDTH = 104;

/** The moment at which a track is best seen. */
export function clearestSec(track) {
  const {fromSec, toSec} = trackSpan(track);
  return track.bestSec >= fromSec && track.bestSec <= toSec ? track.bestSec : (fromSec + toSec) / 2;
}

export default function TrackCard({uri, track, selected, onPress}) {
  const closeUp = useMemo(() => {
    const sec = clearestSec(track);
    return {
      sec,
      crop: grow(boxAt(track, sec), ...(track.kind === 'face' ? [2.6, 1.2] : [1.3, 2])),
      maxSide: 2 * CARD_WIDTH,
    };
  }, [track]);
  const still = useStill(uri, closeUp);
  return (
    <Touchable
      aria-label={trackName(track)}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}>
      <FileImage uri={still?.uri} style={styles.closeUp} />
      <AppText variant="caption" color={colors.text} centred numberOfLines={1} style={styles.name}>
        {trackName(track)}
      </AppText>
      {track.keep && (
        <View style={styles.kept}>
          <Icon name="eye" size={10} color={colors.ground} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surface,
    borderRadius: radius.md,
    borderWidth: 2,
    minWidth: CARD_WIDTH,
    overflow: 'hidden',
  },
  selected: {borderColor: colors.text},
  closeUp: {backgroundColor: colors.raised, height: 46},
  name: {fontWeight: '600', padding: space.xs},
  kept: {
    backgroundColor: colors.success,
    borderRadius: radius.pill,
    padding: 4,
    position: 'absolute',
    right: 3,
    top: 3,
  },
});
