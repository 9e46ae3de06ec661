import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Card from '../Common/Card';
import JobFailure from '../Common/JobFailure';
import ProgressBar from '../Common/ProgressBar';
import Spinner from '../Common/Spinner';
import ChosenVehicle from './ChosenVehicle';
import PlateChip from './PlateChip';

/** The plate chips and the chosen vehicle, or how the scan for them is going. */
export default function Plates({clip, recording, playback, plateScan, vehicles}) {
  const {t} = useTranslation();
  if (plateScan.error) {
    return (
      <JobFailure
        title={t('clip.plates.failed')}
        error={plateScan.error}
        onRetry={plateScan.retry}
      />
    );
  }
  if (!plateScan.scan) {
    return (
      <Card>
        {plateScan.isScanning ? (
          <ProgressBar label={t('clip.plates.scanning')} fraction={plateScan.fraction} />
        ) : (
          <Spinner />
        )}
      </Card>
    );
  }

  const read = vehicles.all.filter(({text}) => text);
  const show = vehicle => {
    vehicles.choose(vehicle.id);
    // A player shows the frame before when it is sent to the very start of one.
    playback.show(vehicle.view.sec + 0.001);
  };
  return (
    <View style={styles.plates}>
      {read.length > 0 && (
        <FlatList
          horizontal
          role="radiogroup"
          aria-label={t('clip.plates.title')}
          data={read}
          extraData={vehicles.chosen}
          initialNumToRender={4}
          maxToRenderPerBatch={2}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.chips}
          renderItem={({item}) => (
            <PlateChip
              recording={recording}
              vehicle={item}
              isChosen={item === vehicles.chosen}
              onPress={() => show(item)}
            />
          )}
        />
      )}
      {vehicles.chosen ? (
        <ChosenVehicle
          clip={clip}
          vehicle={vehicles.chosen}
          result={vehicles.chosenResults[0]}
          onCorrect={vehicles.correct}
        />
      ) : read.length > 0 ? (
        <AppText variant="caption">{t('clip.plates.hint')}</AppText>
      ) : (
        <Banner
          icon="car-rear"
          title={t('clip.plates.none')}
          text={t(vehicles.all.length > 0 ? 'clip.plates.tapVehicle' : 'clip.plates.noVehicles')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plates: {gap: space.sm},
  list: {flexGrow: 0, marginHorizontal: -space.lg},
  chips: {gap: space.sm, paddingHorizontal: space.lg},
});
