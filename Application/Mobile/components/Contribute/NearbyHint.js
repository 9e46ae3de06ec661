import {NEARBY_METRES} from '@kerbsight/rules';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {spotTitle} from '../../tools/parking/describeSpot';
import {byDistance} from '../../tools/parking/findSpots';
import {viewAround} from '../../tools/parking/spotSync';
import Banner from '../Common/Banner';
import useAreaSync from '../Parking/useAreaSync';
import useCachedSpots from '../Parking/useCachedSpots';

export default function NearbyHint({lat, lng}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const spots = useCachedSpots();
  useAreaSync(useMemo(() => viewAround({lat, lng}), [lat, lng]));
  const [nearest] = useMemo(() => byDistance(spots ?? [], {lat, lng}), [spots, lat, lng]);
  if (!nearest || nearest.metres > NEARBY_METRES) return null;
  return (
    <Banner
      tone="warning"
      title={t('contribute.nearby.title', {metres: NEARBY_METRES})}
      text={t('contribute.nearby.text', {address: spotTitle(nearest.spot)})}
      action={{
        title: t('contribute.view'),
        onPress: () => navigation.push('Spot', {spotId: nearest.spot.id}),
      }}
    />
  );
}
