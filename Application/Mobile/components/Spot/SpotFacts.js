import {distanceMetres} from '@kerbsight/rules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {formatDate} from '../../tools/format';
import {formatDays, formatPeriod} from '../../tools/parking/describeHours';
import {
  describeFreedom,
  formatDistance,
  formatPosition,
  spotTitle,
  toPins,
} from '../../tools/parking/describeSpot';
import {copyPlace} from '../../tools/parking/navigateTo';
import {useServices} from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import IconButton from '../Common/IconButton';
import Row from '../Common/Row';
import Section from '../Common/Section';
import CachedLabel from '../Parking/CachedLabel';
import PlaceMap from '../Parking/PlaceMap';
import SpotBadges from '../Parking/SpotBadges';
import useMinute from '../Parking/useMinute';
import usePosition from '../Parking/usePosition';

export default function SpotFacts({spot, cached}) {
  const {t} = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const now = useMinute();
  const position = usePosition();
  const [{id, lat, lng, tone}] = toPins([spot], now);
  const summary = [
    position && t('parking.away', {distance: formatDistance(distanceMetres(position, spot))}),
    describeFreedom(spot, now).change,
  ].filter(Boolean);

  return (
    <>
      <View style={styles.head}>
        <View style={styles.address}>
          <View style={styles.words}>
            <AppText variant="heading" role="heading" aria-level={2} selectable>
              {spotTitle(spot)}
            </AppText>
            <AppText variant="caption" numeric>
              {summary.join(' · ') || formatPosition(spot)}
            </AppText>
          </View>
          <IconButton
            icon="copy"
            label={t('parking.copy')}
            onPress={() => copyPlace(services, spot)}
          />
        </View>
        <SpotBadges spot={spot} now={now}>
          {cached && <CachedLabel spot={spot} />}
        </SpotBadges>
      </View>
      <Section
        title={t('parking.conditions')}
        note={t('parking.signsRule', {date: formatDate(spot.updatedAt)})}>
        <AppText selectable style={styles.text}>
          {spot.freeConditions}
        </AppText>
        {spot.hours?.map((period, index) => (
          <Row
            key={index}
            icon="clock"
            title={formatDays(period.days)}
            value={formatPeriod(period)}
          />
        )) ?? <Row icon="clock" title={t('parking.noHours')} />}
      </Section>
      <Section title={t('parking.description')}>
        <AppText selectable style={styles.text}>
          {spot.description}
        </AppText>
      </Section>
      <PlaceMap
        lat={lat}
        lng={lng}
        tone={tone}
        label={t('parking.showOnMap')}
        onPress={() =>
          navigation.popTo('Tabs', {screen: 'Parking', params: {spot: {id, lat, lng}}})
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  head: {gap: space.sm},
  address: {alignItems: 'center', flexDirection: 'row', gap: space.md},
  words: {flex: 1, gap: 2},
  text: {paddingVertical: space.md},
});
