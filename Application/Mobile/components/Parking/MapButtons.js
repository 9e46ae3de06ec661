import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import Banner from '../Common/Banner';
import IconButton from '../Common/IconButton';
import useFindMe from './useFindMe';

/** Zoom and "my position", at the map's right edge. */
export default function MapButtons({position, onMove, onFound}) {
  const {t} = useTranslation();
  const {busy, find, problem} = useFindMe(onFound, position);
  return (
    <>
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
          busy={busy}
          onPress={find}
        />
      </View>
      {problem && <Banner {...problem} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {alignSelf: 'flex-end', gap: space.sm},
});
