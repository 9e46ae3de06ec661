import {maskBoxAt} from '@kerbsight/engine/tracking/trackBoxes.js';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {tones} from '../../constants/theme';
import FileImage from '../Common/FileImage';
import {placeBox} from '../Common/Player/FittedPicture';
import {usePlayhead} from '../Common/Player/usePlayback';
import MaskBox from './MaskBox';
import useStill from './useStill';

const PREVIEW_SIDE = 1920;

/**
 * The masks at the playhead. A paused frame is covered by the engine's own rendering, which is what
 * the export will hold; the selected box is left clear, to show what it covers. Until that rendering
 * is in, and while playing, plain patches stand in.
 */
export default function MaskedFrame({source, playback, review, ...view}) {
  const {t} = useTranslation();
  const {tracks, selected, look} = review;
  const {playing} = playback;
  const sec = usePlayhead(playback);
  const masks = useMemo(
    () =>
      tracks.map(track => ({track, mask: maskBoxAt(track, sec, source)})).filter(({mask}) => mask),
    [tracks, sec, source],
  );
  const covered = useMemo(
    () => masks.filter(({track}) => !track.keep && (playing || track !== selected)),
    [masks, playing, selected],
  );
  const wanted = useMemo(
    () =>
      playing
        ? null
        : {sec, maxSide: PREVIEW_SIDE, tracks: covered.map(({track}) => track), ...look},
    [playing, sec, covered, look],
  );
  const preview = useStill(source.uri, wanted);

  return (
    <>
      {!playing && preview?.view.sec === sec ? (
        <FileImage
          uri={preview.uri}
          label={t('blur.preview')}
          contentFit="fill"
          draggable={false}
          allowDownscaling={false}
          style={styles.preview}
        />
      ) : (
        covered.map(({track, mask}) => (
          <View key={track.id} style={[placeBox(mask, view.scale), styles.patch]} />
        ))
      )}
      {!playing &&
        masks.map(entry => (
          <MaskBox
            key={entry.track.id}
            {...entry}
            {...view}
            sec={sec}
            size={source}
            review={review}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {height: '100%', position: 'absolute', width: '100%'},
  patch: {
    backgroundColor: tones.accent.ground,
    borderColor: tones.accent.color,
    borderRadius: 2,
    borderWidth: 1,
  },
});
