import {trackSpan} from '@kerbsight/engine/tracking/trackBoxes.js';
import {randomUUID} from 'expo-crypto';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {handDrawnTrack} from '../../tools/blur/trackEdits';
import {describeJobError} from '../../tools/describeJobError';
import Banner from '../Common/Banner';
import PlayerControls from '../Common/Player/PlayerControls';
import Timeline from '../Common/Player/Timeline';
import usePlayback from '../Common/Player/usePlayback';
import ProgressBar from '../Common/ProgressBar';
import BoxesPanel from './BoxesPanel';
import LookPanel from './LookPanel';
import {maskColor} from './maskColor';
import PanelTabs from './PanelTabs';
import Stage from './Stage';
import TrimPanel from './TrimPanel';

const PANELS = {boxes: BoxesPanel, look: LookPanel, trim: TrimPanel};

function Following({error, fraction = 0, retry}) {
  const {t} = useTranslation();
  if (!error) return <ProgressBar label={t('blur.following')} fraction={fraction} />;
  return (
    <Banner
      tone="danger"
      text={describeJobError(error)}
      action={{title: t('common.retry'), onPress: retry}}
    />
  );
}

/** The picture, its timeline and the panels. `kind` is given to boxes drawn by hand. */
export default function Editor({source, review, kind, notice}) {
  const isVideo = source.type === 'video';
  const playback = usePlayback(isVideo ? source.uri : null, review.trim);
  const [panel, setPanel] = useState('boxes');
  const {tracks, selected} = review;
  const bars = useMemo(
    () => tracks.map(track => ({...trackSpan(track), color: maskColor(track, track === selected)})),
    [tracks, selected],
  );
  const Panel = PANELS[panel];

  function addBox(box) {
    const track = handDrawnTrack({
      id: randomUUID(),
      kind,
      box,
      sec: playback.playhead.getState(),
      range: source.range,
    });
    review.dispatch({type: 'add', track});
    review.select(track.id);
    review.setDrawing(false);
  }

  function openPanel(name) {
    review.select(null);
    review.setDrawing(false);
    setPanel(name);
  }

  // Touching a box on the picture brings up its tools.
  if (selected && panel !== 'boxes') setPanel('boxes');

  return (
    <>
      <Stage source={source} playback={playback} review={review} onDrawn={addBox} />
      {isVideo && (
        <View style={styles.transport}>
          <PlayerControls playback={playback} {...source.range} fps={source.fps} />
          <Timeline playback={playback} {...source.range} bars={bars} />
        </View>
      )}
      <ScrollView contentContainerStyle={styles.panel}>
        {notice}
        <Panel source={source} playback={playback} review={review} />
      </ScrollView>
      {review.following && (
        <View style={styles.following}>
          <Following {...review.following} />
        </View>
      )}
      <PanelTabs
        names={isVideo ? ['boxes', 'look', 'trim'] : ['boxes', 'look']}
        value={panel}
        onChange={openPanel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  transport: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  panel: {gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md},
  following: {paddingHorizontal: space.lg, paddingVertical: space.sm},
});
