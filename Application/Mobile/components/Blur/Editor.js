import {trackSpan} from '@kerbsight/engine/tracking/trackBoxes.js';
import {randomUUID} from 'expo-crypto';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import {reviewedSec} from '../../tools/blur/reviewedFrame';
import {handDrawnTrack} from '../../tools/blur/trackEdits';
import Banner from '../Common/Banner';
import JobFailure from '../Common/JobFailure';
import Timeline from '../Common/Player/Timeline';
import TransportBar from '../Common/Player/TransportBar';
import usePlayback from '../Common/Player/usePlayback';
import ProgressBar from '../Common/ProgressBar';
import {CompactText} from '../Common/textSize';
import BoxesPanel from './BoxesPanel';
import LookPanel from './LookPanel';
import {maskColor} from './maskColor';
import PanelTabs from './PanelTabs';
import Stage from './Stage';
import TrimPanel from './TrimPanel';

// The tools' share of the window's height. It is fixed, so that the picture never moves under a drag.
const TOOLS_SHARE = {video: 0.27, photo: 0.31};

function Following({error, fraction = 0, retry}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.following, !error && styles.progress]}>
      {error ? (
        <JobFailure error={error} onRetry={retry} />
      ) : (
        <ProgressBar label={t('blur.following')} fraction={fraction} />
      )}
    </View>
  );
}

function DrawHint({onCancel}) {
  const {t} = useTranslation();
  const cancel = {title: t('common.cancel'), onPress: onCancel};
  return <Banner tone="accent" icon="hand-pointer" text={t('blur.drawHint')} action={cancel} />;
}

/** The picture, its timeline and the panels. `kind` is given to boxes drawn by hand. */
export default function Editor({source, review, kind, notice}) {
  const isVideo = source.type === 'video';
  const playback = usePlayback(isVideo ? source.uri : null, review.trim);
  const [panel, setPanel] = useState('boxes');
  const {tracks, selected} = review;
  const bars = useMemo(
    () =>
      tracks.map(track => {
        const {fromSec, toSec} = trackSpan(track);
        return {
          fromSec,
          toSec: toSec + 1 / source.fps,
          color: maskColor(track, track === selected),
        };
      }),
    [tracks, selected, source],
  );
  const {height} = useWindowDimensions();
  const parts = {source, playback, review};

  function addBox(box) {
    const track = handDrawnTrack({
      id: randomUUID(),
      kind,
      box,
      sec: reviewedSec(playback.playhead.getState(), source),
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
      <CompactText>
        <Stage {...parts} onDrawn={addBox}>
          {review.following && <Following {...review.following} />}
        </Stage>
      </CompactText>
      {isVideo && (
        <View style={styles.transport}>
          <TransportBar playback={playback} {...source.range} fps={source.fps} />
          <Timeline playback={playback} {...source.range} bars={bars} />
        </View>
      )}
      <ScrollView
        tabIndex={0}
        style={[styles.tools, {height: TOOLS_SHARE[source.type] * height}]}
        contentContainerStyle={styles.panel}>
        {review.drawing ? <DrawHint onCancel={() => review.setDrawing(false)} /> : notice}
        {/* It stays mounted, to keep its close-ups. */}
        <View style={panel === 'boxes' && !review.drawing ? styles.boxes : styles.hidden}>
          <BoxesPanel {...parts} />
        </View>
        {panel === 'look' && <LookPanel review={review} />}
        {panel === 'trim' && <TrimPanel {...parts} />}
      </ScrollView>
      <CompactText>
        <PanelTabs
          names={isVideo ? ['boxes', 'look', 'trim'] : ['boxes', 'look']}
          value={panel}
          onChange={openPanel}
        />
      </CompactText>
    </>
  );
}

const styles = StyleSheet.create({
  transport: {gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.xs},
  tools: {flexGrow: 0},
  panel: {gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md},
  boxes: {gap: space.sm},
  hidden: {display: 'none'},
  following: {bottom: 0, left: 0, padding: space.sm, position: 'absolute', right: 0},
  progress: {backgroundColor: colors.scrim, paddingHorizontal: space.lg, pointerEvents: 'none'},
});
