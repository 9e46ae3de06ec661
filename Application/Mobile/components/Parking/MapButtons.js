import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import {findMe} from '../../tools/parking/position';
import {useServices} from '../../tools/ServicesContext';
import Banner from '../Common/Banner';
import IconButton from '../Common/IconButton';
import useAction from '../Common/useAction';

const NOTICE_MS = 8000;

/** Zoom and "my position", at the map's right edge. */
export default function MapButtons({position, onMove, onFound}) {
  const {t} = useTranslation();
  const services = useServices();
  const {busy, failure, run} = useAction();
  const locate = async () => onFound(position ?? (await findMe(services)));
  const openSettings = {
    title: t('common.permission.openSettings'),
    onPress: services.permissions.openSettings,
  };
  const problem =
    failure?.error.code === 'locationOff'
      ? {text: t('parking.locationOff'), action: openSettings}
      : {text: t('parking.noFix')};

  // A passing notice would lie beneath the location picker, so the map shows one of its own.
  const [dismissed, dismiss] = useState();
  useEffect(() => {
    const timer = setTimeout(() => dismiss(failure), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [failure]);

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
          disabled={Boolean(busy)}
          onPress={() => run('locate', locate)}
        />
      </View>
      {failure && failure !== dismissed && (
        <Banner tone="danger" icon="location-dot" {...problem} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {alignSelf: 'flex-end', gap: space.sm},
});
