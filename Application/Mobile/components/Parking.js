import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import IconButton from './Common/IconButton';
import Screen from './Common/Screen';
import SearchField from './Common/SearchField';
import useSignInGate from './Common/useSignInGate';
import useAddSpot from './Contribute/useAddSpot';
import MapPane from './Parking/MapPane';
import SpotList from './Parking/SpotList';
import SyncNote from './Parking/SyncNote';
import Toggle from './Parking/Toggle';
import useParking from './Parking/useParking';

export default function Parking({navigation, route}) {
  const {t} = useTranslation();
  const parking = useParking(route.params?.spot);
  const gate = useSignInGate();
  const addSpot = useAddSpot();
  const {listed} = parking;

  async function openSubmissions() {
    if (await gate({reason: t('contribute.signInToSee'), allowBanned: true})) {
      navigation.navigate('Submissions');
    }
  }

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
          <IconButton active icon="plus" label={t('contribute.title')} onPress={addSpot} />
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
        <Toggle
          text={t('parking.freeNow')}
          value={parking.onlyFree}
          onChange={parking.setOnlyFree}
          style={styles.filter}
        />
        <SyncNote parking={parking} />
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
