import {maskBoxAt} from '@kerbsight/engine/tracking/trackBoxes.js';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {tones} from '../../constants/theme';
import {reviewedSec, tracksAround} from '../../tools/blur/reviewedFrame';
import FileImage from '../Common/FileImage';
import {placeBox} from '../Common/Player/FittedPicture';
import {usePlayhead} from '../Common/Player/usePlayback';
import useStill from '../Common/Player/useStill';
import MaskBox from './MaskBox';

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
  const sec = reviewedSec(usePlayhead(playback), source);
  const masks = useMemo(
    () =>
      tracks.map(track => ({track, mask: maskBoxAt(track, sec, source)})).filter(({mask}) => mask),
    [tracks, sec, source],
  );
  const covered = masks.filter(({track}) => !track.keep && (playing || track !== selected));
  const wanted = useMemo(() => {
    if (playing) return null;
    const masked = tracksAround(tracks, sec).filter(track => !track.keep && track !== selected);
    return {sec, maxSide: PREVIEW_SIDE, tracks: masked, ...look};
  }, [playing, sec, tracks, selected, look]);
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
