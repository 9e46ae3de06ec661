import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import IconButton from './Common/IconButton';
import Screen from './Common/Screen';
import Allowance from './Home/Allowance';
import RecordTile from './Home/RecordTile';
import Tile from './Home/Tile';

const TILES = [
  {name: 'plateBlur', icon: 'car-rear', route: ['Blur', {find: ['plates']}]},
  {name: 'faceBlur', icon: 'user-secret', route: ['Blur', {find: ['faces']}]},
  {name: 'videos', icon: 'film', route: ['Videos']},
  {name: 'warning', icon: 'triangle-exclamation', route: ['Warning']},
  {name: 'gimbal', icon: 'crosshairs', route: ['Gimbal']},
  {name: 'parking', icon: 'square-parking', route: ['Parking']},
];

export default function Home({navigation}) {
  const {t} = useTranslation();
  return (
    <Screen
      tab
      kicker={t('home.kicker')}
      title={t('common.appName')}
      actions={
        <IconButton
          icon="gear"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <RecordTile onPress={() => navigation.navigate('Record')} />
      <Allowance />
      <View style={styles.grid}>
        {TILES.map(({name, icon, route}) => (
          <Tile
            key={name}
            icon={icon}
            title={t(`home.tiles.${name}.title`)}
            text={t(`home.tiles.${name}.text`)}
            onPress={() => navigation.navigate(...route)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignContent: 'stretch',
    flexDirection: 'row',
    flexGrow: 1,
    flexWrap: 'wrap',
    gap: space.md,
  },
});
