import {photoPath} from '@kerbsight/rules';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space, surface} from '../../constants/theme';
import {describeFreedom, formatDistance, spotTitle} from '../../tools/parking/describeSpot';
import Touchable from '../Common/Touchable';
import ServerImage from './ServerImage';
import SpotBadges from './SpotBadges';
import SpotSummary from './SpotSummary';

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
        <SpotSummary
          photo={
            <ServerImage
              path={spot.photoIds[0] && photoPath(spot.photoIds[0], {thumb: true})}
              style={StyleSheet.absoluteFill}
            />
          }
          title={spotTitle(spot)}
          caption={facts.filter(Boolean).join(' · ')}>
          <SpotBadges spot={spot} now={now} />
        </SpotSummary>
      </Touchable>
      {children}
    </View>
  );
}

export default memo(SpotRow);

const styles = StyleSheet.create({
  row: {padding: space.md},
});
