import {MIN_KMH} from '@kerbsight/engine/live/alert.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors, radius, space} from '../../constants/theme';
import Banner from '../Common/Banner';
import LiveCamera from '../Common/Live/LiveCamera';
import PictureLayer from '../Common/Live/PictureLayer';
import StatusRow from '../Common/Live/StatusRow';
import useIsInFront from '../Common/Live/useIsInFront';
import {placeBox} from '../Common/Player/FittedPicture';
import Speed from '../Common/Speed';
import useDrivingScreen from '../Common/useDrivingScreen';
import useFix from '../Common/useFix';
import AlertCover from './AlertCover';
import ApproachMeter from './ApproachMeter';
import approachOf from './approachOf';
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
  const {width, height} = useWindowDimensions();
  const landscape = width > height;
  const fix = useFix();
  const [pace, setPace] = useState('starting');
  const {analyse, seen, isAlerting, suspended} = useWarning(fix);
  const status = statusOf(pace, suspended);
  const lead = pace === 'live' ? seen?.lead : null;
  const growth = lead ? seen.growth : null;
  const disclaimer = <Banner text={t('warning.disclaimer')} style={styles.disclaimer} />;
  useDrivingScreen();
  useSpokenFault(useIsInFront() && status.name === 'blind' && !suspended);

  return (
    <View style={styles.screen}>
      <LiveCamera onPicture={analyse} onPace={setPace} />
      <PictureLayer size={lead && seen.size}>
        {scale => (
          <View
            accessible
            role="img"
            aria-label={t('warning.lead')}
            style={[
              styles.outline,
              placeBox(lead.box, scale),
              {borderColor: approachOf(growth).color},
            ]}
          />
        )}
      </PictureLayer>
      <SafeAreaView style={styles.overlay}>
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
          <Banner
            tone={status.tone}
            text={t(`warning.${status.reason}`, {kmh: MIN_KMH})}
            style={styles.notice}
          />
        )}
        <View style={styles.foot}>
          <Speed fix={fix} />
          {landscape && <View style={styles.between}>{disclaimer}</View>}
          <ApproachMeter growth={growth} isBlind={pace !== 'live'} />
        </View>
        {!landscape && disclaimer}
      </SafeAreaView>
      {isAlerting && <AlertCover />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.black, flex: 1},
  outline: {borderRadius: radius.sm, borderWidth: 3},
  overlay: {flex: 1, gap: space.sm, padding: space.lg},
  notice: {alignSelf: 'center', maxWidth: 440, width: '100%'},
  foot: {flexDirection: 'row', gap: space.sm, marginTop: 'auto'},
  between: {flex: 2, justifyContent: 'flex-end'},
  disclaimer: {paddingVertical: space.sm},
});
