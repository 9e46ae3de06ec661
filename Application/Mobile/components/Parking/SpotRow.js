import {photoPath} from '@kerbsight/rules';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space, surface} from '../../constants/theme';
import {describeFreedom, formatDistance, spotTitle} from '../../tools/parking/describeSpot';
import AppText from '../Common/AppText';
import Touchable from '../Common/Touchable';
import ServerImage from './ServerImage';
import SpotBadges from './SpotBadges';

/** A spot in brief, which opens its page. `children` go beneath it, in the same card. */
function SpotRow({spot, metres, now, children}) {
  useTranslation();
  const navigation = useNavigation();
  const facts = [
    metres !== undefined && formatDistance(metres),
    describeFreedom(spot, now).change ?? spot.freeConditions,
  ];
  return (
    <View style={surface}>
      <Touchable style={styles.row} onPress={() => navigation.push('Spot', {spotId: spot.id})}>
        <ServerImage
          path={spot.photoIds[0] && photoPath(spot.photoIds[0], {thumb: true})}
          style={styles.photo}
        />
        <View style={styles.words}>
          <AppText variant="label" numberOfLines={2}>
            {spotTitle(spot)}
          </AppText>
          <AppText variant="caption" numeric numberOfLines={1}>
            {facts.filter(Boolean).join(' · ')}
          </AppText>
          <SpotBadges spot={spot} now={now} />
        </View>
      </Touchable>
      {children}
    </View>
  );
}

export default memo(SpotRow);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: space.md, padding: space.md},
  photo: {borderRadius: radius.md, height: 72, width: 72},
  words: {flex: 1, gap: space.xs},
});
