import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {colors, space} from '../constants/theme';
import IconButton from './Common/IconButton';
import Screen from './Common/Screen';
import SearchField from './Common/SearchField';
import {CompactText} from './Common/textSize';
import useAddSpot from './Contribute/useAddSpot';
import MapPane from './Parking/MapPane';
import SpotList from './Parking/SpotList';
import SyncNote from './Parking/SyncNote';
import Toggle from './Parking/Toggle';
import useParking from './Parking/useParking';
import useOpenSubmissions from './Submissions/useOpenSubmissions';

export default function Parking({route}) {
  const {t} = useTranslation();
  const parking = useParking(route.params?.spot);
  const openSubmissions = useOpenSubmissions();
  const addSpot = useAddSpot();
  const {listed} = parking;

  function toggleList() {
    Keyboard.dismiss();
    parking[listed ? 'showMap' : 'showList']();
  }

  return (
    <Screen
      tab
      scroll={false}
      kicker={t('parking.kicker')}
      title={t('parking.title')}
      actions={
        <>
          <IconButton
            icon="clipboard-list"
            label={t('contribute.submissions')}
            onPress={openSubmissions}
          />
          <IconButton
            icon="plus"
            color={colors.accent}
            label={t('contribute.title')}
            onPress={addSpot}
          />
        </>
      }>
      <View style={styles.bar}>
        <SearchField
          label={t('parking.search')}
          value={parking.query}
          onChangeText={parking.search}
          style={styles.search}
        />
        <IconButton
          icon={listed ? 'map' : 'list-ul'}
          label={t(listed ? 'parking.showMap' : 'parking.showList')}
          onPress={toggleList}
        />
      </View>
      <View style={styles.bar}>
        <CompactText>
          <Toggle
            text={t('parking.freeNow')}
            value={parking.onlyFree}
            onChange={parking.setOnlyFree}
            style={styles.filter}
          />
          <SyncNote parking={parking} />
        </CompactText>
      </View>
      <View style={styles.body}>
        <MapPane parking={parking} />
        {listed && <SpotList parking={parking} onAdd={addSpot} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'space-between',
    paddingBottom: space.sm,
    paddingHorizontal: space.lg,
  },
  search: {flex: 1},
  filter: {paddingHorizontal: space.lg},
  body: {flex: 1},
});
