import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeFreedom, formatStay} from '../../tools/parking/describeSpot';
import Badge from '../Common/Badge';

export default function SpotBadges({spot, now, children}) {
  const {t} = useTranslation();
  return (
    <View style={styles.badges}>
      <Badge {...describeFreedom(spot, now).badge} />
      {spot.maxStayMinutes !== null && (
        <Badge label={t('parking.maxStay', {stay: formatStay(spot.maxStayMinutes)})} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
