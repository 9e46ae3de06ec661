import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import {retimedTrack} from '../../tools/blur/trackEdits';
import Button from '../Common/Button';
import IconButton from '../Common/IconButton';
import RangeField from '../Common/Player/RangeField';

/** What can be done to the selected track. */
export default function SelectedTrack({
  source,
  playback,
  review: {selected: track, dispatch, select},
}) {
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon={track.keep ? 'eye-slash' : 'eye'}
          title={t(track.keep ? 'blur.maskAgain' : 'blur.keepVisible')}
          onPress={() => dispatch({type: 'replace', track: {...track, keep: !track.keep}})}
          style={styles.keep}
        />
        <IconButton
          icon="trash"
          color={colors.danger}
          label={t('blur.removeBox')}
          onPress={() => dispatch({type: 'remove', id: track.id})}
        />
        <IconButton icon="check" label={t('common.done')} onPress={() => select(null)} />
      </View>
      {track.manual && source.type === 'video' && (
        <RangeField
          label={t('blur.boxRange')}
          value={track}
          limits={source.range}
          playback={playback}
          onChange={range =>
            dispatch({
              type: 'replace',
              track: retimedTrack(track, range),
              gesture: `retime ${track.id}`,
            })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {alignItems: 'center', flexDirection: 'row', gap: space.sm},
  keep: {flex: 1},
});
