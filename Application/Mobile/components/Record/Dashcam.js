import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import DrivingScreen from '../Common/Live/DrivingScreen';
import TopBar from '../Common/Live/TopBar';
import useIsLandscape from '../Common/Live/useIsLandscape';
import Speed from '../Common/Speed';
import useFix from '../Common/useFix';
import Controls from './Controls';
import DimCover from './DimCover';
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
  const landscape = useIsLandscape();
  const fix = useFix();
  const recorder = useRecorder({fix, landscape});
  const {status, problem, running, elapsedSec, room} = recorder;
  const stopAndLeave = useStopAndLeave(recorder);
  const [dimmed, setDimmed] = useDimming(recorder);
  const toSettings = {
    icon: 'gear',
    label: t('settings.title'),
    onPress: () => navigation.navigate('Settings'),
  };
  const picture = (
    <>
      {isFocused && <Viewfinder recorder={recorder} />}
      {dimmed && <DimCover onPress={() => setDimmed(false)} />}
    </>
  );

  return (
    <DrivingScreen picture={picture} style={[styles.overlay, landscape && styles.across]}>
      <View style={styles.main}>
        <TopBar role="timer" action={!running && toSettings}>
          <Timer status={status} problem={problem} elapsedSec={elapsedSec} />
        </TopBar>
        {!problem && <Readiness fix={fix} room={running ? room : null} />}
        <RecorderNotice recorder={recorder} />
        <View style={styles.foot}>
          <Speed fix={fix} />
          {running && (
            <SaveMomentButton
              moment={recorder.moment}
              onPress={() => recorder.saveMoment('moment')}
            />
          )}
        </View>
      </View>
      <Controls
        landscape={landscape}
        hidden={dimmed}
        status={status}
        onStart={recorder.start}
        onStop={stopAndLeave}
        onDim={() => setDimmed(true)}
      />
    </DrivingScreen>
  );
}

const styles = StyleSheet.create({
  overlay: {gap: space.lg},
  across: {flexDirection: 'row'},
  main: {flex: 1, gap: space.sm, pointerEvents: 'box-none'},
  foot: {flexDirection: 'row', gap: space.sm, justifyContent: 'space-between', marginTop: 'auto'},
});
