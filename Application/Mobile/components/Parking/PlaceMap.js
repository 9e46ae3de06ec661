import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {surface} from '../../constants/theme';
import Touchable from '../Common/Touchable';
import SpotMap from './SpotMap';

const ZOOM = 16;

/** A small, still map of one place, which is a button as a whole. */
export default function PlaceMap({lat, lng, tone, label, onPress}) {
  const pins = useMemo(() => [{id: 'place', lat, lng, tone}], [lat, lng, tone]);
  const view = useMemo(
    () => ({type: 'view', centre: {lat, lng}, zoom: ZOOM, jump: true}),
    [lat, lng],
  );
  return (
    <View style={styles.frame}>
      <View aria-hidden inert style={StyleSheet.absoluteFill}>
        <SpotMap
          still
          initial={{centre: view.centre, zoom: ZOOM}}
          move={view}
          pins={pins}
          selectedId="place"
        />
      </View>
      <Touchable aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {...surface, height: 140, overflow: 'hidden'},
});
