import {distanceMetres} from '@kerbsight/rules';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {navigateTo} from '../../tools/parking/navigateTo';
import {useServices} from '../../tools/ServicesContext';
import Button from '../Common/Button';
import MapButtons from './MapButtons';
import MapOverlay from './MapOverlay';
import SpotMap from './SpotMap';
import SpotRow from './SpotRow';

/** The map with its buttons, or with the card of the tapped spot. It stays open under the list. */
export default function MapPane({parking}) {
  const {t} = useTranslation();
  const services = useServices();
  const {camera, listed, position, selected} = parking;

  function select(id) {
    Keyboard.dismiss();
    parking.select(id);
  }

  return (
    <View aria-hidden={listed} inert={listed} style={styles.pane}>
      <SpotMap
        initial={camera.initial}
        move={camera.move}
        pins={parking.pins}
        selectedId={selected?.id}
        position={position}
        onMoved={camera.onMoved}
        onTap={select}
        withoutMap={
          <Button icon="list-ul" title={t('parking.showList')} onPress={parking.showList} />
        }>
        <MapOverlay>
          {selected ? (
            <SpotRow
              spot={selected}
              metres={position ? distanceMetres(position, selected) : undefined}
              now={parking.now}>
              <Button
                icon="diamond-turn-right"
                title={t('parking.navigate')}
                onPress={() => navigateTo(services, selected)}
                style={styles.navigate}
              />
            </SpotRow>
          ) : (
            <MapButtons position={position} onMove={camera.zoom} onFound={camera.showPosition} />
          )}
        </MapOverlay>
      </SpotMap>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1},
  navigate: {margin: space.md, marginTop: 0},
});
