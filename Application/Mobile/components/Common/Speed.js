import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space, surface} from '../../constants/theme';
import AppText from './AppText';

export default function Speed({fix}) {
  const {t} = useTranslation();
  const kmh = fix && !fix.stale && fix.kmh !== null ? Math.round(fix.kmh) : null;
  return (
    <View
      accessible
      role="img"
      aria-label={kmh === null ? t('record.speedUnknown') : t('record.speed', {kmh})}
      style={styles.speed}>
      <AppText variant="display" numeric>
        {kmh ?? '–'}
      </AppText>
      <AppText variant="caption" style={styles.unit}>
        {t('record.kmh')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  speed: {
    ...surface,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 108,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  unit: {fontWeight: '700', marginTop: -space.xs},
});
