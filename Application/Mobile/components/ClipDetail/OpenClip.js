import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../../constants/theme';
import {shareClips} from '../../tools/library/clipActions';
import {describeClip} from '../../tools/library/describeClip';
import {useServices} from '../../tools/ServicesContext';
import {isViolation} from '../../tools/violations/recognition';
import IconButton from '../Common/IconButton';
import usePlayback from '../Common/Player/usePlayback';
import Screen from '../Common/Screen';
import ClipActions from './ClipActions';
import ClipPlayer from './ClipPlayer';
import Plates from './Plates';
import RecogniseBar from './RecogniseBar';
import ResultCard from './ResultCard';
import usePlateScan from './usePlateScan';
import useScrollToCard from './useScrollToCard';
import useVehicles from './useVehicles';

const REPLAY_LEAD_SEC = 2;

export default function OpenClip({clip, recording}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const playback = usePlayback(recording.fileUri, {fromSec: clip.startSec, toSec: clip.endSec});
  const plateScan = usePlateScan(recording);
  const vehicles = useVehicles(clip, plateScan);
  const scroller = useScrollToCard();
  const {title, subtitle} = describeClip(clip, recording);
  const parts = {clip, recording, playback, vehicles};

  /** What the user is looking at: the chosen vehicle's violation, or else the moment on screen. */
  function currentSubject() {
    const {chosen, chosenResults} = vehicles;
    const sec = playback.playhead.getState();
    const moment = {sec, fromSec: sec, toSec: sec, trackId: chosen?.id, plateText: chosen?.text};
    return chosenResults.find(isViolation) ?? moment;
  }
  const size = plateScan.scan && {width: plateScan.scan.width, height: plateScan.scan.height};
  const open = (screen, subject) => navigation.navigate(screen, {clipId: clip.id, size, subject});
  const actionsOn = subjectOf => ({
    onSave: () => open('ViolationClip', subjectOf()),
    onEvidence: () => open('Evidence', subjectOf()),
  });

  function replay(result) {
    vehicles.choose(result.trackId);
    scroller.toTop();
    playback.show(Math.max(clip.startSec, result.fromSec - REPLAY_LEAD_SEC));
    playback.play();
  }

  return (
    <Screen
      scroll={false}
      kicker={recording.imported ? title : subtitle}
      title={recording.imported ? t('clip.imported') : title}
      actions={
        <IconButton
          icon="share-nodes"
          label={t('common.share')}
          onPress={() => shareClips(services, [clip])}
        />
      }
      footer={
        <RecogniseBar
          clip={clip}
          scan={plateScan.scan}
          vehicles={vehicles}
          onShow={scroller.toCard}
          onEvidence={actionsOn(currentSubject).onEvidence}
        />
      }>
      <ScrollView
        ref={scroller.scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <ClipPlayer {...parts} scan={plateScan.scan} />
        <Plates {...parts} plateScan={plateScan} />
        {[...new Set([...vehicles.chosenResults, ...vehicles.results])].map(result => (
          <ResultCard
            key={result.id}
            clip={clip}
            result={result}
            onReplay={() => replay(result)}
            {...actionsOn(() => result)}
            {...scroller.cardProps(result.id)}
          />
        ))}
        <ClipActions clip={clip} recording={recording} {...actionsOn(currentSubject)} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.lg, padding: space.lg, paddingTop: space.xs},
});
