import {MIN_KMH} from '@kerbsight/engine/live/alert.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space, surface} from '../../constants/theme';
import Banner from '../Common/Banner';
import DrivingScreen from '../Common/Live/DrivingScreen';
import LiveCamera from '../Common/Live/LiveCamera';
import Notice from '../Common/Live/Notice';
import StatusRow from '../Common/Live/StatusRow';
import useIsLandscape from '../Common/Live/useIsLandscape';
import Speed from '../Common/Speed';
import useFix from '../Common/useFix';
import AlertCover from './AlertCover';
import ApproachMeter from './ApproachMeter';
import LeadOutline from './LeadOutline';
import useSpokenFault from './useSpokenFault';
import useWarning from './useWarning';

function statusOf(pace, suspended) {
  if (pace === 'starting') return {name: 'starting', tone: 'neutral'};
  if (pace !== 'live') return {name: 'blind', tone: 'danger', reason: `fault.${pace}`};
  if (suspended) return {name: 'gpsWeak', tone: 'warning', reason: `suspended.${suspended}`};
  return {name: 'watching', tone: 'success'};
}

export default function Lookout() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const landscape = useIsLandscape();
  const fix = useFix();
  const [pace, setPace] = useState('starting');
  const {analyse, seen: lastSeen, isAlerting, suspended} = useWarning(fix);
  const status = statusOf(pace, suspended);
  const seen = pace === 'live' ? lastSeen : null;
  useSpokenFault({isAtSpeed: !suspended, isBlind: status.name === 'blind'});

  const disclaimer = (
    <Banner
      text={t('warning.disclaimer')}
      style={[styles.disclaimer, landscape && styles.between]}
    />
  );
  const picture = (
    <>
      <LiveCamera onPicture={analyse} onPace={setPace} />
      <LeadOutline seen={seen} />
    </>
  );

  return (
    <DrivingScreen picture={picture} cover={isAlerting && <AlertCover />}>
      <StatusRow
        tone={status.tone}
        label={t(`warning.status.${status.name}`)}
        action={{
          icon: 'gear',
          label: t('settings.title'),
          onPress: () => navigation.navigate('WarningOptions'),
        }}
      />
      {status.reason && (
        <Notice tone={status.tone} text={t(`warning.${status.reason}`, {kmh: MIN_KMH})} />
      )}
      <View style={styles.foot}>
        <Speed fix={fix} />
        {landscape && disclaimer}
        <ApproachMeter growth={seen?.growth ?? null} isBlind={pace !== 'live'} />
      </View>
      {!landscape && disclaimer}
    </DrivingScreen>
  );
}

const styles = StyleSheet.create({
  foot: {flexDirection: 'row', gap: space.sm, marginTop: 'auto'},
  between: {flex: 1.5},
  disclaimer: {...surface, paddingVertical: space.sm},
});
