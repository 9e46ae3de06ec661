import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors, space} from '../../constants/theme';
import AppText from '../Common/AppText';
import IconButton from '../Common/IconButton';
import Speed from '../Common/Speed';
import Touchable from '../Common/Touchable';
import useDrivingScreen from '../Common/useDrivingScreen';
import useFix from '../Common/useFix';
import Controls from './Controls';
import Readiness from './Readiness';
import RecorderNotice from './RecorderNotice';
import SaveMomentButton from './SaveMomentButton';
import Timer from './Timer';
import useDimming from './useDimming';
import useRecorder from './useRecorder';
import useStopAndLeave from './useStopAndLeave';
import Viewfinder from './Viewfinder';

export default function Dashcam() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {width, height} = useWindowDimensions();
  const landscape = width > height;
  const fix = useFix();
  const recorder = useRecorder({fix, landscape});
  const {status, problem, running, elapsedSec, room} = recorder;
  const stopAndLeave = useStopAndLeave(recorder);
  const [dimmed, setDimmed] = useDimming(recorder);
  useDrivingScreen();

  return (
    <View style={styles.screen}>
      {isFocused && <Viewfinder recorder={recorder} />}
      <SafeAreaView style={[styles.overlay, landscape && styles.across, dimmed && styles.screen]}>
        <View style={styles.main}>
          <View style={styles.row}>
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
            <Timer status={status} problem={problem} elapsedSec={elapsedSec} />
            <IconButton
              icon="gear"
              label={t('settings.title')}
              disabled={running}
              onPress={() => navigation.navigate('Settings')}
            />
          </View>
          <Readiness fix={fix} room={running || problem === 'full' ? room : null} />
          <RecorderNotice recorder={recorder} />
          {dimmed && (
            <Touchable onPress={() => setDimmed(false)} style={styles.wake}>
              <AppText variant="caption">{t('record.wake')}</AppText>
            </Touchable>
          )}
          <View style={[styles.row, styles.foot]}>
            <Speed fix={fix} />
            {running && (
              <SaveMomentButton
                moment={recorder.moment}
                onPress={() => recorder.saveMoment('moment')}
              />
            )}
          </View>
        </View>
        {!dimmed && (
          <Controls
            landscape={landscape}
            status={status}
            onStart={recorder.start}
            onStop={stopAndLeave}
            onDim={() => setDimmed(true)}
          />
        )}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.black, flex: 1},
  overlay: {flex: 1, gap: space.lg, padding: space.lg},
  across: {flexDirection: 'row'},
  main: {flex: 1, gap: space.sm},
  row: {flexDirection: 'row', gap: space.sm, justifyContent: 'space-between'},
  wake: {alignItems: 'center', flex: 1, justifyContent: 'center'},
  foot: {marginTop: 'auto'},
});
