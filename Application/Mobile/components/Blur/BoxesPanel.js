import {clamp} from '@kerbsight/engine/geometry.js';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {notify} from '../../tools/notify';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import JobFailure from '../Common/JobFailure';
import JobProgress from '../Common/JobProgress';
import SelectedTrack from './SelectedTrack';
import TrackCard, {clearestSec} from './TrackCard';

function Adding({playback, review}) {
  const {t} = useTranslation();
  const {search, unsearched} = review;
  if (search.running) return <JobProgress label={t(`blur.finding.${unsearched}`)} job={search} />;

  async function findRest() {
    if ((await review.findRest())?.length === 0) notify(t(`blur.none.${unsearched}`), 'accent');
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="plus"
          title={t('blur.addBox')}
          style={styles.button}
          onPress={() => {
            playback.pause();
            review.setDrawing(true);
          }}
        />
        {unsearched && (
          <Button
            variant="secondary"
            icon="magnifying-glass"
            title={t(`blur.findToo.${unsearched}`)}
            style={styles.button}
            onPress={findRest}
          />
        )}
      </View>
      {search.error && <JobFailure error={search.error} />}
    </>
  );
}

/** The list of what will be masked, and the ways to change it. */
export default function BoxesPanel({source, playback, review}) {
  const {t} = useTranslation();
  const {tracks, selected, unsearched} = review;
  const searched = {plates: 'faces', faces: 'plates'}[unsearched] ?? 'both';

  function show(track) {
    review.select(track === selected ? null : track.id);
    playback.show(clamp(clearestSec(track), source.range.fromSec, source.range.toSec));
  }

  return (
    <>
      {tracks.length === 0 ? (
        <Banner tone="warning" title={t(`blur.none.${searched}`)} text={t('blur.noneText')} />
      ) : (
        <FlatList
          horizontal
          data={tracks}
          extraData={selected}
          initialNumToRender={4}
          windowSize={2}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.cards}
          renderItem={({item}) => (
            <TrackCard
              uri={source.uri}
              track={item}
              selected={item === selected}
              onPress={() => show(item)}
            />
          )}
        />
      )}
      {selected ? (
        <SelectedTrack source={source} playback={playback} review={review} />
      ) : (
        <Adding playback={playback} review={review} />
      )}
      {tracks.length > 0 && (
        <AppText variant="caption">
          {selected
            ? t(`blur.editHint.${source.type}`)
            : t('blur.summary', {count: tracks.filter(track => !track.keep).length})}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, marginHorizontal: -space.lg},
  cards: {gap: space.sm, paddingHorizontal: space.lg},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  button: {flexGrow: 1},
});
