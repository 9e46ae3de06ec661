import {clamp} from '@kerbsight/engine/geometry.js';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Path} from 'react-native-svg';
import {colors, radius, surface, target} from '../../../constants/theme';
import {formatMoment} from '../../../tools/format';
import TimeHandle from './TimeHandle';
import {usePlayhead} from './usePlayback';

const LANES = 5;
const LANE_PITCH = 7;

/** One SVG path per colour, with bars that overlap in time on different lanes. */
function drawBars(bars, xOf) {
  const laneEnds = Array(LANES).fill(-Infinity);
  const placed = [...bars]
    .sort((a, b) => a.fromSec - b.fromSec)
    .map(bar => {
      const free = laneEnds.findIndex(end => end + LANE_PITCH < xOf(bar.fromSec));
      const lane = free >= 0 ? free : laneEnds.indexOf(Math.min(...laneEnds));
      laneEnds[lane] = Math.max(laneEnds[lane], xOf(bar.toSec));
      return {...bar, lane};
    });
  const top = (target.normal - (laneEnds.filter(Number.isFinite).length - 1) * LANE_PITCH) / 2;
  const paths = {};
  for (const {fromSec, toSec, color, lane} of placed) {
    paths[color] =
      `${paths[color] ?? ''}M${xOf(fromSec)} ${top + lane * LANE_PITCH}H${xOf(toSec) + 0.1}`;
  }
  return Object.entries(paths);
}

function Playhead({playback, fromSec, toSec, dpPerSec, onSeek, isOverBars}) {
  const {t} = useTranslation();
  const sec = clamp(usePlayhead(playback), fromSec, toSec);
  const x = (sec - fromSec) * dpPerSec;
  return (
    <>
      {!isOverBars && <View style={[styles.rail, styles.played, {width: x}]} />}
      <TimeHandle
        label={t('common.player.position')}
        sec={sec}
        text={formatMoment(sec - fromSec)}
        min={fromSec}
        max={toSec}
        x={x - target.normal / 2}
        dpPerSec={dpPerSec}
        onChange={onSeek}>
        <View style={isOverBars ? styles.needle : styles.knob} />
      </TimeHandle>
    </>
  );
}

/** The scrubber, with `bars` ({fromSec, toSec, color}) that show when things are in view. */
export default function Timeline({playback, fromSec = 0, toSec, bars}) {
  const [width, setWidth] = useState(0);
  const dpPerSec = width / (toSec - fromSec || 1);
  const paths = useMemo(
    () =>
      drawBars(
        (bars ?? []).filter(bar => bar.toSec >= fromSec && bar.fromSec <= toSec),
        sec => clamp((sec - fromSec) * dpPerSec, 5, width - 5),
      ),
    [bars, fromSec, toSec, dpPerSec, width],
  );
  const seek = sec => playback.show(clamp(sec, fromSec, toSec));
  const seekToTouch = ({x}) => seek(fromSec + x / dpPerSec);
  const scrub = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(seekToTouch),
    Gesture.Tap().runOnJS(true).onStart(seekToTouch),
  );
  return (
    <GestureDetector gesture={scrub} touchAction="pan-y">
      <View
        testID="timeline"
        style={[styles.timeline, paths.length > 0 && styles.laned]}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {paths.length === 0 && <View style={styles.rail} />}
        <Svg width={width} height={target.normal}>
          {paths.map(([color, d]) => (
            <Path key={color} d={d} stroke={color} strokeWidth={4} strokeLinecap="round" />
          ))}
        </Svg>
        <Playhead
          playback={playback}
          fromSec={fromSec}
          toSec={toSec}
          dpPerSec={dpPerSec}
          onSeek={seek}
          isOverBars={paths.length > 0}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  timeline: {height: target.normal},
  laned: {backgroundColor: colors.raised, borderRadius: radius.sm},
  rail: {
    backgroundColor: colors.border,
    borderRadius: radius.pill,
    height: 4,
    position: 'absolute',
    top: 20,
    width: '100%',
  },
  played: {backgroundColor: colors.accent},
  knob: {
    backgroundColor: colors.text,
    borderRadius: radius.pill,
    height: 16,
    marginTop: 14,
    width: 16,
  },
  needle: {
    backgroundColor: colors.text,
    borderColor: surface.backgroundColor,
    borderRadius: 3,
    borderWidth: 1,
    flex: 1,
    marginVertical: -3,
    width: 5,
  },
});
