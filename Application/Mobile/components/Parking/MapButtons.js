import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import {findMe} from '../../tools/parking/position';
import {useServices} from '../../tools/ServicesContext';
import IconButton from '../Common/IconButton';
import useAction from '../Common/useAction';

/** Zoom and "my position", at the map's right edge. */
export default function MapButtons({position, onMove, onFound}) {
  const {t} = useTranslation();
  const services = useServices();
  const {busy, run} = useAction();

  async function locate() {
    const found = position ?? (await findMe(services));
    if (found) onFound(found);
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon="plus"
        label={t('parking.zoomIn')}
        onPress={() => onMove({type: 'zoom', steps: 1})}
      />
      <IconButton
        icon="minus"
        label={t('parking.zoomOut')}
        onPress={() => onMove({type: 'zoom', steps: -1})}
      />
      <IconButton
        icon="location-crosshairs"
        color={colors.accent}
        label={t('parking.myPosition')}
        disabled={Boolean(busy)}
        onPress={() => run('locate', locate)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {alignSelf: 'flex-end', gap: space.sm},
});
